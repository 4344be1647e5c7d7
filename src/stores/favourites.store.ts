import type { Favourite } from '@gingham/contract';
import { create } from 'zustand';

export interface FavouriteReference extends Pick<Favourite, 'spotId' | 'createdAt'> {
  /** The server said that the spot is hidden or deleted. A cache miss does not imply this. */
  isRemoved: boolean;
}

/** What the server has confirmed, newest first. The spots themselves are in the spot cache. */
export const useFavouritesStore = create<{ favourites: FavouriteReference[] }>(() => ({
  favourites: [],
}));
