import { randomUUID } from 'node:crypto';

import type { CreateSpot, Photo, Spot } from '@gingham/contract';
import sharp from 'sharp';

import { insertSession } from '../../server/src/auth/session-token.ts';
import { spots } from '../../server/src/database/schema/spots.ts';
import { users } from '../../server/src/database/schema/users.ts';
import type { Backend } from './backend.ts';

export type TestUser = Awaited<ReturnType<typeof createUser>>;

/** A lawn in Golden Gate Park, where the preview's map has streets. */
export const DEFAULT_POSITION = { lat: 37.7694, lng: -122.4573 };

export function generateEmail() {
  return `${randomUUID()}@example.com`;
}

/** Inserts a session, as after a sign-in by code on another device. */
export async function createSession(backend: Backend, user: { id: string }) {
  return { token: await insertSession(backend.database.orm, user.id, 'code') };
}

/** Inserts a user with a session, as after a sign-in by code. */
export async function createUser(
  backend: Backend,
  fields: Partial<typeof users.$inferInsert> = {},
) {
  const [user] = await backend.database.orm
    .insert(users)
    .values({ email: generateEmail(), displayName: 'Test user', ...fields })
    .returning();
  return { ...user, ...(await createSession(backend, user)) };
}

export function createModerator(backend: Backend) {
  return createUser(backend, { role: 'moderator', displayName: 'Test moderator' });
}

export async function createSpot(
  backend: Backend,
  owner: TestUser,
  fields: Partial<CreateSpot> = {},
): Promise<Spot> {
  const response = await backend
    .request(owner)
    .post('/spots')
    .send({ type: 'bench', ...DEFAULT_POSITION, ...fields })
    .expect(201);
  return response.body;
}

/** Inserts rows directly, which bypasses the daily limit and leaves `near` unset. */
export function insertSpots(
  backend: Backend,
  owner: TestUser,
  spotCount: number,
  fields: Partial<typeof spots.$inferInsert> = {},
) {
  const row = { type: 'bench' as const, ...DEFAULT_POSITION, ownerId: owner.id, ...fields };
  return backend.database.orm
    .insert(spots)
    .values(Array.from({ length: spotCount }, () => row))
    .returning({ id: spots.id });
}

export function createImage({ width = 80, height = 60, background = 'seagreen' } = {}) {
  return sharp({ create: { width, height, channels: 3, background } });
}

export async function createPhoto(backend: Backend, owner: TestUser, spot: Spot): Promise<Photo> {
  const response = await backend
    .request(owner)
    .post(`/spots/${spot.id}/photos`)
    .attach('file', await createImage().jpeg().toBuffer(), 'photo.jpg')
    .expect(201);
  return response.body;
}

/** Reports `spot` once from each of `reporterCount` new users, and returns those users. */
export async function createReports(
  backend: Backend,
  spot: Spot,
  reporterCount: number,
  fields = {},
) {
  const reporters = [];
  for (let index = 0; index < reporterCount; index += 1) {
    const reporter = await createUser(backend);
    await backend
      .request(reporter)
      .post(`/spots/${spot.id}/reports`)
      .send({ reason: 'not_exist', ...fields })
      .expect(201);
    reporters.push(reporter);
  }
  return reporters;
}

/** Creates a spot that belongs to a new user. */
export async function createOwnedSpot(backend: Backend, fields: Partial<CreateSpot> = {}) {
  const owner = await createUser(backend);
  return { owner, spot: await createSpot(backend, owner, fields) };
}
