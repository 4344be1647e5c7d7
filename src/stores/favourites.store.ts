import type { Favourite } from '@gingham/contract';
import { create } from 'zustand';

export type FavouriteReference = Pick<Favourite, 'spotId' | 'createdAt'>;

/** What the server has confirmed, newest first. The spots themselves are in the spot cache. */
export const useFavouritesStore = create<{ favourites: FavouriteReference[] }>(() => ({
  favourites: [],
}));
