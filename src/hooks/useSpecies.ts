import { useSettingsStore } from './useAppRuntime';
import { useLookup } from './useLookup';

import {
  buildCommonNamesQuery,
  buildSpeciesProfileQuery,
  buildSpeciesTaxonQuery,
} from '~/cache/lookupQueries';
import type { SpeciesTaxon } from '~/lib/species';

/** Returns the names of a species in the chosen language. */
export function useCommonName(speciesKey: string | null, isEnabled = true) {
  const nameLanguage = useSettingsStore((state) => state.nameLanguage);
  const { data, isLoading } = useLookup({
    buildQuery: buildCommonNamesQuery,
    selectSavedValues: (area) => area.commonNames,
    key: speciesKey,
    isEnabled,
  });
  const [commonName = null, ...otherNames] = data?.[nameLanguage] ?? [];
  return { commonName, otherNames, isLoadingCommonName: isLoading };
}

export function useSpecies(speciesKey: string, isEnabled = true) {
  const profile = useLookup({
    buildQuery: buildSpeciesProfileQuery,
    selectSavedValues: (area) => area.profiles,
    key: speciesKey,
    isEnabled,
  });
  // The profile needs an occurrence search. When that fails, the species service has the name.
  const fallbackTaxon = useLookup<SpeciesTaxon>({
    buildQuery: buildSpeciesTaxonQuery,
    selectSavedValues: (area) => area.profiles,
    key: speciesKey,
    isEnabled: isEnabled && profile.hasFailed,
  });
  const taxon = profile.data ?? fallbackTaxon.data;

  return {
    speciesKey,
    taxon,
    profile: profile.data,
    isLoadingTaxon: !taxon && !fallbackTaxon.hasFailed,
    isLoadingProfile: profile.isLoading,
    ...useCommonName(speciesKey, isEnabled),
  };
}

export type Species = ReturnType<typeof useSpecies>;
