import { AMENITY_TYPES, isAmenityType, LIMITS, SPOT_TYPES } from '@gingham/contract';
import { sql } from 'drizzle-orm';

import type { SpotRow } from '../database/schema/spots.ts';
import { buildAmenityScan } from './amenity-scan.ts';
import { toBitMask } from './bit-mask.ts';
import { buildLaneScan } from './lane-scan.ts';
import type { SpotTransaction } from './spot-write-lock.ts';

export type SpotPosition = Pick<SpotRow, 'id' | 'type' | 'lat' | 'lng'>;

/** The near bits of the row aliased `origin`, of which it reads id, lat and lng. */
export const NEAR_BITS = sql.join(
  AMENITY_TYPES.map(
    (type) =>
      sql`${toBitMask(AMENITY_TYPES, [type])}::int * EXISTS (${buildAmenityScan(type, LIMITS.nearRadiusM)})::int`,
  ),
  sql` + `,
);

/** Recomputes the stored bits of the given spots. A spot that is not active has none. */
async function recomputeNearBits(transaction: SpotTransaction, spotIds: string[]): Promise<void> {
  await transaction.execute(sql`
    WITH computed AS MATERIALIZED (
      SELECT id, CASE WHEN status = 'active' THEN ${NEAR_BITS} ELSE 0 END AS near_bits
      FROM spots origin WHERE id = ANY(${sql.param(spotIds)}::uuid[])
    )
    UPDATE spots SET near_bits = computed.near_bits FROM computed
    WHERE spots.id = computed.id AND spots.near_bits <> computed.near_bits`);
}

/** An amenity that is now in place cannot affect a neighbour that already has its bit. */
async function findAffectedNeighbourIds(
  transaction: SpotTransaction,
  amenities: SpotPosition[],
): Promise<string[]> {
  if (amenities.length === 0) return [];
  const neighbourScan = buildLaneScan({
    laneIndex: 'type',
    lanes: sql.param([...SPOT_TYPES.keys()]),
    boxes: sql`circle_boxes(center_lat, center_lng, ${LIMITS.nearRadiusM})`,
    condition: sql`distance_m(center_lat, center_lng, lat, lng) <= ${LIMITS.nearRadiusM}
      AND NOT (is_in_place AND near_bits & amenity_bit > 0)`,
  });
  const records = amenities.map(({ id, type, lat, lng }) => {
    return { id, type, lat, lng, bit: toBitMask<string>(AMENITY_TYPES, [type]) };
  });
  const { rows } = await transaction.execute<{ id: string }>(sql`
    WITH centers AS MATERIALIZED (
      SELECT lat AS center_lat, lng AS center_lng, amenity.bit AS amenity_bit,
        (
          SELECT (status, type, lat, lng) = ('active', amenity.type, amenity.lat, amenity.lng)
          FROM spots WHERE id = amenity.id
        ) IS TRUE AS is_in_place
      FROM json_to_recordset(${JSON.stringify(records)})
        AS amenity(id uuid, type spot_type, lat float8, lng float8, bit int)
    )
    SELECT DISTINCT neighbour.id FROM centers, LATERAL (${neighbourScan}) neighbour`);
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
  const neighbourIds = await findAffectedNeighbourIds(transaction, amenities);
  await recomputeNearBits(transaction, changedSpots.map(({ id }) => id).concat(neighbourIds));
}
