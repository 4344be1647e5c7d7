import * as Location from 'expo-location';
import { Linking } from 'react-native';

import { phonePlatform } from '@/platform/phone/phone-platform';
import { setPlatform } from '@/platform/platform';
import {
  locateDevice,
  refreshLocationPermission,
  startPositionTracking,
} from '@/services/location.service';
import { useLocationStore } from '@/stores/location.store';
import { useToastStore } from '@/stores/toast.store';

import { pressDialogButton } from '../support/dialogs';

const location = jest.mocked(Location);
const FIX = { coords: { latitude: 48.1, longitude: 11.5, accuracy: 8 } };
const POSITION = { lat: 48.1, lng: 11.5, accuracyM: 8 };
const STALE_POSITION = { lat: 48, lng: 11, accuracyM: 65 };

jest.useFakeTimers();
setPlatform(phonePlatform);

function setPermission(status: string, canAskAgain = true) {
  location.getForegroundPermissionsAsync.mockResolvedValue({ status, canAskAgain });
  location.requestForegroundPermissionsAsync.mockResolvedValue({ status, canAskAgain });
}

beforeEach(() => {
  setPermission('granted');
  location.hasServicesEnabledAsync.mockResolvedValue(true);
  location.getCurrentPositionAsync.mockResolvedValue(FIX);
  useLocationStore.setState({ position: null });
  useToastStore.setState({ toast: null });
});

describe('the permission', () => {
  test.each([
    ['undetermined', true, 'undetermined'],
    ['granted', false, 'granted'],
    ['denied', true, 'denied'],
    ['denied', false, 'blocked'],
  ])('with status %s and canAskAgain %s is %s', async (status, canAskAgain, expected) => {
    setPermission(status, canAskAgain);
    await refreshLocationPermission();
    expect(useLocationStore.getState().permission).toBe(expected);
  });

  test('clears the position when it is revoked', async () => {
    useLocationStore.setState({ position: POSITION });
    setPermission('denied');
    await refreshLocationPermission();
    expect(useLocationStore.getState().position).toBeNull();
  });
});

describe('"locate me"', () => {
  test('shares one native request between concurrent calls', async () => {
    expect(await Promise.all([locateDevice(), locateDevice()])).toEqual([POSITION, POSITION]);
    expect(location.getCurrentPositionAsync).toHaveBeenCalledTimes(1);
  });

  test('times out after 10 seconds if the native request hangs, and can be repeated', async () => {
    location.getCurrentPositionAsync.mockReturnValueOnce(new Promise(() => {}));
    const result = locateDevice();
    await jest.advanceTimersByTimeAsync(10_000);
    expect(await result).toBeNull();
    expect(await locateDevice()).toEqual(POSITION);
  });

  test('for a pin replaces the stored position with a new fix', async () => {
    useLocationStore.setState({ position: STALE_POSITION });
    expect(await locateDevice({ needsFreshFix: true })).toEqual(POSITION);
  });

  test('for a pin falls back to the stored position without a new fix', async () => {
    useLocationStore.setState({ position: STALE_POSITION });
    location.getCurrentPositionAsync.mockRejectedValueOnce(new Error('Location is unavailable'));
    expect(await locateDevice({ needsFreshFix: true })).toEqual(STALE_POSITION);
  });

  test('explains a request that ends without a fix', async () => {
    location.getCurrentPositionAsync.mockRejectedValueOnce(new Error('Location is unavailable'));
    expect(await locateDevice()).toBeNull();
    expect(useToastStore.getState().toast.message).toMatch(/couldn't find your position/);
  });

  test('explains a refusal without offering Settings while it can ask again', async () => {
    setPermission('denied');
    expect(await locateDevice()).toBeNull();
    expect(useToastStore.getState().toast.message).toBe('Location access is off');
  });

  test('offers Settings once it cannot ask again', async () => {
    setPermission('denied', false);
    await Promise.all([locateDevice(), pressDialogButton('Open Settings')]);
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('tracking', () => {
  test('stores each position update', async () => {
    await startPositionTracking();
    const [, reportFix] = location.watchPositionAsync.mock.lastCall;
    reportFix(FIX);
    expect(useLocationStore.getState().position).toEqual(POSITION);
  });

  test("never opens Android's location settings dialog", async () => {
    await startPositionTracking();
    const [options] = location.watchPositionAsync.mock.lastCall;
    expect(options.mayShowUserSettingsDialog).toBe(false);
  });

  test('clears the position and does not start while location services are off', async () => {
    useLocationStore.setState({ position: STALE_POSITION });
    location.hasServicesEnabledAsync.mockResolvedValue(false);
    await startPositionTracking();
    expect(useLocationStore.getState().position).toBeNull();
    expect(location.watchPositionAsync).not.toHaveBeenCalled();
  });
});
