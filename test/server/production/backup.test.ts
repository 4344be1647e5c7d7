import { execFileSync } from 'node:child_process';
import { cp } from 'node:fs/promises';

import { afterAll, beforeAll, expect, test } from 'vitest';

import { prepareBackend, startBackend } from '../../support/backend.ts';
import { createEmptyDatabase, readAllTables } from '../../support/database.ts';
import {
  createModerator,
  createPhoto,
  createReports,
  createSpot,
  createUser,
} from '../../support/factories.ts';
import { listLostWrites, runWriteSequence } from '../../support/write-sequence.ts';

const original = await startBackend();
const restored = await prepareBackend(createEmptyDatabase);
afterAll(() => Promise.all([original.stop(), restored.stop()]));

const moderator = await createModerator(original);
const spot = await createSpot(original, moderator, { name: 'Bank am See 🧺', calm: true });
const photo = await createPhoto(original, moderator, spot);
let restoredRowsByTable;

beforeAll(async () => {
  const author = await createUser(original);
  await createReports(original, await createSpot(original, author, { type: 'toilet' }), 2);
  await original.request(moderator).put(`/favourites/${spot.id}`).expect(204);
  await original.request(moderator).put(`/me/blocks/${author.id}`).expect(204);

  // The options are those of docs/deployment.md.
  const dump = execFileSync('pg_dump', ['--format=custom', original.database.url]);
  execFileSync(
    'pg_restore',
    ['--no-owner', '--single-transaction', `--dbname=${restored.database.url}`],
    { input: dump },
  );
  await cp(`${original.mediaDirectory}/photos`, `${restored.mediaDirectory}/photos`, {
    recursive: true,
  });
  restoredRowsByTable = await readAllTables(restored.database.pool);
  await restored.startServer();
});

test('a restored database has every row of the original', async () => {
  expect(restoredRowsByTable).toEqual(await readAllTables(original.database.pool));
});

test.each([
  ['readiness', '/health/ready'],
  ['the profile', '/me'],
  ['the map', '/spots?bbox=-123,37,-122,38&near=toilet'],
  ['the amenities around a spot', `/spots/${spot.id}/around`],
  ['a photo', `/photos/${photo.id}`],
  ['a thumbnail', `/photos/${photo.id}?size=thumb`],
  ['favourites', '/favourites'],
  ['the moderation queue', '/moderation/queue'],
])('a restored server gives an existing token the same response for %s', async (_name, url) => {
  const originalResponse = await original.request(moderator).get(url);

  const response = await restored.request(moderator).get(url);

  expect(response.ok).toBe(true);
  expect(response.body).toEqual(originalResponse.body);
});

test('a restored server stores new writes', async () => {
  const sequence = await runWriteSequence(restored, restored.server.url);

  expect(sequence.wasInterrupted).toBe(false);
  expect(await listLostWrites(restored.server.url, [sequence])).toEqual([]);
});
