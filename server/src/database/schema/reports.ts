import { REPORT_REASONS, REPORT_STATES } from '@gingham/contract';
import { sql } from 'drizzle-orm';
import { index, pgEnum, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { creationColumns } from './columns.ts';
import { spots } from './spots.ts';
import { users } from './users.ts';

export const reportReason = pgEnum('report_reason', REPORT_REASONS);
export const reportState = pgEnum('report_state', REPORT_STATES);

export const reports = pgTable(
  'reports',
  {
    id: uuid().primaryKey().defaultRandom(),
    spotId: uuid()
      .notNull()
      .references(() => spots.id),
    reporterId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    reason: reportReason().notNull(),
    comment: text(),
    state: reportState().notNull().default('open'),
    ...creationColumns,
  },
  (table) => [
    uniqueIndex('reports_one_open_per_reporter')
      .on(table.spotId, table.reporterId)
      .where(sql`state = 'open'`),
    index('reports_by_spot').on(table.spotId),
    index('reports_by_reporter').on(table.reporterId, table.createdAt),
  ],
);

export type ReportRow = typeof reports.$inferSelect;
