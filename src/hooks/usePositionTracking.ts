import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import {
  refreshLocationPermission,
  requestLocationPermission,
  startPositionTracking,
} from '@/services/location.service';
import { useLocationStore } from '@/stores/location.store';

async function requestPermissionOnFirstLaunch(): Promise<void> {
  if ((await refreshLocationPermission()) === 'undetermined') await requestLocationPermission();
}

/** Tracks the position while the app is in the foreground and has permission. */
export function usePositionTracking(): void {
  const isGranted = useLocationStore((state) => state.permission === 'granted');
  const isInForeground = useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  );

  useEffect(() => {
    void requestPermissionOnFirstLaunch();
  }, []);

  // The permission may have been changed in the system settings.
  useEffect(() => {
    if (isInForeground) void refreshLocationPermission();
  }, [isInForeground]);

  useEffect(() => {
    if (!isGranted || !isInForeground) return undefined;
    // The app works without a position, and "locate me" reports why there is none.
    const tracking = startPositionTracking().catch(() => null);
    return () => void tracking.then((subscription) => subscription?.remove());
  }, [isGranted, isInForeground]);
}
