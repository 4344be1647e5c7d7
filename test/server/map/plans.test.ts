// These tests count the rows that PostgreSQL reads, which does not depend on the machine's load.
import 'reflect-metadata';

import { IMPORT_ACCOUNT_ID } from '@gingham/contract';
import { drizzle } from 'drizzle-orm/node-postgres';
import type { PoolClient } from 'pg';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { spots } from '../../../server/src/database/schema/spots.ts';
import { MapService } from '../../../server/src/spots/map.service.ts';
import { refreshNearBits } from '../../../server/src/spots/near-bits.ts';
import { runSpotTransaction } from '../../../server/src/spots/spot-write-lock.ts';
import { createMigratedDatabase, type TestDatabase } from '../../support/database.ts';
import { createQuery, WORLD } from './map-calls.ts';

const SPOT_COUNT = 20_000;
const MAX_READ_ROW_COUNT = SPOT_COUNT / 5;
/** PostgreSQL plans the first five executions of a prepared statement individually. */
const CUSTOM_PLAN_COUNT = 5;

const CIRCLE_AROUND_ALL = { center: { lat: 0.06, lng: 0.06 }, radiusM: 10_000 };
const QUERIES = Object.entries({
  'the world': { bounds: WORLD },
  'one type': { bounds: WORLD, types: ['toilet'] },
  'an attribute that no spot has': { bounds: WORLD, attributes: ['calm'] },
  'an amenity that no spot is near': { bounds: WORLD, near: ['fountain'] },
  'a common amenity with a missing attribute': {
    bounds: WORLD,
    near: ['toilet'],
    attributes: ['calm'],
  },
  'a radius': { circle: CIRCLE_AROUND_ALL },
  'a view with a radius': { bounds: WORLD, circle: CIRCLE_AROUND_ALL },
});

function insertRandomSpots({ pool }: TestDatabase, spotCount: number) {
  return pool.query(`
    SELECT setseed(0);
    INSERT INTO spots (owner_id, type, lat, lng, near_bits)
    SELECT '${IMPORT_ACCOUNT_ID}', CASE WHEN random() < 0.1 THEN 'toilet' ELSE 'bench' END::spot_type,
      0.12 * random(), 0.12 * random(), 1
    FROM generate_series(1, ${spotCount})`);
}

/** Counts the rows and index entries of `spots` that `runStatements` reads on `client`. */
function countReadRows(client: PoolClient, runStatements) {
  async function readCounter() {
    const { rows } = await client.query(`
      SELECT pg_stat_get_xact_tuples_returned('spots'::regclass)
        + sum(pg_stat_get_xact_tuples_returned(indexrelid)) AS count
      FROM pg_index WHERE indrelid = 'spots'::regclass`);
    return Number(rows[0].count);
  }

  return runSpotTransaction(drizzle(client), async (transaction) => {
    const countBefore = await readCounter();
    await runStatements(transaction);
    return (await readCounter()) - countBefore;
  });
}

function runMapQuery(client: PoolClient, fields) {
  return new MapService(client).findSpotsAsJson(createQuery(fields), undefined);
}

describe.each([
  { statistics: 'current', analyzedSpotCount: SPOT_COUNT },
  { statistics: 'stale', analyzedSpotCount: 1 },
])('with $statistics statistics', ({ analyzedSpotCount }) => {
  let database: TestDatabase;
  let client: PoolClient;

  beforeAll(async () => {
    database = await createMigratedDatabase();
    await database.pool.query('ALTER TABLE spots SET (autovacuum_enabled = off)');
    await insertRandomSpots(database, analyzedSpotCount);
    await database.pool.query('VACUUM ANALYZE spots');
    await insertRandomSpots(database, SPOT_COUNT - analyzedSpotCount);
    client = await database.pool.connect();
  });
  afterAll(() => {
    client.release();
    return database.drop();
  });

  test.each(QUERIES)(
    'a query for %s reads a small part of the table',
    async (_description, fields) => {
      for (let execution = 0; execution <= CUSTOM_PLAN_COUNT; execution += 1) {
        const readRowCount = await countReadRows(client, () => runMapQuery(client, fields));

        expect(readRowCount).toBeLessThan(MAX_READ_ROW_COUNT);
      }
    },
  );

  test('the map statements settle on a cached plan', async () => {
    for (const [, fields] of QUERIES) {
      for (let execution = 0; execution <= CUSTOM_PLAN_COUNT; execution += 1) {
        await runMapQuery(client, fields);
      }
    }

    const { rows } = await client.query(
      'SELECT DISTINCT custom_plans::int FROM pg_prepared_statements',
    );

    expect(rows).toEqual([{ custom_plans: CUSTOM_PLAN_COUNT }]);
  });

  test("updating a new fountain's neighbours reads a small part of the table", async () => {
    const fountains = await database.orm
      .insert(spots)
      .values({ ownerId: IMPORT_ACCOUNT_ID, type: 'fountain', ...CIRCLE_AROUND_ALL.center })
      .returning();

    const readRowCount = await countReadRows(client, (transaction) =>
      refreshNearBits(transaction, fountains),
    );

    expect(readRowCount).toBeGreaterThan(0);
    expect(readRowCount).toBeLessThan(MAX_READ_ROW_COUNT);
  });
});
