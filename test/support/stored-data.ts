import { readdir } from 'node:fs/promises';

import type { Backend } from './backend.ts';

/** Returns every row of every table as JSON text. */
export async function dumpDatabase({ database: { pool } }: Backend) {
  const { rows: tables } = await pool.query(
    "SELECT quote_ident(tablename) AS name FROM pg_tables WHERE schemaname = 'public'",
  );
  const results = await Promise.all(tables.map(({ name }) => pool.query(`TABLE ${name}`)));
  return JSON.stringify(results.map(({ rows }) => rows));
}

export async function listPhotoFiles(backend: Backend, photo: { storageKey: string }) {
  const filePaths = await readdir(backend.mediaDirectory, { recursive: true });
  return filePaths.filter((filePath) => filePath.includes(photo.storageKey));
}
