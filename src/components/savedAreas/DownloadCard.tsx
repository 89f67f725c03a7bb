import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '~/components/ui/AppText';
import { Button } from '~/components/ui/Button';
import { ProgressBar } from '~/components/ui/ProgressBar';
import { useSavedAreas } from '~/hooks/useAppRuntime';
import { useFormatters } from '~/hooks/useFormatters';
import { formatByteCount } from '~/lib/numbers';

/** The progress or the failure of the current download. Renders nothing without one. */
export function DownloadCard() {
  const { t } = useTranslation();
  const { locale } = useFormatters();
  const { download, startDownload, cancelDownload } = useSavedAreas((state) => state);
  if (!download) return null;
  const { request, fraction, byteCount, failure } = download;
  const title = t(failure ? 'savedAreas.notSaved' : 'savedAreas.saving', { name: request.name });

  return (
    <View className="gap-3 rounded-2xl border-hairline border-divider bg-surface p-4">
      <AppText variant="bodyStrong">{title}</AppText>
      {failure ? (
        <AppText variant="secondary" tone="danger">
          {t(`failure.${failure}`)}
        </AppText>
      ) : (
        <ProgressBar label={title} fraction={fraction} />
      )}
      <View className="-mb-2 -mr-2 flex-row flex-wrap items-center justify-end gap-x-3">
        {!failure && (
          <AppText variant="secondary" tone="muted" isNumeric className="grow">
            {t('savedAreas.progress', {
              percent: Math.round(fraction * 100),
              size: formatByteCount(byteCount, locale),
            })}
          </AppText>
        )}
        <Button variant="plain" label={t('common.cancel')} onPress={cancelDownload} />
        {failure && (
          <Button
            variant="plain"
            label={t('common.retry')}
            onPress={() => startDownload(request)}
          />
        )}
      </View>
    </View>
  );
}
