import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Skeleton } from './Skeleton';
import { joinLabel } from './joinLabel';

interface DetailFieldRowProps {
  icon: IconName;
  label: string;
  /** Null while the value loads. */
  value: string | null;
  role?: 'button' | 'link';
  onPress?: () => void;
}

/** A labelled value on a detail screen. */
export function DetailFieldRow({
  icon,
  label,
  value,
  role = 'button',
  onPress,
}: DetailFieldRowProps) {
  return (
    <Row
      accessible
      role={onPress ? role : 'group'}
      aria-label={joinLabel(label, value)}
      onPress={onPress}
      className="min-h-14 py-2"
    >
      <Icon name={icon} />
      <View className="flex-1">
        <AppText variant="caption" tone="muted">
          {label}
        </AppText>
        {value === null ? (
          <Skeleton className="my-1 h-3 w-3/5 rounded-full" />
        ) : (
          <AppText variant="secondaryMedium">{value}</AppText>
        )}
      </View>
      {onPress && (
        <Icon name={role === 'link' ? 'open-outline' : 'chevron-forward'} size={18} tone="muted" />
      )}
    </Row>
  );
}
