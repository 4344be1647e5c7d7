import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import { restartApp } from '../support/restart';
// What version 1 wrote to devices. Never edit it: if a test here fails, migrate the stored data.
import storage from './storage-version-1.json';

const SPOT_KEY = 'gingham.v1.spot.9e3d7a52-1b4c-4e0f-8a77-3c2d1e0f4a02';

jest.useFakeTimers({ now: storage[SPOT_KEY].cachedAt });

beforeEach(async () => {
  await SecureStore.setItemAsync('gingham.token', 'token');
  await AsyncStorage.multiSet(
    Object.entries(storage).map(([key, value]) => [key, JSON.stringify(value)]),
  );
});

test('everything that version 1 stored is restored', async () => {
  const app = await restartApp();
  expect({
    'gingham.v1.session': app.useSessionStore.getState(),
    'gingham.v1.preferences': app.usePreferencesStore.getState(),
    'gingham.v1.favourites': app.useFavouritesStore.getState(),
    'gingham.v1.blocks': app.useBlocksStore.getState(),
    'gingham.v1.drafts': app.useDraftsStore.getState(),
    [SPOT_KEY]: app.listCacheEntries()[0],
  }).toMatchObject(storage);
});

test.each(['{"spot":', '{"spot":7}'])('the corrupt value %s affects no other key', async (json) => {
  await AsyncStorage.setItem(SPOT_KEY, json);
  const app = await restartApp();
  expect(app.listCacheEntries()).toEqual([]);
  expect(app.useDraftsStore.getState()).toMatchObject(storage['gingham.v1.drafts']);
});
