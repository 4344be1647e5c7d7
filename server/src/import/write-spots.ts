import { IMPORT_ACCOUNT_ID } from '@gingham/contract';
import { eq, inArray, type SQL, sql } from 'drizzle-orm';

import type { Database } from '../database/database.ts';
import { retiredHiddenSpots } from '../database/schema/retired-hidden-spots.ts';
import { spots } from '../database/schema/spots.ts';
import { NEAR_BITS, refreshNearBits, type SpotPosition } from '../spots/near-bits.ts';
import { deleteSpots, hideSpots, reviveSpots } from '../spots/spot-status.ts';
import { runSpotTransaction, type SpotTransaction } from '../spots/spot-write-lock.ts';
import type { PhaseTimer } from './phase-timer.ts';
import { type Change, IS_AMENITY, listImportedColumns } from './plan.ts';

/** Returns the positions around which near bits are still to be refreshed. */
type BatchWriter = (
  transaction: SpotTransaction,
  isInBatch: SQL,
  timer: PhaseTimer,
) => Promise<SpotPosition[]>;

const COLUMNS = sql.raw(listImportedColumns());
const PLAN_COLUMNS = sql.raw(listImportedColumns('spot_plan'));

function selectBatchIds(isInBatch: SQL): SQL {
  return sql`(SELECT id FROM spot_plan WHERE ${isInBatch})`;
}

/** A spot that is no amenity affects no neighbour, so it is inserted with its bits and left alone. */
const addBatch: BatchWriter = async (transaction, isInBatch, timer) => {
  const isAmenity = sql.raw(IS_AMENITY);
  await timer.measurePhase('nearBits', () =>
    transaction.execute(sql`
      UPDATE spot_plan origin SET near_bits = ${NEAR_BITS} WHERE ${isInBatch} AND NOT ${isAmenity}`),
  );
  const { rows: amenities } = await transaction.execute<SpotPosition>(sql`
    WITH inserted AS (
      INSERT INTO spots (id, owner_id, osm_type, osm_id, near_bits, ${COLUMNS})
      SELECT id, ${IMPORT_ACCOUNT_ID}, osm_type, osm_id, near_bits, ${COLUMNS}
      FROM spot_plan WHERE ${isInBatch}
      RETURNING id, type, lat, lng
    )
    SELECT * FROM inserted WHERE ${isAmenity}`);
  return amenities;
};

const updateBatch: BatchWriter = async (transaction, isInBatch) => {
  const { rows: oldAndNewPositions } = await transaction.execute<SpotPosition>(sql`
    SELECT id, state.* FROM spot_plan JOIN spots USING (id),
    LATERAL (
      VALUES (spots.type, spots.lat, spots.lng), (spot_plan.type, spot_plan.lat, spot_plan.lng)
    ) state(type, lat, lng)
    WHERE ${isInBatch} AND status = 'active'
      AND (spots.type, spots.lat, spots.lng) <> (spot_plan.type, spot_plan.lat, spot_plan.lng)`);
  await transaction.execute(sql`
    UPDATE spots SET (${COLUMNS}) = (${PLAN_COLUMNS}), updated_at = now()
    FROM spot_plan WHERE spots.id = spot_plan.id AND ${isInBatch}`);
  return oldAndNewPositions;
};

const retireBatch: BatchWriter = async (transaction, isInBatch) => {
  const isRetired = inArray(spots.id, selectBatchIds(isInBatch));
  await transaction.execute(sql`
    INSERT INTO retired_hidden_spots (spot_id, hidden_reason)
    SELECT id, hidden_reason FROM spots WHERE ${isRetired} AND status = 'hidden'`);
  // Only its owner can add photos to a spot, so there are no files to remove.
  await deleteSpots(transaction, [isRetired]);
  return [];
};

const reviveBatch: BatchWriter = async (transaction, isInBatch, timer) => {
  await updateBatch(transaction, isInBatch, timer);
  await reviveSpots(transaction, [inArray(spots.id, selectBatchIds(isInBatch))]);
  const formerlyHidden = await transaction
    .delete(retiredHiddenSpots)
    .where(inArray(retiredHiddenSpots.spotId, selectBatchIds(isInBatch)))
    .returning();
  for (const { spotId, hiddenReason } of formerlyHidden) {
    await hideSpots(transaction, [eq(spots.id, spotId)], hiddenReason);
  }
  return [];
};

const WRITER_BY_CHANGE: Record<Change, BatchWriter> = {
  added: addBatch,
  updated: updateBatch,
  retired: retireBatch,
  revived: reviveBatch,
};

/** Writes one batch of `spot_plan` in one transaction, which leaves every near bit correct. */
export function writeSpotBatch(
  database: Database,
  change: Change,
  isInBatch: SQL,
  timer: PhaseTimer,
): Promise<void> {
  return runSpotTransaction(database, async (transaction) => {
    const changedPositions = await WRITER_BY_CHANGE[change](transaction, isInBatch, timer);
    await timer.measurePhase('nearBits', () => refreshNearBits(transaction, changedPositions));
  });
}
