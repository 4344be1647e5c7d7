import { readMigrationFiles } from 'drizzle-orm/migrator';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { Pool } from 'pg';

import { resolveServerPath } from '../server-root.ts';
import { runWithSessionLock } from './advisory-locks.ts';
import { isUndefinedTable } from './database-errors.ts';
import { createDatabase } from './database.ts';
import { requireFirstRow } from './rows.ts';

const MIGRATION_CONFIG = { migrationsFolder: resolveServerPath('migrations') };

/** A schema's version is the creation time of its newest migration, in epoch milliseconds. */
export function getRequiredSchemaVersion(): number {
  return Math.max(...readMigrationFiles(MIGRATION_CONFIG).map(({ folderMillis }) => folderMillis));
}

/** Returns 0 for a database that was never migrated. */
export async function readSchemaVersion(pool: Pool): Promise<number> {
  try {
    const { rows } = await pool.query<{ version: string | null }>(
      'SELECT max(created_at) AS version FROM drizzle.__drizzle_migrations',
    );
    return Number(requireFirstRow(rows).version ?? 0);
  } catch (error) {
    if (isUndefinedTable(error)) return 0;
    throw error;
  }
}

/** Applies pending migrations. Concurrent callers wait for each other. */
export async function migrateSchema(pool: Pool): Promise<void> {
  await runWithSessionLock(pool, 'migration', () =>
    migrate(createDatabase(pool), MIGRATION_CONFIG),
  );
}
