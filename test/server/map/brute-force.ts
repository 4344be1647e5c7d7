// Reference answers, computed by visiting every spot.
import {
  AMENITY_TYPES,
  getDistanceM,
  LIMITS,
  matchesSpotQuery,
  type SpotQuery,
} from '@gingham/contract';

import type { SpotRow } from '../../../server/src/database/schema/spots.ts';

/** The nearest other active spot of each amenity type within `radiusM`, in the types' order. */
export function findNearestAmenities(rows: SpotRow[], origin: SpotRow, radiusM: number) {
  const neighbours = rows
    .filter(({ id, status }) => status === 'active' && id !== origin.id)
    .map((row) => ({ id: row.id, type: row.type, distanceM: getDistanceM(origin, row) }))
    .filter(({ distanceM }) => distanceM <= radiusM)
    .sort((left, right) => left.distanceM - right.distanceM);
  return AMENITY_TYPES.flatMap((type) => neighbours.find((row) => row.type === type) ?? []);
}

/** Adds `near` to each row without reading its stored bits. */
export function addExpectedNear(rows: SpotRow[]) {
  return rows.map((row) => ({
    ...row,
    near: findNearestAmenities(rows, row, LIMITS.nearRadiusM).map(({ type }) => type),
  }));
}

export function findExpectedSpots(rows: ReturnType<typeof addExpectedNear>, query: SpotQuery) {
  const getSortKey = (row) => (query.bounds ? row.rank : getDistanceM(query.circle.center, row));
  const matches = rows
    .filter((row) => matchesSpotQuery(row, query))
    .sort((left, right) => getSortKey(left) - getSortKey(right));
  return { items: matches.slice(0, query.limit), truncated: matches.length > query.limit };
}
