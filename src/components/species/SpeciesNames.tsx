import { useTranslation } from 'react-i18next';

import { ScientificNameText } from './ScientificNameText';

import { AppText } from '~/components/ui/AppText';
import { Skeleton } from '~/components/ui/Skeleton';
import type { SpeciesItem } from '~/hooks/useSpeciesItem';

interface SpeciesNamesProps {
  item: SpeciesItem;
  maxFontSizeMultiplier?: number;
}

/** The two name lines of a species row or card. */
export function SpeciesNames({ item, ...textProps }: SpeciesNamesProps) {
  const { t } = useTranslation();
  const { commonName, scientificName, isLoadingCommonName, isLoadingScientificName } = item;
  const hasFirstLine = isLoadingCommonName || commonName !== null;

  return (
    <>
      {isLoadingCommonName && <Skeleton className="my-[5px] h-3.5 w-3/4 rounded-full" />}
      {commonName !== null && (
        <AppText variant="bodyStrong" numberOfLines={3} className="leading-[22px]" {...textProps}>
          {commonName}
        </AppText>
      )}
      {isLoadingScientificName && <Skeleton className="my-1.5 h-3 w-1/2 rounded-full" />}
      {scientificName !== null && (
        <ScientificNameText
          name={scientificName}
          tone={hasFirstLine ? 'muted' : 'foreground'}
          numberOfLines={2}
          {...textProps}
        />
      )}
      {!hasFirstLine && !isLoadingScientificName && scientificName === null && (
        <AppText tone="muted">{t('species.nameUnavailable')}</AppText>
      )}
    </>
  );
}
