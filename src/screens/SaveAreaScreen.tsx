import { isEqual } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AreaNameForm } from '~/components/savedAreas/AreaNameForm';
import { DownloadCard } from '~/components/savedAreas/DownloadCard';
import { SavedAreaContents } from '~/components/savedAreas/SavedAreaContents';
import { Banner } from '~/components/ui/Banner';
import { DetailFieldRow } from '~/components/ui/DetailFieldRow';
import { StackScreen } from '~/components/ui/StackScreen';
import { useSavedAreaStore } from '~/hooks/useAppRuntime';
import { useSearchDescription } from '~/hooks/useSearchDescription';
import { formatCoordinates } from '~/lib/coordinates';
import type { ScreenProps } from '~/navigation/routes';

export function SaveAreaScreen({ navigation, route }: ScreenProps<'SaveArea'>) {
  const { searchQuery } = route.params;
  const { t } = useTranslation();
  const describeSearch = useSearchDescription();
  const startDownload = useSavedAreaStore((state) => state.startDownload);
  const isDownloading = useSavedAreaStore((state) => state.download?.failure === null);
  const savedArea = useSavedAreaStore(({ areas }) =>
    areas.find((area) => isEqual(area.searchQuery, searchQuery)),
  );

  function saveArea(name: string) {
    startDownload({ id: savedArea?.id ?? String(Date.now()), name, searchQuery });
    navigation.replace('SavedAreas');
  }

  return (
    <StackScreen title={t('savedAreas.saveTitle')}>
      <DetailFieldRow
        icon="location-outline"
        label={formatCoordinates(searchQuery.searchCenter)}
        value={describeSearch(searchQuery)}
      />
      {savedArea && (
        <Banner
          tone="accent"
          icon="checkmark-circle-outline"
          message={t('savedAreas.alreadySaved')}
        />
      )}
      <AreaNameForm
        initialName={savedArea?.name}
        submitLabel={savedArea ? t('savedAreas.update') : t('savedAreas.save')}
        isDisabled={isDownloading}
        onSubmit={saveArea}
      >
        {isDownloading && <DownloadCard />}
        <View className="-mt-2">
          <SavedAreaContents />
        </View>
      </AreaNameForm>
    </StackScreen>
  );
}
