import { clsx } from 'clsx';
import { Pressable } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';

const VARIANTS = {
  filled: { className: 'min-h-[50px] bg-accent px-5', tone: 'on-accent' },
  tinted: { className: 'min-h-[50px] bg-accent-soft px-5', tone: 'accent' },
  destructive: { className: 'min-h-[50px] bg-danger-soft px-5', tone: 'danger' },
  plain: { className: 'min-h-11 min-w-11 px-2', tone: 'accent' },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  role?: 'button' | 'link';
  isBusy?: boolean;
  isDisabled?: boolean;
  className?: string;
}

export function Button(props: ButtonProps) {
  const { label, onPress, variant = 'filled', icon, role = 'button', className } = props;
  const { isBusy = false, isDisabled = false } = props;
  const { tone, className: variantClassName } = VARIANTS[variant];
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      className={clsx(
        'flex-row items-center justify-center gap-2 rounded-full py-2 active:opacity-70',
        variantClassName,
        isDisabled && 'opacity-40',
        className,
      )}
    >
      {isBusy ? <Spinner tone={tone} /> : icon && <Icon name={icon} tone={tone} size={19} />}
      <AppText variant="bodyStrong" tone={tone} className="shrink text-center">
        {label}
      </AppText>
    </Pressable>
  );
}
