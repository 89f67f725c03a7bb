import { useTranslation } from 'react-i18next';

import { PresetPicker } from './PresetPicker';
import { YearSlider } from './YearSlider';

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
  const currentYear = new Date().getFullYear();
  const presets = [
    { label: t('filters.anyTime'), value: null },
    // The range starts `count` years back, so that it covers that many whole years in January too.
    ...PRESET_YEAR_COUNTS.map((count) => ({
      label: t('filters.lastYears', { count }),
      value: { from: currentYear - count, to: currentYear },
    })),
  ];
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

  return (
    <PresetPicker
      title={t('filters.recorded')}
      presets={presets}
      customLabel={t('filters.chooseYears')}
      value={yearRange}
      customValue={{ from, to }}
      onChange={onChange}
    >
      {(changeRange) =>
        sliders.map(({ label, year, getRange }) => (
          <YearSlider
            key={label}
            label={label}
            year={year}
            minimumYear={EARLIEST_YEAR}
            maximumYear={currentYear}
            onChange={(value) => changeRange(getRange(value))}
          />
        ))
      }
    </PresetPicker>
  );
}
