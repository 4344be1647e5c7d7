import {
  type Bounds,
  LIMITS,
  matchesSpotQuery,
  type Spot,
  type SpotQuery,
} from '@gingham/contract';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useDebounce } from 'use-debounce';

import { OVERSCAN_FACTOR, VIEW_DEBOUNCE_MS } from '@/constants/map';
import { SPOT_LISTS_KEY } from '@/services/query-client';
import { fetchSpots } from '@/services/spots.service';
import { useExploreStore } from '@/stores/explore.store';
import { useLocationStore } from '@/stores/location.store';
import { useNetworkStore } from '@/stores/network.store';
import type { LoadState } from '@/types/load-state.types';
import { scaleBounds } from '@/utils/map-bounds';

import { useActiveFilters } from './useActiveFilters';
import { useCachedSpots } from './useCachedSpots';
import { useCurrentUser } from './useCurrentUser';
import { useLoadState } from './useLoadState';

interface SpotsInView {
  /** Includes spots slightly outside the view. */
  spots: Spot[];
  selectedSpot: Spot | undefined;
  /** `ready` once the server has answered for exactly this view. */
  loadState: LoadState;
  isTruncated: boolean;
}

function useSpotQuery(viewBounds: Bounds): SpotQuery {
  const { nearbyRadiusKm, ...filters } = useActiveFilters();
  const position = useLocationStore((state) => state.position);
  const circle =
    position && nearbyRadiusKm
      ? { center: { lat: position.lat, lng: position.lng }, radiusM: nearbyRadiusKm * 1000 }
      : undefined;
  return {
    ...filters,
    bounds: scaleBounds(viewBounds, OVERSCAN_FACTOR),
    circle,
    limit: LIMITS.spotsPerQuery,
  };
}

/**
 * The map always shows the most recently cached matches. After a response those are the response;
 * before it, after a failure and offline they are whatever was seen earlier.
 */
export function useSpotsInView(bounds: Bounds): SpotsInView {
  const user = useCurrentUser();
  const isOffline = useNetworkStore((state) => state.isOffline);
  const [settledBounds] = useDebounce(bounds, VIEW_DEBOUNCE_MS);
  const settledQuery = useSpotQuery(settledBounds);
  const request = useQuery({
    queryKey: [SPOT_LISTS_KEY, 'view', user?.id, settledQuery],
    queryFn: async ({ signal }) => ({
      truncated: (await fetchSpots(settledQuery, signal)).truncated,
    }),
    gcTime: 0,
  });

  const currentQuery = useSpotQuery(bounds);
  const matches = useCachedSpots((spot) => matchesSpotQuery(spot, currentQuery));
  const spots = useMemo(() => matches.slice(-LIMITS.spotsPerQuery), [matches]);
  const selectedSpotId = useExploreStore((state) => state.selectedSpotId);
  const isCurrent = request.isSuccess && bounds === settledBounds && !isOffline;

  return {
    spots,
    selectedSpot: matches.find(({ id }) => id === selectedSpotId),
    loadState: useLoadState(request, isCurrent),
    isTruncated: matches.length > spots.length || (isCurrent && request.data.truncated),
  };
}
