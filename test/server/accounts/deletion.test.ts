import { randomUUID } from 'node:crypto';

import { afterAll, describe, expect, test } from 'vitest';

import { findQueueItem, getSpot, listItems, reviewSpot } from '../../support/api-calls.ts';
import { startBackend } from '../../support/backend.ts';
import { dumpDatabase } from '../../support/database.ts';
import {
  createModerator,
  createOwnedSpot,
  createPhoto,
  createReports,
  createSession,
  createSpot,
  createUser,
  type TestUser,
} from '../../support/factories.ts';
import { listPhotoFiles } from '../../support/media-files.ts';
import { createSignInClient } from '../../support/sign-in-client.ts';

const backend = await startBackend({ TRUST_PROXY: '1' });
afterAll(() => backend.stop());

const moderator = await createModerator(backend);

function deleteAccount(user: TestUser) {
  return backend.request(user).delete('/me').expect(204);
}

/** Creates an account with rows in every table that refers to users, and lists what is its own. */
async function createPopulatedAccount() {
  const user = await createUser(backend, {
    role: 'moderator',
    displayName: 'Departing user',
    phone: '+14155550123',
  });
  const spotFields = {
    name: randomUUID(),
    description: randomUUID(),
    lat: 12.3456789,
    lng: 98.7654321,
  };
  const activeSpot = await createSpot(backend, user, spotFields);
  const hiddenSpot = await createSpot(backend, user, spotFields);
  const photo = await createPhoto(backend, user, activeSpot);
  await reviewSpot(backend, moderator, hiddenSpot, 'hide');

  const other = await createOwnedSpot(backend);
  const report = { reason: 'other', comment: randomUUID() };
  await backend.request(user).post(`/spots/${other.spot.id}/reports`).send(report).expect(201);
  await reviewSpot(backend, user, other.spot, 'dismiss');
  await backend.request(user).put(`/favourites/${other.spot.id}`).expect(204);
  await backend.request(user).put(`/me/blocks/${other.owner.id}`).expect(204);
  await backend.request(other.owner).put(`/me/blocks/${user.id}`).expect(204);
  await backend.request(moderator).put(`/moderation/suspensions/${user.id}`).expect(204);
  await createSignInClient(backend).receiveCode(user.email);

  const personalValues = [
    user.id,
    user.email,
    user.phone,
    user.displayName,
    photo.storageKey,
    report.comment,
    ...Object.values(spotFields).map(String),
  ];
  return { user, personalValues };
}

async function findStoredValues(values: string[]) {
  const dump = await dumpDatabase(backend.database.pool);
  return values.filter((value) => dump.includes(value));
}

describe('the deleted account', () => {
  test('leaves its id, addresses, text and positions in no table', async () => {
    const { user, personalValues } = await createPopulatedAccount();
    expect(await findStoredValues(personalValues)).toEqual(personalValues);

    await deleteAccount(user);

    expect(await findStoredValues(personalValues)).toEqual([]);
  });

  test('leaves no photo files', async () => {
    const { owner, spot } = await createOwnedSpot(backend);
    const photo = await createPhoto(backend, owner, spot);

    await deleteAccount(owner);

    expect(await listPhotoFiles(backend, photo)).toEqual([]);
  });

  test('is signed out on every device', async () => {
    const user = await createUser(backend);
    const otherSession = await createSession(backend, user);

    await deleteAccount(user);

    await backend.request(user).get('/me').expect(401);
    await backend.request(otherSession).get('/me').expect(401);
  });

  test('frees its address for a new, empty account', async () => {
    const { owner } = await createOwnedSpot(backend);
    await deleteAccount(owner);

    const session = await createSignInClient(backend).signInWithCode(owner.email);

    expect(session.isNew).toBe(true);
    expect(await listItems(backend, session, '/me/spots')).toEqual([]);
  });
});

describe('other accounts', () => {
  test('keep their spots and photo files', async () => {
    const other = await createOwnedSpot(backend);
    const photo = await createPhoto(backend, other.owner, other.spot);
    const { owner } = await createOwnedSpot(backend);

    await deleteAccount(owner);

    expect(await getSpot(backend, undefined, other.spot)).toMatchObject({ photos: [photo] });
    expect(await listPhotoFiles(backend, photo)).toHaveLength(2);
  });

  test('keep its spots in their favourites, without content', async () => {
    const { owner, spot } = await createOwnedSpot(backend);
    const user = await createUser(backend);
    await backend.request(user).put(`/favourites/${spot.id}`).expect(204);

    await deleteAccount(owner);

    expect(await listItems(backend, user, '/favourites')).toMatchObject([{ spot: null }]);
  });
});

describe('moderation', () => {
  test('recounts the spots that the account reported', async () => {
    const { owner, spot } = await createOwnedSpot(backend);
    const [reporter] = await createReports(backend, spot, 2);

    await deleteAccount(reporter);

    expect(await getSpot(backend, owner, spot)).toMatchObject({ openReportCount: 1 });
  });

  test('keeps a spot queued after all the reporters who hid it are deleted', async () => {
    const { spot } = await createOwnedSpot(backend);
    const reporters = await createReports(backend, spot, 3);

    await Promise.all(reporters.map(deleteAccount));

    expect(await findQueueItem(backend, moderator, spot)).toMatchObject({
      spot: { status: 'hidden', openReportCount: 0 },
      reports: [],
    });
  });

  test('keeps a deleted moderator’s actions, unlinked', async () => {
    const { spot } = await createOwnedSpot(backend);
    const formerModerator = await createModerator(backend);
    await reviewSpot(backend, formerModerator, spot, 'hide');

    await deleteAccount(formerModerator);

    const { rows } = await backend.database.pool.query(
      'SELECT action, moderator_id FROM moderation_actions WHERE target_spot_id = $1',
      [spot.id],
    );
    expect(rows).toEqual([{ action: 'hide', moderator_id: null }]);
  });
});
