import { ADVISORY_LOCKS } from '../../server/src/database/advisory-locks.ts';
import type { Backend } from './backend.ts';
import { waitUntil } from './wait-until.ts';

/** Resolves, once the spot write lock is held, to a function that releases it. */
export async function acquireSpotWriteLock(backend: Backend) {
  const client = await backend.database.pool.connect();
  await client.query('SELECT pg_advisory_lock($1)', [ADVISORY_LOCKS.spotWrite]);
  return () => client.release(true);
}

export function waitForLockQueue(backend: Backend, expectedLength: number) {
  return waitUntil(`${expectedLength} sessions wait for a lock`, async () => {
    const { rowCount } = await backend.database.pool.query(
      `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
    );
    return rowCount === expectedLength;
  });
}
