import {
  type AroundList,
  EMPTY_SPOT_FILTERS,
  IMPORT_ACCOUNT_ID,
  LIMITS,
  type SpotList,
  type SpotQuery,
  toSpotQueryParameters,
} from '@gingham/contract';

import { spots } from '../../../server/src/database/schema/spots.ts';
import { refreshNearBits } from '../../../server/src/spots/near-bits.ts';
import { runSpotTransaction } from '../../../server/src/spots/spot-write-lock.ts';
import type { Backend } from '../../support/backend.ts';

export const WORLD = { west: -180, south: -90, east: 180, north: 90 };

export function createQuery(fields: Partial<SpotQuery>): SpotQuery {
  return { ...EMPTY_SPOT_FILTERS, limit: LIMITS.spotsPerQuery, ...fields };
}

export function listIds({ items }: { items: { id: string }[] }) {
  return items.map(({ id }) => id);
}

export async function findSpots(backend: Backend, fields: Partial<SpotQuery>): Promise<SpotList> {
  const parameters = toSpotQueryParameters(createQuery(fields));
  return (await backend.request().get('/spots').query(parameters).expect(200)).body;
}

export async function listAround(backend: Backend, spot: { id: string }) {
  const response = await backend.request().get(`/spots/${spot.id}/around`).expect(200);
  return (response.body as AroundList).items;
}

/** Inserts spots in one batch, with their near bits. They are benches unless stated otherwise. */
export function insertSpotBatch(backend: Backend, rows: Partial<typeof spots.$inferInsert>[]) {
  return runSpotTransaction(backend.database.orm, async (transaction) => {
    const insertedRows = await transaction
      .insert(spots)
      .values(rows.map((row) => ({ type: 'bench' as const, ownerId: IMPORT_ACCOUNT_ID, ...row })))
      .returning();
    await refreshNearBits(transaction, insertedRows);
    return insertedRows;
  });
}

export async function deleteAllSpots(backend: Backend) {
  await backend.database.pool.query('TRUNCATE spots CASCADE');
}
