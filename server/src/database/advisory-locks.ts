import type { Pool, PoolClient } from 'pg';

/** Keys of PostgreSQL advisory locks, listed together so that they stay distinct. */
export const ADVISORY_LOCKS = { migration: 1, spotWrite: 2, import: 3 } as const;

/** Runs `callback` on a connection of its own that holds the lock. Concurrent callers wait. */
export async function runWithSessionLock<Result>(
  pool: Pool,
  lockName: keyof typeof ADVISORY_LOCKS,
  callback: (client: PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query('SELECT pg_advisory_lock($1)', [ADVISORY_LOCKS[lockName]]);
    return await callback(client);
  } finally {
    // Destroying the connection releases its lock, temporary tables and any open transaction.
    client.release(true);
  }
}
