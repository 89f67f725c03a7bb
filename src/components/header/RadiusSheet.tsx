import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '~/components/ui/AppText';
import { Button } from '~/components/ui/Button';
import { Sheet } from '~/components/ui/Sheet';
import { SteppedSlider } from '~/components/ui/SteppedSlider';
import { useSettingsStore } from '~/hooks/useAppRuntime';
import { useFormatters } from '~/hooks/useFormatters';
import { RADIUS_STEPS_METERS } from '~/lib/searchQuery';

export function RadiusSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { formatRadius } = useFormatters();
  const radiusMeters = useSettingsStore((state) => state.radiusMeters);
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const stepLabels = RADIUS_STEPS_METERS.map(formatRadius);

  return (
    <Sheet
      title={t('header.radius')}
      accessory={
        <AppText variant="title" tone="accent">
          {formatRadius(radiusMeters)}
        </AppText>
      }
      onClose={onClose}
    >
      <SteppedSlider
        label={t('header.radius')}
        valueText={formatRadius(radiusMeters)}
        value={RADIUS_STEPS_METERS.indexOf(radiusMeters)}
        minimumValue={0}
        maximumValue={RADIUS_STEPS_METERS.length - 1}
        onChange={(index) =>
          updateSettings({ radiusMeters: RADIUS_STEPS_METERS[index] ?? radiusMeters })
        }
      />
      <View aria-hidden className="-mt-1 gap-2">
        <View className="flex-row justify-between px-2.5">
          {RADIUS_STEPS_METERS.map((step) => (
            <View
              key={step}
              className={clsx(
                'size-1.5 rounded-full',
                step <= radiusMeters ? 'bg-accent' : 'bg-outline',
              )}
            />
          ))}
        </View>
        <View className="flex-row justify-between">
          {[stepLabels[0], stepLabels.at(-1)].map((label) => (
            <AppText key={label} variant="caption" tone="muted">
              {label}
            </AppText>
          ))}
        </View>
      </View>
      <Button label={t('common.done')} onPress={onClose} className="mt-5" />
    </Sheet>
  );
}
