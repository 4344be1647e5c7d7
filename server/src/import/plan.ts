// A plan is a temporary table with one row and one outcome for each element. A dry run stops there.
import { AMENITY_TYPES, IMPORT_ACCOUNT_ID, LIMITS } from '@gingham/contract';
import type { ClientBase } from 'pg';

export const CHANGES = ['retired', 'updated', 'revived', 'added'] as const;
export type Change = (typeof CHANGES)[number];

export type SkipReason =
  'notPublic' | 'notDrinkable' | 'nearCommunitySpot' | 'noPosition' | 'noId' | 'repeated';
type Outcome = Change | 'unchanged' | SkipReason;
export type OutcomeCounts = Partial<Record<Outcome, number>>;

/** The columns of `spots` that an import writes. The plan has columns of the same names. */
const IMPORTED_COLUMNS = [
  'type',
  'name',
  'lat',
  'lng',
  'wheelchair_accessible',
  'covered',
  'nice_view',
  'backrest',
  'fee',
  'changing_table',
];

export function listImportedColumns(tableName?: string): string {
  return IMPORTED_COLUMNS.map((column) => (tableName ? `${tableName}.${column}` : column)).join(
    ', ',
  );
}

export const IS_AMENITY = `(type = ANY('{${AMENITY_TYPES.join()}}'))`;

// A plain spatial index needs one probe for each element, where the map's index needs one a tier.
const CREATE_COMMUNITY_SPOTS = `
  CREATE TEMP TABLE community_spots AS
    SELECT type, lat, lng FROM spots WHERE status = 'active' AND owner_id <> '${IMPORT_ACCOUNT_ID}';
  CREATE INDEX ON community_spots USING gist (point(lng, lat));
  ANALYZE community_spots`;

const IS_NEAR_COMMUNITY_SPOT = `EXISTS (
  SELECT FROM unnest(circle_boxes(element.lat, element.lng, ${LIMITS.duplicateRadiusM})) AS area,
  LATERAL (
    SELECT FROM community_spots community
    WHERE point(community.lng, community.lat) <@ area AND community.type = element.type
      AND distance_m(element.lat, element.lng, community.lat, community.lng) <= ${LIMITS.duplicateRadiusM}
    OFFSET 0
  ) duplicate
)`;

// The outcome is null for an element that is no spot and has no spot to retire.
const SPOT_OUTCOMES = `
  SELECT coalesce(spots.id, gen_random_uuid()) AS id, element.osm_type, element.osm_id,
    ${listImportedColumns('element')}, 0 AS near_bits,
    CASE
      WHEN element.type IS NULL THEN
        CASE WHEN spots.status <> 'deleted' AND NOT is_repeated THEN 'retired' ELSE skip_reason END
      WHEN defect IS NOT NULL THEN defect
      WHEN spots.id IS NULL OR spots.status = 'deleted' THEN
        CASE
          WHEN ${IS_NEAR_COMMUNITY_SPOT} THEN 'nearCommunitySpot'
          WHEN spots.id IS NULL THEN 'added'
          ELSE 'revived'
        END
      WHEN (${listImportedColumns('spots')}) IS DISTINCT FROM (${listImportedColumns('element')})
        THEN 'updated'
      ELSE 'unchanged'
    END AS outcome
  FROM located_elements element LEFT JOIN spots USING (osm_type, osm_id)`;

const PARK_OUTCOMES = `
  SELECT places.id, element.osm_type, element.osm_id, park_name AS name, element.lat, element.lng,
    CASE
      WHEN park_name IS NULL THEN
        CASE WHEN places.id IS NOT NULL AND NOT is_repeated THEN 'retired' END
      WHEN defect IS NOT NULL THEN defect
      WHEN places.id IS NULL THEN 'added'
      WHEN (places.name, places.lat, places.lng) <> (park_name, element.lat, element.lng)
        THEN 'updated'
      ELSE 'unchanged'
    END AS outcome
  FROM located_elements element LEFT JOIN places USING (osm_type, osm_id)`;

/** Short enough that a user's write, which waits for the current batch, is not noticeably slower. */
export const BATCH_SIZE = 500;

async function createPlan(
  client: ClientBase,
  tableName: string,
  outcomeQuery: string,
  order: string,
): Promise<OutcomeCounts> {
  await client.query(`
    CREATE TEMP TABLE ${tableName} AS
      WITH outcomes AS MATERIALIZED (${outcomeQuery})
      SELECT *, (row_number() OVER (PARTITION BY outcome ORDER BY ${order}) - 1) / ${BATCH_SIZE} AS batch_index
      FROM outcomes WHERE outcome IS NOT NULL;
    CREATE INDEX ON ${tableName} (outcome, batch_index);
    ANALYZE ${tableName} (outcome, batch_index)`);
  const { rows } = await client.query<[Outcome, number]>({
    text: `SELECT outcome, count(*)::int FROM ${tableName} GROUP BY outcome`,
    rowMode: 'array',
  });
  return Object.fromEntries(rows);
}

/** Keeps neighbours in one batch, so that it touches few index pages and few earlier spots. */
const SPATIAL_ORDER = 'floor(lat), floor(lng), floor(lat * 20), floor(lng * 20), lat';

/** Creates the temporary table `spot_plan` from `located_elements`. */
export async function planSpots(client: ClientBase): Promise<OutcomeCounts> {
  await client.query(CREATE_COMMUNITY_SPOTS);
  // Amenities go first, so that the other spots' near bits are final when they are inserted.
  return createPlan(client, 'spot_plan', SPOT_OUTCOMES, `${IS_AMENITY} DESC, ${SPATIAL_ORDER}`);
}

/** Creates the temporary table `park_plan` from `located_elements`. */
export function planParks(client: ClientBase): Promise<OutcomeCounts> {
  return createPlan(client, 'park_plan', PARK_OUTCOMES, SPATIAL_ORDER);
}
