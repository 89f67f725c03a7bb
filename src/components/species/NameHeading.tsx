import { View } from 'react-native';

import { ScientificNameText } from './ScientificNameText';

import { AppText } from '~/components/ui/AppText';

interface NameHeadingProps {
  commonName: string | null;
  scientificName: string;
}

/** The title of a detail screen: both names, or the scientific name alone. */
export function NameHeading({ commonName, scientificName }: NameHeadingProps) {
  return (
    <View accessible role="heading" className="shrink grow">
      {commonName === null ? (
        <ScientificNameText name={scientificName} variant="title" tone="foreground" />
      ) : (
        <>
          <AppText variant="title">{commonName}</AppText>
          <ScientificNameText name={scientificName} />
        </>
      )}
    </View>
  );
}
