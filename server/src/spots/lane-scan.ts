// SQL over the lane indexes. docs/map-query.md explains the design.
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import { TIER_THRESHOLDS } from '../database/schema/spot-index-keys.ts';

// These must equal the index expressions in the spatial migration, or the indexes go unused.
const TIER_OFFSET = sql.raw('512');
export const LANE_OFFSET = sql.raw('256');
const LANE_INDEXES = {
  type: { key: sql`type_key`, predicate: sql`status = 'active' AND type_key >= 0` },
  attribute: { key: sql`attribute_key`, predicate: sql`status = 'active' AND attribute_key > 0` },
  near: {
    key: sql`(8 * near_bits + type_key)`,
    predicate: sql`status = 'active' AND near_bits > 0`,
  },
};

export type LaneIndex = keyof typeof LANE_INDEXES;

export function getNearLane(nearBits: number, typeKey: number): number {
  return 8 * nearBits + typeKey;
}

interface LaneScan {
  laneIndex: LaneIndex;
  /** int[] */
  lanes: SQLWrapper;
  /** box[] in degrees */
  boxes: SQLWrapper;
  /** Any further condition on the columns that the index includes. */
  condition: SQL;
}

/** Selects id, lat, lng, rank and tier of the active spots in the boxes and lanes, tier by tier. */
export function buildLaneScan({ laneIndex, lanes, boxes, condition }: LaneScan): SQL {
  const { key, predicate } = LANE_INDEXES[laneIndex];
  // WITH ORDINALITY tells the planner that tiers arrive sorted, so a LIMIT stops the scan early.
  // OFFSET 0 keeps it from reordering the loops. Adding the offsets rounds the coordinates, so the
  // box is tested again without them.
  return sql`
    SELECT candidate.*, tiers.tier
    FROM generate_series(1, ${sql.raw(String(TIER_THRESHOLDS.length))})
      WITH ORDINALITY AS tiers(value, tier),
    LATERAL (
      SELECT entry.* FROM unnest(${boxes}::box[]) AS area, unnest(${lanes}::int[]) AS lane,
      LATERAL (
        SELECT id, lat, lng, rank FROM spots
        WHERE ${predicate}
          AND point(lng + ${TIER_OFFSET} * spots.tier, lat + ${LANE_OFFSET} * ${key})
            <@ (area + point(${TIER_OFFSET} * tiers.tier, ${LANE_OFFSET} * lane))
          AND ${condition}
        OFFSET 0
      ) entry
      WHERE point(lng, lat) <@ area
      OFFSET 0
    ) candidate`;
}
