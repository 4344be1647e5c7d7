import {
  type Bounds,
  type Coordinates,
  getDistanceM,
  LIMITS,
  matchesSpotQuery,
  type Spot,
  type SpotQuery,
} from '@gingham/contract';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useDebounce } from 'use-debounce';

import { OVERSCAN_FACTOR, VIEW_DEBOUNCE_MS } from '@/constants/map';
import { SPOT_LISTS_KEY } from '@/services/query-client';
import { fetchSpots } from '@/services/spots.service';
import { useExploreStore } from '@/stores/explore.store';
import { useLocationStore } from '@/stores/location.store';
import { useNetworkStore } from '@/stores/network.store';
import type { LoadState } from '@/types/load-state.types';
import type { FilterState } from '@/utils/filters';
import { scaleBounds } from '@/utils/map-bounds';

import { useActiveFilters } from './useActiveFilters';
import { useCachedSpots } from './useCachedSpots';
import { useCurrentUser } from './useCurrentUser';
import { useLoadState } from './useLoadState';

const NEARBY_CENTER_TOLERANCE_M = 50;

interface ViewResponse {
  query: SpotQuery;
  spotIds: ReadonlySet<string>;
  truncated: boolean;
}

interface SpotsInView {
  /** Includes spots slightly outside the view. */
  spots: Spot[];
  selectedSpot: Spot | undefined;
  /** `ready` once the server has answered for exactly this view. */
  loadState: LoadState;
  isTruncated: boolean;
}

/** The device's position, held until it has moved enough to be worth a new request. */
function useNearbyCenter(): Coordinates | null {
  const position = useLocationStore((state) => state.position);
  const [center, setCenter] = useState(position);
  const isCloseToCenter =
    position && center && getDistanceM(position, center) < NEARBY_CENTER_TOLERANCE_M;
  if (position !== center && !isCloseToCenter) setCenter(position);
  return center;
}

function buildSpotQuery(
  viewBounds: Bounds,
  { nearbyRadiusKm, ...filters }: FilterState,
  center: Coordinates | null,
): SpotQuery {
  return {
    ...filters,
    bounds: scaleBounds(viewBounds, OVERSCAN_FACTOR),
    circle: center && nearbyRadiusKm ? { center, radiusM: nearbyRadiusKm * 1000 } : undefined,
    limit: LIMITS.spotsPerQuery,
  };
}

/**
 * Within the scope of `response` its sample stands, which keeps clusters stable during a pan. The
 * most recently cached spots fill the rest of the view, up to the cap.
 */
function selectSample(matches: Spot[], response: ViewResponse | undefined): Spot[] {
  if (!response) return matches.slice(-LIMITS.spotsPerQuery);
  const sampledSpots = matches.filter(({ id }) => response.spotIds.has(id));
  const spotsOutOfScope = matches.filter(
    (spot) => !response.spotIds.has(spot.id) && !matchesSpotQuery(spot, response.query),
  );
  return [...spotsOutOfScope, ...sampledSpots].slice(-LIMITS.spotsPerQuery);
}

/**
 * The map always shows cached matches. After a response those are the response; before it, after a
 * failure and offline they are whatever was seen earlier.
 */
export function useSpotsInView(bounds: Bounds): SpotsInView {
  const user = useCurrentUser();
  const filters = useActiveFilters();
  const nearbyCenter = useNearbyCenter();
  const isOffline = useNetworkStore((state) => state.isOffline);
  const [settledBounds] = useDebounce(bounds, VIEW_DEBOUNCE_MS);
  const settledQuery = buildSpotQuery(settledBounds, filters, nearbyCenter);
  const request = useQuery({
    queryKey: [SPOT_LISTS_KEY, 'view', user?.id, settledQuery],
    queryFn: async ({ signal }): Promise<ViewResponse> => {
      const { items, truncated } = await fetchSpots(settledQuery, signal);
      return { query: settledQuery, spotIds: new Set(items.map(({ id }) => id)), truncated };
    },
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

  const isInView = useMemo(() => {
    const currentQuery = buildSpotQuery(bounds, filters, nearbyCenter);
    return (spot: Spot) => matchesSpotQuery(spot, currentQuery);
  }, [bounds, filters, nearbyCenter]);
  const matches = useCachedSpots(isInView);
  const latestResponse = isOffline ? undefined : request.data;
  const spots = useMemo(() => selectSample(matches, latestResponse), [matches, latestResponse]);
  const selectedSpotId = useExploreStore((state) => state.selectedSpotId);
  const isCurrent =
    request.isSuccess && !request.isPlaceholderData && bounds === settledBounds && !isOffline;

  return {
    spots,
    selectedSpot: matches.find(({ id }) => id === selectedSpotId),
    loadState: useLoadState(request, isCurrent),
    isTruncated: latestResponse?.truncated ?? matches.length > LIMITS.spotsPerQuery,
  };
}
