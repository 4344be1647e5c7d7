import {
  type CreateSpot,
  LIMITS,
  pickApplicableDetails,
  type Spot,
  type UpdateSpot,
} from '@gingham/contract';
import { Injectable } from '@nestjs/common';
import { eq, sql } from 'drizzle-orm';

import { Database } from '../database/database.ts';
import { requireFirstRow } from '../database/rows.ts';
import { spots } from '../database/schema/spots.ts';
import { type UserRow, users } from '../database/schema/users.ts';
import { ApiError } from '../http/api-error.ts';
import { MediaStorage } from '../media/media-storage.ts';
import { assertDailyQuota } from '../rate-limits/daily-quota.ts';
import { refreshNearBits } from './near-bits.ts';
import { getOwnedSpotRow, getVisibleSpotRow } from './spot-access.ts';
import { readSpot } from './spot-projection.ts';
import { deleteSpots } from './spot-status.ts';
import { runSpotTransaction, type SpotTransaction } from './spot-write-lock.ts';

/** True if `owner` already created the spot `spotId`. Throws if that id cannot be theirs. */
async function isRepeatedCreation(
  transaction: SpotTransaction,
  spotId: string,
  owner: UserRow,
): Promise<boolean> {
  const [existingSpot] = await transaction.select().from(spots).where(eq(spots.id, spotId));
  if (!existingSpot) return false;
  if (existingSpot.ownerId !== owner.id || existingSpot.status === 'deleted') {
    throw new ApiError('id_conflict');
  }
  return true;
}

async function assertMayCreateSpot(transaction: SpotTransaction, ownerId: string): Promise<void> {
  // The account may have been suspended or deleted while this request waited for the lock.
  const [owner] = await transaction.select().from(users).where(eq(users.id, ownerId));
  if (!owner) throw new ApiError('unauthenticated');
  if (owner.suspendedAt) throw new ApiError('account_suspended');
  await assertDailyQuota(transaction, {
    createdAtColumn: spots.createdAt,
    where: eq(spots.ownerId, ownerId),
    limit: LIMITS.spotsPerDay,
    errorCode: 'daily_limit_reached',
  });
}

@Injectable()
export class SpotWritesService {
  constructor(
    private readonly database: Database,
    private readonly media: MediaStorage,
  ) {}

  createSpot(owner: UserRow, fields: CreateSpot): Promise<{ spot: Spot; isNew: boolean }> {
    return runSpotTransaction(this.database, async (transaction) => {
      if (fields.id && (await isRepeatedCreation(transaction, fields.id, owner))) {
        return { spot: await readSpot(transaction, fields.id, owner), isNew: false };
      }
      await assertMayCreateSpot(transaction, owner.id);
      const createdSpot = await transaction
        .insert(spots)
        .values({ ...fields, ...pickApplicableDetails(fields.type, fields), ownerId: owner.id })
        .returning()
        .then(requireFirstRow);
      await refreshNearBits(transaction, [createdSpot]);
      return { spot: await readSpot(transaction, createdSpot.id, owner), isNew: true };
    });
  }

  updateSpot(owner: UserRow, spotId: string, changes: UpdateSpot): Promise<Spot> {
    return runSpotTransaction(this.database, async (transaction) => {
      const before = await getOwnedSpotRow(transaction, spotId, owner);
      const after = { ...before, ...changes };
      await transaction
        .update(spots)
        .set({ ...changes, ...pickApplicableDetails(after.type, after), updatedAt: sql`now()` })
        .where(eq(spots.id, spotId));
      if (after.lat !== before.lat || after.lng !== before.lng || after.type !== before.type) {
        await refreshNearBits(transaction, [before, after]);
      }
      return readSpot(transaction, spotId, owner);
    });
  }

  async deleteSpot(owner: UserRow, spotId: string): Promise<void> {
    const storageKeys = await runSpotTransaction(this.database, async (transaction) => {
      await getOwnedSpotRow(transaction, spotId, owner);
      return deleteSpots(transaction, [eq(spots.id, spotId)]);
    });
    await this.media.removePhotos(storageKeys);
  }

  /** Stores the date only: recording who confirmed a spot would be a location history. */
  confirmSpot(user: UserRow, spotId: string): Promise<Spot> {
    return runSpotTransaction(this.database, async (transaction) => {
      await getVisibleSpotRow(transaction, spotId, user);
      await transaction
        .update(spots)
        .set({ lastConfirmedOn: sql`current_date` })
        .where(eq(spots.id, spotId));
      return readSpot(transaction, spotId, user);
    });
  }
}
