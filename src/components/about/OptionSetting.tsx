import { useState } from 'react';
import { View } from 'react-native';

import { OptionRow } from '~/components/ui/OptionRow';
import { SettingRow } from '~/components/ui/SettingRow';
import { Sheet } from '~/components/ui/Sheet';

interface OptionSettingProps<T extends string> {
  label: string;
  values: readonly T[];
  selectedValue: T;
  getValueLabel: (value: T) => string;
  onChange: (value: T) => void;
}

/** A setting row that opens its few choices in a sheet. */
export function OptionSetting<T extends string>(props: OptionSettingProps<T>) {
  const { label, values, selectedValue, getValueLabel, onChange } = props;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SettingRow
        label={label}
        value={getValueLabel(selectedValue)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <View role="radiogroup" aria-label={label} className="-mx-4">
            {values.map((value) => (
              <OptionRow
                key={value}
                label={getValueLabel(value)}
                isSelected={value === selectedValue}
                onPress={() => {
                  setIsOpen(false);
                  onChange(value);
                }}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
