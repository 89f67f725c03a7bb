import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PhotoScreen } from '~/components/photo/PhotoScreen';
import { RecordFields } from '~/components/record/RecordFields';
import { NameHeading } from '~/components/species/NameHeading';
import { Button } from '~/components/ui/Button';
import { Icon } from '~/components/ui/Icon';
import { Row } from '~/components/ui/Row';
import { joinLabel } from '~/components/ui/joinLabel';
import { buildDoiUrl, buildOccurrencePageUrl } from '~/gbif/pageUrls';
import { useSearchQuery } from '~/hooks/useCurrentSearch';
import { useDataset } from '~/hooks/useDataset';
import { useDeviceActions } from '~/hooks/useDeviceActions';
import { useOpenSpecies } from '~/hooks/useOpenSpecies';
import { useCommonName } from '~/hooks/useSpecies';
import { buildCitation } from '~/lib/recordText';
import type { ScreenProps } from '~/navigation/routes';

export function RecordDetailScreen({ route }: ScreenProps<'RecordDetail'>) {
  const { record } = route.params;
  const { speciesKey } = record;
  const { t } = useTranslation();
  const { openUrl, copyText, shareText } = useDeviceActions();
  const openSpecies = useOpenSpecies(useSearchQuery());
  const { commonName } = useCommonName(speciesKey);
  const { dataset, isLoading: isLoadingDataset } = useDataset(record.datasetKey);

  const scientificName = record.scientificName ?? record.speciesName ?? t('record.unidentified');
  const pageUrl = buildOccurrencePageUrl(record.key);
  // Without its title, the dataset's key still identifies it.
  const citation = buildCitation(record, dataset?.title ?? record.datasetKey);
  const doiUrl = dataset?.doi && buildDoiUrl(dataset.doi);
  const sharedText = [citation, pageUrl, doiUrl].filter(Boolean).join('\n');

  return (
    <PhotoScreen
      title={commonName ?? record.speciesName ?? scientificName}
      photos={record.photos.map((photo) => ({ photo }))}
      kingdom={record.kingdom}
      onShare={isLoadingDataset ? null : () => shareText(sharedText)}
    >
      <Row
        aria-label={
          speciesKey ? joinLabel(commonName, scientificName, t('record.openSpecies')) : undefined
        }
        onPress={speciesKey ? () => openSpecies(speciesKey) : undefined}
        className="py-3.5"
      >
        <NameHeading commonName={commonName} scientificName={scientificName} />
        {speciesKey !== null && <Icon name="chevron-forward" size={18} tone="muted" />}
      </Row>
      <RecordFields record={record} />
      <View className="gap-1 px-4 pt-5">
        <Button
          role="link"
          icon="open-outline"
          label={t('record.openSource')}
          onPress={() => openUrl(pageUrl)}
        />
        <Button
          variant="plain"
          icon="copy-outline"
          label={t('record.copyCitation')}
          isBusy={isLoadingDataset}
          onPress={() => copyText(citation, t('record.citationCopied'))}
        />
      </View>
    </PhotoScreen>
  );
}
