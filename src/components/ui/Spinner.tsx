import { ActivityIndicator, View } from 'react-native';

import type { Tone } from './AppText';

import { useTheme } from '~/theme/theme';

/** A decorative spinner. The control around it carries the busy state. */
export function Spinner({ tone = 'accent' }: { tone?: Tone }) {
  const { colors } = useTheme();
  return (
    // ActivityIndicator does not translate aria props on native.
    <View aria-hidden>
      <ActivityIndicator testID="spinner" color={tone === 'white' ? 'white' : colors[tone]} />
    </View>
  );
}
