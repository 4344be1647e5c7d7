import { type AmenityType, SPOT_TYPES } from '@gingham/contract';
import { type SQL, sql } from 'drizzle-orm';

import { LANE_OFFSET } from './lane-scan.ts';

/**
 * Selects id and distance of the other active spots of `type` within `radiusM` of the row aliased
 * `origin`. The status and type conditions repeat the predicate of the amenity index.
 */
export function buildAmenityScan(type: AmenityType, radiusM: number): SQL {
  const distance = sql`distance_m(origin.lat, origin.lng, amenity.lat, amenity.lng)`;
  return sql`
    SELECT neighbour.*
    FROM unnest(circle_boxes(origin.lat, origin.lng, ${radiusM})) AS area,
    LATERAL (
      SELECT amenity.id, ${distance} AS distance FROM spots amenity
      WHERE amenity.status = 'active' AND amenity.type IN ('toilet', 'fountain', 'bin')
        AND point(amenity.lng, amenity.lat + ${LANE_OFFSET} * amenity.type_key)
          <@ (area + point(0, ${LANE_OFFSET} * ${SPOT_TYPES.indexOf(type)}::int))
        AND amenity.id <> origin.id
        AND ${distance} <= ${radiusM}
      OFFSET 0
    ) neighbour`;
}
