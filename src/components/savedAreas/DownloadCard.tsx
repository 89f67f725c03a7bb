import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '~/components/ui/AppText';
import { Button } from '~/components/ui/Button';
import { Icon } from '~/components/ui/Icon';
import { ProgressBar } from '~/components/ui/ProgressBar';
import { useSavedAreaStore, useToastStore } from '~/hooks/useAppRuntime';
import { useFormatters } from '~/hooks/useFormatters';
import { formatByteCount } from '~/lib/numbers';

/** The progress or the failure of the current download. Renders nothing without one. */
export function DownloadCard() {
  const { t } = useTranslation();
  const { locale } = useFormatters();
  const { download, startDownload, cancelDownload } = useSavedAreaStore((state) => state);
  const hideToast = useToastStore((state) => state.hideToast);
  if (!download) return null;
  const { request, fraction, byteCount, failure } = download;
  const title = t(failure ? 'savedAreas.notSaved' : 'savedAreas.saving', { name: request.name });
  const progress = t('savedAreas.progress', {
    percent: Math.round(fraction * 100),
    size: formatByteCount(byteCount, locale),
  });

  function retryDownload() {
    hideToast();
    startDownload(request);
  }

  return (
    <View className="gap-4 rounded-2xl border-hairline border-divider bg-surface p-4">
      <View className="flex-row items-center gap-3">
        <View
          className={clsx(
            'size-11 items-center justify-center rounded-full',
            failure ? 'bg-danger-soft' : 'bg-accent-soft',
          )}
        >
          <Icon
            name={failure ? 'alert-circle-outline' : 'download-outline'}
            tone={failure ? 'danger' : 'accent'}
            size={22}
          />
        </View>
        <View className="flex-1">
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="secondary" tone="muted" isNumeric={!failure}>
            {failure ? t(`failure.${failure}`) : progress}
          </AppText>
        </View>
      </View>
      {!failure && <ProgressBar label={title} fraction={fraction} />}
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="tinted"
          label={t('common.cancel')}
          onPress={cancelDownload}
          className="grow"
        />
        {failure && <Button label={t('common.retry')} onPress={retryDownload} className="grow" />}
      </View>
    </View>
  );
}
