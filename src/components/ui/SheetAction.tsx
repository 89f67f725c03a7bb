import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { joinLabel } from './joinLabel';

interface SheetActionProps {
  icon: IconName;
  label: string;
  description?: string;
  isDestructive?: boolean;
  onPress: () => void;
}

export function SheetAction({
  icon,
  label,
  description,
  isDestructive,
  onPress,
}: SheetActionProps) {
  return (
    <Pressable
      role="button"
      aria-label={joinLabel(label, description)}
      onPress={onPress}
      className="-mx-4 min-h-14 flex-row items-center gap-3 px-4 py-2.5 active:bg-fill"
    >
      <View
        className={clsx(
          'size-9 items-center justify-center rounded-full',
          isDestructive ? 'bg-danger-soft' : 'bg-accent-soft',
        )}
      >
        <Icon name={icon} tone={isDestructive ? 'danger' : 'accent'} />
      </View>
      <View className="flex-1">
        <AppText variant="bodyMedium" tone={isDestructive ? 'danger' : 'foreground'}>
          {label}
        </AppText>
        {description !== undefined && (
          <AppText variant="secondary" tone="muted">
            {description}
          </AppText>
        )}
      </View>
    </Pressable>
  );
}
