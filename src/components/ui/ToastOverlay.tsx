import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp, FadeOutUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { Icon } from './Icon';

import { useToast } from '~/hooks/useAppRuntime';

const DURATION_MS = { success: 2_500, failure: 5_000 };

export function ToastOverlay() {
  const { toast, hideToast } = useToast((state) => state);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, DURATION_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast, hideToast]);

  return (
    <View
      className="pointer-events-none absolute inset-x-4 items-center"
      style={{ top: insets.top + 12 }}
    >
      {toast && (
        <Animated.View entering={FadeInUp} exiting={FadeOutUp} style={{ maxWidth: '100%' }}>
          <View
            role="status"
            className="flex-row items-center gap-2 rounded-3xl border border-outline bg-surface py-3 pl-3.5 pr-5"
            style={{ boxShadow: '0 6px 20px rgba(0, 0, 0, 0.2)' }}
          >
            {toast.tone === 'success' ? (
              <Icon name="checkmark-circle" size={22} />
            ) : (
              <Icon name="alert-circle" size={22} tone="danger" />
            )}
            <AppText variant="secondaryMedium" className="shrink">
              {toast.message}
            </AppText>
          </View>
        </Animated.View>
      )}
    </View>
  );
}
