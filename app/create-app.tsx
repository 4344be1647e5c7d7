import '../global.css';

import * as SplashScreen from 'expo-splash-screen';
import { type ComponentType, type ReactNode, useEffect, useState } from 'react';

import { type Platform, setPlatform } from '@/platform/platform';
import { initializeApp } from '@/services/startup.service';

import { AppProviders } from './AppProviders';
import { RootNavigator } from './RootNavigator';

/** Builds the root component for the platform that an entry point supplies. */
export function createApp(platform: Platform): ComponentType {
  setPlatform(platform);
  void SplashScreen.preventAutoHideAsync();
  const initialization = initializeApp();

  return function App(): ReactNode {
    const [isInitialized, setIsInitialized] = useState(false);
    useEffect(() => {
      void initialization.then(() => setIsInitialized(true));
    }, []);

    if (!isInitialized) return null;
    return (
      <AppProviders>
        <RootNavigator onReady={SplashScreen.hide} />
      </AppProviders>
    );
  };
}
