import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import { tokenStore } from '@/platform/phone/token-store';

import { buildUser } from '../support/builders';
import { restartApp } from '../support/restart';

const TOKEN = 'secret-token';
const USER = buildUser();

async function signIn() {
  const app = await restartApp();
  await app.startSession({ token: TOKEN, user: USER, isNew: false });
  return app;
}

test('the token is excluded from backups to other devices', async () => {
  await tokenStore.writeToken(TOKEN);
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('gingham.token', TOKEN, {
    keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  });
});

test('the token never reaches unencrypted storage', async () => {
  await signIn();
  const storedText = String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  expect(storedText).toContain(USER.id);
  expect(storedText).not.toContain(TOKEN);
});

test('a session survives a restart without any request', async () => {
  await signIn();
  const { useSessionStore } = await restartApp();
  expect(useSessionStore.getState()).toMatchObject({ token: TOKEN, user: USER });
});

test('a token that the keychain kept across a reinstall is deleted', async () => {
  await signIn();
  await AsyncStorage.clear();
  const { useSessionStore } = await restartApp();
  expect(useSessionStore.getState()).toMatchObject({ token: null, user: null });
  expect(await tokenStore.readToken()).toBeNull();
});

test('a backup restored without its token starts signed out', async () => {
  await signIn();
  await tokenStore.deleteToken();
  const { useSessionStore } = await restartApp();
  expect(useSessionStore.getState().user).toBeNull();
});

test('an unreadable keychain starts signed out', async () => {
  await signIn();
  jest.mocked(SecureStore.getItemAsync).mockRejectedValueOnce(new Error('Could not decrypt'));
  const { useSessionStore } = await restartApp();
  expect(useSessionStore.getState()).toMatchObject({ token: null, user: null });
});

test('signing out deletes the token', async () => {
  const { erasePersonalData } = await signIn();
  await erasePersonalData();
  expect(await tokenStore.readToken()).toBeNull();
});
