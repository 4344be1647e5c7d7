import type { SignInResult, User } from '@gingham/contract';
import { Image } from 'expo-image';

import { i18n } from '@/i18n/i18n';
import { getPlatform } from '@/platform/platform';
import { useBlocksStore } from '@/stores/blocks.store';
import { useFavouritesStore } from '@/stores/favourites.store';
import { type SignInReason, useSessionStore } from '@/stores/session.store';
import { useSpotCacheStore } from '@/stores/spot-cache.store';
import { useToastStore } from '@/stores/toast.store';

import { listStoredKeys } from './device-storage.service';
import { discardAllDrafts } from './drafts.service';
import { queryClient } from './query-client';
import { replaceCachedSpots } from './spot-cache.service';
import { dismissToast, showToast } from './toast.service';

const EXPIRY_TOAST_ID = 'session-expired';

export async function startSession({ token, user }: SignInResult): Promise<void> {
  await getPlatform().tokenStore.writeToken(token);
  useSessionStore.setState({ token, user, isExpired: false });
}

/** Removes the token and whatever only this account may see. Drafts and public spots stay. */
async function clearSession(): Promise<void> {
  useSessionStore.setState({ token: null, user: null });
  useFavouritesStore.setState({ favourites: [] });
  useBlocksStore.setState({ blocks: [] });
  // Only owners and moderators receive a report count, and only they receive hidden spots.
  replaceCachedSpots([], ({ openReportCount }) => openReportCount !== null);
  queryClient.removeQueries();
  await getPlatform().tokenStore.deleteToken();
  getPlatform().deleteSharedFiles();
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}

/** Leaves nothing of the user for the next person: also no draft, viewed spot or pending Retry. */
export async function erasePersonalData(): Promise<void> {
  discardAllDrafts();
  useSpotCacheStore.setState({ entries: new Map() });
  useToastStore.setState({ toast: null });
  await clearSession();
}

/** Call after the stores are restored. It needs no network, so a start offline stays signed in. */
export async function restoreSession(): Promise<void> {
  // A keychain that cannot be read counts as signed out.
  const token = await getPlatform()
    .tokenStore.readToken()
    .catch(() => null);
  // The iOS keychain survives a reinstall and AsyncStorage does not, so that marks an install.
  const isTokenFromThisInstall = token !== null && (await listStoredKeys()).includes('session');
  if (isTokenFromThisInstall) useSessionStore.setState({ token });
  else if (token !== null || useSessionStore.getState().user) await clearSession();
}

/** Shows Sign in if needed. Resolves once it has closed, to the user or to null if cancelled. */
export function requireSignIn(reason: SignInReason): Promise<User | null> {
  const { user, isExpired, signInReason } = useSessionStore.getState();
  if (user) return Promise.resolve(user);

  dismissToast(EXPIRY_TOAST_ID);
  useSessionStore.setState({
    signInReason: signInReason ?? (isExpired ? 'expired' : reason),
    isExpired: false,
  });
  return new Promise((resolve) => {
    const unsubscribe = useSessionStore.subscribe((state) => {
      if (state.signInReason !== null) return;
      unsubscribe();
      resolve(state.user);
    });
  });
}

/** Handles a 401. Browsing continues; whatever needs the account then calls `requireSignIn`. */
export async function expireSession(): Promise<void> {
  useSessionStore.setState({ isExpired: true });
  showToast({
    id: EXPIRY_TOAST_ID,
    tone: 'error',
    message: i18n.t('errors.unauthenticated'),
    action: { label: i18n.t('signIn.action'), onPress: () => void requireSignIn('expired') },
  });
  await clearSession();
}
