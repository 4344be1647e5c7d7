import type { Coordinates } from '@gingham/contract';
import { create } from 'zustand';

/** `blocked` means that only the system settings can grant the permission. */
export type LocationPermission = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface DevicePosition extends Coordinates {
  accuracyM: number | null;
}

interface LocationState {
  permission: LocationPermission;
  position: DevicePosition | null;
}

/** Never persisted: the app keeps no location history. */
export const useLocationStore = create<LocationState>(() => ({
  permission: 'undetermined',
  position: null,
}));
