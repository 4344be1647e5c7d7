import type { Spot } from '@gingham/contract';
import { useQuery } from '@tanstack/react-query';

import { fetchSpot } from '@/services/spots.service';
import type { LoadState } from '@/types/load-state.types';

import { useBlockedUserIds } from './useBlocks';
import { useCachedSpot } from './useCachedSpots';
import { useCurrentUser } from './useCurrentUser';
import { useLoadState } from './useLoadState';

interface SpotResult {
  /** Undefined in the `ready` state means that the spot was removed or its author is blocked. */
  spot: Spot | undefined;
  isAuthorBlocked: boolean;
  loadState: LoadState;
  refetch: () => void;
}

/** Returns the cached spot at once and refreshes it in the background. */
export function useSpot(spotId: string): SpotResult {
  const user = useCurrentUser();
  const spot = useCachedSpot(spotId);
  const blockedUserIds = useBlockedUserIds();
  const query = useQuery({
    queryKey: ['spot', user?.id, spotId],
    queryFn: ({ signal }) => fetchSpot(spotId, signal),
    gcTime: 0,
  });
  const isAuthorBlocked = spot !== undefined && blockedUserIds.has(spot.ownerId);
  return {
    spot: isAuthorBlocked ? undefined : spot,
    isAuthorBlocked,
    loadState: useLoadState(query, spot !== undefined || query.isSuccess),
    refetch: () => void query.refetch(),
  };
}
