import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import journal from '../../../server/migrations/meta/_journal.json';
import { migrateSchema } from '../../../server/src/database/migrate.ts';
import { prepareBackend } from '../../support/backend.ts';
import { createEmptyDatabase, readAllTables } from '../../support/database.ts';
import { resolveProjectPath } from '../../support/paths.ts';

async function applyFirstMigration(database) {
  const directory = await mkdtemp(path.join(tmpdir(), 'gingham-migrations-'));
  await cp(resolveProjectPath('server/migrations'), directory, { recursive: true });
  await writeFile(
    path.join(directory, 'meta/_journal.json'),
    JSON.stringify({ ...journal, entries: journal.entries.slice(0, 1) }),
  );
  await migrate(database.orm, { migrationsFolder: directory });
  await rm(directory, { recursive: true });
}

describe('a populated database that is migrated from the first schema to the newest', () => {
  let backend;
  let initialRowsByTable;

  beforeAll(async () => {
    backend = await prepareBackend(createEmptyDatabase);
    const { pool } = backend.database;
    await applyFirstMigration(backend.database);
    await pool.query(await readFile(new URL('first-schema-rows.sql', import.meta.url), 'utf8'));
    initialRowsByTable = await readAllTables(pool);

    await migrateSchema(pool);
  });
  afterAll(() => backend.stop());

  test('keeps every value of every row', async () => {
    const rowsByTable = await readAllTables(backend.database.pool);

    for (const [table, initialRows] of Object.entries(initialRowsByTable)) {
      expect(initialRows, table).not.toHaveLength(0);
      for (const row of initialRows) {
        expect(rowsByTable[table], table).toContainEqual(expect.objectContaining(row));
      }
    }
  });

  test('serves its active spot on the map', async () => {
    await backend.startServer();

    const response = await backend.request().get('/spots?bbox=11,48,12,49').expect(200);

    expect(response.body.items).toMatchObject([
      { name: 'Bank am See 🧺', authorName: 'Zoë', photos: [{ storageKey: 'abcdef' }] },
    ]);
  });
});

test('two concurrent migration runs apply each migration once', async ({ onTestFinished }) => {
  const { pool, drop } = await createEmptyDatabase();
  onTestFinished(drop);

  await Promise.all([migrateSchema(pool), migrateSchema(pool)]);

  const { rowCount } = await pool.query('TABLE drizzle.__drizzle_migrations');
  expect(rowCount).toBe(journal.entries.length);
});

// Drizzle silently skips a migration that is older than the last one applied.
test('each migration is newer than the one before it', () => {
  const timestamps = journal.entries.map(({ when }) => when);

  expect(timestamps).toEqual([...new Set(timestamps)].toSorted((a, b) => a - b));
});
