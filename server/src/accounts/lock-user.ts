import { eq } from 'drizzle-orm';

import type { Transaction } from '../database/database.ts';
import { users } from '../database/schema/users.ts';

/** Serialises one user's transactions, so that a per-user limit holds under concurrent requests. */
export async function lockUser(transaction: Transaction, userId: string): Promise<void> {
  await transaction
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, userId))
    .for('no key update');
}
