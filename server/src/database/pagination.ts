import { idSchema } from '@gingham/contract';
import { type Column, desc, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';

import { createValidationError } from '../http/api-error.ts';

const PAGE_SIZE = 50;

const LATEST_CURSOR_TIME_MS = Date.UTC(9999, 0);

const cursorSchema = z.tuple([
  z.string().regex(/^\d+$/).transform(Number).pipe(z.int().max(LATEST_CURSOR_TIME_MS)),
  idSchema,
]);

interface KeysetRow {
  cursorTime: Date | null;
  cursorId: string;
}

interface KeysetClauses {
  afterCursor: SQL | undefined;
  orderBy: SQL[];
  /** One more than a page, to learn whether another page follows. */
  limit: number;
}

function buildCursorCondition(timeColumn: Column, idColumn: Column, cursor: string): SQL {
  const result = cursorSchema.safeParse(cursor.split('_'));
  if (!result.success) throw createValidationError({ cursor: 'must be a nextCursor value' });
  const [timeMs, id] = result.data;
  return sql`(${timeColumn}, ${idColumn}) < (${new Date(timeMs).toISOString()}::timestamptz, ${id}::uuid)`;
}

/** Clauses for one page, newest first. */
export function buildKeysetClauses(
  timeColumn: Column,
  idColumn: Column,
  cursor: string | undefined,
): KeysetClauses {
  return {
    afterCursor: cursor ? buildCursorCondition(timeColumn, idColumn, cursor) : undefined,
    orderBy: [desc(timeColumn), desc(idColumn)],
    limit: PAGE_SIZE + 1,
  };
}

export function splitPage<Row extends KeysetRow>(
  rows: Row[],
): { pageRows: Row[]; nextCursor: string | null } {
  const lastRow = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return {
    pageRows: rows.slice(0, PAGE_SIZE),
    nextCursor: lastRow?.cursorTime ? `${lastRow.cursorTime.getTime()}_${lastRow.cursorId}` : null,
  };
}
