import { randomUUID } from 'node:crypto';

import { LIMITS } from '@gingham/contract';
import { afterAll, beforeEach, expect, test } from 'vitest';

import { getSpot } from '../../support/api-calls.ts';
import { countConcurrentStatuses, runConcurrently } from '../../support/concurrency.ts';
import {
  createModerator,
  createOwnedSpot,
  createPhoto,
  createSpot,
  createUser,
} from '../../support/factories.ts';
import { listMediaFiles, listReferencedFiles } from '../../support/media-files.ts';
import { startServerPair } from '../../support/server-pair.ts';
import { uploadPhoto } from '../../support/uploads.ts';

const backend = await startServerPair();
afterAll(() => backend.stop());

let owner;
let spot;
beforeEach(async () => {
  ({ owner, spot } = await createOwnedSpot(backend));
});

function sendReport(reporter) {
  return backend.request(reporter).post(`/spots/${spot.id}/reports`).send({ reason: 'not_exist' });
}

function sendCreation(user, fields = {}) {
  return backend
    .request(user)
    .post('/spots')
    .send({ type: 'bench', lat: 1, lng: 1, ...fields });
}

function readSpot(spotId = spot.id) {
  return getSpot(backend, owner, { id: spotId });
}

async function listPhotoPositions() {
  return (await readSpot()).photos.map(({ position }) => position);
}

test('10 concurrent reporters hide a spot at the third report', async () => {
  const reporters = await runConcurrently(10, () => createUser(backend));

  const statuses = await countConcurrentStatuses(10, (index) => sendReport(reporters[index]));

  expect(statuses).toEqual({ 201: 3, 404: 7 });
  expect(await readSpot()).toMatchObject({ status: 'hidden', openReportCount: 3 });
});

test('the report count equals the open reports when reports race with dismissals', async () => {
  const moderator = await createModerator(backend);
  const reporters = await runConcurrently(12, () => createUser(backend));

  await countConcurrentStatuses(12, (index) =>
    index % 4 === 1
      ? backend.request(moderator).post(`/spots/${spot.id}/dismiss`).expect(200)
      : sendReport(reporters[index]),
  );

  const { rowCount } = await backend.database.pool.query(
    "SELECT FROM reports WHERE spot_id = $1 AND state = 'open'",
    [spot.id],
  );
  expect(await readSpot()).toMatchObject({ openReportCount: rowCount });
});

test('one reporter sending 10 concurrent reports makes one report', async () => {
  const reporter = await createUser(backend);

  const statuses = await countConcurrentStatuses(10, () => sendReport(reporter));

  expect(statuses).toEqual({ 201: 1, 409: 9 });
  expect(await readSpot()).toMatchObject({ openReportCount: 1 });
});

test('30 concurrent creations leave 20 spots', async () => {
  const user = await createUser(backend);

  const statuses = await countConcurrentStatuses(30, () => sendCreation(user));

  expect(statuses).toEqual({ 201: 20, 429: 10 });
  expect((await backend.request(user).get('/me/spots')).body.items).toHaveLength(20);
});

test('10 concurrent creations with one id create one spot', async () => {
  const id = randomUUID();

  const statuses = await countConcurrentStatuses(10, () => sendCreation(owner, { id }));

  expect(statuses).toEqual({ 201: 1, 200: 9 });
});

test('a bench created concurrently with a toilet beside it is near that toilet', async () => {
  const pairs = await runConcurrently(5, (index) => {
    const position = { lat: 20 + index, lng: 20 };
    return Promise.all([
      createSpot(backend, owner, { ...position, type: 'bench' }),
      createSpot(backend, owner, { ...position, type: 'toilet' }),
    ]);
  });

  for (const [bench] of pairs) expect((await readSpot(bench.id)).near).toEqual(['toilet']);
});

test('10 concurrent uploads leave five photos, at positions 0 to 4', async () => {
  const statuses = await countConcurrentStatuses(10, () =>
    uploadPhoto(backend.request(owner), spot.id),
  );

  expect(statuses).toEqual({ 201: 5, 409: 5 });
  expect(await listPhotoPositions()).toEqual([0, 1, 2, 3, 4]);
  expect(await listMediaFiles(backend, 'photos')).toEqual(await listReferencedFiles(backend));
});

test('10 concurrent uploads with one id leave one photo', async () => {
  const id = randomUUID();

  const statuses = await countConcurrentStatuses(10, () =>
    uploadPhoto(backend.request(owner), spot.id).field({ id }),
  );

  expect(statuses).toEqual({ 201: 1, 200: 9 });
  expect(await listMediaFiles(backend, 'photos')).toEqual(await listReferencedFiles(backend));
});

test('concurrent photo deletions keep positions contiguous', async () => {
  const photos = await runConcurrently(5, () => createPhoto(backend, owner, spot));

  await runConcurrently(3, (index) =>
    backend.request(owner).delete(`/photos/${photos[index].id}`).expect(204),
  );

  expect(await listPhotoPositions()).toEqual([0, 1]);
});

test('uploads that race with the deletion of their spot leave no file', async () => {
  const initialFiles = await listMediaFiles(backend, 'photos');

  const uploads = Array.from({ length: 5 }, async () =>
    uploadPhoto(backend.request(owner), spot.id),
  );
  await Promise.race(uploads);
  await backend.request(owner).delete(`/spots/${spot.id}`).expect(204);
  await Promise.all(uploads);

  expect(await listMediaFiles(backend, 'photos')).toEqual(initialFiles);
});

test('concurrent favourites stop at the limit', async () => {
  await backend.database.pool.query(
    `WITH inserted AS (
       INSERT INTO spots (type, status) SELECT 'bench', 'deleted' FROM generate_series(1, $2)
       RETURNING id
     )
     INSERT INTO favourites (user_id, spot_id) SELECT $1, id FROM inserted`,
    [owner.id, LIMITS.favouritesPerUser - 3],
  );
  const spots = await runConcurrently(10, () => createSpot(backend, owner));

  const statuses = await countConcurrentStatuses(10, (index) =>
    backend.request(owner).put(`/favourites/${spots[index].id}`),
  );

  expect(statuses).toEqual({ 204: 3, 409: 7 });
});

test('a code that is verified concurrently signs in once', async () => {
  const { email } = owner;
  await backend.request().post('/auth/code/request').send({ email }).expect(204);
  const code = await backend.mailbox.readCode(email);

  const statuses = await countConcurrentStatuses(4, () =>
    backend.request().post('/auth/code/verify').send({ email, code }),
  );

  expect(statuses).toEqual({ 200: 1, 401: 3 });
});
