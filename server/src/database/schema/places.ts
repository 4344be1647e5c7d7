import { PLACE_KINDS } from '@gingham/contract';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  doublePrecision,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/pg-core';

import { osmElementType } from './spots.ts';

/** A town's id is its GeoNames id, so the generated ids of parks start above that range. */
const FIRST_PARK_ID = 1_000_000_000;

export const placeKind = pgEnum('place_kind', PLACE_KINDS);

export const places = pgTable(
  'places',
  {
    id: integer().primaryKey().generatedByDefaultAsIdentity({ startWith: FIRST_PARK_ID }),
    kind: placeKind().notNull(),
    name: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    /** The country code and the GeoNames admin1 code, such as `US.TX`. */
    regionCode: text(),
    population: integer(),
    /** For a park, the largest town nearby, which a query may name: "Hyde Park, London". */
    locality: text(),
    osmType: osmElementType(),
    osmId: bigint({ mode: 'number' }),
  },
  (table) => [
    uniqueIndex('places_by_osm_element')
      .on(table.osmType, table.osmId)
      .where(sql`osm_id IS NOT NULL`),
    index('places_towns')
      .using('gist', sql`point(lng, lat)`)
      .where(sql`kind = 'town'`),
  ],
);

/** One row for each search key of a place. */
export const placeKeys = pgTable(
  'place_keys',
  {
    key: text().notNull(),
    // A foreign key would run a trigger for each of the gazetteer's 700,000 rows.
    placeId: integer().notNull(),
    weight: integer().notNull(),
    isAlias: boolean().notNull().default(false),
  },
  (table) => [
    index('place_keys_by_key').on(
      table.key.op('text_pattern_ops'),
      table.placeId,
      table.weight,
      table.isAlias,
    ),
    index('place_keys_by_place').on(table.placeId),
  ],
);
