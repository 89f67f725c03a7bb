import { useTranslation } from 'react-i18next';

import { DetailFieldRow } from '~/components/ui/DetailFieldRow';
import { useDeviceActions } from '~/hooks/useDeviceActions';
import { parseLicense } from '~/lib/license';

/** A license by its short name. A Creative Commons license links to its text. */
export function LicenseRow({ label, license }: { label: string; license: string | null }) {
  const { t } = useTranslation();
  const { openUrl } = useDeviceActions();
  const parsedLicense = parseLicense(license);
  const url = parsedLicense?.url;
  return (
    <DetailFieldRow
      icon="ribbon-outline"
      role="link"
      label={label}
      value={parsedLicense?.label ?? t('record.licenseUnknown')}
      onPress={url ? () => openUrl(url) : undefined}
    />
  );
}
