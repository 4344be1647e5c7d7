import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';

import { afterEach, beforeEach, describe, expect, onTestFinished, test } from 'vitest';

import {
  getRequiredSchemaVersion,
  migrateSchema,
  readSchemaVersion,
} from '../../../server/src/database/migrate.ts';
import { places } from '../../../server/src/database/schema/places.ts';
import { createEmptyDatabase, type TestDatabase } from '../../support/database.ts';
import { runCli, spawnNode } from '../../support/server-process.ts';
import { waitUntil } from '../../support/wait-until.ts';

let database: TestDatabase;

beforeEach(async () => {
  database = await createEmptyDatabase();
});
afterEach(() => database.drop());

// places/search.test.ts covers a complete load of the gazetteer.
describe('the migrate command', () => {
  test('leaves the whole schema and no partial gazetteer when it is killed while loading', async () => {
    const { child, exit } = spawnNode(['server/dist/cli.js', 'migrate'], {
      DATABASE_URL: database.url,
    });
    await waitUntil('the search keys are being copied', async () => {
      const { rowCount } = await database.pool.query(
        `SELECT FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'COPY place_keys%'`,
      );
      return rowCount;
    });
    child.kill('SIGKILL');
    await exit;

    expect(await readSchemaVersion(database.pool)).toBe(getRequiredSchemaVersion());
    expect(await database.orm.$count(places)).toBe(0);
  });

  test('loads nothing into a database that has its towns', async () => {
    await migrateSchema(database.pool);
    await database.orm.insert(places).values({ kind: 'town', name: 'Town', lat: 1, lng: 2 });

    const result = await runCli(['migrate'], { DATABASE_URL: database.url });

    expect(result).toEqual({ exitCode: 0, output: 'The database is up to date.' });
    expect(await database.orm.$count(places)).toBe(1);
  });

  test('is named by another command that finds pending migrations', async () => {
    expect(await runCli(['moderation-log'], { DATABASE_URL: database.url })).toEqual({
      exitCode: 1,
      output: 'The database has pending migrations: run the migrate command first.',
    });
  });

  test('names DATABASE_URL when it is missing', async () => {
    expect(await runCli(['migrate'], {})).toEqual({
      exitCode: 1,
      output: expect.stringContaining('DATABASE_URL'),
    });
  });

  test('reports a server that drops the connection, without the password', async () => {
    const server = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
    onTestFinished(() => void server.close());
    await once(server, 'listening');
    const { port } = server.address() as AddressInfo;
    const DATABASE_URL = `postgresql://user:secret@127.0.0.1:${port}/gingham`;
    expect(await runCli(['migrate'], { DATABASE_URL })).toEqual({
      exitCode: 1,
      output: 'PostgreSQL is not reachable at DATABASE_URL.',
    });
  });
});
