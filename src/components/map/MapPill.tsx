import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';

import { overlayStyles } from './overlayStyles';

import { AppText, BAR_MAX_FONT_SCALE } from '~/components/ui/AppText';
import { Icon, type IconName } from '~/components/ui/Icon';

interface MapPillProps {
  label: string;
  /** Replaces the label for screen readers. */
  spokenLabel?: string;
  icon: IconName;
  endIcon?: IconName;
  isFilled?: boolean;
  onPress: () => void;
}

/** A button that floats over the map. */
export function MapPill({ label, spokenLabel, icon, endIcon, isFilled, onPress }: MapPillProps) {
  return (
    <Pressable
      role="button"
      aria-label={spokenLabel ?? label}
      onPress={onPress}
      className="min-h-11 max-w-full shrink justify-center active:opacity-70"
    >
      <View
        className={clsx(
          'min-h-9 flex-row items-center gap-2 rounded-[18px] px-3.5 py-1',
          isFilled ? 'bg-accent' : 'bg-surface',
        )}
        style={overlayStyles.shadow}
      >
        <Icon name={icon} size={16} tone={isFilled ? 'on-accent' : 'accent'} />
        <AppText
          variant="secondaryMedium"
          tone={isFilled ? 'on-accent' : 'foreground'}
          numberOfLines={2}
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          className="shrink"
        >
          {label}
        </AppText>
        {endIcon && <Icon name={endIcon} size={18} tone={isFilled ? 'on-accent' : 'muted'} />}
      </View>
    </Pressable>
  );
}
