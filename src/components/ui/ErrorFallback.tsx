import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StateMessage } from './StateMessage';

/** Replaces the navigator after a render error. Resetting mounts it again on the first tab. */
export function ErrorFallback({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-1 bg-background">
      <StateMessage
        icon="bandage-outline"
        title={t('crash.title')}
        message={t('crash.message')}
        actions={[{ label: t('crash.action'), onPress: () => resetErrorBoundary() }]}
      />
    </View>
  );
}
