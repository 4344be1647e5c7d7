import type { ApiErrorCode, Spot } from '@gingham/contract';
import type { Response } from 'supertest';
import { expect } from 'vitest';

import type { Backend } from './backend.ts';
import type { TestUser } from './factories.ts';

export function expectApiError(response: Response, statusCode: number, code: ApiErrorCode) {
  expect(response.body).toMatchObject({ statusCode, code });
  expect(response.status).toBe(statusCode);
}

/** Allows for the time that the test itself has taken. */
export function expectRetryAfter(response: Response, expectedSeconds: number) {
  const retryAfterSeconds = Number(response.headers['retry-after']);
  expect(retryAfterSeconds).toBeLessThanOrEqual(expectedSeconds + 1);
  expect(retryAfterSeconds).toBeGreaterThan(expectedSeconds - 60);
}

export async function getSpot(
  backend: Backend,
  viewer: TestUser | undefined,
  spot: { id: string },
): Promise<Spot> {
  const response = await backend.request(viewer).get(`/spots/${spot.id}`).expect(200);
  return response.body;
}

/** Follows `nextCursor` to the end and returns the items of each page. */
export async function listPages(backend: Backend, user: TestUser, path: string) {
  const pages = [];
  let cursor: string | null | undefined;
  do {
    const response = await backend.request(user).get(path).query({ cursor }).expect(200);
    pages.push(response.body.items);
    cursor = response.body.nextCursor;
  } while (cursor);
  return pages;
}

export async function listItems(backend: Backend, user: TestUser, path: string) {
  return (await listPages(backend, user, path)).flat();
}

export async function findQueueItem(
  backend: Backend,
  moderator: TestUser,
  spot: { id: string },
  view = 'reported',
) {
  const items = await listItems(backend, moderator, `/moderation/queue?view=${view}`);
  return items.find((item) => item.spot.id === spot.id);
}

export async function reviewSpot(
  backend: Backend,
  moderator: TestUser,
  spot: { id: string },
  action: 'hide' | 'restore' | 'dismiss',
): Promise<Spot> {
  const response = await backend.request(moderator).post(`/spots/${spot.id}/${action}`).expect(200);
  return response.body;
}

export async function deleteSpot(backend: Backend, owner: TestUser, spot: { id: string }) {
  await backend.request(owner).delete(`/spots/${spot.id}`).expect(204);
}

export async function isOnMap(backend: Backend, { id, lat, lng }: Spot, viewer?: TestUser) {
  const bbox = [lng - 0.001, lat - 0.001, lng + 0.001, lat + 0.001].join(',');
  const response = await backend.request(viewer).get('/spots').query({ bbox }).expect(200);
  return response.body.items.some((item) => item.id === id);
}
