import { range, xor } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PresetPicker } from './PresetPicker';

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
  const presets = [
    { label: t('filters.allYear'), value: [] },
    { label: t('filters.thisMonth'), value: [new Date().getMonth() + 1] },
  ];
  const monthOptions = range(1, 13).map((month) => ({
    month,
    shortName: formatMonthName(month, locale, 'short'),
    longName: formatMonthName(month, locale, 'long'),
  }));
  const toggleMonth = (month: number) =>
    xor(months, [month]).sort((first, second) => first - second);

  return (
    <PresetPicker
      title={t('filters.timeOfYear')}
      presets={presets}
      customLabel={t('filters.chooseMonths')}
      value={months}
      customValue={months}
      onChange={onChange}
    >
      {(changeMonths) => (
        <View className="-mx-1 mt-2 flex-row flex-wrap">
          {monthOptions.map(({ month, shortName, longName }) => (
            <Chip
              key={month}
              role="checkbox"
              label={shortName}
              spokenLabel={longName}
              isSelected={months.includes(month)}
              onPress={() => changeMonths(toggleMonth(month))}
              className="min-w-[25%] px-1"
            />
          ))}
        </View>
      )}
    </PresetPicker>
  );
}
