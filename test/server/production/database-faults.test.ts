import { randomUUID } from 'node:crypto';

import { afterAll, afterEach, beforeEach, describe, expect, test } from 'vitest';

import { prepareBackend } from '../../support/backend.ts';
import { createSpot, createUser } from '../../support/factories.ts';
import { startDatabaseProxy } from '../../support/tcp-proxy.ts';
import { uploadPhoto } from '../../support/uploads.ts';

const POOL_SIZE = 10;
const UNAVAILABLE = { statusCode: 503, code: 'service_unavailable' };

// Drizzle sends statements in lower case, and PostgreSQL acknowledges them in upper case.
const INSERT_STATEMENT = 'insert into "spots"';
const COMMIT_ACKNOWLEDGEMENT = 'COMMIT';

const backend = await prepareBackend();
const { pool } = backend.database;
const proxy = await startDatabaseProxy(backend.database.url);
await backend.startServer({ DATABASE_URL: proxy.url, STATEMENT_TIMEOUT_MS: '1500' });
await backend.server.waitForLogLine('sweep finished');
afterAll(async () => {
  await backend.stop();
  await proxy.stop();
});

let owner;
beforeEach(async () => {
  owner = await createUser(backend);
});
afterEach(restoreDatabase);

async function restoreDatabase() {
  proxy.restore();
  await backend.waitUntilReady();
}

function sendCreation(id = randomUUID()) {
  return backend.request(owner).post('/spots').send({ id, type: 'bench', lat: 1, lng: 1 });
}

/** Reads over a direct connection, so it sees committed rows only. */
async function listCommittedSpotIds() {
  const { rows } = await pool.query('SELECT id FROM spots WHERE owner_id = $1', [owner.id]);
  return rows.map(({ id }) => id);
}

describe('while the database is disconnected', () => {
  beforeEach(() => proxy.disconnect());

  test.each(['/health/ready', '/spots?bbox=0,0,2,2'])('GET %s gets 503', async (url) => {
    expect((await backend.request().get(url)).body).toMatchObject(UNAVAILABLE);
  });

  test('a signed-in request gets 503 and not 401', async () => {
    expect((await backend.request(owner).get('/me')).body).toMatchObject(UNAVAILABLE);
  });

  test('the liveness check succeeds', async () => {
    await backend.request().get('/health').expect(204);
  });
});

test('a spot saved before an outage is served after it', async () => {
  const spot = await createSpot(backend, owner);
  proxy.disconnect();

  await restoreDatabase();

  await backend.request(owner).get(`/spots/${spot.id}`).expect(200, spot);
});

test.each([
  { fault: 'disconnect', statement: 'begin' },
  { fault: 'disconnect', statement: INSERT_STATEMENT },
  { fault: 'disconnect', statement: 'commit' },
  { fault: 'stall', statement: 'begin' },
  { fault: 'stall', statement: INSERT_STATEMENT },
])(
  'after a $fault at $statement only the next write is committed',
  async ({ fault, statement }) => {
    proxy.injectFaultAt(statement, proxy[fault]);
    expect((await sendCreation()).body).toMatchObject(UNAVAILABLE);
    await restoreDatabase();

    const spot = await createSpot(backend, owner);

    expect(await listCommittedSpotIds()).toEqual([spot.id]);
  },
);

test.each(['begin', 'rollback'])('disconnects at %s do not exhaust the pool', async (statement) => {
  const deleteAbsentSpot = () => backend.request(owner).delete(`/spots/${randomUUID()}`);
  for (let index = 0; index <= POOL_SIZE; index += 1) {
    proxy.injectFaultAt(statement, proxy.disconnect);
    await deleteAbsentSpot().expect(503);
    await restoreDatabase();
  }

  await deleteAbsentSpot().expect(404);
});

test('retrying a creation whose commit was not acknowledged leaves one spot', async () => {
  const id = randomUUID();
  proxy.injectFaultAt(COMMIT_ACKNOWLEDGEMENT, proxy.disconnect);
  await sendCreation(id).expect(503);
  await restoreDatabase();

  await sendCreation(id).expect(200);

  expect(await listCommittedSpotIds()).toEqual([id]);
});

test('a photo whose commit was not acknowledged keeps its file', async () => {
  const id = randomUUID();
  const spot = await createSpot(backend, owner);
  proxy.injectFaultAt(COMMIT_ACKNOWLEDGEMENT, proxy.disconnect);
  await uploadPhoto(backend.request(owner), spot.id).field({ id }).expect(503);

  await restoreDatabase();

  await backend.request().get(`/photos/${id}`).expect(200);
});

test('PostgreSQL cancels a statement that exceeds STATEMENT_TIMEOUT_MS', async ({
  onTestFinished,
}) => {
  const queryCanceledSqlState = '57014';
  const lockHolder = await pool.connect();
  onTestFinished(() => lockHolder.release(true));
  await lockHolder.query('BEGIN; LOCK TABLE spots');

  const response = await backend.request().get('/spots?bbox=0,0,2,2');

  expect(response.body).toMatchObject(UNAVAILABLE);
  await backend.server.waitForLogLine(`"code":"${queryCanceledSqlState}"`);
});
