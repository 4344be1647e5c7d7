import { pgTable, text } from 'drizzle-orm/pg-core';

import { creationColumns } from './columns.ts';

/**
 * Storage keys that may have files but have no photo row. An upload adds its key before it writes,
 * and a trigger on `photos` adds the key of each deleted row.
 */
export const orphanedFiles = pgTable('orphaned_files', {
  storageKey: text().primaryKey(),
  ...creationColumns,
});
