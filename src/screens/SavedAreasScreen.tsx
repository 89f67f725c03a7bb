import { clsx } from 'clsx';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { DownloadCard } from '~/components/savedAreas/DownloadCard';
import { SavedAreaContents } from '~/components/savedAreas/SavedAreaContents';
import { SavedAreaRow } from '~/components/savedAreas/SavedAreaRow';
import { SavedAreaSheet } from '~/components/savedAreas/SavedAreaSheet';
import { StackScreen } from '~/components/ui/StackScreen';
import { StateMessage } from '~/components/ui/StateMessage';
import { useSavedAreaStore } from '~/hooks/useAppRuntime';
import type { ScreenProps } from '~/navigation/routes';

export function SavedAreasScreen({ navigation }: ScreenProps<'SavedAreas'>) {
  const { t } = useTranslation();
  const areas = useSavedAreaStore((state) => state.areas);
  const hasDownload = useSavedAreaStore((state) => state.download !== null);
  const [selectedAreaId, setSelectedAreaId] = useState<string | null>(null);
  const selectedArea = areas.find(({ id }) => id === selectedAreaId);

  return (
    <StackScreen title={t('savedAreas.title')}>
      {areas.length === 0 && !hasDownload ? (
        <StateMessage
          icon="download-outline"
          title={t('savedAreas.emptyTitle')}
          message={t('savedAreas.emptyMessage')}
          actions={[
            {
              label: t('savedAreas.emptyAction'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Species' }),
            },
          ]}
        />
      ) : (
        <ScrollView>
          {hasDownload && (
            <View className={clsx('p-4', areas.length === 0 && 'pb-0')}>
              <DownloadCard />
            </View>
          )}
          {areas.map((area) => (
            <SavedAreaRow key={area.id} area={area} onPress={() => setSelectedAreaId(area.id)} />
          ))}
          <View className="p-4 pt-2">
            <SavedAreaContents />
          </View>
        </ScrollView>
      )}
      {selectedArea && (
        <SavedAreaSheet area={selectedArea} onClose={() => setSelectedAreaId(null)} />
      )}
    </StackScreen>
  );
}
