import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ExportSheet } from './ExportSheet';

import { AppText, BAR_MAX_FONT_SCALE } from '~/components/ui/AppText';
import { IconButton } from '~/components/ui/IconButton';
import { joinLabel } from '~/components/ui/joinLabel';
import { useAnnouncement } from '~/hooks/useAnnouncement';
import { useSettingsStore } from '~/hooks/useAppRuntime';
import type { AreaSnapshot } from '~/hooks/useAreaResult';
import { describeSpeciesCount } from '~/i18n/describeSpeciesCount';
import { preventLineBreaks } from '~/lib/preventLineBreaks';
import type { AreaRanking } from '~/lib/ranking';

export function SpeciesToolbar({ snapshot }: { snapshot: AreaSnapshot<AreaRanking> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCards = useSettingsStore((state) => state.speciesLayout === 'cards');
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const [isExportOpen, setIsExportOpen] = useState(false);

  const { searchQuery, data: ranking } = snapshot;
  const speciesSummary = describeSpeciesCount(ranking, t);
  const recordSummary = t('common.recordCount', { count: ranking.totalRecordCount });
  useAnnouncement(joinLabel(speciesSummary, recordSummary));

  return (
    <View className="min-h-14 flex-row items-center pl-4 pr-3">
      <AppText
        variant="secondary"
        tone="muted"
        className="flex-1"
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
      >
        <AppText variant="secondaryStrong">{speciesSummary}</AppText>
        {` · ${preventLineBreaks(recordSummary)}`}
      </AppText>
      <IconButton
        variant="outlined"
        icon={isCards ? 'list-outline' : 'grid-outline'}
        label={isCards ? t('species.showList') : t('species.showCards')}
        onPress={() => updateSettings({ speciesLayout: isCards ? 'list' : 'cards' })}
      />
      <IconButton
        variant="outlined"
        icon="download-outline"
        label={t('savedAreas.saveTitle')}
        onPress={() => navigation.navigate('SaveArea', { searchQuery })}
      />
      <IconButton
        variant="outlined"
        icon="share-outline"
        label={t('export.title')}
        onPress={() => setIsExportOpen(true)}
      />
      {isExportOpen && <ExportSheet snapshot={snapshot} onClose={() => setIsExportOpen(false)} />}
    </View>
  );
}
