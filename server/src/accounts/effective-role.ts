import type { UserRole } from '@gingham/contract';

import type { UserRow } from '../database/schema/users.ts';

/** A suspended moderator has the rights of an ordinary user until the suspension is lifted. */
export function getEffectiveRole({ role, suspendedAt }: UserRow): UserRole {
  return suspendedAt ? 'user' : role;
}
