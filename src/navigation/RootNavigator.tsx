import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './routes';

import { SheetHost } from '~/components/ui/SheetHost';
import { useNeedsLocationPermission } from '~/hooks/useCurrentSearch';
import { DatasetDetailScreen } from '~/screens/DatasetDetailScreen';
import { FindSpeciesScreen } from '~/screens/FindSpeciesScreen';
import { NameLanguageScreen } from '~/screens/NameLanguageScreen';
import { PhotoViewerScreen } from '~/screens/PhotoViewerScreen';
import { RecordDetailScreen } from '~/screens/RecordDetailScreen';
import { RenameAreaScreen } from '~/screens/RenameAreaScreen';
import { SaveAreaScreen } from '~/screens/SaveAreaScreen';
import { SavedAreasScreen } from '~/screens/SavedAreasScreen';
import { SearchCenterPickerScreen } from '~/screens/SearchCenterPickerScreen';
import { SpeciesDetailScreen } from '~/screens/SpeciesDetailScreen';
import { useTheme } from '~/theme/theme';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator() {
  const { isDark, colors } = useTheme();
  const needsPermission = useNeedsLocationPermission();
  const navigationTheme = {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.surface,
      text: colors.foreground,
      border: colors.divider,
      notification: colors.danger,
    },
  };

  return (
    <NavigationContainer theme={navigationTheme}>
      <SheetHost>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          {/* Revoking the permission removes these screens, which returns to the permission screen. */}
          {!needsPermission && (
            <Stack.Group>
              <Stack.Screen name="SpeciesDetail" component={SpeciesDetailScreen} />
              <Stack.Screen name="RecordDetail" component={RecordDetailScreen} />
              <Stack.Screen name="DatasetDetail" component={DatasetDetailScreen} />
              <Stack.Screen name="FindSpecies" component={FindSpeciesScreen} />
              <Stack.Screen name="SaveArea" component={SaveAreaScreen} />
              <Stack.Screen
                name="PhotoViewer"
                component={PhotoViewerScreen}
                options={{ animation: 'fade', gestureEnabled: false }}
              />
            </Stack.Group>
          )}
          <Stack.Screen
            name="SearchCenterPicker"
            component={SearchCenterPickerScreen}
            // From iOS 26, a swipe anywhere goes back by default, which competes with panning the map.
            options={{ fullScreenGestureEnabled: false }}
          />
          <Stack.Screen name="SavedAreas" component={SavedAreasScreen} />
          <Stack.Screen name="RenameArea" component={RenameAreaScreen} />
          <Stack.Screen name="NameLanguage" component={NameLanguageScreen} />
        </Stack.Navigator>
      </SheetHost>
    </NavigationContainer>
  );
}
