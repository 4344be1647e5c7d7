import * as Location from 'expo-location';

import { i18n } from '@/i18n/i18n';
import {
  type DevicePosition,
  type LocationPermission,
  useLocationStore,
} from '@/stores/location.store';

import { offerSettings } from './dialog.service';
import { showToast } from './toast.service';

const POSITION_TIMEOUT_MS = 10_000;
const LAST_KNOWN_MAX_AGE_MS = 5 * 60_000;
const TRACKING_DISTANCE_M = 5;

let pendingPositionRequest: Promise<DevicePosition | null> | undefined;

function toPermission({ status, canAskAgain }: Location.PermissionResponse): LocationPermission {
  if (status === Location.PermissionStatus.GRANTED) return 'granted';
  if (status === Location.PermissionStatus.UNDETERMINED) return 'undetermined';
  return canAskAgain ? 'denied' : 'blocked';
}

function storePermission(response: Location.PermissionResponse): LocationPermission {
  const permission = toPermission(response);
  useLocationStore.setState(
    permission === 'granted' ? { permission } : { permission, position: null },
  );
  return permission;
}

function storePosition({ coords }: Location.LocationObject): DevicePosition {
  const position = { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy };
  useLocationStore.setState({ position });
  return position;
}

export async function refreshLocationPermission(): Promise<LocationPermission> {
  return storePermission(await Location.getForegroundPermissionsAsync());
}

export async function requestLocationPermission(): Promise<LocationPermission> {
  return storePermission(await Location.requestForegroundPermissionsAsync());
}

/** Keeps the stored position current. Resolves to null while location services are off. */
export async function startPositionTracking(): Promise<Location.LocationSubscription | null> {
  if (!(await Location.hasServicesEnabledAsync())) {
    useLocationStore.setState({ position: null });
    return null;
  }
  const lastKnown = await Location.getLastKnownPositionAsync({ maxAge: LAST_KNOWN_MAX_AGE_MS });
  if (lastKnown) storePosition(lastKnown);
  else useLocationStore.setState({ position: null });
  return Location.watchPositionAsync(
    {
      accuracy: Location.Accuracy.High,
      distanceInterval: TRACKING_DISTANCE_M,
      mayShowUserSettingsDialog: false,
    },
    storePosition,
  );
}

/** The native request has no timeout and may hang, so callers share one that is raced with ours. */
function requestPosition(): Promise<DevicePosition | null> {
  pendingPositionRequest ??= Promise.race([
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }).then(
      storePosition,
      () => null,
    ),
    new Promise<null>((resolve) => setTimeout(() => resolve(null), POSITION_TIMEOUT_MS)),
  ]).finally(() => {
    pendingPositionRequest = undefined;
  });
  return pendingPositionRequest;
}

/** Locates the device at the user's request. Resolves to null after saying why it could not. */
export async function locateDevice({ needsFreshFix = false } = {}): Promise<DevicePosition | null> {
  // Android only guesses whether it can ask again, so the request always comes first.
  const permission = await requestLocationPermission();
  if (permission === 'blocked') {
    await offerSettings({
      title: i18n.t('location.denied'),
      message: i18n.t('location.deniedHint'),
    });
    return null;
  }
  if (permission !== 'granted') {
    showToast({ tone: 'error', message: i18n.t('location.denied') });
    return null;
  }
  const trackedPosition = useLocationStore.getState().position;
  if (trackedPosition && !needsFreshFix) return trackedPosition;

  const position = (await requestPosition()) ?? trackedPosition;
  if (!position) showToast({ tone: 'error', message: i18n.t('location.unavailable') });
  return position;
}
