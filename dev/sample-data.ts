import { existsSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { Pool } from 'pg';

import { createDatabase } from '../server/src/database/database.ts';
import { MediaStorage } from '../server/src/media/media-storage.ts';
import type { Settings } from '../server/src/settings/settings.ts';
import { LOOPBACK_ADDRESS } from './network.ts';
import { renderPicture } from './seed/pictures/render-picture.ts';
import { SAMPLE_SPOTS } from './seed/sample-spots.ts';
import { seedSampleData } from './seed/seed-sample-data.ts';

/** Created after the seed completes, so that an interrupted seed resumes at the next start. */
const MARKER_TABLE = 'dev_seed_completed';

async function isSeeded(pool: Pool): Promise<boolean> {
  const { rowCount } = await pool.query('SELECT FROM pg_tables WHERE tablename = $1', [
    MARKER_TABLE,
  ]);
  return rowCount !== 0;
}

/** The database outlives a clone, so its photo rows can name files that MEDIA_DIR lacks. */
async function restoreMissingPhotos(pool: Pool, media: MediaStorage): Promise<void> {
  for (const { id, picture } of SAMPLE_SPOTS.flatMap((spot) => spot.photos)) {
    const { rows } = await pool.query<{ storage_key: string }>(
      'SELECT storage_key FROM photos WHERE id = $1',
      [id],
    );
    const missingPaths = rows
      .flatMap((row) => [
        media.getPhotoPath(row.storage_key, 'full'),
        media.getPhotoPath(row.storage_key, 'thumb'),
      ])
      .filter((filePath) => !existsSync(filePath));
    if (missingPaths.length === 0) continue;

    const jpeg = await renderPicture(picture);
    for (const filePath of missingPaths) {
      await mkdir(path.dirname(filePath), { recursive: true });
      await writeFile(filePath, jpeg);
    }
  }
}

export async function ensureSampleData(pool: Pool, settings: Settings): Promise<void> {
  await restoreMissingPhotos(pool, new MediaStorage(createDatabase(pool), settings));
  if (await isSeeded(pool)) return;

  console.log('Adding the sample spots…');
  await seedSampleData({ apiUrl: `http://${LOOPBACK_ADDRESS}:${settings.PORT}`, pool });
  await pool.query(`CREATE TABLE ${MARKER_TABLE} ()`);
}
