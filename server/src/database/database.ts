import { drizzle, NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { Pool, type PoolConfig } from 'pg';

/** Drizzle's class serves as both the type and the injection token. */
export { NodePgDatabase as Database };

export type Transaction = Parameters<Parameters<NodePgDatabase['transaction']>[0]>[0];

/** A database or an open transaction. */
export type Executor = PgDatabase<NodePgQueryResultHKT>;

const CONNECTION_TIMEOUT_MS = 5000;

// JIT compilation costs several times the map query's run time. UTC fixes the offset in JSON.
const SESSION_OPTIONS = '-c jit=off -c timezone=UTC';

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

export function createDatabase(pool: Pool): NodePgDatabase {
  return drizzle({ client: pool, casing: 'snake_case' });
}
