import type { AuthMethods, Login, RequestCode, SignInResult, VerifyCode } from '@gingham/contract';

import { useSessionStore } from '@/stores/session.store';

import { fetchJson, formatAuthorization, httpClient } from './http-client';
import { erasePersonalData, startSession } from './session.service';

export function fetchAuthMethods(): Promise<AuthMethods> {
  return fetchJson('/auth/methods');
}

export async function requestCode(address: RequestCode): Promise<void> {
  await httpClient.post('/auth/code/request', address);
}

async function signIn(path: string, credentials: VerifyCode | Login): Promise<SignInResult> {
  const { data } = await httpClient.post<SignInResult>(path, credentials);
  await startSession(data);
  return data;
}

export function signInWithCode(credentials: VerifyCode): Promise<SignInResult> {
  return signIn('/auth/code/verify', credentials);
}

export function signInWithPassword(credentials: Login): Promise<SignInResult> {
  return signIn('/auth/login', credentials);
}

/** Always clears the device. If the server is unreachable, the deleted token expires there unused. */
export async function signOut(): Promise<void> {
  const { token } = useSessionStore.getState();
  if (token) {
    const headers = { Authorization: formatAuthorization(token) };
    httpClient.post('/auth/logout', undefined, { headers }).catch(() => {});
  }
  await erasePersonalData();
}
