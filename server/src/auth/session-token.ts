import { hash, randomBytes } from 'node:crypto';

import type { Executor } from '../database/database.ts';
import { sessions, type SignInMethod } from '../database/schema/auth.ts';

const TOKEN_BYTES = 32;

export function generateToken(): string {
  return randomBytes(TOKEN_BYTES).toString('base64url');
}

/** A token is unguessable, so its hash needs no key and sessions survive a new AUTH_SECRET. */
export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

/** Returns the new session's bearer token. */
export async function insertSession(
  executor: Executor,
  userId: string,
  method: SignInMethod,
): Promise<string> {
  const token = generateToken();
  await executor.insert(sessions).values({ tokenHash: hashToken(token), userId, method });
  return token;
}
