import type { Place } from '@gingham/contract';

import { fetchJson } from './http-client';

export function fetchPlaces(searchText: string, signal: AbortSignal): Promise<Place[]> {
  return fetchJson('/places', { params: { q: searchText }, signal });
}
