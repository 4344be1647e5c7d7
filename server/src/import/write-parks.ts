import { inArray, type SQL, sql } from 'drizzle-orm';

import type { Database, Transaction } from '../database/database.ts';
import { placeKeys, places } from '../database/schema/places.ts';
import { foldWords, listSearchKeys } from '../places/search-keys.ts';
import type { Change } from './plan.ts';

/** In search, a park ranks like a town of this population. */
const PARK_RANKING_POPULATION = 5000;
const LOCALITY_RADIUS_M = 20_000;

// The index orders by degrees, which overstates east-west distances, so candidates are re-sorted.
const NEAREST_TOWN_REGION = sql`(
  SELECT region_code FROM (
    SELECT region_code, lat, lng FROM places WHERE kind = 'town'
    ORDER BY point(lng, lat) <-> point(park_plan.lng, park_plan.lat) LIMIT 20
  ) town
  ORDER BY distance_m(park_plan.lat, park_plan.lng, town.lat, town.lng) LIMIT 1
)`;

const LARGEST_NEARBY_TOWN = sql`(
  SELECT town.name FROM unnest(circle_boxes(park_plan.lat, park_plan.lng, ${LOCALITY_RADIUS_M})) AS area,
  LATERAL (
    SELECT name, population FROM places WHERE kind = 'town' AND point(lng, lat) <@ area OFFSET 0
  ) town
  ORDER BY town.population DESC LIMIT 1
)`;

/** Lists the name from each of its words on, so that "tuileries" finds "Jardin des Tuileries". */
function listNameSuffixes(name: string): string[] {
  const words = foldWords(name);
  return words.map((_, index) => words.slice(index).join(' '));
}

async function insertParks(transaction: Transaction, isInBatch: SQL): Promise<void> {
  const { rows: parks } = await transaction.execute<{ id: number; name: string }>(sql`
    INSERT INTO places (kind, osm_type, osm_id, name, lat, lng, region_code, locality)
    SELECT 'park', osm_type, osm_id, name, lat, lng, ${NEAREST_TOWN_REGION}, ${LARGEST_NEARBY_TOWN}
    FROM park_plan WHERE ${isInBatch}
    RETURNING id, name`);
  const keyRows = parks.flatMap(({ id, name }) => {
    const names = { name, aliases: listNameSuffixes(name), population: PARK_RANKING_POPULATION };
    return listSearchKeys(names).map(({ key, weight, isAlias }) => ({
      key,
      place_id: id,
      weight,
      is_alias: isAlias,
    }));
  });
  await transaction.execute(sql`
    INSERT INTO place_keys
    SELECT * FROM json_populate_recordset(NULL::place_keys, ${JSON.stringify(keyRows)})`);
}

/** Writes one batch of `park_plan`. Nothing else refers to a park, so an update replaces it. */
export function writeParkBatch(database: Database, change: Change, isInBatch: SQL): Promise<void> {
  return database.transaction(async (transaction) => {
    const existingIds = sql`(SELECT id FROM park_plan WHERE ${isInBatch})`;
    await transaction.delete(placeKeys).where(inArray(placeKeys.placeId, existingIds));
    await transaction.delete(places).where(inArray(places.id, existingIds));
    if (change !== 'retired') await insertParks(transaction, isInBatch);
  });
}
