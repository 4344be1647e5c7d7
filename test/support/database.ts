import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';

import { Client, escapeIdentifier, type Pool } from 'pg';

import { createDatabase, createPool } from '../../server/src/database/database.ts';
import { migrateSchema } from '../../server/src/database/migrate.ts';

const ADMIN_URL =
  process.env.TEST_DATABASE_URL ?? `postgresql://${userInfo().username}@localhost/postgres`;

export type TestDatabase = Awaited<ReturnType<typeof createEmptyDatabase>>;

export function getDatabaseUrl(databaseName: string) {
  const url = new URL(ADMIN_URL);
  url.pathname = databaseName;
  return url.href;
}

export async function runAdminStatement(statement: string) {
  const client = new Client(getDatabaseUrl(new URL(ADMIN_URL).pathname.slice(1) || 'postgres'));
  await client.connect();
  try {
    return await client.query(statement);
  } finally {
    await client.end();
  }
}

export async function createEmptyDatabase() {
  const name = `gingham_test_${randomBytes(6).toString('hex')}`;
  await runAdminStatement(`CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`);
  const url = getDatabaseUrl(name);
  const pool = createPool(url, { max: 4 });
  return {
    url,
    pool,
    orm: createDatabase(pool),
    async drop() {
      await pool.end();
      await runAdminStatement(`DROP DATABASE ${name} WITH (FORCE)`);
    },
  };
}

export async function createMigratedDatabase() {
  const database = await createEmptyDatabase();
  await migrateSchema(database.pool);
  return database;
}

/** Returns every table's rows, in a deterministic order, by table name. */
export async function readAllTables(pool: Pool) {
  const tables = await pool.query("SELECT tablename FROM pg_tables WHERE schemaname = 'public'");
  const rowsByTable: Record<string, object[]> = {};
  for (const { tablename } of tables.rows) {
    const { rows } = await pool.query(
      `SELECT * FROM ${escapeIdentifier(tablename)} AS whole_row ORDER BY whole_row::text`,
    );
    rowsByTable[tablename] = rows;
  }
  return rowsByTable;
}

/** Returns every row of every table as JSON text. */
export async function dumpDatabase(pool: Pool) {
  return JSON.stringify(await readAllTables(pool));
}
