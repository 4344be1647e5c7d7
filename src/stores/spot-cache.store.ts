import type { Spot } from '@gingham/contract';
import { create } from 'zustand';

export interface CachedSpot {
  spot: Spot;
  /** Epoch milliseconds of the latest response that contained the spot. */
  cachedAt: number;
}

/** By spot id, from the least to the most recently cached. */
export type SpotCacheEntries = ReadonlyMap<string, CachedSpot>;

/** Screens read spots from here, online and offline alike. Queries only refresh it. */
export const useSpotCacheStore = create<{ entries: SpotCacheEntries }>(() => ({
  entries: new Map(),
}));
