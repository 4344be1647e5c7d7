import { timestamp } from 'drizzle-orm/pg-core';

/** Millisecond precision, so that a value survives a round trip through a JavaScript Date. */
export const TIMESTAMP_CONFIG = { withTimezone: true, precision: 3 } as const;

export const creationColumns = { createdAt: timestamp(TIMESTAMP_CONFIG).notNull().defaultNow() };
