import { isEqual } from 'es-toolkit';
import { useState, type ReactNode } from 'react';

import { ChipGroup } from './ChipGroup';

import { Chip } from '~/components/ui/Chip';

interface PresetPickerProps<TValue> {
  title: string;
  presets: { label: string; value: TValue }[];
  customLabel: string;
  value: TValue;
  /** The value that the custom editor starts from. */
  customValue: TValue;
  onChange: (value: TValue) => void;
  /** The custom editor. It stays open when its value happens to equal a preset. */
  children: (changeValue: (value: TValue) => void) => ReactNode;
}

/** A filter with a chip for each common value, and one that opens an editor for any other. */
export function PresetPicker<TValue>(props: PresetPickerProps<TValue>) {
  const { title, presets, customLabel, value, customValue, onChange, children } = props;
  const [isCustomSelected, setIsCustomSelected] = useState(false);
  const selectedPreset = isCustomSelected
    ? undefined
    : presets.find((preset) => isEqual(preset.value, value));

  function changeCustomValue(nextValue: TValue) {
    setIsCustomSelected(true);
    onChange(nextValue);
  }

  return (
    <>
      <ChipGroup role="radiogroup" title={title}>
        {presets.map((preset) => (
          <Chip
            key={preset.label}
            role="radio"
            label={preset.label}
            isSelected={preset === selectedPreset}
            onPress={() => {
              setIsCustomSelected(false);
              onChange(preset.value);
            }}
          />
        ))}
        <Chip
          role="radio"
          label={customLabel}
          isSelected={!selectedPreset}
          onPress={() => changeCustomValue(customValue)}
        />
      </ChipGroup>
      {!selectedPreset && children(changeCustomValue)}
    </>
  );
}
