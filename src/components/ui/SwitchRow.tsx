import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';

import { AppText } from './AppText';
import { playSelectionHaptic } from './haptics';

interface SwitchRowProps {
  label: string;
  description: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, so it is one touch target and one screen reader stop. */
export function SwitchRow({ label, description, isOn, onChange }: SwitchRowProps) {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      accessibilityHint={description}
      onPress={() => {
        playSelectionHaptic();
        onChange(!isOn);
      }}
      className="flex-row items-center gap-3 border-b-hairline border-divider py-3 active:opacity-60"
    >
      <View className="flex-1">
        <AppText>{label}</AppText>
        <AppText variant="caption" tone="muted">
          {description}
        </AppText>
      </View>
      <View
        className={clsx('w-12 rounded-full p-0.5', isOn ? 'items-end bg-accent' : 'bg-outline')}
      >
        <View className="size-6 rounded-full bg-white" />
      </View>
    </Pressable>
  );
}
