import { clsx } from 'clsx';
import { View } from 'react-native';

import { AppText } from './AppText';

interface SectionCaptionProps {
  title: string;
  /** 'band' separates full-width rows; 'inline' sits inside padded content. */
  variant?: 'band' | 'inline';
}

export function SectionCaption({ title, variant = 'band' }: SectionCaptionProps) {
  return (
    <View className={clsx(variant === 'band' ? 'bg-background px-4 pb-2 pt-5' : 'pb-1.5 pt-4')}>
      <AppText
        role="heading"
        variant="captionStrong"
        tone="muted"
        className="uppercase tracking-[0.6px]"
      >
        {title}
      </AppText>
    </View>
  );
}
