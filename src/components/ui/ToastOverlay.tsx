import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp, FadeOutUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, BAR_MAX_FONT_SCALE } from './AppText';
import { Icon } from './Icon';

import { useToastStore } from '~/hooks/useAppRuntime';

const DURATION_MS = { success: 2_500, failure: 5_000 };
/** On a phone the toast covers the whole bar, rather than part of its title. */
const MAX_WIDTH = 480;

export function ToastOverlay() {
  const { toast, hideToast } = useToastStore((state) => state);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, DURATION_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast, hideToast]);

  return (
    <View
      className="pointer-events-none absolute inset-x-2 items-center"
      style={{ top: insets.top + 2 }}
    >
      {toast && (
        <Animated.View
          entering={FadeInUp}
          exiting={FadeOutUp}
          style={{ width: '100%', maxWidth: MAX_WIDTH }}
        >
          <View
            role="status"
            className="min-h-[52px] flex-row items-center gap-2.5 rounded-2xl border border-outline bg-surface px-3.5 py-2"
            style={{ boxShadow: '0 6px 20px rgba(0, 0, 0, 0.2)' }}
          >
            {toast.tone === 'success' ? (
              <Icon name="checkmark-circle" size={22} />
            ) : (
              <Icon name="alert-circle" size={22} tone="danger" />
            )}
            <AppText
              variant="secondaryMedium"
              className="shrink"
              maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
            >
              {toast.message}
            </AppText>
          </View>
        </Animated.View>
      )}
    </View>
  );
}
