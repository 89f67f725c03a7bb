import { Text } from 'react-native';

import { AppText, type TextVariant, type Tone } from '~/components/ui/AppText';
import { parseScientificNameParts } from '~/lib/scientificName';

interface ScientificNameTextProps {
  name: string;
  variant?: TextVariant;
  tone?: Tone;
  numberOfLines?: number;
  maxFontSizeMultiplier?: number;
}

/** Sets the genus and the epithets in italics, and leaves authorship and rank markers upright. */
export function ScientificNameText(props: ScientificNameTextProps) {
  const { name, variant = 'body', tone = 'muted', ...textProps } = props;
  return (
    <AppText variant={variant} tone={tone} className="shrink" {...textProps}>
      {parseScientificNameParts(name).map(({ text, isItalic }, index) => (
        <Text key={index} className={isItalic ? 'font-serif-italic' : 'font-regular text-[14px]'}>
          {text}
        </Text>
      ))}
    </AppText>
  );
}
