import type { Pool } from 'pg';

import { createPool } from '../database/database.ts';
import { parseDatabaseUrl } from '../settings/settings.ts';

export async function runWithPool(callback: (pool: Pool) => Promise<void>): Promise<void> {
  const pool = createPool(parseDatabaseUrl(process.env));
  try {
    await callback(pool);
  } finally {
    await pool.end();
  }
}
