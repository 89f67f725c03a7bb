import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '~/components/ui/AppText';
import { Spinner } from '~/components/ui/Spinner';

/** Stands in for the map until there is a position. */
export function MapSkeleton() {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('map.locating')}
      className="flex-1 items-center justify-center gap-5 bg-fill p-6"
    >
      <View className="rounded-full border border-outline p-7">
        <View className="rounded-full border border-outline p-7">
          <View className="size-16 items-center justify-center rounded-full bg-accent-soft">
            <Spinner />
          </View>
        </View>
      </View>
      <AppText tone="muted" className="text-center">
        {t('map.locating')}
      </AppText>
    </View>
  );
}
