import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PhotoScreen } from '~/components/photo/PhotoScreen';
import { SpeciesRecords } from '~/components/species/SpeciesRecords';
import { SpeciesSummary } from '~/components/species/SpeciesSummary';
import { Button } from '~/components/ui/Button';
import { buildSpeciesPageUrl } from '~/gbif/pageUrls';
import { useMapFocusStore } from '~/hooks/useAppRuntime';
import { useDeviceActions } from '~/hooks/useDeviceActions';
import { useSpeciesDetail } from '~/hooks/useSpeciesDetail';
import type { ScreenProps } from '~/navigation/routes';

export function SpeciesDetailScreen({ navigation, route }: ScreenProps<'SpeciesDetail'>) {
  const { speciesKey, searchQuery, count } = route.params;
  const { t } = useTranslation();
  const { openUrl, shareText } = useDeviceActions();
  const setFocusedSpeciesKey = useMapFocusStore((state) => state.setFocusedSpeciesKey);
  const detail = useSpeciesDetail(speciesKey, searchQuery);
  const { commonName, taxon, profile } = detail.species;
  const pageUrl = buildSpeciesPageUrl({ speciesKey, colTaxonKey: profile?.colTaxonKey ?? null });

  function showOnMap() {
    setFocusedSpeciesKey(speciesKey);
    navigation.popTo('Tabs', { screen: 'Map' });
  }

  return (
    <PhotoScreen
      title={commonName ?? taxon?.canonicalName ?? ''}
      photos={detail.photos}
      kingdom={taxon?.kingdom}
      onShare={() =>
        shareText([commonName, taxon?.canonicalName, pageUrl].filter(Boolean).join('\n'))
      }
    >
      <View className="gap-3.5 border-b-hairline border-divider bg-surface p-4">
        <SpeciesSummary species={detail.species} />
        <View className="flex-row flex-wrap gap-2">
          <Button
            icon="map-outline"
            label={t('species.showOnMap')}
            onPress={showOnMap}
            className="max-w-full grow"
          />
          <Button
            variant="tinted"
            role="link"
            icon="open-outline"
            label={t('species.openPage')}
            onPress={() => openUrl(pageUrl)}
            className="max-w-full grow"
          />
        </View>
      </View>
      <SpeciesRecords detail={detail} searchQuery={searchQuery} knownCount={count} />
    </PhotoScreen>
  );
}
