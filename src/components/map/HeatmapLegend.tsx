import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { overlayStyles } from './overlayStyles';

import { AppText, BAR_MAX_FONT_SCALE } from '~/components/ui/AppText';
import { joinLabel } from '~/components/ui/joinLabel';
import { DENSITY_COLORS, listIgnoredTileFilters } from '~/gbif/densityTiles';
import type { RecordSelection } from '~/lib/map/pins';

const GRADIENT_STYLE = { width: 52, height: 6, borderRadius: 3 };

/** Explains the colors, and says what the heatmap shows when it cannot apply a filter. */
export function HeatmapLegend({ selection }: { selection: RecordSelection }) {
  const { t } = useTranslation();
  const scopes = listIgnoredTileFilters(selection).map((name) => t(`map.legend.scopes.${name}`));
  const note = scopes.length > 0 && t('map.legend.shows', { scopes: joinLabel(...scopes) });
  const textProps = {
    variant: 'caption',
    tone: 'muted',
    maxFontSizeMultiplier: BAR_MAX_FONT_SCALE,
  } as const;

  return (
    <View
      accessible
      role="img"
      aria-label={joinLabel(t('map.legend.label'), note)}
      className="max-w-56 gap-0.5 self-start rounded-[14px] bg-surface px-3 py-1.5"
      style={[overlayStyles.shadow, overlayStyles.decoration]}
    >
      <View className="flex-row items-center gap-2">
        <AppText {...textProps}>{t('map.legend.fewer')}</AppText>
        <LinearGradient
          colors={DENSITY_COLORS}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={GRADIENT_STYLE}
        />
        <AppText {...textProps}>{t('map.legend.more')}</AppText>
      </View>
      {note && (
        <AppText {...textProps} tone="foreground">
          {note}
        </AppText>
      )}
    </View>
  );
}
