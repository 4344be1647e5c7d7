import { randomUUID } from 'node:crypto';

import { photoSchema } from '@gingham/contract';
import { afterAll, afterEach, beforeEach, expect, test } from 'vitest';

import { startBackend } from '../../support/backend.ts';
import {
  createOwnedSpot,
  createPhoto,
  createReports,
  createSpot,
  createUser,
} from '../../support/factories.ts';
import { listMediaFiles, listReferencedFiles } from '../../support/media-files.ts';
import { uploadPhoto } from '../../support/uploads.ts';

const backend = await startBackend();
afterAll(() => backend.stop());

let owner;
let spot;
beforeEach(async () => {
  ({ owner, spot } = await createOwnedSpot(backend));
});

// After every test, the media directory holds exactly the files of the photo rows.
afterEach(async () => {
  expect(await listMediaFiles(backend, 'photos')).toEqual(await listReferencedFiles(backend));
  expect(await listMediaFiles(backend, 'uploads')).toEqual([]);
});

async function createPhotos(photoCount: number) {
  const photos = [];
  while (photos.length < photoCount) photos.push(await createPhoto(backend, owner, spot));
  return photos;
}

async function listSpotPhotos() {
  const response = await backend.request().get(`/spots/${spot.id}`).expect(200);
  return response.body.photos;
}

test('an uploaded photo has the shape that the contract declares', async () => {
  const photo = await createPhoto(backend, owner, spot);

  expect(photoSchema.strict().parse(photo)).toMatchObject({ position: 0, uploadState: 'uploaded' });
});

test('repeating an id returns the first photo and stores no second one', async () => {
  const id = randomUUID();
  const first = await uploadPhoto(backend.request(owner), spot.id).field({ id }).expect(201);

  await uploadPhoto(backend.request(owner), spot.id).field({ id }).expect(200, first.body);

  expect(await listSpotPhotos()).toEqual([{ ...first.body, id }]);
});

test('repeating the id of the fifth photo succeeds although the spot is full', async () => {
  const photos = await createPhotos(5);

  await uploadPhoto(backend.request(owner), spot.id)
    .field({ id: photos[4].id })
    .expect(200, photos[4]);
});

test("the id of another spot's photo gets 409", async () => {
  const { id } = await createPhoto(backend, owner, await createSpot(backend, owner));

  const response = await uploadPhoto(backend.request(owner), spot.id).field({ id });

  expect(response.body).toMatchObject({ statusCode: 409, code: 'id_conflict' });
});

test('a sixth photo gets 409', async () => {
  await createPhotos(5);

  const response = await uploadPhoto(backend.request(owner), spot.id);

  expect(response.body).toMatchObject({ statusCode: 409, code: 'photo_limit_reached' });
});

test("an upload to another user's spot gets 403", async () => {
  await uploadPhoto(backend.request(await createUser(backend)), spot.id).expect(403);
});

test('an id that is not a UUID gets 400 that names the field', async () => {
  const response = await uploadPhoto(backend.request(owner), spot.id).field({ id: '7' });

  expect(response.body).toMatchObject({ statusCode: 400, fields: { id: 'must be a UUID' } });
});

test('an upload without a file gets 400 that names the field', async () => {
  const response = await backend
    .request(owner)
    .post(`/spots/${spot.id}/photos`)
    .field({ id: randomUUID() });

  expect(response.body).toMatchObject({ statusCode: 400, fields: { file: 'is required' } });
});

test.each([0, 2, 4])('deleting the photo at %i keeps positions contiguous', async (index) => {
  const photos = await createPhotos(5);

  await backend.request(owner).delete(`/photos/${photos[index].id}`).expect(204);

  const expected = photos.toSpliced(index, 1).map((photo, position) => ({ ...photo, position }));
  expect(await listSpotPhotos()).toEqual(expected);
});

test('deleting a photo of a full spot frees the last position', async () => {
  const [firstPhoto] = await createPhotos(5);
  await backend.request(owner).delete(`/photos/${firstPhoto.id}`).expect(204);

  expect(await createPhoto(backend, owner, spot)).toMatchObject({ position: 4 });
});

test('deleting a spot deletes its photos', async () => {
  const photo = await createPhoto(backend, owner, spot);

  await backend.request(owner).delete(`/spots/${spot.id}`).expect(204);

  await backend.request(owner).get(`/photos/${photo.id}`).expect(404);
});

test('a photo may be cached privately and must be revalidated', async () => {
  const photo = await createPhoto(backend, owner, spot);

  const response = await backend.request().get(`/photos/${photo.id}`).expect(200);

  expect(response.headers).toMatchObject({
    'content-type': 'image/jpeg',
    'cache-control': 'private, no-cache',
    'x-content-type-options': 'nosniff',
  });
});

test.each([
  { state: 'active', reportCount: 0, expectedStatus: 304 },
  { state: 'hidden', reportCount: 3, expectedStatus: 404 },
])(
  'revalidating a cached photo gets $expectedStatus when its spot is $state',
  async ({ reportCount, expectedStatus }) => {
    const photo = await createPhoto(backend, owner, spot);
    const { headers } = await backend.request().get(`/photos/${photo.id}`);
    await createReports(backend, spot, reportCount);

    await backend
      .request()
      .get(`/photos/${photo.id}`)
      .set('If-Modified-Since', headers['last-modified'])
      .expect(expectedStatus);
  },
);
