import { AMENITY_TYPES, isAmenityType, LIMITS, SPOT_TYPES } from '@gingham/contract';
import { sql } from 'drizzle-orm';

import type { SpotRow } from '../database/schema/spots.ts';
import { buildAmenityScan } from './amenity-scan.ts';
import { toBitMask } from './bit-mask.ts';
import { buildLaneScan } from './lane-scan.ts';
import type { SpotTransaction } from './spot-write-lock.ts';

export type SpotPosition = Pick<SpotRow, 'id' | 'type' | 'lat' | 'lng'>;

/** The near bits of the row aliased `origin`. */
const NEAR_BITS = sql.join(
  AMENITY_TYPES.map(
    (type) =>
      sql`${toBitMask(AMENITY_TYPES, [type])}::int * EXISTS (${buildAmenityScan(type, LIMITS.nearRadiusM)})::int`,
  ),
  sql` + `,
);

/** Recomputes the stored bits of the given spots. A spot that is not active has none. */
export async function recomputeNearBits(
  transaction: SpotTransaction,
  spotIds: string[],
): Promise<void> {
  await transaction.execute(sql`
    WITH computed AS MATERIALIZED (
      SELECT id, CASE WHEN status = 'active' THEN ${NEAR_BITS} ELSE 0 END AS near_bits
      FROM spots origin WHERE id = ANY(${sql.param(spotIds)}::uuid[])
    )
    UPDATE spots SET near_bits = computed.near_bits FROM computed
    WHERE spots.id = computed.id AND spots.near_bits <> computed.near_bits`);
}

async function findNeighbourIds(
  transaction: SpotTransaction,
  centers: SpotPosition[],
): Promise<string[]> {
  if (centers.length === 0) return [];
  const neighbourScan = buildLaneScan({
    laneIndex: 'type',
    lanes: sql.param([...SPOT_TYPES.keys()]),
    boxes: sql`circle_boxes(center_lat, center_lng, ${LIMITS.nearRadiusM})`,
    condition: sql`distance_m(center_lat, center_lng, lat, lng) <= ${LIMITS.nearRadiusM}`,
  });
  const { rows } = await transaction.execute<{ id: string }>(sql`
    SELECT DISTINCT neighbour.id
    FROM unnest(
      ${sql.param(centers.map(({ lat }) => lat))}::float8[],
      ${sql.param(centers.map(({ lng }) => lng))}::float8[]
    ) AS center(center_lat, center_lng),
    LATERAL (${neighbourScan}) neighbour`);
  return rows.map(({ id }) => id);
}

/**
 * Call after adding, moving, retyping, hiding, restoring or deleting spots. For a spot that moved
 * or changed type, `changedSpots` must contain both its old and its new state.
 */
export async function refreshNearBits(
  transaction: SpotTransaction,
  changedSpots: SpotPosition[],
): Promise<void> {
  if (changedSpots.length === 0) return;
  const amenities = changedSpots.filter(({ type }) => isAmenityType(type));
  const neighbourIds = await findNeighbourIds(transaction, amenities);
  await recomputeNearBits(transaction, changedSpots.map(({ id }) => id).concat(neighbourIds));
}
