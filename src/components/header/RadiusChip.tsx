import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText, BAR_MAX_FONT_SCALE } from '~/components/ui/AppText';
import { Icon } from '~/components/ui/Icon';
import { joinLabel } from '~/components/ui/joinLabel';
import { useSettingsStore } from '~/hooks/useAppRuntime';
import { useFormatters } from '~/hooks/useFormatters';

export function RadiusChip({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  const radiusLabel = useFormatters().formatRadius(useSettingsStore((state) => state.radiusMeters));
  return (
    <Pressable
      role="button"
      aria-label={joinLabel(t('header.radius'), radiusLabel)}
      onPress={onPress}
      className="min-h-11 py-[3px] active:opacity-60"
    >
      <View className="grow flex-row items-center gap-1 rounded-full bg-accent-soft pl-3 pr-2 max-[359px]:px-2.5">
        <AppText variant="secondaryStrong" tone="accent" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
          {radiusLabel}
        </AppText>
        <View className="max-[359px]:hidden">
          <Icon name="chevron-down" size={14} />
        </View>
      </View>
    </Pressable>
  );
}
