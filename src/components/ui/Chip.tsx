import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { playSelectionHaptic } from './haptics';

interface ChipProps {
  label: string;
  /** Replaces an abbreviated label for screen readers. */
  spokenLabel?: string;
  icon?: IconName;
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
  className?: string;
}

export function Chip({
  label,
  spokenLabel,
  icon,
  role,
  isSelected,
  onPress,
  className,
}: ChipProps) {
  const tone = isSelected ? 'accent' : 'foreground';
  return (
    <Pressable
      role={role}
      aria-label={spokenLabel ?? label}
      aria-checked={isSelected}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      className={clsx('min-h-11 max-w-full justify-center py-[3px] active:opacity-60', className)}
    >
      <View
        className={clsx(
          'min-h-[38px] flex-row items-center justify-center gap-1.5 rounded-full border px-3.5',
          isSelected ? 'border-accent bg-accent-soft' : 'border-outline',
        )}
      >
        {icon && <Icon name={icon} size={17} tone={tone} />}
        <AppText variant="secondaryMedium" tone={tone} className="shrink">
          {label}
        </AppText>
      </View>
    </Pressable>
  );
}
