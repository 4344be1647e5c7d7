import { sql } from 'drizzle-orm';

import { ADVISORY_LOCKS } from '../database/advisory-locks.ts';
import type { Database, Transaction } from '../database/database.ts';

declare const holdsSpotWriteLock: unique symbol;

/** A transaction that holds the spot write lock. Only `runSpotTransaction` creates one. */
export type SpotTransaction = Transaction & { [holdsSpotWriteLock]: true };

/**
 * Serialises writes to spots and their photos and reports, across all servers. Without it, a bench
 * and a toilet added concurrently miss each other's near bits. It also keeps quotas and counts
 * exact, and it rules out deadlocks because it is taken before any row lock.
 */
export function runSpotTransaction<Result>(
  database: Database,
  callback: (transaction: SpotTransaction) => Promise<Result>,
): Promise<Result> {
  return database.transaction(async (transaction) => {
    await transaction.execute(sql`SELECT pg_advisory_xact_lock(${ADVISORY_LOCKS.spotWrite})`);
    return callback(transaction as SpotTransaction);
  });
}
