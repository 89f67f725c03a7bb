import { useAppRuntime } from './useAppRuntime';
import { useSectionQuery } from './useSectionQuery';
import { useSpecies } from './useSpecies';

import {
  buildLatestRecordsQuery,
  buildSpeciesPhotosQuery,
  buildSpeciesStatisticsQuery,
} from '~/cache/areaQueries';
import type { LabelledPhoto } from '~/lib/occurrence';
import type { SearchQuery } from '~/lib/searchQuery';

export function useSpeciesDetail(speciesKey: string, searchQuery: SearchQuery) {
  const { gbifClient } = useAppRuntime();
  const species = useSpecies(speciesKey);
  const photoSection = useSectionQuery(
    buildSpeciesPhotosQuery(gbifClient, searchQuery, speciesKey),
  );
  const statistics = useSectionQuery(
    buildSpeciesStatisticsQuery(gbifClient, searchQuery, speciesKey),
  );
  const latestRecords = useSectionQuery(
    buildLatestRecordsQuery(gbifClient, searchQuery, speciesKey),
  );

  /** Falls back to the profile's photo, which a saved area or the cache can supply offline. */
  function selectPhotos(): LabelledPhoto[] | undefined {
    if (photoSection.data || !photoSection.failure) return photoSection.data;
    const photo = species.profile?.photo;
    return photo ? [{ photo }] : [];
  }

  return { species, photos: selectPhotos(), statistics, latestRecords };
}

export type SpeciesDetail = ReturnType<typeof useSpeciesDetail>;
