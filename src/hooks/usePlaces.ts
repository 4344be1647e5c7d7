import { type Place, placeQuerySchema } from '@gingham/contract';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';

import { fetchPlaces } from '@/services/places.service';
import { useNetworkStore } from '@/stores/network.store';

import { useLoadState } from './useLoadState';
import type { ListState } from './useListState';

const TYPING_DEBOUNCE_MS = 200;

/** Searches as the user types. Returns null while the text is too short to search for. */
export function usePlaces(text: string): ListState<Place> | null {
  const searchText = placeQuerySchema.safeParse({ q: text }).data?.q;
  const [settledText] = useDebounce(searchText, TYPING_DEBOUNCE_MS);
  const isOffline = useNetworkStore((state) => state.isOffline);
  const query = useQuery({
    queryKey: ['places', settledText],
    queryFn: settledText ? ({ signal }) => fetchPlaces(settledText, signal) : skipToken,
    placeholderData: settledText ? keepPreviousData : undefined,
    staleTime: Infinity,
  });

  const items = query.data ?? [];
  const isCurrent = query.isSuccess && !query.isPlaceholderData && searchText === settledText;
  // Earlier results stay while the next ones load, but "No places found" must be current.
  const loadState = useLoadState(query, isCurrent || (items.length > 0 && !isOffline));
  return searchText ? { items, loadState, refetch: query.refetch } : null;
}
