import type { Spot, SpotPage } from '@gingham/contract';
import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { CURSOR_PAGINATION, SPOT_LISTS_KEY } from '@/services/query-client';
import { fetchOwnSpotPage } from '@/services/spots.service';

import { useCachedSpots } from './useCachedSpots';
import { useCurrentUser } from './useCurrentUser';
import { type ListState, useListState } from './useListState';

export function useOwnSpotsQuery(): UseInfiniteQueryResult<InfiniteData<SpotPage>> {
  const user = useCurrentUser();
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: [SPOT_LISTS_KEY, 'own', user?.id],
    queryFn: ({ pageParam, signal }) => fetchOwnSpotPage(pageParam, signal),
    enabled: user !== null,
  });
}

/** Newest first: the pages loaded so far, or every cached own spot until the first one arrives. */
export function useOwnSpots(): ListState<Spot> {
  const userId = useCurrentUser()?.id;
  const query = useOwnSpotsQuery();
  const listedIds =
    query.data && new Set(query.data.pages.flatMap(({ items }) => items.map(({ id }) => id)));
  const spots = useCachedSpots((spot) =>
    listedIds ? listedIds.has(spot.id) : spot.ownerId === userId,
  );
  const newestFirst = [...spots].sort((left, right) => (left.createdAt < right.createdAt ? 1 : -1));
  return useListState(query, newestFirst);
}
