import { useTranslation } from 'react-i18next';

import { MapPill } from './MapPill';

import { useMapFocusStore } from '~/hooks/useAppRuntime';
import { useSpecies } from '~/hooks/useSpecies';
import { getKingdomGroup } from '~/lib/species';

/** Names the species that the map is restricted to. A press removes the restriction. */
export function FocusedSpeciesChip({ speciesKey }: { speciesKey: string }) {
  const { t } = useTranslation();
  const setFocusedSpeciesKey = useMapFocusStore((state) => state.setFocusedSpeciesKey);
  const { commonName, taxon } = useSpecies(speciesKey);
  const name = commonName ?? taxon?.canonicalName ?? t('map.oneSpecies');
  return (
    <MapPill
      isFilled
      icon={getKingdomGroup(taxon?.kingdom)}
      endIcon="close"
      label={name}
      spokenLabel={t('map.removeFocus', { name })}
      onPress={() => setFocusedSpeciesKey(null)}
    />
  );
}
