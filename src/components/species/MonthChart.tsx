import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, BAR_MAX_FONT_SCALE } from '~/components/ui/AppText';
import { Skeleton } from '~/components/ui/Skeleton';
import { joinLabel } from '~/components/ui/joinLabel';
import { useFormatters } from '~/hooks/useFormatters';
import { formatMonthName } from '~/lib/dates';

const CHART_HEIGHT = 56;
const MIN_BAR_HEIGHT = 3;
/** With more tied months than this, no month stands out. */
const MAX_PEAK_MONTH_COUNT = 3;

/** Records by month, with the current month highlighted. Its label is the text equivalent. */
export function MonthChart({ monthCounts }: { monthCounts: number[] }) {
  const { t } = useTranslation();
  const { locale } = useFormatters();
  const maxCount = Math.max(...monthCounts);
  const months = monthCounts.map((count, index) => ({
    count,
    name: formatMonthName(index + 1, locale, 'long'),
    initial: formatMonthName(index + 1, locale, 'narrow'),
    isCurrent: index === new Date().getMonth(),
  }));
  const peakNames = months.filter(({ count }) => count === maxCount).map(({ name }) => name);
  const summary =
    peakNames.length > MAX_PEAK_MONTH_COUNT
      ? t('species.recordsByMonth')
      : t('species.peakMonths', { months: peakNames.join(', ') });
  const monthLabels = months.map(({ name, count }) => `${name} ${count}`);

  return (
    <View
      accessible
      role="img"
      aria-label={joinLabel(summary, ...monthLabels)}
      className="gap-2.5 bg-surface px-4 py-3"
    >
      <AppText variant="secondaryMedium">{summary}</AppText>
      <View className="flex-row gap-1.5">
        {months.map(({ name, initial, count, isCurrent }) => (
          <View key={name} className="flex-1 gap-1">
            <View className="justify-end" style={{ height: CHART_HEIGHT }}>
              <View
                className={clsx(
                  'rounded',
                  count > 0 ? 'bg-accent' : 'bg-divider',
                  count > 0 && !isCurrent && 'opacity-45',
                )}
                style={{ height: Math.max(MIN_BAR_HEIGHT, (count / maxCount) * CHART_HEIGHT) }}
              />
            </View>
            <AppText
              variant={isCurrent ? 'captionStrong' : 'caption'}
              tone={isCurrent ? 'accent' : 'muted'}
              className="text-center"
              maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
            >
              {initial}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

export function MonthChartSkeleton() {
  return (
    <View className="gap-2.5 bg-surface px-4 py-3">
      <Skeleton className="my-1 h-3 w-1/2 rounded-full" />
      <Skeleton className="h-[76px] rounded-lg" />
    </View>
  );
}
