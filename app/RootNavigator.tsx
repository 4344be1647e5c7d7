import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactNode, useEffect } from 'react';

import { ScreenErrorBoundary } from '@/components/layout/ScreenErrorBoundary';
import { useTheme } from '@/hooks/useTheme';
import { useSessionStore } from '@/stores/session.store';
import type { RootStackParamList } from '@/types/navigation.types';

import { AboutScreen } from './account/AboutScreen';
import { BlockedAuthorsScreen } from './account/BlockedAuthorsScreen';
import { DisplayNameScreen } from './account/DisplayNameScreen';
import { PasswordScreen } from './account/PasswordScreen';
import { SignInScreen } from './account/SignInScreen';
import { FiltersScreen } from './explore/FiltersScreen';
import { SearchScreen } from './explore/SearchScreen';
import { linking } from './linking';
import { QueueScreen } from './moderation/QueueScreen';
import { PhotoViewerScreen } from './spot/PhotoViewerScreen';
import { ReportScreen } from './spot/ReportScreen';
import { SpotDetailScreen } from './spot/SpotDetailScreen';
import { SpotFormScreen } from './spot/SpotFormScreen';
import { TabNavigator } from './tabs/TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

const SHEET_OPTIONS = { presentation: 'transparentModal', animation: 'fade' } as const;

interface RootNavigatorProps {
  onReady: () => void;
}

export function RootNavigator({ onReady }: RootNavigatorProps): ReactNode {
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const { colorScheme, palette } = useTheme();
  const isSignInRequested = useSessionStore((state) => state.signInReason !== null);
  useEffect(() => {
    if (isSignInRequested) navigationRef.navigate('SignIn');
  }, [isSignInRequested, navigationRef]);

  const theme = {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: { ...DefaultTheme.colors, background: palette.background },
  };

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={linking}
      documentTitle={{ enabled: false }}
      onReady={onReady}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={ScreenErrorBoundary}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Search" component={SearchScreen} options={{ animation: 'fade' }} />
        <Stack.Screen name="Filters" component={FiltersScreen} options={SHEET_OPTIONS} />
        <Stack.Screen name="SpotDetail" component={SpotDetailScreen} />
        <Stack.Screen
          name="PhotoViewer"
          component={PhotoViewerScreen}
          options={{ animation: 'fade' }}
        />
        <Stack.Screen name="Report" component={ReportScreen} options={SHEET_OPTIONS} />
        <Stack.Screen
          name="SpotForm"
          component={SpotFormScreen}
          options={{ animation: 'slide_from_bottom', gestureEnabled: false }}
        />
        <Stack.Screen
          name="SignIn"
          component={SignInScreen}
          // It can open above a sheet, and iOS would push a card behind that.
          options={{ presentation: 'fullScreenModal', animation: 'slide_from_bottom' }}
        />
        <Stack.Screen name="DisplayName" component={DisplayNameScreen} />
        <Stack.Screen name="Password" component={PasswordScreen} />
        <Stack.Screen name="BlockedAuthors" component={BlockedAuthorsScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="ModerationQueue" component={QueueScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
