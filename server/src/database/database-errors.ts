import { DrizzleQueryError } from 'drizzle-orm';
import { DatabaseError } from 'pg';

/** SQLSTATE classes: connection exception, insufficient resources, operator intervention. */
const UNAVAILABLE_SQLSTATE = /^(08|53|57)/;
const FOREIGN_KEY_VIOLATION = '23503';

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
  const code = 'code' in cause ? String(cause.code) : '';
  return SOCKET_ERROR_CODE.test(code) || CONNECTION_FAILURE_MESSAGE.test(cause.message);
}

export function isForeignKeyViolation(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  return cause instanceof DatabaseError && cause.code === FOREIGN_KEY_VIOLATION;
}
