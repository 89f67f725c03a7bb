import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '~/components/ui/AppText';
import { Button } from '~/components/ui/Button';
import { ProgressBar } from '~/components/ui/ProgressBar';
import { Sheet } from '~/components/ui/Sheet';
import { SheetAction } from '~/components/ui/SheetAction';
import { useAnnouncement } from '~/hooks/useAnnouncement';
import type { AreaSnapshot } from '~/hooks/useAreaResult';
import { useChecklistExport } from '~/hooks/useChecklistExport';
import { useSearchDescription } from '~/hooks/useSearchDescription';
import { describeSpeciesCount } from '~/i18n/describeSpeciesCount';
import type { AreaRanking } from '~/lib/ranking';

interface ExportSheetProps {
  snapshot: AreaSnapshot<AreaRanking>;
  onClose: () => void;
}

export function ExportSheet({ snapshot, onClose }: ExportSheetProps) {
  const { t } = useTranslation();
  const describeSearch = useSearchDescription();
  const { fraction, failureMessage, exportChecklist } = useChecklistExport(snapshot, onClose);
  const speciesSummary = describeSpeciesCount(snapshot.data, t);
  useAnnouncement(failureMessage);

  return (
    <Sheet title={t('export.title')} onClose={onClose}>
      <AppText variant="secondary" tone="muted" className="-mt-1 mb-2">
        {`${speciesSummary} · ${describeSearch(snapshot.searchQuery)}`}
      </AppText>
      {fraction === null ? (
        <>
          <SheetAction
            icon="print-outline"
            label={t('export.checklist')}
            description={t('export.checklistDescription')}
            onPress={() => exportChecklist('html')}
          />
          <SheetAction
            icon="document-text-outline"
            label={t('export.csv')}
            description={t('export.csvDescription')}
            onPress={() => exportChecklist('csv')}
          />
        </>
      ) : (
        <View className="gap-3 pt-3">
          <AppText variant="bodyMedium">{t('export.preparing')}</AppText>
          <ProgressBar label={t('export.preparing')} fraction={fraction} />
          <Button variant="tinted" label={t('common.cancel')} onPress={onClose} className="mt-2" />
        </View>
      )}
      {failureMessage !== null && (
        <AppText role="alert" variant="secondary" tone="danger" className="mt-2">
          {failureMessage}
        </AppText>
      )}
    </Sheet>
  );
}
