import { useNavigation } from '@react-navigation/native';
import { isEqual } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { AppText, BAR_MAX_FONT_SCALE } from '~/components/ui/AppText';
import { Icon } from '~/components/ui/Icon';
import { joinLabel } from '~/components/ui/joinLabel';
import { useLocationStore, useSavedAreaStore, useSettingsStore } from '~/hooks/useAppRuntime';
import { useFormatters } from '~/hooks/useFormatters';
import { formatCoordinates } from '~/lib/coordinates';

/** Says where the search is centered, and opens the place picker. */
export function LocationHint() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDistance } = useFormatters();
  const manualCenter = useSettingsStore((state) => state.manualSearchCenter);
  const { fix, failure, isLocating, lastPosition } = useLocationStore((state) => state);
  const savedArea = useSavedAreaStore(({ areas }) =>
    areas.find(({ searchQuery }) => isEqual(searchQuery.searchCenter, manualCenter)),
  );

  function getHint(): string {
    if (manualCenter) return savedArea?.name ?? formatCoordinates(manualCenter);
    if (failure) return t((fix ?? lastPosition) ? 'header.lastPosition' : 'header.notLocated');
    if (isLocating || !fix) return t('header.locating');
    if (fix.accuracyMeters === null) return t('header.located');
    return t('header.locatedWithin', { accuracy: formatDistance(fix.accuracyMeters) });
  }

  const hint = getHint();
  return (
    <Pressable
      role="button"
      aria-label={joinLabel(hint, t('header.choosePlace'))}
      onPress={() => navigation.navigate('SearchCenterPicker')}
      // The negative margin extends the 44 pt target over the title.
      className="-mt-7 min-h-11 max-w-full flex-row items-center gap-1 pt-7 active:opacity-60"
    >
      <Icon name={manualCenter ? 'location' : 'navigate'} size={12} />
      <AppText
        variant="caption"
        tone="muted"
        numberOfLines={1}
        className="shrink"
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
      >
        {hint}
      </AppText>
      <Icon name="chevron-down" size={12} tone="muted" />
    </Pressable>
  );
}
