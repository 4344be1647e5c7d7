import { DEFAULT_LANGUAGE, LANGUAGES, USER_ROLES } from '@gingham/contract';
import { sql } from 'drizzle-orm';
import { index, pgEnum, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

import { creationColumns, TIMESTAMP_CONFIG } from './columns.ts';

export const userRole = pgEnum('user_role', USER_ROLES);

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().unique(),
    phone: text().unique(),
    displayName: text().notNull(),
    role: userRole().notNull().default('user'),
    passwordHash: text(),
    /** The language of the latest sign-in, used for mail that the user did not request. */
    language: text({ enum: LANGUAGES }).notNull().default(DEFAULT_LANGUAGE),
    suspendedAt: timestamp(TIMESTAMP_CONFIG),
    ...creationColumns,
  },
  (table) => [
    index('users_moderators')
      .on(table.id)
      .where(sql`role = 'moderator'`),
  ],
);

export type UserRow = typeof users.$inferSelect;
