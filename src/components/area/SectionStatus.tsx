import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '~/components/ui/Banner';
import type { SectionQueryResult } from '~/hooks/useSectionQuery';

interface SectionStatusProps {
  section: SectionQueryResult<unknown>;
  /** Names what needs a connection, for the offline state. */
  offlineMessage: string;
  skeleton: ReactNode;
}

/** The loading, error or offline state of a detail screen's section that has no data. */
export function SectionStatus({ section, offlineMessage, skeleton }: SectionStatusProps) {
  const { t } = useTranslation();
  const { failure, retry } = section;
  if (!failure) return skeleton;
  return (
    <Banner
      tone="muted"
      icon={failure === 'network' ? 'cloud-offline-outline' : 'alert-circle-outline'}
      message={failure === 'network' ? offlineMessage : t(`failure.${failure}`)}
      action={{ label: t('common.retry'), onPress: retry }}
    />
  );
}
