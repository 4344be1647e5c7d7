import { randomInt, randomUUID } from 'node:crypto';

import { IMPORT_ACCOUNT_ID, type Language, type UpdateUser } from '@gingham/contract';
import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';

import { Database } from '../database/database.ts';
import { requireFirstRow } from '../database/rows.ts';
import { type UserRow, users } from '../database/schema/users.ts';
import { ApiError } from '../http/api-error.ts';
import type { Address } from '../messaging/messages.service.ts';

/** Display names are public, so the initial one reveals nothing about the address. */
function generateDisplayName(): string {
  return `Picnicker ${randomInt(1000, 10_000)}`;
}

@Injectable()
export class AccountsService {
  constructor(private readonly database: Database) {}

  async findUser(address: Address): Promise<UserRow | undefined> {
    const [user] = await this.database
      .select()
      .from(users)
      .where(eq(users[address.kind], address.value));
    return user;
  }

  async findOrCreateUser(
    address: Address,
    language: Language,
  ): Promise<{ user: UserRow; isNew: boolean }> {
    const newId = randomUUID();
    const user = await this.database
      .insert(users)
      .values({
        id: newId,
        [address.kind]: address.value,
        displayName: generateDisplayName(),
        language,
      })
      .onConflictDoUpdate({ target: users[address.kind], set: { language } })
      .returning()
      .then(requireFirstRow);
    return { user, isNew: user.id === newId };
  }

  async updateUser(userId: string, changes: UpdateUser | { language: Language }): Promise<UserRow> {
    const [user] = await this.database
      .update(users)
      .set(changes)
      .where(eq(users.id, userId))
      .returning();
    if (!user) throw new ApiError('unauthenticated');
    return user;
  }

  /** Throws unless `actorId` may block or suspend the account `targetId`. */
  async assertRestrictable(actorId: string, targetId: string): Promise<void> {
    if (targetId === actorId || targetId === IMPORT_ACCOUNT_ID) {
      throw new ApiError('account_protected');
    }
    const targetCount = await this.database.$count(users, eq(users.id, targetId));
    if (targetCount === 0) throw new ApiError('not_found');
  }
}
