import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';

import { AppText, BAR_MAX_FONT_SCALE } from './AppText';
import { playSelectionHaptic } from './haptics';

interface SegmentedControlProps<T extends string> {
  label: string;
  values: readonly T[];
  selectedValue: T;
  getValueLabel: (value: T) => string;
  onChange: (value: T) => void;
  className?: string;
}

export function SegmentedControl<T extends string>(props: SegmentedControlProps<T>) {
  const { label, values, selectedValue, getValueLabel, onChange, className } = props;
  return (
    <View role="radiogroup" aria-label={label} className={clsx('flex-row px-[3px]', className)}>
      <View className="absolute inset-x-0 inset-y-[3px] rounded-full bg-fill" />
      {values.map((value) => {
        const isSelected = value === selectedValue;
        return (
          <Pressable
            key={value}
            role="radio"
            aria-label={getValueLabel(value)}
            aria-checked={isSelected}
            onPress={() => {
              playSelectionHaptic();
              onChange(value);
            }}
            className="min-h-11 min-w-11 grow py-1.5 active:opacity-60"
          >
            <View
              className={clsx(
                'grow items-center justify-center rounded-full px-1.5 max-[359px]:px-1',
                isSelected ? 'bg-accent' : 'bg-fill',
              )}
            >
              <AppText
                variant="secondaryMedium"
                tone={isSelected ? 'on-accent' : 'muted'}
                maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
              >
                {getValueLabel(value)}
              </AppText>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
