import type { FavouriteList } from '@gingham/contract';

import { type FavouriteReference, useFavouritesStore } from '@/stores/favourites.store';

import { fetchJson, httpClient } from './http-client';
import { cacheSpots, listCacheEntries } from './spot-cache.service';

export interface FavouriteChange {
  spotId: string;
  isFavourite: boolean;
}

export async function refreshFavourites(signal: AbortSignal): Promise<FavouriteReference[]> {
  const { items } = await fetchJson<FavouriteList>('/favourites', { signal });
  const favourites = items.map(({ spot, ...reference }) => ({ ...reference, isRemoved: !spot }));
  const removedIds = new Set(items.filter(({ spot }) => !spot).map(({ spotId }) => spotId));
  // A cached copy that is already hidden stays: a moderator may still be reviewing it.
  const outdatedIds = listCacheEntries()
    .filter(({ spot }) => removedIds.has(spot.id) && spot.status === 'active')
    .map(({ spot }) => spot.id);

  useFavouritesStore.setState({ favourites });
  cacheSpots(
    items.flatMap(({ spot }) => spot ?? []),
    outdatedIds,
  );
  return favourites;
}

export async function saveFavouriteChange({ spotId, isFavourite }: FavouriteChange): Promise<void> {
  await httpClient.request({
    method: isFavourite ? 'PUT' : 'DELETE',
    url: `/favourites/${spotId}`,
  });
  useFavouritesStore.setState(({ favourites }) => {
    if (!isFavourite) return { favourites: favourites.filter((item) => item.spotId !== spotId) };
    if (favourites.some((item) => item.spotId === spotId)) return { favourites };
    const added = { spotId, createdAt: new Date().toISOString(), isRemoved: false };
    return { favourites: [added, ...favourites] };
  });
}

export async function clearFavourites(): Promise<void> {
  await httpClient.delete('/favourites');
  useFavouritesStore.setState({ favourites: [] });
}
