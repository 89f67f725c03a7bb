import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { TabParamList } from './routes';

import { SearchHeader } from '~/components/header/SearchHeader';
import { Icon } from '~/components/ui/Icon';
import { playSelectionHaptic } from '~/components/ui/haptics';
import { useLocationStore } from '~/hooks/useAppRuntime';
import { useNeedsLocationPermission } from '~/hooks/useCurrentSearch';
import { AboutTabScreen } from '~/screens/AboutTabScreen';
import { DatasetsTabScreen } from '~/screens/DatasetsTabScreen';
import { GalleryTabScreen } from '~/screens/GalleryTabScreen';
import { LocationPermissionScreen } from '~/screens/LocationPermissionScreen';
import { MapTabScreen } from '~/screens/MapTabScreen';
import { SpeciesTabScreen } from '~/screens/SpeciesTabScreen';
import type { DataTab } from '~/stores/loadStateStore';
import { useTheme } from '~/theme/theme';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_BAR_HEIGHT = 56;
const TAB_ICONS = {
  Map: 'map',
  Species: 'leaf',
  Gallery: 'images',
  Datasets: 'library',
  About: 'information-circle',
} as const;

/** Puts the shared header above a data tab, or replaces the tab with the permission screen. */
function DataTabLayout({ tab, children }: { tab: DataTab; children: ReactNode }) {
  if (useNeedsLocationPermission()) return <LocationPermissionScreen />;
  return (
    <View className="flex-1">
      <SearchHeader tab={tab} />
      {children}
    </View>
  );
}

export function TabNavigator() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const needsPermission = useNeedsLocationPermission();
  const isUndetermined = useLocationStore((state) => state.permission === 'undetermined');
  const showsFirstLaunchScreen = needsPermission && isUndetermined;

  return (
    <Tab.Navigator
      screenListeners={{ tabPress: playSelectionHaptic }}
      screenLayout={({ route, children }) =>
        route.name === 'About' ? (
          children
        ) : (
          <DataTabLayout tab={route.name}>{children}</DataTabLayout>
        )
      }
      screenOptions={({ route }) => ({
        headerShown: false,
        title: t(`tabs.${route.name}`),
        tabBarAccessibilityLabel: t(`tabs.${route.name}`),
        tabBarButtonTestID: `tab-${route.name.toLowerCase()}`,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.muted,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: {
          fontFamily: 'Inter_500Medium',
          fontWeight: 'normal',
          fontSize: 11,
          lineHeight: 14,
        },
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          display: showsFirstLaunchScreen && route.name !== 'About' ? 'none' : 'flex',
        },
        tabBarIcon: ({ focused }) => (
          <Icon
            name={focused ? TAB_ICONS[route.name] : `${TAB_ICONS[route.name]}-outline`}
            tone={focused ? 'accent' : 'muted'}
            size={24}
          />
        ),
      })}
    >
      <Tab.Screen name="Map" component={MapTabScreen} />
      <Tab.Screen name="Species" component={SpeciesTabScreen} />
      <Tab.Screen name="Gallery" component={GalleryTabScreen} />
      <Tab.Screen name="Datasets" component={DatasetsTabScreen} />
      <Tab.Screen name="About" component={AboutTabScreen} />
    </Tab.Navigator>
  );
}
