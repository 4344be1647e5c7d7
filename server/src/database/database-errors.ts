import { DrizzleQueryError } from 'drizzle-orm';
import { DatabaseError } from 'pg';

import { isSystemError } from '../system-error.ts';

/**
 * The SQLSTATE classes connection exception, insufficient resources and operator intervention, then
 * a write to a standby and an idle transaction's timeout.
 */
const UNAVAILABLE_SQLSTATE = /^(08|53|57|25006|25P03)/;
const FOREIGN_KEY_VIOLATION = '23503';
const UNDEFINED_TABLE = '42P01';

/** node-postgres raises these as plain errors without a code. */
const CONNECTION_FAILURE_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Query read timeout|Client has encountered a connection error|Client was closed)/;
const SOCKET_ERROR_CODE =
  /^E(CONNREFUSED|CONNRESET|PIPE|TIMEDOUT|HOSTUNREACH|NETUNREACH|NOTFOUND|AI_AGAIN)$/;

export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

export function isDatabaseUnavailable(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  if (cause instanceof DatabaseError) return UNAVAILABLE_SQLSTATE.test(cause.code ?? '');
  if (!(cause instanceof Error)) return false;
  // A missing Unix socket fails with ENOENT, which the code alone cannot tell from a missing file.
  if (isSystemError(cause) && cause.syscall === 'connect') return true;
  const code = 'code' in cause ? String(cause.code) : '';
  return SOCKET_ERROR_CODE.test(code) || CONNECTION_FAILURE_MESSAGE.test(cause.message);
}

function hasSqlState(error: unknown, sqlState: string): boolean {
  const cause = unwrapQueryError(error);
  return cause instanceof DatabaseError && cause.code === sqlState;
}

export function isForeignKeyViolation(error: unknown): boolean {
  return hasSqlState(error, FOREIGN_KEY_VIOLATION);
}

export function isUndefinedTable(error: unknown): boolean {
  return hasSqlState(error, UNDEFINED_TABLE);
}
