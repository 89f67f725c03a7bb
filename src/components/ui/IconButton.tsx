import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';

const VARIANTS = {
  filled: { className: 'bg-fill', tone: 'accent' },
  outlined: { className: 'border border-divider bg-surface', tone: 'foreground' },
  overlay: { className: 'border border-white/20 bg-black/55', tone: 'white' },
  plain: { className: '', tone: 'muted' },
} as const;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  badgeCount?: number;
  isBusy?: boolean;
}

/** A 36 pt disc inside a 44 pt touch target. */
export function IconButton(props: IconButtonProps) {
  const { icon, label, onPress, variant = 'filled', badgeCount = 0, isBusy = false } = props;
  const { className, tone } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      onPress={onPress}
      className="size-11 items-center justify-center active:opacity-60"
    >
      <View className={clsx('size-9 items-center justify-center rounded-full', className)}>
        {isBusy ? <Spinner tone={tone} /> : <Icon name={icon} tone={tone} />}
      </View>
      {badgeCount > 0 && (
        <View className="absolute right-0 top-0 size-[18px] items-center justify-center rounded-full bg-accent">
          <AppText variant="captionStrong" tone="on-accent" allowFontScaling={false}>
            {badgeCount}
          </AppText>
        </View>
      )}
    </Pressable>
  );
}
