import type { SetPassword, UpdateUser, User } from '@gingham/contract';

import { useSessionStore } from '@/stores/session.store';
import { hasErrorCode } from '@/utils/request-error';

import { requestCode } from './auth.service';
import { fetchJson, httpClient } from './http-client';
import { erasePersonalData } from './session.service';

export async function refreshUser(signal: AbortSignal): Promise<User> {
  const user = await fetchJson<User>('/me', { signal });
  useSessionStore.setState({ user });
  return user;
}

export async function updateUser(changes: UpdateUser): Promise<void> {
  const { data } = await httpClient.patch<User>('/me', changes);
  useSessionStore.setState(({ user }) => ({ user: user?.id === data.id ? data : user }));
}

/** If the server requires a recent sign-in, sends a code to `email`; call again once it is verified. */
export async function setPassword(
  email: string,
  passwords: SetPassword,
): Promise<'saved' | 'codeSent'> {
  try {
    await httpClient.put('/me/password', passwords);
  } catch (error) {
    if (!hasErrorCode(error, 'recent_sign_in_required')) throw error;
    await requestCode({ email });
    return 'codeSent';
  }
  useSessionStore.setState(({ user }) => ({ user: user && { ...user, hasPassword: true } }));
  return 'saved';
}

export async function deleteAccount(): Promise<void> {
  await httpClient.delete('/me');
  await erasePersonalData();
}
