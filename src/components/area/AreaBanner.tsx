import { useTranslation } from 'react-i18next';

import { Banner } from '~/components/ui/Banner';
import { joinLabel } from '~/components/ui/joinLabel';
import { useAnnouncement } from '~/hooks/useAnnouncement';
import { useIsOnline } from '~/hooks/useAppRuntime';
import type { AreaResult, AreaSnapshot } from '~/hooks/useAreaResult';
import { useCurrentTime } from '~/hooks/useCurrentTime';
import { useFormatters } from '~/hooks/useFormatters';
import { useRefresh } from '~/hooks/useRefresh';
import { useSearchDescription } from '~/hooks/useSearchDescription';
import { formatDate, formatFetchTime } from '~/lib/dates';
import { preventLineBreaks } from '~/lib/preventLineBreaks';

/** Says that the displayed results are saved, outdated or from another search. */
export function AreaBanner({ result }: { result: AreaResult<unknown> }) {
  const { loadState, failure, snapshot } = result;
  const { t } = useTranslation();
  const { locale, formatDistance } = useFormatters();
  const currentTime = useCurrentTime();
  const isOnline = useIsOnline();
  const describeSearch = useSearchDescription();
  const { isRefreshing, refresh } = useRefresh();
  const action = { label: t('common.retry'), onPress: refresh, isBusy: isRefreshing };

  function describeOrigin({ origin, searchQuery }: AreaSnapshot<unknown>): string | null {
    if (origin.type === 'exact') return null;
    return origin.type === 'savedArea'
      ? t('state.fromSavedArea', { name: origin.name, search: describeSearch(searchQuery) })
      : t('state.fromNearbySearch', { distance: formatDistance(origin.distanceMeters) });
  }

  function getBannerProps() {
    if (!snapshot) return null;
    // A saved area never expires, so its year matters more than its time of day.
    const time =
      snapshot.origin.type === 'savedArea'
        ? preventLineBreaks(formatDate(snapshot.fetchedAt, locale))
        : formatFetchTime(snapshot.fetchedAt, currentTime, locale);
    const origin = describeOrigin(snapshot);
    if (loadState === 'offline') {
      return {
        tone: 'warning',
        icon: 'cloud-offline-outline',
        message: t('state.offlineBanner', { time }),
        detail: origin,
        // When only a failed request reported the loss, no reconnect event will end this state.
        action: isOnline ? action : undefined,
      } as const;
    }
    if (loadState === 'error') {
      const message = t(`failure.${failure ?? 'unexpected'}`);
      const detail = [t('state.savedResults', { time }), origin].filter(Boolean).join('\n');
      return { tone: 'danger', icon: 'alert-circle-outline', message, detail, action } as const;
    }
    if (!origin) return null;
    return { tone: 'accent', icon: 'time-outline', message: origin, detail: null } as const;
  }

  const bannerProps = getBannerProps();
  useAnnouncement(bannerProps && joinLabel(bannerProps.message, bannerProps.detail));
  return bannerProps && <Banner {...bannerProps} />;
}
