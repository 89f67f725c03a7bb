import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';

interface OptionRowProps {
  label: string;
  detail?: string;
  isSelected: boolean;
  onPress: () => void;
}

/** One choice of a single-selection list. */
export function OptionRow({ label, detail, isSelected, onPress }: OptionRowProps) {
  return (
    <Row
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      className="min-h-[52px] py-2"
    >
      <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
        <AppText
          variant={isSelected ? 'bodyStrong' : 'body'}
          tone={isSelected ? 'accent' : 'foreground'}
        >
          {label}
        </AppText>
        {detail !== undefined && (
          <AppText variant="secondary" tone="muted">
            {detail}
          </AppText>
        )}
      </View>
      {isSelected && <Icon name="checkmark" />}
    </Row>
  );
}
