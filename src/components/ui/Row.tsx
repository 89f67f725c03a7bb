import { clsx } from 'clsx';
import { Pressable, View, type ViewProps } from 'react-native';

const ROW_CLASS_NAME =
  'flex-row items-center gap-3 border-b-hairline border-divider bg-surface px-4';

interface RowProps extends ViewProps {
  onPress?: () => void;
  isDisabled?: boolean;
}

/** A full-width row above a hairline. It is a button when it has `onPress`. */
export function Row({ onPress, isDisabled, className, ...viewProps }: RowProps) {
  if (!onPress) return <View className={clsx(ROW_CLASS_NAME, className)} {...viewProps} />;
  return (
    <Pressable
      role="button"
      onPress={onPress}
      disabled={isDisabled}
      className={clsx(ROW_CLASS_NAME, 'active:bg-fill', className)}
      {...viewProps}
    />
  );
}
