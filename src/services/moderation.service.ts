import type { QueuePage, QueueQuery, Spot } from '@gingham/contract';

import { fetchJson, httpClient } from './http-client';
import { cacheSpots } from './spot-cache.service';

export type ReviewAction = 'hide' | 'restore' | 'dismiss';

export async function fetchQueuePage(query: QueueQuery, signal: AbortSignal): Promise<QueuePage> {
  const page = await fetchJson<QueuePage>('/moderation/queue', { params: query, signal });
  cacheSpots(page.items.map(({ spot }) => spot));
  return page;
}

export async function reviewSpot(spotId: string, action: ReviewAction): Promise<void> {
  const { data } = await httpClient.post<Spot>(`/spots/${spotId}/${action}`);
  cacheSpots([data]);
}

export async function setSuspension(userId: string, isSuspended: boolean): Promise<void> {
  const url = `/moderation/suspensions/${userId}`;
  await httpClient.request({ method: isSuspended ? 'PUT' : 'DELETE', url });
}
