import { once } from 'node:events';
import { request } from 'node:http';

import type { Backend, createApiClient } from './backend.ts';
import { createImage } from './factories.ts';
import { listMediaFiles } from './media-files.ts';
import { waitUntil } from './wait-until.ts';

export const SMALL_JPEG = await createImage().jpeg().toBuffer();

export function uploadPhoto(
  client: ReturnType<typeof createApiClient>,
  spotId: string,
  file = SMALL_JPEG,
) {
  return client.post(`/spots/${spotId}/photos`).attach('file', file, 'photo.jpg');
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
