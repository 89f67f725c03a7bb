import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '~/components/ui/Button';
import { StateMessage } from '~/components/ui/StateMessage';
import { useAnnouncement } from '~/hooks/useAnnouncement';
import { useSavedAreaStore } from '~/hooks/useAppRuntime';
import type { AreaResult } from '~/hooks/useAreaResult';
import { useRefresh } from '~/hooks/useRefresh';

/** Announces and returns the error or offline state of a tab that has nothing saved to show. */
export function useAreaFailureMessage({ loadState, failure }: AreaResult<unknown>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasSavedAreas = useSavedAreaStore(({ areas }) => areas.length > 0);
  const { isRefreshing, refresh } = useRefresh();
  const retry: ButtonProps = { label: t('common.retry'), onPress: refresh, isBusy: isRefreshing };

  function getMessageProps() {
    if (loadState === 'offline') {
      const openSavedAreas = {
        label: t('savedAreas.title'),
        onPress: () => navigation.navigate('SavedAreas'),
      };
      return {
        icon: 'cloud-offline-outline' as const,
        title: t('state.offlineTitle'),
        message: t('state.offlineMessage'),
        actions: hasSavedAreas ? [retry, openSavedAreas] : [retry],
      };
    }
    const message = t(`failure.${failure ?? 'unexpected'}`);
    if (failure?.startsWith('location')) {
      const openPicker = {
        label: t('permission.choosePlace'),
        onPress: () => navigation.navigate('SearchCenterPicker'),
      };
      const title = t('state.locationErrorTitle');
      return { icon: 'navigate-outline' as const, title, message, actions: [retry, openPicker] };
    }
    const title = t('state.errorTitle');
    return { icon: 'hourglass-outline' as const, title, message, actions: [retry] };
  }

  const messageProps = getMessageProps();
  useAnnouncement(`${messageProps.title}. ${messageProps.message}`);
  return messageProps;
}

export function AreaFailure({ result }: { result: AreaResult<unknown> }) {
  return <StateMessage {...useAreaFailureMessage(result)} />;
}
