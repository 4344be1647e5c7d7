import type { Pool } from 'pg';

import { createPool } from '../database/database.ts';
import { getRequiredSchemaVersion, readSchemaVersion } from '../database/migrate.ts';
import { parseDatabaseUrl } from '../settings/settings.ts';

export async function runWithPool(callback: (pool: Pool) => Promise<void>): Promise<void> {
  const pool = createPool(parseDatabaseUrl(process.env));
  try {
    await callback(pool);
  } finally {
    await pool.end();
  }
}

export function runWithMigratedPool(callback: (pool: Pool) => Promise<void>): Promise<void> {
  return runWithPool(async (pool) => {
    if ((await readSchemaVersion(pool)) < getRequiredSchemaVersion()) {
      throw new Error('The database has pending migrations: run the migrate command first.');
    }
    await callback(pool);
  });
}
