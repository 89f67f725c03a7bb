import { useTranslation } from 'react-i18next';

import { Banner } from '~/components/ui/Banner';
import type { Pins } from '~/hooks/map/usePins';
import { useAnnouncement } from '~/hooks/useAnnouncement';
import { useRefresh } from '~/hooks/useRefresh';

/** Announces the failure of `pins` and returns it as the props of a state message, or null. */
export function usePinFailureMessage({ failure, retryRequest }: Pins) {
  const { t } = useTranslation();
  const { refresh } = useRefresh();
  const message = failure && t(`failure.${failure}`);
  useAnnouncement(message);
  if (!message) return null;

  const isOffline = failure === 'network';
  return {
    icon: isOffline ? ('cloud-offline-outline' as const) : ('alert-circle-outline' as const),
    title: isOffline ? t('state.offlineTitle') : t('map.recordsFailed'),
    message,
    actions: [{ label: t('common.retry'), onPress: retryRequest ?? refresh }],
  };
}

type PinFailureMessage = NonNullable<ReturnType<typeof usePinFailureMessage>>;

/** Sits above the records that had loaded before the failure. */
export function PinFailureBanner({ icon, message, actions }: PinFailureMessage) {
  return <Banner tone="warning" icon={icon} message={message} action={actions[0]} />;
}
