import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChipGroup } from './ChipGroup';
import { MonthFilter } from './MonthFilter';
import { YearFilter } from './YearFilter';

import { Button } from '~/components/ui/Button';
import { Chip } from '~/components/ui/Chip';
import { Sheet } from '~/components/ui/Sheet';
import { SwitchRow } from '~/components/ui/SwitchRow';
import { useSettingsStore } from '~/hooks/useAppRuntime';
import { ANIMAL_GROUPS, EMPTY_FILTERS, OBSERVATION_BASES } from '~/lib/searchQuery';
import { THREATENED_CATEGORIES } from '~/lib/species';

export function FilterSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const filters = useSettingsStore((state) => state.filters);
  const updateFilters = useSettingsStore((state) => state.updateFilters);
  const [resetCount, setResetCount] = useState(0);

  function resetFilters() {
    updateFilters(EMPTY_FILTERS);
    setResetCount(resetCount + 1);
  }

  return (
    <Sheet
      title={t('filters.title')}
      accessory={
        <Button
          variant="plain"
          label={t('filters.reset')}
          onPress={resetFilters}
          className="-mr-2"
        />
      }
      onClose={onClose}
    >
      <ChipGroup role="group" title={t('filters.animalGroup')}>
        {ANIMAL_GROUPS.map((animalGroup) => {
          const isSelected = animalGroup === filters.animalGroup;
          return (
            <Chip
              key={animalGroup}
              role="checkbox"
              icon={animalGroup}
              label={t(`animalGroup.${animalGroup}`)}
              isSelected={isSelected}
              onPress={() => updateFilters({ animalGroup: isSelected ? null : animalGroup })}
            />
          );
        })}
      </ChipGroup>
      {/* A reset mounts these again, which collapses their custom pickers. */}
      <View key={resetCount} className="pb-2">
        <MonthFilter months={filters.months} onChange={(months) => updateFilters({ months })} />
        <YearFilter
          yearRange={filters.yearRange}
          onChange={(yearRange) => updateFilters({ yearRange })}
        />
      </View>
      <SwitchRow
        label={t('filters.threatenedOnly')}
        description={t('filters.threatenedOnlyDescription')}
        isOn={filters.redListCategories.length > 0}
        onChange={(isOn) => updateFilters({ redListCategories: isOn ? THREATENED_CATEGORIES : [] })}
      />
      <SwitchRow
        label={t('filters.observationsOnly')}
        description={t('filters.observationsOnlyDescription')}
        isOn={filters.basisOfRecord.length > 0}
        onChange={(isOn) => updateFilters({ basisOfRecord: isOn ? OBSERVATION_BASES : [] })}
      />
      <Button label={t('common.done')} onPress={onClose} className="mt-4" />
    </Sheet>
  );
}
