import { userInfo } from 'node:os';

import { DatabaseError, escapeIdentifier } from 'pg';

import { createPool } from '../server/src/database/database.ts';
import { StartupError } from './startup-error.ts';

const UNDEFINED_DATABASE_CODE = '3D000';
const EXAMPLE_URL = 'postgresql://USER:PASSWORD@localhost/gingham_dev';

/** DATABASE_URL is never read, so that the sample logins cannot reach a real database. */
export function getDevDatabaseUrl(): URL {
  const defaultUrl = `postgresql://${encodeURIComponent(userInfo().username)}@localhost/gingham_dev`;
  const url = URL.parse(process.env.DEV_DATABASE_URL || defaultUrl);
  if (!url || !/^postgres(ql)?:$/.test(url.protocol) || !getDatabaseName(url)) {
    throw new StartupError(`DEV_DATABASE_URL must have the form ${EXAMPLE_URL}.`);
  }
  return url;
}

function getDatabaseName(url: URL): string {
  return decodeURI(url.pathname.slice(1));
}

async function runStatement(url: URL, statement: string): Promise<void> {
  const pool = createPool(url.href);
  try {
    await pool.query(statement);
  } finally {
    await pool.end();
  }
}

async function hasDatabase(url: URL): Promise<boolean> {
  try {
    await runStatement(url, 'SELECT 1');
    return true;
  } catch (error) {
    if (error instanceof DatabaseError && error.code === UNDEFINED_DATABASE_CODE) return false;
    throw error;
  }
}

export async function createDatabaseIfMissing(url: URL): Promise<void> {
  const maintenanceUrl = new URL(url);
  maintenanceUrl.pathname = 'postgres';
  try {
    if (await hasDatabase(url)) return;
    const name = escapeIdentifier(getDatabaseName(url));
    await runStatement(
      maintenanceUrl,
      `CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  } catch (error) {
    // A connection refused on both IPv4 and IPv6 has a code and an empty message.
    const { message, code } = error as NodeJS.ErrnoException;
    throw new StartupError(
      `Cannot use PostgreSQL at ${url.host} (${message || code}): check that it is running, or set DEV_DATABASE_URL to ${EXAMPLE_URL}.`,
    );
  }
}
