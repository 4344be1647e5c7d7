import type { Pool, PoolClient } from 'pg';

import { runWithSessionLock } from '../database/advisory-locks.ts';
import { type CopyRow, copyRows } from '../database/copy-rows.ts';
import { readTowns } from './read-towns.ts';
import { listSearchKeys } from './search-keys.ts';

async function* generatePlaceRows(): AsyncGenerator<CopyRow[]> {
  for await (const { id, name, lat, lng, regionCode, population } of readTowns()) {
    yield [[id, 'town', name, lat, lng, regionCode, population]];
  }
}

async function* generateKeyRows(): AsyncGenerator<CopyRow[]> {
  for await (const town of readTowns()) {
    yield listSearchKeys(town).map(({ key, weight, isAlias }) => [key, town.id, weight, isAlias]);
  }
}

async function loadTownsIfMissing(client: PoolClient): Promise<void> {
  const { rowCount } = await client.query(`SELECT FROM places WHERE kind = 'town' LIMIT 1`);
  if (rowCount) return;

  await client.query('BEGIN');
  await copyRows(
    client,
    'places (id, kind, name, lat, lng, region_code, population)',
    generatePlaceRows(),
  );
  await copyRows(client, 'place_keys (key, place_id, weight, is_alias)', generateKeyRows());
  await client.query('COMMIT');
  // Index-only scans need the visibility map that VACUUM writes.
  await client.query('VACUUM ANALYZE places, place_keys');
}

/** Loads the world's towns in one transaction, unless they are loaded. Parks are not touched. */
export function loadGazetteer(pool: Pool): Promise<void> {
  return runWithSessionLock(pool, 'migration', loadTownsIfMissing);
}
