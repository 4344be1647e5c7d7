// The statements behind GET /spots. docs/map-query.md explains the design.
import { type SQL, sql } from 'drizzle-orm';

import { buildLaneScan, type LaneIndex } from './lane-scan.ts';
import { buildSpotJson } from './spot-projection.ts';

/** `sample` takes the lowest ranks in a view; `nearest` takes the closest spots in a circle. */
export type MapQueryKind = 'sample' | 'sampleInCircle' | 'nearest';

const LIMIT = sql`${sql.placeholder('limit')}::int`;
const CENTER = sql`${sql.placeholder('lat')}::float8, ${sql.placeholder('lng')}::float8`;
const RADIUS_M = sql`${sql.placeholder('radiusM')}::float8`;
const DISTANCE_M = sql`distance_m(${CENTER}, lat, lng)`;
const LANES = sql.placeholder('lanes');

const MATCHES_FILTERS = sql`(1 << type_key) & ${sql.placeholder('typeMask')}::int > 0
  AND (~attribute_key) & ${sql.placeholder('attributeMask')}::int = 0
  AND (~near_bits) & ${sql.placeholder('nearMask')}::int = 0`;

function buildSampleQuery(laneIndex: LaneIndex, boxes: SQL, condition: SQL): SQL {
  return sql`
    SELECT id FROM (${buildLaneScan({ laneIndex, lanes: LANES, boxes, condition })}) match
    ORDER BY tier, rank`;
}

/** Scans concentric rings outwards, so that a dense centre spares the rest of the circle. */
function buildNearestQuery(laneIndex: LaneIndex): SQL {
  const ringScan = buildLaneScan({
    laneIndex,
    lanes: LANES,
    boxes: sql`circle_boxes(${CENTER}, ${RADIUS_M} * outer_fraction)`,
    condition: MATCHES_FILTERS,
  });
  return sql`
    SELECT id
    FROM unnest('{-1,0.015625,0.0625,0.25}'::float8[], '{0.015625,0.0625,0.25,1}'::float8[])
      WITH ORDINALITY AS rings(inner_fraction, outer_fraction, ring),
    LATERAL (SELECT id, ${DISTANCE_M} AS distance FROM (${ringScan}) scan OFFSET 0) match
    WHERE distance > ${RADIUS_M} * inner_fraction AND distance <= ${RADIUS_M} * outer_fraction
    ORDER BY ring, distance, id`;
}

function buildIdQuery(kind: MapQueryKind, laneIndex: LaneIndex): SQL {
  const viewBoxes = sql`${sql.placeholder('boxes')}::text[]::box[]`;
  switch (kind) {
    case 'sample':
      return buildSampleQuery(laneIndex, viewBoxes, MATCHES_FILTERS);
    case 'sampleInCircle':
      return buildSampleQuery(
        laneIndex,
        sql`ARRAY(
          SELECT view_box # circle_box
          FROM unnest(${viewBoxes}) view_box, unnest(circle_boxes(${CENTER}, ${RADIUS_M})) circle_box
        )`,
        sql`${MATCHES_FILTERS} AND ${DISTANCE_M} <= ${RADIUS_M}`,
      );
    case 'nearest':
      return buildNearestQuery(laneIndex);
  }
}

/** Yields the contract's SpotList as JSON text. One extra id is read to learn `truncated`. */
export function buildMapQuery(kind: MapQueryKind, laneIndex: LaneIndex): SQL {
  const spotJson = buildSpotJson({
    viewerId: sql.placeholder('viewerId'),
    isModerator: sql.placeholder('isModerator'),
  });
  return sql`
    SELECT row_to_json(list)::text AS json
    FROM (SELECT ARRAY(${buildIdQuery(kind, laneIndex)} LIMIT ${LIMIT} + 1) AS ids OFFSET 0) matches,
    LATERAL (
      SELECT
        ARRAY(
          SELECT (SELECT ${spotJson} FROM spots WHERE spots.id = match_id)
          FROM unnest(ids[:${LIMIT}]) AS match_id
        ) AS items,
        cardinality(ids) > ${LIMIT} AS truncated
    ) list`;
}
