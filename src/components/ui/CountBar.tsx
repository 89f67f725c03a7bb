import { View } from 'react-native';

import { AppText, BAR_MAX_FONT_SCALE } from './AppText';

import { useFormatters } from '~/hooks/useFormatters';

/** The smallest width at which the bar is still a visible dot. */
const MIN_BAR_PERCENT = 8;

/** A record count above a bar that shows its share of the largest count in the list. */
export function CountBar({ count, maxCount }: { count: number; maxCount: number }) {
  const { formatCount } = useFormatters();
  const percent = count > 0 ? Math.max(MIN_BAR_PERCENT, (count / maxCount) * 100) : 0;
  return (
    <View className="items-end gap-1">
      <AppText
        variant="bodyStrong"
        tone={count > 0 ? 'foreground' : 'muted'}
        isNumeric
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
      >
        {formatCount(count)}
      </AppText>
      <View className="h-1 w-12 items-end rounded-full bg-fill">
        <View className="h-1 rounded-full bg-accent" style={{ width: `${percent}%` }} />
      </View>
    </View>
  );
}
