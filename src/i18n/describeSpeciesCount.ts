import type { TFunction } from 'i18next';

import { MAX_RANKED_SPECIES_COUNT, type AreaRanking } from '~/lib/ranking';

/** Returns "68 species", or "Top 100" for a ranking that may omit some. */
export function describeSpeciesCount({ species }: AreaRanking, t: TFunction): string {
  const count = species.length;
  return count === MAX_RANKED_SPECIES_COUNT
    ? t('species.top', { limit: count })
    : t('species.count', { count });
}
