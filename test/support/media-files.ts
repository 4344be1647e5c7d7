import { readdir } from 'node:fs/promises';
import path from 'node:path';

import type { Backend } from './backend.ts';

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

export async function listPhotoFiles(backend: Backend, photo: { storageKey: string }) {
  const filePaths = await listMediaFiles(backend, 'photos');
  return filePaths.filter((filePath) => filePath.includes(photo.storageKey));
}
