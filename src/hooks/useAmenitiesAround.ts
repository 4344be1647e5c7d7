import {
  AMENITY_TYPES,
  type AmenityType,
  getDistanceM,
  isAmenityType,
  isInCircle,
  LIMITS,
  type Spot,
} from '@gingham/contract';
import { useQuery } from '@tanstack/react-query';

import { fetchAmenitiesAround } from '@/services/spots.service';
import { sortByDistance } from '@/utils/distance';

import { useCachedSpots } from './useCachedSpots';
import { useCurrentUser } from './useCurrentUser';

interface NearestAmenity {
  spotId: string;
  type: AmenityType;
  distanceM: number;
}

/** The nearest amenity of each type: the server's answer, or the cache's until that arrives. */
export function useAmenitiesAround(origin: Spot): NearestAmenity[] {
  const user = useCurrentUser();
  const { data: serverItems } = useQuery({
    queryKey: ['around', user?.id, origin.id, origin.lat, origin.lng],
    queryFn: ({ signal }) => fetchAmenitiesAround(origin.id, signal),
    gcTime: 0,
    // The detail screen's own query reports a failure or a removed spot.
    meta: { isOptional: true },
  });
  const circle = { center: origin, radiusM: LIMITS.aroundRadiusM };
  const isCandidate = (spot: Spot): boolean =>
    serverItems
      ? serverItems.some((item) => item.spot.id === spot.id)
      : spot.id !== origin.id && isAmenityType(spot.type) && isInCircle(spot, circle);
  const candidates = useCachedSpots((spot) => spot.status === 'active' && isCandidate(spot));

  const nearestFirst = sortByDistance(candidates, origin, (spot) => spot);
  return AMENITY_TYPES.flatMap((type) => {
    const spot = nearestFirst.find((candidate) => candidate.type === type);
    return spot ? [{ spotId: spot.id, type, distanceM: getDistanceM(origin, spot) }] : [];
  });
}
