import { utimes, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { prepareBackend } from '../../support/backend.ts';
import { createMigratedDatabase } from '../../support/database.ts';
import { createOwnedSpot, createPhoto, createSpot, createUser } from '../../support/factories.ts';
import { listMediaFiles, listPhotoFiles } from '../../support/media-files.ts';
import { startDatabaseProxy } from '../../support/tcp-proxy.ts';
import { startPartialUpload, uploadPhoto } from '../../support/uploads.ts';

const backend = await prepareBackend();
const { pool } = backend.database;
const proxy = await startDatabaseProxy(backend.database.url);
await runSweep({ DATABASE_URL: proxy.url });
afterAll(async () => {
  await backend.stop();
  await proxy.stop();
});

/** A server sweeps when it starts. */
async function runSweep(overrides = {}) {
  const server = await backend.startServer(overrides);
  await server.waitForLogLine('sweep finished');
  return server;
}

async function selectColumn(statement: string) {
  const { rows } = await pool.query({ text: statement, rowMode: 'array' });
  return rows.flat();
}

async function createOldUpload(fileName: string) {
  const filePath = path.join(backend.mediaDirectory, 'uploads', fileName);
  const twoHoursAgo = new Date(Date.now() - 2 * 60 * 60 * 1000);
  await writeFile(filePath, '');
  await utimes(filePath, twoHoursAgo, twoHoursAgo);
  return path.relative(backend.mediaDirectory, filePath);
}

/** Fails an upload after its files are written and before its row is. */
async function createUncommittedPhoto(owner, spot) {
  proxy.injectFaultAt('insert into "photos"', proxy.disconnect);
  await uploadPhoto(backend.request(owner), spot.id).expect(503);
  proxy.restore();
  await backend.waitUntilReady();
  const [storageKey] = await selectColumn(
    'SELECT storage_key FROM orphaned_files ORDER BY created_at DESC',
  );
  return { storageKey };
}

describe('after two servers sweep concurrently', () => {
  let owner;
  let photos;
  let uploads;
  let sweepingServers;

  beforeAll(async function createPhotoFiles() {
    owner = await createUser(backend);
    const spot = await createSpot(backend, owner);
    photos = {
      live: await createPhoto(backend, owner, spot),
      deleted: await createPhoto(backend, owner, spot),
      uncommitted: await createUncommittedPhoto(owner, spot),
    };
    // The state that a server leaves when it is killed between the commit and removing the files.
    await pool.query('DELETE FROM photos WHERE id = $1', [photos.deleted.id]);
    await pool.query("UPDATE orphaned_files SET created_at = now() - interval '2 hours'");
    photos.recent = await createUncommittedPhoto(owner, spot);
    expect(await listMediaFiles(backend, 'photos')).toHaveLength(8);
  });

  beforeAll(async function createRawUploads() {
    const spot = await createSpot(backend, owner);
    uploads = {
      stalePath: await createOldUpload('a'.repeat(32)),
      foreignPath: await createOldUpload('notes.txt'),
      inFlight: await startPartialUpload(backend, owner, spot.id),
    };
    return () => uploads.inFlight.abort();
  });

  beforeAll(async function createExpiringRows() {
    await createUser(backend);
    await pool.query(`
      UPDATE sessions SET last_used_at = now() - interval '91 days';
      UPDATE sessions SET last_used_at = now() - interval '89 days' WHERE user_id = '${owner.id}';
      INSERT INTO one_time_codes (address_hash, code_hash, expires_at)
        VALUES ('expired', '', now()), ('valid', '', now() + interval '10 minutes');
      DELETE FROM rate_limits;
      INSERT INTO rate_limits (key, expire)
        VALUES ('expired', ${Date.now()}), ('valid', ${Date.now() + 600_000});
    `);
  });

  beforeAll(async () => {
    sweepingServers = await Promise.all([runSweep(), runSweep()]);
  });

  test('neither server logs a failure', () => {
    expect(sweepingServers.flatMap(({ logLines }) => logLines).join('\n')).not.toContain('failed');
  });

  test.each([
    ['a photo are kept', 'live', 2],
    ['a deleted photo are removed', 'deleted', 0],
    ['an upload that never committed are removed', 'uncommitted', 0],
    ['an upload that may still commit are kept', 'recent', 2],
  ])('the files of %s', async (_description, photoName, expectedFileCount) => {
    expect(await listPhotoFiles(backend, photos[photoName])).toHaveLength(expectedFileCount);
  });

  test('a stale raw upload is removed', async () => {
    expect(await listMediaFiles(backend, 'uploads')).not.toContain(uploads.stalePath);
  });

  test('a file that the server did not create is kept', async () => {
    expect(await listMediaFiles(backend, 'uploads')).toContain(uploads.foreignPath);
  });

  test('an upload that was in flight succeeds', async () => {
    expect(await uploads.inFlight.finish()).toBe(201);
  });

  test('only valid codes remain', async () => {
    expect(await selectColumn('SELECT address_hash FROM one_time_codes')).toEqual(['valid']);
  });

  test('only valid counters remain', async () => {
    expect(
      await selectColumn("SELECT key FROM rate_limits WHERE key IN ('expired', 'valid')"),
    ).toEqual(['valid']);
  });

  test('only tokens used in the last 90 days remain', async () => {
    expect(await selectColumn('SELECT user_id FROM sessions')).toEqual([owner.id]);
  });
});

test('an upload that stalls until its files may be swept gets 503', async ({ onTestFinished }) => {
  const { owner, spot } = await createOwnedSpot(backend);
  const setDefault = (expression: string) =>
    pool.query(`ALTER TABLE orphaned_files ALTER created_at SET DEFAULT ${expression}`);
  await setDefault("now() - interval '1 hour'");
  onTestFinished(() => setDefault('now()'));

  await uploadPhoto(backend.request(owner), spot.id).expect(503);
});

test('a server on the wrong database removes no photo, however old', async ({ onTestFinished }) => {
  const owner = await createUser(backend);
  await createPhoto(backend, owner, await createSpot(backend, owner));
  const initialFiles = await listMediaFiles(backend, 'photos');
  for (const filePath of initialFiles) {
    await utimes(path.join(backend.mediaDirectory, filePath), 0, 0);
  }
  const wrongDatabase = await createMigratedDatabase();
  onTestFinished(() => wrongDatabase.drop());

  await runSweep({ DATABASE_URL: wrongDatabase.url });

  expect(await listMediaFiles(backend, 'photos')).toEqual(initialFiles);
});
