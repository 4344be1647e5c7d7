import { type SQL, sql } from 'drizzle-orm';

export const SECONDS_PER_MINUTE = 60;
export const SECONDS_PER_HOUR = 60 * SECONDS_PER_MINUTE;
export const SECONDS_PER_DAY = 24 * SECONDS_PER_HOUR;

/** A time relative to the database's clock, which all servers share. Negative is in the past. */
export function offsetNow(seconds: number): SQL {
  return sql`now() + make_interval(secs => ${seconds})`;
}
