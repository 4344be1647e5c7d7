import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle, NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase, PgTransactionConfig } from 'drizzle-orm/pg-core';
import { Pool, type PoolConfig } from 'pg';

/** Drizzle's class serves as both the type and the injection token. */
export { NodePgDatabase as Database };

export type Transaction = Parameters<Parameters<NodePgDatabase['transaction']>[0]>[0];

/** A database or an open transaction. */
export type Executor = PgDatabase<NodePgQueryResultHKT>;

const CONNECTION_TIMEOUT_MS = 5000;
export const DRIZZLE_CONFIG = { casing: 'snake_case' } as const;

// JIT compilation costs several times the map query's run time. UTC fixes the offset in JSON.
// The default random_page_cost models a spinning disk, and picks slower bitmap scans for photos.
const SESSION_OPTIONS = '-c jit=off -c timezone=UTC -c random_page_cost=1.1';

export function createPool(databaseUrl: string, config: PoolConfig = {}): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    options: SESSION_OPTIONS,
    keepAlive: true,
    ...config,
  });
  // A lost connection emits `error`, which would end the process. The pool discards the client,
  // and a query that needed it rejects on its own.
  const ignoreError = (): void => {};
  pool.on('error', ignoreError);
  pool.on('connect', (client) => client.on('error', ignoreError));
  return pool;
}

/** Like `pool.query`, destroys the connection after a failed query: its state is then unknown. */
async function runPooledTransaction<Result>(
  pool: Pool,
  callback: (transaction: Transaction) => Promise<Result>,
  config?: PgTransactionConfig,
): Promise<Result> {
  const client = await pool.connect();
  try {
    const result = await drizzle(client, DRIZZLE_CONFIG).transaction(callback, config);
    client.release();
    return result;
  } catch (error) {
    const shouldDestroy = error instanceof DrizzleQueryError;
    client.release(shouldDestroy);
    throw error;
  }
}

export function createDatabase(pool: Pool): NodePgDatabase {
  const database = drizzle(pool, DRIZZLE_CONFIG);
  // Drizzle 0.45 leaks the pooled client when BEGIN fails, and returns it to the pool with its
  // transaction still open when ROLLBACK times out.
  database.transaction = (callback, config) => runPooledTransaction(pool, callback, config);
  return database;
}
