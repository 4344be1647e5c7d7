// The statements behind GET /spots. docs/map-query.md explains the design.
import { type SQL, sql } from 'drizzle-orm';

import { buildLaneScan, type LaneIndex } from './lane-scan.ts';
import { buildSpotRecord } from './spot-projection.ts';

/** `sample` takes the lowest ranks in a view; `nearest` takes the closest spots in a circle. */
export type MapQueryKind = 'sample' | 'sampleInCircle' | 'nearest';

// OFFSET 0 hides the values from the planner, so all requests share one cached plan.
// The boxes arrive as text[] because the driver separates elements with commas, not semicolons.
const REQUEST = sql`
  SELECT
    ${sql.placeholder('boxes')}::text[]::box[] AS boxes,
    ${sql.placeholder('lat')}::float8 AS center_lat,
    ${sql.placeholder('lng')}::float8 AS center_lng,
    ${sql.placeholder('radiusM')}::float8 AS radius_m,
    ${sql.placeholder('lanes')}::int[] AS lanes,
    ${sql.placeholder('typeMask')}::int AS type_mask,
    ${sql.placeholder('attributeMask')}::smallint AS attribute_mask,
    ${sql.placeholder('nearMask')}::smallint AS near_mask,
    ${sql.placeholder('limit')}::int AS max_count,
    ${sql.placeholder('viewerId')}::uuid AS viewer_id,
    ${sql.placeholder('isModerator')}::boolean AS is_moderator
  OFFSET 0`;

const CENTER = sql`request.center_lat, request.center_lng`;
const DISTANCE_M = sql`distance_m(${CENTER}, lat, lng)`;

const MATCHES_FILTERS = sql`(1 << type_key) & request.type_mask > 0
  AND (~attribute_key) & request.attribute_mask = 0
  AND (~near_bits) & request.near_mask = 0`;

/** `#` intersects two boxes. */
const VIEW_AND_CIRCLE_BOXES = sql`ARRAY(
  SELECT view_box # circle_box
  FROM unnest(request.boxes) view_box, unnest(circle_boxes(${CENTER}, request.radius_m)) circle_box
)`;

/** Radii as fractions of the circle's. The inner one is exclusive, hence -1 for the first ring. */
const RINGS = sql`unnest('{-1,0.1,0.3}'::float8[], '{0.1,0.3,1}'::float8[])
  WITH ORDINALITY AS rings(inner_fraction, outer_fraction, ring)`;

function buildSampleQuery(laneIndex: LaneIndex, boxes: SQL, condition: SQL): SQL {
  const scan = buildLaneScan({ laneIndex, lanes: sql`request.lanes`, boxes, condition });
  return sql`SELECT id FROM (${scan}) match ORDER BY tier, rank, id`;
}

/** Scans concentric rings outwards, so that a dense centre spares the rest of the circle. */
function buildNearestQuery(laneIndex: LaneIndex): SQL {
  const ringScan = buildLaneScan({
    laneIndex,
    lanes: sql`request.lanes`,
    boxes: sql`circle_boxes(${CENTER}, request.radius_m * outer_fraction)`,
    condition: MATCHES_FILTERS,
  });
  return sql`
    SELECT id FROM ${RINGS},
    LATERAL (SELECT id, ${DISTANCE_M} AS distance FROM (${ringScan}) scan OFFSET 0) match
    WHERE distance > request.radius_m * inner_fraction
      AND distance <= request.radius_m * outer_fraction
    ORDER BY ring, distance, id`;
}

function buildIdQuery(kind: MapQueryKind, laneIndex: LaneIndex): SQL {
  switch (kind) {
    case 'sample':
      return buildSampleQuery(laneIndex, sql`request.boxes`, MATCHES_FILTERS);
    case 'sampleInCircle':
      return buildSampleQuery(
        laneIndex,
        VIEW_AND_CIRCLE_BOXES,
        sql`${MATCHES_FILTERS} AND ${DISTANCE_M} <= request.radius_m`,
      );
    case 'nearest':
      return buildNearestQuery(laneIndex);
  }
}

/** Yields the contract's SpotList as JSON text. One extra id is read to learn `truncated`. */
export function buildMapQuery(kind: MapQueryKind, laneIndex: LaneIndex): SQL {
  const spotRecord = buildSpotRecord({
    viewerId: sql`request.viewer_id`,
    isModerator: sql`request.is_moderator`,
  });
  return sql`
    SELECT row_to_json(list)::text AS json
    FROM (${REQUEST}) request,
    LATERAL (
      SELECT ARRAY(${buildIdQuery(kind, laneIndex)} LIMIT request.max_count + 1) AS ids OFFSET 0
    ) matches,
    LATERAL (
      SELECT
        ARRAY(
          SELECT (SELECT ${spotRecord} FROM spots WHERE spots.id = match_id)
          FROM unnest(ids[:request.max_count]) AS match_id
        ) AS items,
        cardinality(ids) > request.max_count AS truncated
    ) list`;
}
