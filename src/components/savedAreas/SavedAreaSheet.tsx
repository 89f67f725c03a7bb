import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Confirmation } from './Confirmation';

import { AppText } from '~/components/ui/AppText';
import { Sheet } from '~/components/ui/Sheet';
import { SheetAction } from '~/components/ui/SheetAction';
import { useAnnouncement } from '~/hooks/useAnnouncement';
import { useSavedAreaStore, useSettingsStore, useToastStore } from '~/hooks/useAppRuntime';
import { useSearchDescription } from '~/hooks/useSearchDescription';
import { formatCoordinates } from '~/lib/coordinates';
import type { SavedArea } from '~/lib/savedArea';

export function SavedAreaSheet({ area, onClose }: { area: SavedArea; onClose: () => void }) {
  const { id, name, searchQuery } = area;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const describeSearch = useSearchDescription();
  const { download, startDownload, deleteArea } = useSavedAreaStore((state) => state);
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const showToast = useToastStore((state) => state.showToast);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const isDownloading = download?.failure === null;
  // A rename would wait for the whole update.
  const isUpdating = isDownloading && download.request.id === id;
  useAnnouncement(isConfirmingDeletion ? t('savedAreas.deleteMessage') : null);

  function openArea() {
    const { searchCenter, ...criteria } = searchQuery;
    updateSettings({ ...criteria, manualSearchCenter: searchCenter });
    onClose();
    navigation.navigate('Tabs', { screen: 'Species' }, { pop: true });
  }

  function updateArea() {
    startDownload({ id, name, searchQuery });
    onClose();
  }

  function openRenameScreen() {
    onClose();
    navigation.navigate('RenameArea', { areaId: id });
  }

  function confirmDeletion() {
    onClose();
    deleteArea(id).then(
      () => showToast({ message: t('savedAreas.deleted', { name }), tone: 'success' }),
      () => showToast({ message: t('savedAreas.notDeleted', { name }), tone: 'failure' }),
    );
  }

  return (
    <Sheet title={name} onClose={onClose}>
      {isConfirmingDeletion ? (
        <Confirmation
          message={t('savedAreas.deleteMessage')}
          confirmLabel={t('savedAreas.confirmDelete')}
          onConfirm={confirmDeletion}
          onCancel={onClose}
        />
      ) : (
        <>
          <AppText variant="secondary" tone="muted" className="-mt-1 mb-2">
            {`${formatCoordinates(searchQuery.searchCenter)} · ${describeSearch(searchQuery)}`}
          </AppText>
          <SheetAction icon="leaf-outline" label={t('savedAreas.open')} onPress={openArea} />
          {!isDownloading && (
            <SheetAction
              icon="refresh-outline"
              label={t('savedAreas.update')}
              onPress={updateArea}
            />
          )}
          {!isUpdating && (
            <SheetAction
              icon="pencil-outline"
              label={t('savedAreas.rename')}
              onPress={openRenameScreen}
            />
          )}
          <SheetAction
            isDestructive
            icon="trash-outline"
            label={t('savedAreas.delete')}
            onPress={() => setIsConfirmingDeletion(true)}
          />
        </>
      )}
    </Sheet>
  );
}
