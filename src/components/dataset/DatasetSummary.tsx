import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LicenseRow } from '~/components/record/LicenseRow';
import { AppText } from '~/components/ui/AppText';
import { Button } from '~/components/ui/Button';
import { DetailFieldRow } from '~/components/ui/DetailFieldRow';
import { Skeleton } from '~/components/ui/Skeleton';
import { buildDatasetPageUrl, buildDoiUrl } from '~/gbif/pageUrls';
import { useDataset, usePublisher } from '~/hooks/useDataset';
import { useDeviceActions } from '~/hooks/useDeviceActions';

/** A dataset's title, publisher, description, source button, license and DOI. */
export function DatasetSummary({ datasetKey }: { datasetKey: string }) {
  const { t } = useTranslation();
  const { openUrl } = useDeviceActions();
  const { dataset, title, isLoading, hasFailed } = useDataset(datasetKey);
  const { publisher } = usePublisher(dataset?.publishingOrganizationKey);
  const description = hasFailed ? t('datasets.detailsUnavailable') : dataset?.description;
  const doi = dataset?.doi;

  return (
    <>
      <View className="gap-3 border-b-hairline border-divider bg-surface p-4">
        {isLoading ? (
          <>
            <Skeleton className="h-7 w-4/5 rounded-full" />
            <Skeleton className="h-4 w-1/2 rounded-full" />
            <Skeleton className="h-24 rounded-xl" />
          </>
        ) : (
          <View className="gap-1">
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            {publisher !== undefined && (
              <AppText variant="bodyMedium" tone="muted">
                {publisher}
              </AppText>
            )}
          </View>
        )}
        {description ? <AppText variant="secondary">{description}</AppText> : null}
        <Button
          role="link"
          icon="open-outline"
          label={t('datasets.openPage')}
          onPress={() => openUrl(buildDatasetPageUrl(datasetKey))}
          className="mt-1"
        />
      </View>
      {dataset && <LicenseRow label={t('datasets.license')} license={dataset.license} />}
      {doi ? (
        <DetailFieldRow
          icon="link-outline"
          role="link"
          label={t('datasets.doi')}
          value={doi}
          onPress={() => openUrl(buildDoiUrl(doi))}
        />
      ) : null}
    </>
  );
}
