import { clsx } from 'clsx';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const BACKGROUND_CLASSES = {
  muted: 'bg-fill',
  success: 'bg-success-soft',
  warning: 'bg-warning-soft',
  danger: 'bg-danger-soft',
};

export type TagTone = keyof typeof BACKGROUND_CLASSES;

interface TagProps {
  label: string;
  icon?: IconName;
  tone?: TagTone;
  maxFontSizeMultiplier?: number;
}

export function Tag({ label, icon, tone = 'muted', maxFontSizeMultiplier }: TagProps) {
  return (
    <View
      className={clsx(
        'max-w-full flex-row items-center gap-1 rounded-md px-2 py-[3px]',
        BACKGROUND_CLASSES[tone],
      )}
    >
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <AppText
        variant="captionMedium"
        tone={tone}
        className="shrink"
        maxFontSizeMultiplier={maxFontSizeMultiplier}
      >
        {label}
      </AppText>
    </View>
  );
}
