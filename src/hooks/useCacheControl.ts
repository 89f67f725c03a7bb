import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppRuntime, useToastStore } from './useAppRuntime';

/** Returns the size of the cached results and the action that clears everything cached. */
export function useCacheControl() {
  const { t } = useTranslation();
  const { services, resultCache, locationStore, imageCacheStore } = useAppRuntime();
  const showToast = useToastStore((state) => state.showToast);
  const [byteCount, setByteCount] = useState(resultCache.getByteCount);

  useFocusEffect(useCallback(() => setByteCount(resultCache.getByteCount()), [resultCache]));

  async function clearCache() {
    imageCacheStore.setState(({ clearCount }) => ({ clearCount: clearCount + 1 }));
    try {
      await Promise.all([
        resultCache.clear(),
        locationStore.getState().clearLastPosition(),
        services.clearImageCache(),
      ]);
      setByteCount(resultCache.getByteCount());
      showToast({ message: t('settings.cacheCleared'), tone: 'success' });
    } catch {
      showToast({ message: t('settings.cacheNotCleared'), tone: 'failure' });
    }
  }

  return { byteCount, clearCache: () => void clearCache() };
}
