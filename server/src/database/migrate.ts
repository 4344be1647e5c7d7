import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { Pool } from 'pg';

import { resolveServerPath } from '../server-root.ts';
import { ADVISORY_LOCKS } from './advisory-locks.ts';
import { createDatabase } from './database.ts';

/** Applies pending migrations. Concurrent callers wait for each other. */
export async function migrateSchema(pool: Pool): Promise<void> {
  const lockClient = await pool.connect();
  try {
    await lockClient.query('SELECT pg_advisory_lock($1)', [ADVISORY_LOCKS.migration]);
    await migrate(createDatabase(pool), { migrationsFolder: resolveServerPath('migrations') });
  } finally {
    // Destroying the connection releases its lock.
    lockClient.release(true);
  }
}
