import mockAsyncStorage from '@react-native-async-storage/async-storage/jest/async-storage-mock';
import NativeFormData from 'react-native/Libraries/Network/FormData';

// Node's FormData would turn a `{ uri }` part into a string.
globalThis.FormData = NativeFormData;

// Both storages are created outside their factories, so they outlive jest.resetModules(), which
// tests use to restart the app.
const mockKeychain = new Map();

beforeEach(async () => {
  mockKeychain.clear();
  await mockAsyncStorage.clear();
});

jest.mock('@react-native-async-storage/async-storage', () => mockAsyncStorage);

const mockSecureStore = {
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'WHEN_UNLOCKED_THIS_DEVICE_ONLY',
  getItemAsync: jest.fn(async (key) => mockKeychain.get(key) ?? null),
  setItemAsync: jest.fn(async (key, value) => void mockKeychain.set(key, value)),
  deleteItemAsync: jest.fn(async (key) => void mockKeychain.delete(key)),
};
jest.mock('expo-secure-store', () => mockSecureStore);

jest.mock('expo-constants', () => ({
  expoConfig: {
    version: '1.0.0',
    extra: {
      apiUrl: 'https://gingham.example.com',
      contactEmail: 'contact@example.com',
      defaultCenter: { lat: 48.137, lng: 11.575 },
      hasMapKey: { ios: true, android: true },
    },
  },
}));

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(async () => ({ status: 'denied', canAskAgain: true })),
  requestForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({ getCamera: jest.fn() }));

jest.mock('react-native-maps', () => {
  // On import, the library asks whether the Google Maps SDK is linked.
  const { UIManager } = jest.requireActual('react-native');
  UIManager.hasViewManagerConfig.mockImplementation((name) => name === 'AIRGoogleMap');
  return jest.requireActual('react-native-maps');
});

// Only the native half is replaced, because the reachability probe is in the JavaScript half.
jest.mock('@react-native-community/netinfo', () => {
  Object.assign(jest.requireActual('react-native').NativeModules.RNCNetInfo, {
    getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
    configure: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  });
  return jest.requireActual('@react-native-community/netinfo');
});

jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/src'));

// Outside a release build, this hook opens a WebSocket to Metro.
jest.mock('@dev-plugins/react-query', () => ({ useReactQueryDevTools: () => {} }));
