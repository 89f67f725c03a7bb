import { useTranslation } from 'react-i18next';

import type { RankedSpecies } from './useRankedSpecies';
import { useSpecies } from './useSpecies';

import { isThreatened } from '~/lib/species';

export interface SpeciesItemSource extends Omit<RankedSpecies, 'count'> {
  /** Null when the nearby count is unknown. */
  count: number | null;
  /** Names that the caller already has, shown until the species' own have loaded. */
  knownNames?: { scientificName: string; commonName: string | null };
}

/** Returns what a species row or card displays. */
export function useSpeciesItem(source: SpeciesItemSource) {
  const { speciesKey, count, hasFinalRank, shouldLoad, knownNames } = source;
  const { t } = useTranslation();
  const species = useSpecies(speciesKey, shouldLoad);
  const profile = hasFinalRank ? species.profile : undefined;
  const taxon = hasFinalRank ? species.taxon : undefined;

  const scientificName = taxon?.canonicalName ?? knownNames?.scientificName ?? null;
  const isLoadingScientificName = !scientificName && (!hasFinalRank || species.isLoadingTaxon);
  const isLoadingCommonName = !knownNames && (!hasFinalRank || species.isLoadingCommonName);
  const loadedCommonName = species.commonName ?? knownNames?.commonName ?? null;
  const commonName = isLoadingCommonName ? null : loadedCommonName;
  const category = profile?.redListCategory;
  const threatCategory = category && isThreatened(category) ? category : null;
  const missingName = isLoadingScientificName ? t('state.loading') : t('species.nameUnavailable');

  return {
    commonName,
    scientificName,
    isLoadingCommonName,
    isLoadingScientificName,
    threatCategory,
    kingdom: taxon?.kingdom,
    photo: !hasFinalRank || species.isLoadingProfile ? undefined : (profile?.photo ?? null),
    labelParts: [
      commonName,
      scientificName ?? (commonName ? null : missingName),
      threatCategory && t(`redList.${threatCategory}`),
      count !== null && t('common.recordCount', { count }),
    ],
  };
}

export type SpeciesItem = ReturnType<typeof useSpeciesItem>;
