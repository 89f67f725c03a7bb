import { useTranslation } from 'react-i18next';

import { RankedSpeciesRow } from '~/components/species/RankedSpeciesRow';
import { Banner } from '~/components/ui/Banner';
import { useOpenSpecies } from '~/hooks/useOpenSpecies';
import { useRankedSpecies } from '~/hooks/useRankedSpecies';
import type { FacetCount } from '~/lib/ranking';
import type { SearchQuery } from '~/lib/searchQuery';

/** The rest of the facet is only there to order a tie across the last row. */
const ROW_COUNT = 5;
const VISIBLE_RANGE = { firstIndex: 0, lastIndex: ROW_COUNT - 1 };

interface DatasetTopSpeciesProps {
  species: FacetCount[];
  searchQuery: SearchQuery;
}

export function DatasetTopSpecies({ species, searchQuery }: DatasetTopSpeciesProps) {
  const { t } = useTranslation();
  const rankedSpecies = useRankedSpecies(species, VISIBLE_RANGE).slice(0, ROW_COUNT);
  const openSpecies = useOpenSpecies(searchQuery);

  if (species.length === 0) {
    return <Banner tone="muted" icon="all" message={t('datasets.noSpecies')} />;
  }
  return rankedSpecies.map((item) => (
    <RankedSpeciesRow
      key={item.speciesKey}
      {...item}
      maxCount={species[0]?.count ?? 0}
      // The row counts this dataset's records alone, so the count is not passed on.
      onPress={(speciesKey) => openSpecies(speciesKey)}
    />
  ));
}
