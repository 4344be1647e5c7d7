import { pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';

import { creationColumns } from './columns.ts';
import { spots } from './spots.ts';
import { users } from './users.ts';

export const favourites = pgTable(
  'favourites',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    spotId: uuid()
      .notNull()
      .references(() => spots.id),
    ...creationColumns,
  },
  (table) => [primaryKey({ columns: [table.userId, table.spotId] })],
);
