import type { Spot } from '@gingham/contract';
import { useShallow } from 'zustand/react/shallow';

import { useSpotCacheStore } from '@/stores/spot-cache.store';

import { useBlockedUserIds } from './useBlocks';

export function useCachedSpot(spotId: string | null): Spot | undefined {
  return useSpotCacheStore(({ entries }) =>
    spotId === null ? undefined : entries.get(spotId)?.spot,
  );
}

/** The matching cached spots, without blocked authors', from the least to the most recently cached. */
export function useCachedSpots(isMatch: (spot: Spot) => boolean): Spot[] {
  const blockedUserIds = useBlockedUserIds();
  return useSpotCacheStore(
    useShallow(({ entries }) =>
      Array.from(entries.values(), ({ spot }) => spot).filter(
        (spot) => isMatch(spot) && !blockedUserIds.has(spot.ownerId),
      ),
    ),
  );
}
