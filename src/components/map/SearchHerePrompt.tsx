import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { overlayStyles } from './overlayStyles';

import { AppText, BAR_MAX_FONT_SCALE } from '~/components/ui/AppText';
import { Button } from '~/components/ui/Button';
import { IconButton } from '~/components/ui/IconButton';
import { useAnnouncement } from '~/hooks/useAnnouncement';
import { useSettingsStore } from '~/hooks/useAppRuntime';
import { formatCoordinates, type Coordinates } from '~/lib/coordinates';

interface SearchHerePromptProps {
  coordinates: Coordinates;
  onClose: () => void;
}

/** Offers to move the search to the point of a long press. */
export function SearchHerePrompt({ coordinates, onClose }: SearchHerePromptProps) {
  const { t } = useTranslation();
  const setManualSearchCenter = useSettingsStore((state) => state.setManualSearchCenter);
  useAnnouncement(t('map.proposedPlace'));

  function moveSearch() {
    setManualSearchCenter(coordinates);
    onClose();
  }

  return (
    <View
      className="mt-1 max-w-full flex-row items-center gap-1 rounded-3xl bg-surface pl-4"
      style={overlayStyles.shadow}
    >
      <AppText
        variant="caption"
        tone="muted"
        isNumeric
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        className="shrink"
      >
        {formatCoordinates(coordinates)}
      </AppText>
      <Button variant="plain" label={t('searchCenterPicker.searchHere')} onPress={moveSearch} />
      <IconButton variant="plain" icon="close" label={t('common.cancel')} onPress={onClose} />
    </View>
  );
}
