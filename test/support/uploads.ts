import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { request } from 'node:http';
import path from 'node:path';

import type { Backend, createApiClient } from './backend.ts';
import { createImage } from './factories.ts';
import { waitUntil } from './wait-until.ts';

export const SMALL_JPEG = await createImage().jpeg().toBuffer();

export function uploadPhoto(
  client: ReturnType<typeof createApiClient>,
  spotId: string,
  file = SMALL_JPEG,
) {
  return client.post(`/spots/${spotId}/photos`).attach('file', file, 'photo.jpg');
}

/** Returns the sorted paths, relative to the media directory, of the files under `subdirectory`. */
export async function listMediaFiles(backend: Backend, subdirectory: 'photos' | 'uploads') {
  const { mediaDirectory } = backend;
  const entries = await readdir(mediaDirectory, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile())
    .map((entry) => path.relative(mediaDirectory, path.join(entry.parentPath, entry.name)))
    .filter((filePath) => filePath.startsWith(subdirectory))
    .sort();
}

function listPhotoPaths(storageKey: string) {
  return ['full', 'thumb'].map((size) =>
    path.join('photos', storageKey.slice(0, 2), `${storageKey}.${size}.jpg`),
  );
}

/** Returns the sorted paths of the files that the photo rows refer to. */
export async function listReferencedFiles(backend: Backend) {
  const { rows } = await backend.database.pool.query('SELECT storage_key FROM photos');
  return rows.flatMap((row) => listPhotoPaths(row.storage_key)).sort();
}

/** Sends all but the end of an upload, and waits until the server has begun to store it. */
export async function startPartialUpload(backend: Backend, { token }, spotId: string) {
  const form = new FormData();
  form.set('file', new Blob([SMALL_JPEG]), 'photo.jpg');
  const encodedForm = new Response(form);
  const body = Buffer.from(await encodedForm.arrayBuffer());
  const splitIndex = body.indexOf(SMALL_JPEG) + SMALL_JPEG.length - 1;
  const initialFileCount = (await listMediaFiles(backend, 'uploads')).length;

  const upload = request(`${backend.server.url}/spots/${spotId}/photos`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': encodedForm.headers.get('content-type'),
      'content-length': body.length,
    },
  });
  /** The response's status, or the error code if the connection was lost. */
  const outcome = once(upload, 'response').then(
    ([response]) => response.resume().statusCode,
    (error) => error.code,
  );
  upload.write(body.subarray(0, splitIndex));
  await waitUntil(
    'the upload is on disk',
    async () => (await listMediaFiles(backend, 'uploads')).length > initialFileCount,
  );

  return {
    outcome,
    abort: () => upload.destroy(),
    finish() {
      upload.end(body.subarray(splitIndex));
      return outcome;
    },
  };
}
