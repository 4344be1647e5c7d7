import type { Spot } from '@gingham/contract';
import { useMemo } from 'react';

import { useSpotCacheStore } from '@/stores/spot-cache.store';

import { useBlockedUserIds } from './useBlocks';

export function useCachedSpot(spotId: string | null): Spot | undefined {
  return useSpotCacheStore(({ entries }) =>
    spotId === null ? undefined : entries.get(spotId)?.spot,
  );
}

/**
 * The matching cached spots, without blocked authors', from the least to the most recently cached.
 * With a memoised `isMatch`, the cache is scanned only when it changes.
 */
export function useCachedSpots(isMatch: (spot: Spot) => boolean): Spot[] {
  const entries = useSpotCacheStore((state) => state.entries);
  const blockedUserIds = useBlockedUserIds();
  return useMemo(
    () =>
      [...entries.values()]
        .filter(({ spot }) => isMatch(spot) && !blockedUserIds.has(spot.ownerId))
        .map(({ spot }) => spot),
    [entries, isMatch, blockedUserIds],
  );
}
