// The only module that writes a spot's status.
import type { HiddenReason } from '@gingham/contract';
import { and, eq, inArray, ne, type SQL, sql } from 'drizzle-orm';

import { photos } from '../database/schema/photos.ts';
import { reports } from '../database/schema/reports.ts';
import { spots } from '../database/schema/spots.ts';
import { refreshNearBits } from './near-bits.ts';
import type { SpotTransaction } from './spot-write-lock.ts';

const POSITION_COLUMNS = { id: spots.id, type: spots.type, lat: spots.lat, lng: spots.lng };

const HAS_SUSPENDED_OWNER = sql`EXISTS (
  SELECT FROM users WHERE users.id = spots.owner_id AND users.suspended_at IS NOT NULL
)`;

/** The row stays so that its id is never reused and it still counts against the daily limit. */
const TOMBSTONE = {
  status: 'deleted',
  hiddenReason: null,
  openReportCount: 0,
  name: null,
  description: null,
  lat: null,
  lng: null,
  lastConfirmedOn: null,
} as const;

/** Hides the matching spots. A spot that is already hidden takes the new reason. */
export async function hideSpots(
  transaction: SpotTransaction,
  conditions: SQL[],
  hiddenReason: HiddenReason,
): Promise<void> {
  const hiddenSpots = await transaction
    .update(spots)
    .set({ status: 'hidden', hiddenReason, flaggedAt: sql`now()` })
    .where(and(...conditions, ne(spots.status, 'deleted')))
    .returning(POSITION_COLUMNS);
  await refreshNearBits(transaction, hiddenSpots);
}

async function activateSpots(transaction: SpotTransaction, where: SQL | undefined): Promise<void> {
  const activatedSpots = await transaction
    .update(spots)
    .set({ status: 'active', hiddenReason: null })
    .where(where)
    .returning(POSITION_COLUMNS);
  await refreshNearBits(transaction, activatedSpots);
}

/** Activates the matching hidden spots. A suspended owner's stay hidden until that is lifted. */
export async function unhideSpots(transaction: SpotTransaction, conditions: SQL[]): Promise<void> {
  const isMatch = and(...conditions, eq(spots.status, 'hidden'));
  await transaction
    .update(spots)
    .set({ hiddenReason: 'suspension' })
    .where(and(isMatch, HAS_SUSPENDED_OWNER));
  await activateSpots(transaction, and(isMatch, sql`NOT ${HAS_SUSPENDED_OWNER}`));
}

/** Activates the matching tombstones. The caller must have written their positions back. */
export async function reviveSpots(transaction: SpotTransaction, conditions: SQL[]): Promise<void> {
  await activateSpots(transaction, and(...conditions, eq(spots.status, 'deleted')));
}

/** Turns the matching spots into tombstones. Returns the storage keys to remove after commit. */
export async function deleteSpots(
  transaction: SpotTransaction,
  conditions: SQL[],
): Promise<string[]> {
  const isMatch = and(...conditions, ne(spots.status, 'deleted'));
  const matchingIds = transaction.select({ id: spots.id }).from(spots).where(isMatch);
  const formerPositions = await transaction.select(POSITION_COLUMNS).from(spots).where(isMatch);

  await transaction.delete(reports).where(inArray(reports.spotId, matchingIds));
  const deletedPhotos = await transaction
    .delete(photos)
    .where(inArray(photos.spotId, matchingIds))
    .returning({ storageKey: photos.storageKey });
  await transaction
    .update(spots)
    .set({ ...TOMBSTONE, updatedAt: sql`now()` })
    .where(isMatch);
  await refreshNearBits(transaction, formerPositions);
  return deletedPhotos.map(({ storageKey }) => storageKey);
}
