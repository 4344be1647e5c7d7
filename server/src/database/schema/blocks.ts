import { index, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';

import { creationColumns } from './columns.ts';
import { users } from './users.ts';

export const blocks = pgTable(
  'blocks',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    blockedUserId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    ...creationColumns,
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.blockedUserId] }),
    index('blocks_by_blocked_user').on(table.blockedUserId),
  ],
);
