import Slider from '@react-native-community/slider';
import { View } from 'react-native';

import { playSelectionHaptic } from './haptics';

import { useTheme } from '~/theme/theme';

interface SteppedSliderProps {
  label: string;
  /** What a screen reader speaks instead of the number. */
  valueText: string;
  value: number;
  minimumValue: number;
  maximumValue: number;
  onChange: (value: number) => void;
}

/** An integer slider. Screen readers adjust the wrapper, one step a swipe. */
export function SteppedSlider(props: SteppedSliderProps) {
  const { label, valueText, value, minimumValue, maximumValue, onChange } = props;
  const { colors } = useTheme();

  function changeValue(nextValue: number) {
    if (nextValue === value || nextValue < minimumValue || nextValue > maximumValue) return;
    playSelectionHaptic();
    onChange(nextValue);
  }

  return (
    <View
      accessible
      // iOS gives the adjustable trait to this value alone, not to role="slider".
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={minimumValue}
      aria-valuemax={maximumValue}
      aria-valuenow={value}
      aria-valuetext={valueText}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        changeValue(value + (nativeEvent.actionName === 'increment' ? 1 : -1))
      }
    >
      <View aria-hidden>
        <Slider
          testID="stepped-slider"
          style={{ height: 44 }}
          step={1}
          tapToSeek
          value={value}
          minimumValue={minimumValue}
          maximumValue={maximumValue}
          onValueChange={changeValue}
          thumbSize={26}
          thumbTintColor={colors.accent}
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.outline}
        />
      </View>
    </View>
  );
}
