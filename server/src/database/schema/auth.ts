import { index, pgEnum, pgTable, smallint, text, timestamp, uuid } from 'drizzle-orm/pg-core';

import { creationColumns, TIMESTAMP_CONFIG } from './columns.ts';
import { users } from './users.ts';

export const signInMethod = pgEnum('sign_in_method', ['code', 'password']);
export type SignInMethod = (typeof signInMethod.enumValues)[number];

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    method: signInMethod().notNull(),
    lastUsedAt: timestamp(TIMESTAMP_CONFIG).notNull().defaultNow(),
    ...creationColumns,
  },
  (table) => [index('sessions_by_user').on(table.userId)],
);

export type SessionRow = typeof sessions.$inferSelect;

/** One row per address and purpose, so a new code replaces the previous one. */
export const oneTimeCodes = pgTable('one_time_codes', {
  addressHash: text().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: smallint().notNull().default(0),
  expiresAt: timestamp(TIMESTAMP_CONFIG).notNull(),
});
