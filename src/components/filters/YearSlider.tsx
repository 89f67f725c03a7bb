import { clamp } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '~/components/ui/AppText';
import { IconButton } from '~/components/ui/IconButton';
import { SteppedSlider } from '~/components/ui/SteppedSlider';
import { joinLabel } from '~/components/ui/joinLabel';

interface YearSliderProps {
  label: string;
  year: number;
  minimumYear: number;
  maximumYear: number;
  onChange: (year: number) => void;
}

/** A year is about 2 pt wide on the slider, so two buttons select it exactly. */
export function YearSlider({ label, year, minimumYear, maximumYear, onChange }: YearSliderProps) {
  const { t } = useTranslation();
  const addYears = (count: number) => onChange(clamp(year + count, minimumYear, maximumYear));

  return (
    <View className="mt-1">
      <View className="-mr-1 flex-row items-center gap-1">
        <AppText aria-hidden className="flex-1">
          {label}
        </AppText>
        <IconButton
          icon="remove"
          label={joinLabel(label, t('filters.earlier'))}
          onPress={() => addYears(-1)}
        />
        <AppText aria-hidden variant="bodyStrong" tone="accent" isNumeric>
          {year}
        </AppText>
        <IconButton
          icon="add"
          label={joinLabel(label, t('filters.later'))}
          onPress={() => addYears(1)}
        />
      </View>
      <SteppedSlider
        label={label}
        valueText={String(year)}
        value={year}
        minimumValue={minimumYear}
        maximumValue={maximumYear}
        onChange={onChange}
      />
    </View>
  );
}
