import { useTranslation } from 'react-i18next';

import { useServices, useToastStore } from './useAppRuntime';

/** Hands links and text to the system. A failure is shown as a toast. */
export function useDeviceActions() {
  const { t } = useTranslation();
  const services = useServices();
  const showToast = useToastStore((state) => state.showToast);
  const showFailure = (message: string) => () => showToast({ message, tone: 'failure' });

  return {
    openUrl: (url: string) => void services.openUrl(url).catch(showFailure(t('failure.openLink'))),
    openSystemSettings: () =>
      void services.openSystemSettings().catch(showFailure(t('failure.openSettings'))),
    shareText: (text: string) =>
      void services.shareText(text).catch(showFailure(t('failure.share'))),
    copyText: (text: string, confirmation: string) =>
      void services
        .copyText(text)
        .then(
          () => showToast({ message: confirmation, tone: 'success' }),
          showFailure(t('failure.copy')),
        ),
  };
}
