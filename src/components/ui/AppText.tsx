import { clsx } from 'clsx';
import { Text, type TextProps } from 'react-native';

const VARIANT_CLASSES = {
  display: 'font-serif text-display',
  title: 'font-serif text-title',
  heading: 'font-serif text-heading',
  body: 'font-regular text-body',
  bodyMedium: 'font-medium text-body',
  bodyStrong: 'font-semibold text-body',
  secondary: 'font-regular text-secondary',
  secondaryMedium: 'font-medium text-secondary',
  secondaryStrong: 'font-semibold text-secondary',
  caption: 'font-regular text-caption',
  captionMedium: 'font-medium text-caption',
  captionStrong: 'font-semibold text-caption',
};

const TONE_CLASSES = {
  foreground: 'text-foreground',
  muted: 'text-muted',
  accent: 'text-accent',
  'on-accent': 'text-on-accent',
  warning: 'text-warning',
  danger: 'text-danger',
  success: 'text-success',
  white: 'text-white',
};

export type TextVariant = keyof typeof VARIANT_CLASSES;
export type Tone = keyof typeof TONE_CLASSES;

/** The font scale limit for fixed bars, which would otherwise leave no room for the content. */
export const BAR_MAX_FONT_SCALE = 1.3;

/** Large text grows less than body text, as in the systems' own type scales, so that words fit. */
const MAX_FONT_SCALE_BY_VARIANT: Partial<Record<TextVariant, number>> = {
  display: 1.3,
  title: 1.4,
  heading: 1.7,
};

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  /** Uses tabular figures, so that counts align in a column. */
  isNumeric?: boolean;
}

export function AppText(props: AppTextProps) {
  const {
    variant = 'body',
    tone = 'foreground',
    isNumeric = false,
    className,
    ...textProps
  } = props;
  return (
    <Text
      className={clsx(VARIANT_CLASSES[variant], TONE_CLASSES[tone], className)}
      style={isNumeric ? { fontVariant: ['tabular-nums'] } : undefined}
      maxFontSizeMultiplier={MAX_FONT_SCALE_BY_VARIANT[variant]}
      {...textProps}
    />
  );
}
