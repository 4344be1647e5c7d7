import type { User } from '@gingham/contract';

import type { UserRow } from '../database/schema/users.ts';
import { getEffectiveRole } from './effective-role.ts';

export function toUser(row: UserRow): User {
  return {
    id: row.id,
    displayName: row.displayName,
    role: getEffectiveRole(row),
    email: row.email,
    phone: row.phone,
    hasPassword: row.passwordHash !== null,
    isSuspended: row.suspendedAt !== null,
    createdAt: row.createdAt.toISOString(),
  };
}
