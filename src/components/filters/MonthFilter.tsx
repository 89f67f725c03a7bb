import { isEqual, range, xor } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChipGroup } from './ChipGroup';

import { Chip } from '~/components/ui/Chip';
import { useFormatters } from '~/hooks/useFormatters';
import { formatMonthName } from '~/lib/dates';

interface MonthFilterProps {
  months: number[];
  onChange: (months: number[]) => void;
}

export function MonthFilter({ months, onChange }: MonthFilterProps) {
  const { t } = useTranslation();
  const { locale } = useFormatters();
  const [hasChosenCustom, setHasChosenCustom] = useState(false);
  const presets = [
    { label: t('filters.allYear'), months: [] },
    { label: t('filters.thisMonth'), months: [new Date().getMonth() + 1] },
  ];
  const monthOptions = range(1, 13).map((month) => ({
    month,
    shortName: formatMonthName(month, locale, 'short'),
    longName: formatMonthName(month, locale, 'long'),
  }));
  const selectedPreset = hasChosenCustom
    ? undefined
    : presets.find((preset) => isEqual(preset.months, months));

  function toggleMonth(month: number) {
    setHasChosenCustom(true);
    onChange(xor(months, [month]).sort((first, second) => first - second));
  }

  return (
    <>
      <ChipGroup role="radiogroup" title={t('filters.timeOfYear')}>
        {presets.map((preset) => (
          <Chip
            key={preset.label}
            role="radio"
            label={preset.label}
            isSelected={preset === selectedPreset}
            onPress={() => {
              setHasChosenCustom(false);
              onChange(preset.months);
            }}
          />
        ))}
        <Chip
          role="radio"
          label={t('filters.chooseMonths')}
          isSelected={!selectedPreset}
          onPress={() => setHasChosenCustom(true)}
        />
      </ChipGroup>
      {!selectedPreset && (
        <View className="-mx-1 mt-2 flex-row flex-wrap">
          {monthOptions.map(({ month, shortName, longName }) => (
            <Chip
              key={month}
              role="checkbox"
              label={shortName}
              spokenLabel={longName}
              isSelected={months.includes(month)}
              onPress={() => toggleMonth(month)}
              className="min-w-[25%] px-1"
            />
          ))}
        </View>
      )}
    </>
  );
}
