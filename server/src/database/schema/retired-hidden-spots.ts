import { pgTable, uuid } from 'drizzle-orm/pg-core';

import { hiddenReason, spots } from './spots.ts';

/** Spots that were hidden when an import retired them. One that qualifies again returns hidden. */
export const retiredHiddenSpots = pgTable('retired_hidden_spots', {
  spotId: uuid()
    .primaryKey()
    .references(() => spots.id, { onDelete: 'cascade' }),
  hiddenReason: hiddenReason().notNull(),
});
