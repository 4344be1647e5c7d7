import type { SpotStatus } from '@gingham/contract';

import { deleteSpot, reviewSpot } from '../../support/api-calls.ts';
import { createPhoto, createSpot, createUser, type TestUser } from '../../support/factories.ts';
import { generateClientIp } from '../../support/sign-in-client.ts';
import type { Backend } from '../../support/backend.ts';
import { ROUTE_TABLE } from './route-table.ts';

/** Matches the email or phone of any user that `createScenario` creates. */
export const ADDRESS_PATTERN = /[\da-f-]{36}@example\.com|\+447700\d{6}/g;

let userCount = 0;

function createUserWithPhone(backend: Backend, role: TestUser['role'] = 'user') {
  userCount += 1;
  return createUser(backend, { role, phone: `+${447_700_900_000 + userCount}` });
}

/** A reported spot with a photo, and users whose favourites and blocks are not empty. */
export async function createScenario(backend: Backend, spotStatus: SpotStatus) {
  const [stranger, moderator, owner, reporter] = await Promise.all([
    createUserWithPhone(backend),
    createUserWithPhone(backend, 'moderator'),
    createUserWithPhone(backend),
    createUserWithPhone(backend),
  ]);
  const spot = await createSpot(backend, owner, { type: 'toilet' });
  const [photo] = await Promise.all([
    createPhoto(backend, owner, spot),
    backend
      .request(reporter)
      .post(`/spots/${spot.id}/reports`)
      .send({ reason: 'other' })
      .expect(201),
    backend.request(stranger).put(`/favourites/${spot.id}`).expect(204),
    backend.request(stranger).put(`/me/blocks/${reporter.id}`).expect(204),
  ]);
  if (spotStatus === 'hidden') await reviewSpot(backend, moderator, spot, 'hide');
  if (spotStatus === 'deleted') await deleteSpot(backend, owner, spot);

  /** Sends the request that ROUTE_TABLE defines for `route`. */
  function callRoute(route: string, user: TestUser | undefined) {
    const { query = {}, body, form, file } = ROUTE_TABLE[route];
    const [method, pathTemplate] = route.split(' ');
    const path = pathTemplate
      .replace('/photos/{id}', `/photos/${photo.id}`)
      .replace(/{(id|spotId)}/, spot.id)
      .replace('{userId}', reporter.id);
    const client = backend.request(user).set('X-Forwarded-For', generateClientIp());
    const request = client[method.toLowerCase()](path).query(query);
    if (file) return request.attach('file', file, 'photo.jpg');
    return form ? request.type('form').send(form) : request.send(body);
  }

  return { spotStatus, userByRole: { visitor: undefined, stranger, moderator, owner }, callRoute };
}
