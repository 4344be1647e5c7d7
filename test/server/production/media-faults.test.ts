import { rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { afterAll, beforeEach, describe, expect, test } from 'vitest';

import { startBackend } from '../../support/backend.ts';
import { createOwnedSpot, createPhoto } from '../../support/factories.ts';
import { listMediaFiles } from '../../support/media-files.ts';
import { startPartialUpload, uploadPhoto } from '../../support/uploads.ts';
import { waitUntil } from '../../support/wait-until.ts';

const UNAVAILABLE = { statusCode: 503, code: 'service_unavailable' };

const backend = await startBackend();
afterAll(() => backend.stop());

let owner;
let spot;
let photo;
beforeEach(async () => {
  ({ owner, spot } = await createOwnedSpot(backend));
  photo = await createPhoto(backend, owner, spot);
});

/** Puts a file at the directory's path during `callback`, because permissions do not stop root. */
async function runWithoutDirectory(subdirectory: string, callback) {
  const directory = path.join(backend.mediaDirectory, subdirectory);
  await rename(directory, `${directory}.moved`);
  await writeFile(directory, '');
  try {
    return await callback();
  } finally {
    await rm(directory);
    await rename(`${directory}.moved`, directory);
  }
}

const sendUpload = () => uploadPhoto(backend.request(owner), spot.id);

describe.each(['.', 'uploads', 'photos'])('when MEDIA_DIR/%s is unwritable', (subdirectory) => {
  test('an upload gets 503', async () => {
    const response = await runWithoutDirectory(subdirectory, sendUpload);

    expect(response.body).toMatchObject(UNAVAILABLE);
  });

  test('the next upload after the repair takes the position of the failed one', async () => {
    await runWithoutDirectory(subdirectory, sendUpload);

    expect(await createPhoto(backend, owner, spot)).toMatchObject({ position: 1 });
  });
});

test('a photo gets 503 and not 404 while MEDIA_DIR is unavailable', async () => {
  const response = await runWithoutDirectory('.', () =>
    backend.request().get(`/photos/${photo.id}`),
  );

  expect(response.body).toMatchObject(UNAVAILABLE);
});

test('a spot can be deleted while MEDIA_DIR is unavailable', async () => {
  await runWithoutDirectory('.', () =>
    backend.request(owner).delete(`/spots/${spot.id}`).expect(204),
  );

  await backend.request(owner).get(`/photos/${photo.id}`).expect(404);
});

test('an upload recreates a removed upload directory', async () => {
  await rm(path.join(backend.mediaDirectory, 'uploads'), { recursive: true });

  await sendUpload().expect(201);
});

test('a client that disconnects mid-upload leaves no file and no photo', async () => {
  const upload = await startPartialUpload(backend, owner, spot.id);

  upload.abort();

  await waitUntil(
    'the partial upload is removed',
    async () => (await listMediaFiles(backend, 'uploads')).length === 0,
  );
  expect((await backend.request().get(`/spots/${spot.id}`)).body.photos).toEqual([photo]);
});
