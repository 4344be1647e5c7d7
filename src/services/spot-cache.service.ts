import { matchesSpotQuery, type Spot, type SpotList, type SpotQuery } from '@gingham/contract';
import { replaceEqualDeep } from '@tanstack/react-query';
import { millisecondsInWeek } from 'date-fns/constants';

import { useFavouritesStore } from '@/stores/favourites.store';
import { useSessionStore } from '@/stores/session.store';
import { type CachedSpot, useSpotCacheStore } from '@/stores/spot-cache.store';

const CACHE_LIFETIME_MS = millisecondsInWeek;
const MAX_UNPINNED_COUNT = 3000;

export function isFresh({ cachedAt }: CachedSpot): boolean {
  return Date.now() - cachedAt < CACHE_LIFETIME_MS;
}

/** The user's own and favourite spots are pinned: browsing the map does not evict them. */
export function partitionByPinned(entries: CachedSpot[]): {
  pinned: CachedSpot[];
  unpinned: CachedSpot[];
} {
  const userId = useSessionStore.getState().user?.id;
  const favouriteIds = new Set(
    useFavouritesStore.getState().favourites.map(({ spotId }) => spotId),
  );
  const isPinned = ({ spot }: CachedSpot): boolean =>
    spot.ownerId === userId || favouriteIds.has(spot.id);
  return {
    pinned: entries.filter(isPinned),
    unpinned: entries.filter((entry) => !isPinned(entry)),
  };
}

export function listCacheEntries(): CachedSpot[] {
  return [...useSpotCacheStore.getState().entries.values()];
}

/** Removes `evictedIds`, then inserts `spots` as the most recent entries. */
export function cacheSpots(spots: Spot[], evictedIds: string[] = []): void {
  if (spots.length === 0 && evictedIds.length === 0) return;
  const previousEntries = useSpotCacheStore.getState().entries;
  const entries = new Map(previousEntries);
  for (const spotId of evictedIds) entries.delete(spotId);

  const cachedAt = Date.now();
  for (const spot of spots) {
    // An unchanged spot keeps its identity, so it is neither rendered nor stored again.
    const sharedSpot = replaceEqualDeep(previousEntries.get(spot.id)?.spot, spot);
    entries.delete(spot.id);
    entries.set(spot.id, { spot: sharedSpot, cachedAt });
  }

  const { unpinned } = partitionByPinned([...entries.values()]);
  for (const { spot } of unpinned.slice(0, -MAX_UNPINNED_COUNT)) entries.delete(spot.id);
  useSpotCacheStore.setState({ entries });
}

export function evictSpots(spotIds: string[]): void {
  cacheSpots([], spotIds);
}

/** Caches a complete list: a cached spot in its scope that it lacks no longer belongs there. */
export function replaceCachedSpots(spots: Spot[], isInScope: (spot: Spot) => boolean): void {
  const entriesInScope = listCacheEntries().filter(({ spot }) => isInScope(spot));
  cacheSpots(
    spots,
    entriesInScope.map(({ spot }) => spot.id),
  );
}

export function cacheQueryResult(query: SpotQuery, { items, truncated }: SpotList): void {
  if (truncated) cacheSpots(items);
  else replaceCachedSpots(items, (spot) => matchesSpotQuery(spot, query));
}

export function evictExpiredSpots(): void {
  const expiredEntries = listCacheEntries().filter((entry) => !isFresh(entry));
  evictSpots(expiredEntries.map(({ spot }) => spot.id));
}
