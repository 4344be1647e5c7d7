import { hash, randomBytes } from 'node:crypto';

const TOKEN_BYTES = 32;

export function generateToken(): string {
  return randomBytes(TOKEN_BYTES).toString('base64url');
}

/** A token is unguessable, so its hash needs no key and sessions survive a new AUTH_SECRET. */
export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}
