import { useTranslation } from 'react-i18next';

import { useSettingsStore } from './useAppRuntime';

import { formatDistance, formatRadius } from '~/lib/distance';
import { formatCount } from '~/lib/numbers';
import type { RadiusMeters } from '~/lib/searchQuery';

/** Returns the app's locale and the number formatters bound to it and to the chosen unit. */
export function useFormatters() {
  const locale = useTranslation().i18n.language;
  const unit = useSettingsStore((state) => state.unit);
  return {
    locale,
    formatCount: (count: number) => formatCount(count, locale),
    formatDistance: (meters: number) => formatDistance(meters, unit, locale),
    formatRadius: (radiusMeters: RadiusMeters) => formatRadius(radiusMeters, unit, locale),
  };
}
