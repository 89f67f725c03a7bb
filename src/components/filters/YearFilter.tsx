import { isEqual } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from './ChipGroup';
import { YearSlider } from './YearSlider';

import { Chip } from '~/components/ui/Chip';
import type { SearchFilters } from '~/lib/searchQuery';

/** An earlier start would make one year narrower than 2 pt on the slider. */
const EARLIEST_YEAR = 1900;
const PRESET_YEAR_COUNTS = [10, 2];

type YearRange = SearchFilters['yearRange'];

interface YearFilterProps {
  yearRange: YearRange;
  onChange: (yearRange: YearRange) => void;
}

export function YearFilter({ yearRange, onChange }: YearFilterProps) {
  const { t } = useTranslation();
  const [hasChosenCustom, setHasChosenCustom] = useState(false);
  const currentYear = new Date().getFullYear();
  const presets = [
    { label: t('filters.anyTime'), yearRange: null },
    // The range starts `count` years back, so that it covers that many whole years in January too.
    ...PRESET_YEAR_COUNTS.map((count) => ({
      label: t('filters.lastYears', { count }),
      yearRange: { from: currentYear - count, to: currentYear },
    })),
  ];
  const selectedPreset = hasChosenCustom
    ? undefined
    : presets.find((preset) => isEqual(preset.yearRange, yearRange));
  const { from, to } = yearRange ?? { from: EARLIEST_YEAR, to: currentYear };
  const sliders = [
    {
      label: t('filters.fromYear'),
      year: from,
      getRange: (year: number) => ({ from: year, to: Math.max(year, to) }),
    },
    {
      label: t('filters.toYear'),
      year: to,
      getRange: (year: number) => ({ from: Math.min(year, from), to: year }),
    },
  ];

  function changeRange(range: YearRange, isCustom: boolean) {
    setHasChosenCustom(isCustom);
    onChange(range);
  }

  return (
    <>
      <ChipGroup role="radiogroup" title={t('filters.recorded')}>
        {presets.map((preset) => (
          <Chip
            key={preset.label}
            role="radio"
            label={preset.label}
            isSelected={preset === selectedPreset}
            onPress={() => changeRange(preset.yearRange, false)}
          />
        ))}
        <Chip
          role="radio"
          label={t('filters.chooseYears')}
          isSelected={!selectedPreset}
          onPress={() => changeRange({ from, to }, true)}
        />
      </ChipGroup>
      {!selectedPreset &&
        sliders.map(({ label, year, getRange }) => (
          <YearSlider
            key={label}
            label={label}
            year={year}
            minimumYear={EARLIEST_YEAR}
            maximumYear={currentYear}
            onChange={(value) => changeRange(getRange(value), true)}
          />
        ))}
    </>
  );
}
