import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RadarIllustration } from '~/components/permission/RadarIllustration';
import { AppText } from '~/components/ui/AppText';
import { Button } from '~/components/ui/Button';
import { Icon } from '~/components/ui/Icon';
import { COMPACT_WINDOW_HEIGHT } from '~/components/ui/StateMessage';
import { useAnnouncement } from '~/hooks/useAnnouncement';
import { useLocationStore } from '~/hooks/useAppRuntime';
import { useDeviceActions } from '~/hooks/useDeviceActions';

export function LocationPermissionScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  const { openSystemSettings } = useDeviceActions();
  const { permission, wasPromptRefused, requestPermission } = useLocationStore((state) => state);
  const isDenied = permission === 'denied';
  // An expired "Allow once" reads as denied although the prompt still works, so it is tried first.
  const canRequest = !isDenied || !wasPromptRefused;
  useAnnouncement(isDenied ? t('permission.deniedTitle') : null);

  return (
    <View className="flex-1 bg-cream" style={{ paddingTop: insets.top }}>
      <ScrollView
        contentContainerClassName="grow"
        // The tab bar, shown after a denial, covers the bottom inset.
        contentContainerStyle={{ paddingBottom: isDenied ? 0 : insets.bottom }}
      >
        <RadarIllustration />
        <View className="w-full max-w-lg gap-3 self-center px-6 pb-3 pt-2">
          <AppText role="heading" variant={isCompact ? 'title' : 'display'}>
            {isDenied ? t('permission.deniedTitle') : t('permission.title')}
          </AppText>
          <AppText tone="muted">
            {isDenied ? t('permission.deniedMessage') : t('permission.message')}
          </AppText>
          <View className="flex-row gap-3">
            <Icon name="lock-closed-outline" size={18} />
            <AppText variant="secondary" className="flex-1">
              {t('permission.privacy')}
            </AppText>
          </View>
          <View className="mt-2 gap-1">
            {canRequest && (
              <Button label={t('permission.use')} onPress={() => void requestPermission()} />
            )}
            {isDenied && (
              <Button
                variant={canRequest ? 'plain' : 'filled'}
                label={t('permission.openSettings')}
                onPress={openSystemSettings}
              />
            )}
            <Button
              variant="plain"
              label={t('permission.choosePlace')}
              onPress={() => navigation.navigate('SearchCenterPicker')}
            />
          </View>
        </View>
      </ScrollView>
    </View>
  );
}
