import { randomUUID } from 'node:crypto';

import { IMPORT_ACCOUNT_ID, type Spot } from '@gingham/contract';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';

import {
  expectApiError,
  findQueueItem,
  getSpot,
  isOnMap,
  reviewSpot,
} from '../../support/api-calls.ts';
import { startBackend } from '../../support/backend.ts';
import {
  createModerator,
  createOwnedSpot,
  createPhoto,
  createReports,
  type TestUser,
} from '../../support/factories.ts';
import { createSignInClient } from '../../support/sign-in-client.ts';

const backend = await startBackend({ TRUST_PROXY: '1' });
afterAll(() => backend.stop());

const moderator = await createModerator(backend);

let owner: TestUser;
let spot: Spot;
beforeEach(async () => {
  ({ owner, spot } = await createOwnedSpot(backend));
});

function suspendUser(userId = owner.id) {
  return backend.request(moderator).put(`/moderation/suspensions/${userId}`);
}

function liftSuspension(userId = owner.id) {
  return backend.request(moderator).delete(`/moderation/suspensions/${userId}`);
}

describe('a suspension', () => {
  test('takes only that account’s spots off the map', async () => {
    const other = await createOwnedSpot(backend);

    await suspendUser().expect(204);

    expect(await isOnMap(backend, spot)).toBe(false);
    expect(await isOnMap(backend, other.spot)).toBe(true);
  });

  test('shows in the hidden view', async () => {
    await suspendUser().expect(204);

    expect(await findQueueItem(backend, moderator, spot, 'hidden')).toMatchObject({
      spot: { hiddenReason: 'suspension' },
      isAuthorSuspended: true,
    });
  });

  test('lets the account sign in and learn of it', async () => {
    await suspendUser().expect(204);

    const { user } = await createSignInClient(backend).signInWithCode(owner.email);

    expect(user).toMatchObject({ id: owner.id, isSuspended: true });
  });

  test.each(['restore', 'dismiss'] as const)('keeps a spot hidden after %s', async (action) => {
    await createReports(backend, spot, 3);
    await suspendUser().expect(204);

    const reviewedSpot = await reviewSpot(backend, moderator, spot, action);

    expect(reviewedSpot).toMatchObject({ status: 'hidden', hiddenReason: 'suspension' });
  });

  test.each([
    ['the import account', IMPORT_ACCOUNT_ID],
    ['oneself', moderator.id],
  ])('of %s is refused', async (_description, userId) => {
    expectApiError(await suspendUser(userId), 403, 'account_protected');
  });

  test('of an unknown account gets 404', async () => {
    expectApiError(await suspendUser(randomUUID()), 404, 'not_found');
  });
});

describe('a suspended moderator', () => {
  let suspendedModerator: TestUser;

  beforeEach(async () => {
    suspendedModerator = await createModerator(backend);
    await suspendUser(suspendedModerator.id).expect(204);
  });

  test('cannot read the queue', async () => {
    const response = await backend.request(suspendedModerator).get('/moderation/queue');

    expectApiError(response, 403, 'forbidden');
  });

  test('cannot read a hidden spot, its page or its photo', async () => {
    const photo = await createPhoto(backend, owner, spot);
    await reviewSpot(backend, moderator, spot, 'hide');

    for (const url of [`/spots/${spot.id}`, `/s/${spot.id}`, `/photos/${photo.id}`]) {
      await backend.request(suspendedModerator).get(url).expect(404);
    }
  });

  test('cannot read the reports on an active spot', async () => {
    await createReports(backend, spot, 1);

    expect(await getSpot(backend, suspendedModerator, spot)).toMatchObject({
      openReportCount: null,
      reportReasons: null,
    });
  });

  test('signs in with the role of a user', async () => {
    const { user } = await createSignInClient(backend).signInWithCode(suspendedModerator.email);

    expect(user.role).toBe('user');
  });

  test('reads the queue again once the suspension is lifted', async () => {
    await liftSuspension(suspendedModerator.id).expect(204);

    await backend.request(suspendedModerator).get('/moderation/queue').expect(200);
  });
});

describe('lifting a suspension', () => {
  test('restores only that account’s spots', async () => {
    const other = await createOwnedSpot(backend);
    await suspendUser(other.owner.id).expect(204);
    await suspendUser().expect(204);

    await liftSuspension().expect(204);

    expect(await isOnMap(backend, spot)).toBe(true);
    expect(await isOnMap(backend, other.spot)).toBe(false);
  });

  test('lets the account write again', async () => {
    await suspendUser().expect(204);

    await liftSuspension().expect(204);

    await backend.request(owner).patch(`/spots/${spot.id}`).send({ calm: true }).expect(200);
  });

  test('does not restore a spot that reports hid before it', async () => {
    await createReports(backend, spot, 3);
    await suspendUser().expect(204);

    await liftSuspension().expect(204);

    expect(await getSpot(backend, owner, spot)).toMatchObject({ hiddenReason: 'reports' });
  });

  test('does not restore a spot that a moderator hid during it', async () => {
    await suspendUser().expect(204);
    await reviewSpot(backend, moderator, spot, 'hide');

    await liftSuspension().expect(204);

    expect(await getSpot(backend, owner, spot)).toMatchObject({ hiddenReason: 'moderator' });
  });
});

test('suspending and lifting are recorded once, however often they are repeated', async () => {
  await suspendUser().expect(204);
  await suspendUser().expect(204);
  await liftSuspension().expect(204);
  await liftSuspension().expect(204);

  const { rows } = await backend.database.pool.query(
    'SELECT action, moderator_id FROM moderation_actions WHERE target_user_id = $1 ORDER BY id',
    [owner.id],
  );
  expect(rows).toEqual([
    { action: 'suspend', moderator_id: moderator.id },
    { action: 'lift_suspension', moderator_id: moderator.id },
  ]);
});
