import type { ApiErrorCode } from '@gingham/contract';
import { and, desc, gt, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import type { Transaction } from '../database/database.ts';
import { offsetNow, SECONDS_PER_DAY } from '../database/time.ts';
import { ApiError } from '../http/api-error.ts';

interface DailyQuota {
  createdAtColumn: PgColumn;
  /** Selects the rows that count against the quota. */
  where: SQL;
  limit: number;
  errorCode: ApiErrorCode;
}

/** Throws if `limit` rows were created in the last 24 hours. The caller must hold a write lock. */
export async function assertDailyQuota(
  transaction: Transaction,
  { createdAtColumn, where, limit, errorCode }: DailyQuota,
): Promise<void> {
  const windowStart = offsetNow(-SECONDS_PER_DAY);
  const secondsInWindow = sql`extract(epoch FROM ${createdAtColumn} - (${windowStart}))`;
  const [oldestCountedRow] = await transaction
    .select({ retryAfterSeconds: secondsInWindow.mapWith(Number) })
    .from(createdAtColumn.table)
    .where(and(where, gt(createdAtColumn, windowStart)))
    .orderBy(desc(createdAtColumn))
    .offset(limit - 1)
    .limit(1);
  if (oldestCountedRow) throw new ApiError(errorCode, oldestCountedRow);
}
