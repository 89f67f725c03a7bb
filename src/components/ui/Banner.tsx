import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';

import { AppText, BAR_MAX_FONT_SCALE } from './AppText';
import type { ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';

const BACKGROUND_CLASSES = {
  accent: 'bg-accent-soft',
  warning: 'bg-warning-soft',
  danger: 'bg-danger-soft',
  muted: 'bg-surface',
};

interface BannerProps {
  tone: keyof typeof BACKGROUND_CLASSES;
  icon: IconName;
  message: string;
  detail?: string | null;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'isBusy'>;
}

/** A full-width notice with an optional action. */
export function Banner({ tone, icon, message, detail, action }: BannerProps) {
  const textProps = { tone, maxFontSizeMultiplier: BAR_MAX_FONT_SCALE };
  const actionTone = tone === 'muted' ? 'accent' : tone;
  return (
    <View className={clsx('min-h-11 flex-row items-center gap-2.5 px-4', BACKGROUND_CLASSES[tone])}>
      <View className={clsx(action && 'max-[359px]:hidden')}>
        <Icon name={icon} size={18} tone={tone} />
      </View>
      <View className="flex-1 py-2">
        <AppText variant="secondaryMedium" {...textProps}>
          {message}
        </AppText>
        {detail ? (
          <AppText variant="caption" {...textProps}>
            {detail}
          </AppText>
        ) : null}
      </View>
      {action && (
        <Pressable
          role="button"
          aria-label={action.label}
          aria-busy={action.isBusy}
          onPress={action.onPress}
          className="min-h-11 min-w-11 max-w-[45%] items-end justify-center active:opacity-60"
        >
          {action.isBusy ? (
            <Spinner tone={actionTone} />
          ) : (
            <AppText
              variant="secondaryStrong"
              className="text-right"
              {...textProps}
              tone={actionTone}
            >
              {action.label}
            </AppText>
          )}
        </Pressable>
      )}
    </View>
  );
}
