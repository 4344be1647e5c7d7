import type { Pool } from 'pg';

import { ADVISORY_LOCKS } from '../database/advisory-locks.ts';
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

/** Loads the world's towns in one transaction, unless they are loaded. Parks are not touched. */
export async function loadGazetteer(pool: Pool): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query('SELECT pg_advisory_lock($1)', [ADVISORY_LOCKS.migration]);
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
  } finally {
    // Destroying the connection releases its lock and rolls back a failed load.
    client.release(true);
  }
}
