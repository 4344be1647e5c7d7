import { LIMITS } from '@gingham/contract';
import { sql } from 'drizzle-orm';
import { check, index, integer, pgTable, smallint, text, uuid } from 'drizzle-orm/pg-core';

import { creationColumns } from './columns.ts';
import { spots } from './spots.ts';
import { users } from './users.ts';

// The deferrable UNIQUE (spot_id, position) is in a custom migration: Drizzle cannot declare it.
export const photos = pgTable(
  'photos',
  {
    id: uuid().primaryKey().defaultRandom(),
    spotId: uuid()
      .notNull()
      .references(() => spots.id),
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    storageKey: text().notNull().unique('photos_storage_key_unique'),
    width: integer().notNull(),
    height: integer().notNull(),
    position: smallint().notNull(),
    ...creationColumns,
  },
  (table) => [
    check('photos_position_range', sql.raw(`position BETWEEN 0 AND ${LIMITS.photosPerSpot - 1}`)),
    index('photos_by_owner').on(table.ownerId),
  ],
);

export type PhotoRow = typeof photos.$inferSelect;
