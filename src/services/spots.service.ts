import {
  type AroundItem,
  type AroundList,
  type Spot,
  type SpotFields,
  type SpotList,
  type SpotPage,
  type SpotQuery,
  toSpotQueryParameters,
  type UpdateSpot,
} from '@gingham/contract';
import { HttpStatusCode } from 'axios';

import { hasErrorCode } from '@/utils/request-error';

import { deleteIfPresent, fetchJson, httpClient } from './http-client';
import { cacheQueryResult, cacheSpots, evictSpots } from './spot-cache.service';

function cacheSpot(spot: Spot): Spot {
  cacheSpots([spot]);
  return spot;
}

export async function fetchSpots(query: SpotQuery, signal?: AbortSignal): Promise<SpotList> {
  const list = await fetchJson<SpotList>('/spots', {
    params: toSpotQueryParameters(query),
    signal,
  });
  cacheQueryResult(query, list);
  return list;
}

/** Resolves to null for a spot that was removed, and for a link with a malformed id. */
export async function fetchSpot(spotId: string, signal: AbortSignal): Promise<Spot | null> {
  try {
    return cacheSpot(await fetchJson(`/spots/${encodeURIComponent(spotId)}`, { signal }));
  } catch (error) {
    if (!hasErrorCode(error, 'not_found', 'invalid_input')) throw error;
    evictSpots([spotId]);
    return null;
  }
}

export async function fetchAmenitiesAround(
  spotId: string,
  signal: AbortSignal,
): Promise<AroundItem[]> {
  const { items } = await fetchJson<AroundList>(`/spots/${spotId}/around`, { signal });
  cacheSpots(items.map(({ spot }) => spot));
  return items;
}

export async function fetchOwnSpotPage(cursor?: string, signal?: AbortSignal): Promise<SpotPage> {
  const page = await fetchJson<SpotPage>('/me/spots', { params: { cursor }, signal });
  cacheSpots(page.items);
  return page;
}

export async function fetchAllOwnSpots(): Promise<Spot[]> {
  let page = await fetchOwnSpotPage();
  const spots = [...page.items];
  while (page.nextCursor !== null) {
    page = await fetchOwnSpotPage(page.nextCursor);
    spots.push(...page.items);
  }
  return spots;
}

export async function updateSpot(
  spotId: string,
  changes: UpdateSpot,
  signal: AbortSignal,
): Promise<Spot> {
  return cacheSpot((await httpClient.patch<Spot>(`/spots/${spotId}`, changes, { signal })).data);
}

export async function createSpot(
  spotId: string,
  fields: SpotFields,
  signal: AbortSignal,
): Promise<Spot> {
  const { status, data } = await httpClient.post<Spot>(
    '/spots',
    { id: spotId, ...fields },
    { signal },
  );
  // 200 means that an earlier attempt created it, and the fields may have been edited since.
  return status === HttpStatusCode.Created ? cacheSpot(data) : updateSpot(spotId, fields, signal);
}

export async function confirmSpot(spotId: string): Promise<Spot> {
  return cacheSpot((await httpClient.put<Spot>(`/spots/${spotId}/confirmation`)).data);
}

export async function deleteSpot(spotId: string): Promise<void> {
  await deleteIfPresent(`/spots/${spotId}`);
  evictSpots([spotId]);
}
