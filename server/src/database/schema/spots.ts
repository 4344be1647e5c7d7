import { HIDDEN_REASONS, SPOT_STATUSES, SPOT_TYPES, SUN_EXPOSURES } from '@gingham/contract';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  date,
  doublePrecision,
  index,
  integer,
  pgEnum,
  pgTable,
  smallint,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { creationColumns, TIMESTAMP_CONFIG } from './columns.ts';
import {
  ATTRIBUTE_KEY_EXPRESSION,
  RANK_EXPRESSION,
  TIER_EXPRESSION,
  TYPE_KEY_EXPRESSION,
} from './spot-index-keys.ts';
import { users } from './users.ts';

export const spotType = pgEnum('spot_type', SPOT_TYPES);
export const sunExposure = pgEnum('sun_exposure', SUN_EXPOSURES);
export const spotStatus = pgEnum('spot_status', SPOT_STATUSES);
export const hiddenReason = pgEnum('hidden_reason', HIDDEN_REASONS);
export const osmElementType = pgEnum('osm_element_type', ['node', 'way', 'relation']);

// Drizzle cannot declare INCLUDE columns, so the spatial indexes are in a custom migration.
export const spots = pgTable(
  'spots',
  {
    id: uuid().primaryKey().defaultRandom(),
    ownerId: uuid().references(() => users.id, { onDelete: 'set null' }),
    type: spotType().notNull(),
    name: text(),
    description: text(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    sunExposure: sunExposure().notNull().default('unknown'),
    wheelchairAccessible: boolean().notNull().default(false),
    parkingNearby: boolean().notNull().default(false),
    niceView: boolean().notNull().default(false),
    calm: boolean().notNull().default(false),
    covered: boolean().notNull().default(false),
    backrest: boolean(),
    fee: boolean(),
    changingTable: boolean(),
    status: spotStatus().notNull().default('active'),
    hiddenReason: hiddenReason(),
    openReportCount: integer().notNull().default(0),
    /** When the spot was last reported or hidden. It orders the moderation queue. */
    flaggedAt: timestamp(TIMESTAMP_CONFIG),
    lastConfirmedOn: date(),
    osmType: osmElementType(),
    osmId: bigint({ mode: 'number' }),
    ...creationColumns,
    updatedAt: timestamp(TIMESTAMP_CONFIG).notNull().defaultNow(),

    /** Bit n is set when another active spot of type AMENITY_TYPES[n] is near. */
    nearBits: smallint().notNull().default(0),
    randomDraw: doublePrecision()
      .notNull()
      .default(sql`random()`),
    rank: doublePrecision().notNull().generatedAlwaysAs(sql.raw(RANK_EXPRESSION)),
    tier: smallint().notNull().generatedAlwaysAs(sql.raw(TIER_EXPRESSION)),
    typeKey: smallint().notNull().generatedAlwaysAs(sql.raw(TYPE_KEY_EXPRESSION)),
    attributeKey: smallint().notNull().generatedAlwaysAs(sql.raw(ATTRIBUTE_KEY_EXPRESSION)),
  },
  (table) => [
    check(
      'spots_complete_unless_deleted',
      sql`status = 'deleted' OR num_nulls(owner_id, lat, lng) = 0`,
    ),
    check('spots_coordinate_range', sql`abs(lat) <= 90 AND abs(lng) <= 180`),
    check('spots_hidden_has_reason', sql`(status = 'hidden') = (hidden_reason IS NOT NULL)`),
    uniqueIndex('spots_by_osm_element')
      .on(table.osmType, table.osmId)
      .where(sql`osm_id IS NOT NULL`),
    index('spots_by_owner').on(table.ownerId, table.createdAt, table.id),
    index('spots_reported')
      .on(table.flaggedAt, table.id)
      .where(sql`open_report_count > 0 OR hidden_reason = 'reports'`),
    index('spots_hidden')
      .on(table.flaggedAt, table.id)
      .where(sql`status = 'hidden'`),
  ],
);

export type SpotRow = typeof spots.$inferSelect;
