import { focusManager } from '@tanstack/react-query';
import { loadAsync } from 'expo-font';
import { AppState } from 'react-native';

import { FONT_ASSETS } from '@/theme/fonts';

import { startNetworkMonitor } from './network.service';
import { restoreSession } from './session.service';
import { restoreSpotCache } from './spot-cache-persistence.service';
import { evictExpiredSpots } from './spot-cache.service';
import { restorePersistedStores } from './store-persistence.service';

async function restoreDeviceState(): Promise<void> {
  await Promise.allSettled([restorePersistedStores(), restoreSpotCache()]);
  await restoreSession();
}

/** Loads what the first screen needs. A step that fails leaves its defaults, and the app opens. */
export async function initializeApp(): Promise<void> {
  AppState.addEventListener('change', (appState) => {
    focusManager.setFocused(appState === 'active');
    evictExpiredSpots();
  });
  await Promise.allSettled([loadAsync(FONT_ASSETS), startNetworkMonitor(), restoreDeviceState()]);
}
