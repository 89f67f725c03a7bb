import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { LocationHint } from './LocationHint';
import { LocationNotice } from './LocationNotice';
import { RadiusChip } from './RadiusChip';
import { RadiusSheet } from './RadiusSheet';

import { FilterSheet } from '~/components/filters/FilterSheet';
import { AppText, BAR_MAX_FONT_SCALE } from '~/components/ui/AppText';
import { ContentColumn } from '~/components/ui/ContentColumn';
import { IconButton } from '~/components/ui/IconButton';
import { SegmentedControl } from '~/components/ui/SegmentedControl';
import { useAppRuntime, useSettingsStore } from '~/hooks/useAppRuntime';
import { useRefresh } from '~/hooks/useRefresh';
import { countActiveFilters, GROUPS } from '~/lib/searchQuery';
import type { DataTab } from '~/stores/loadStateStore';

/** The header that the four data tabs share. */
export function SearchHeader({ tab }: { tab: DataTab }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const group = useSettingsStore((state) => state.group);
  const setGroup = useSettingsStore((state) => state.setGroup);
  const filterCount = useSettingsStore((state) => countActiveFilters(state.filters));
  const loadState = useStore(useAppRuntime().loadStateStore, (loadStates) => loadStates[tab]);
  const { isRefreshing, refresh } = useRefresh({ relocates: true });
  const [openSheet, setOpenSheet] = useState<'radius' | 'filters' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <View
      className="border-b-hairline border-divider bg-surface"
      style={{ paddingTop: insets.top }}
    >
      <ContentColumn className="pb-1.5 pt-2">
        <View className="flex-row items-center pl-4 pr-3">
          <View className="flex-1 items-start">
            <AppText
              role="heading"
              variant="title"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
            >
              {t(`tabs.${tab}`)}
            </AppText>
            <LocationHint />
          </View>
          <IconButton
            icon="search-outline"
            label={t('find.title')}
            onPress={() => navigation.navigate('FindSpecies')}
          />
          <IconButton
            icon="options-outline"
            label={
              filterCount > 0
                ? t('header.activeFilters', { count: filterCount })
                : t('filters.title')
            }
            badgeCount={filterCount}
            onPress={() => setOpenSheet('filters')}
          />
          <IconButton
            icon="refresh-outline"
            label={t('header.refresh')}
            isBusy={isRefreshing || loadState === 'locating' || loadState === 'loading'}
            onPress={refresh}
          />
        </View>
        <ScrollView
          horizontal
          alwaysBounceHorizontal={false}
          showsHorizontalScrollIndicator={false}
          className="mt-2"
          contentContainerClassName="grow gap-2 px-4 max-[359px]:gap-1"
        >
          <RadiusChip onPress={() => setOpenSheet('radius')} />
          <SegmentedControl
            label={t('header.group')}
            values={GROUPS}
            selectedValue={group}
            getValueLabel={(value) => t(`group.${value}`)}
            onChange={setGroup}
            className="grow"
          />
        </ScrollView>
      </ContentColumn>
      <LocationNotice />
      {openSheet === 'radius' && <RadiusSheet onClose={closeSheet} />}
      {openSheet === 'filters' && <FilterSheet onClose={closeSheet} />}
    </View>
  );
}
