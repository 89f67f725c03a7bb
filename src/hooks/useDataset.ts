import { useTranslation } from 'react-i18next';

import { useLookup } from './useLookup';

import { buildDatasetQuery, buildOrganizationTitleQuery } from '~/cache/lookupQueries';

/** `title` is a fallback text while `dataset` is undefined. */
export function useDataset(datasetKey: string, isEnabled = true) {
  const { t } = useTranslation();
  const { data, isLoading, hasFailed } = useLookup({
    buildQuery: buildDatasetQuery,
    selectSavedValues: (area) => area.datasets,
    key: datasetKey,
    isEnabled,
  });
  return {
    dataset: data,
    title: data?.title ?? t('datasets.titleUnavailable'),
    isLoading,
    hasFailed,
  };
}

export function usePublisher(organizationKey: string | null | undefined, isEnabled = true) {
  const { data, isLoading } = useLookup({
    buildQuery: buildOrganizationTitleQuery,
    selectSavedValues: (area) => area.organizationTitles,
    key: organizationKey ?? null,
    isEnabled,
  });
  return { publisher: data, isLoadingPublisher: isLoading };
}
