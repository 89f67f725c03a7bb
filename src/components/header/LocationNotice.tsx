import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BAR_MAX_FONT_SCALE } from '~/components/ui/AppText';
import { Banner } from '~/components/ui/Banner';
import { ContentColumn } from '~/components/ui/ContentColumn';
import { Tag } from '~/components/ui/Tag';
import { useHasManualCenter, useLocationStore, useSettingsStore } from '~/hooks/useAppRuntime';

const MAX_ACCURACY_METERS = 1_000;

/** Shows that a chosen place is active, or warns that the fix is too coarse for the radius. */
export function LocationNotice() {
  const { t } = useTranslation();
  const hasManualCenter = useHasManualCenter();
  const setManualSearchCenter = useSettingsStore((state) => state.setManualSearchCenter);
  const radiusMeters = useSettingsStore((state) => state.radiusMeters);
  const accuracyMeters = useLocationStore((state) => state.fix?.accuracyMeters ?? 0);

  if (hasManualCenter) {
    return (
      <View className="bg-accent-soft">
        <ContentColumn>
          <Banner
            tone="accent"
            icon="location-outline"
            message={t('header.chosenPlace')}
            action={{ label: t('permission.use'), onPress: () => setManualSearchCenter(null) }}
          />
        </ContentColumn>
      </View>
    );
  }
  if (accuracyMeters <= Math.min(MAX_ACCURACY_METERS, radiusMeters)) return null;
  return (
    <ContentColumn className="items-start px-4 pb-2.5">
      <Tag
        tone="warning"
        icon="warning-outline"
        label={t('header.lowAccuracy')}
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
      />
    </ContentColumn>
  );
}
