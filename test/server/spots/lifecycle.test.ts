import { randomUUID } from 'node:crypto';

import type { Spot } from '@gingham/contract';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';

import {
  deleteSpot,
  expectApiError,
  getSpot,
  isOnMap,
  listItems,
  listPages,
} from '../../support/api-calls.ts';
import { startBackend } from '../../support/backend.ts';
import { dumpDatabase } from '../../support/database.ts';
import {
  createOwnedSpot,
  createPhoto,
  createReports,
  createSpot,
  createUser,
  insertSpots,
  type TestUser,
} from '../../support/factories.ts';
import { listPhotoFiles } from '../../support/media-files.ts';

const backend = await startBackend();
afterAll(() => backend.stop());

let owner: TestUser;
let spot: Spot;
beforeEach(async () => {
  ({ owner, spot } = await createOwnedSpot(backend, {
    name: 'Oak bench',
    description: 'By the pond',
    sunExposure: 'shaded',
    calm: true,
    backrest: true,
  }));
});

describe('reading', () => {
  test('an unknown id gets 404', async () => {
    expectApiError(await backend.request().get(`/spots/${randomUUID()}`), 404, 'not_found');
  });

  test('a malformed id gets 400', async () => {
    expectApiError(await backend.request().get('/spots/42'), 400, 'invalid_input');
  });
});

describe('editing', () => {
  function patchSpot(changes: object) {
    return backend.request(owner).patch(`/spots/${spot.id}`).send(changes);
  }

  async function editSpot(changes: object) {
    await patchSpot(changes).expect(200);
    return getSpot(backend, owner, spot);
  }

  test.each([{ name: 'Elm bench' }, { calm: false }, { backrest: null }, {}])(
    'the patch %j changes nothing else',
    async (changes) => {
      expect(await editSpot(changes)).toEqual({
        ...spot,
        ...changes,
        updatedAt: expect.any(String),
      });
    },
  );

  test('a change advances updatedAt', async () => {
    const { updatedAt } = await editSpot({ name: 'Elm bench' });

    expect(Date.parse(updatedAt)).toBeGreaterThan(Date.parse(spot.updatedAt));
  });

  test.each(['', ' \n', null])('%j clears a text field', async (blankValue) => {
    const editedSpot = await editSpot({ name: blankValue, description: blankValue });

    expect(editedSpot).toMatchObject({ name: null, description: null });
  });

  test('a new type drops the details of the previous one and takes its own', async () => {
    const editedSpot = await editSpot({ type: 'toilet', fee: true });

    expect(editedSpot).toMatchObject({ backrest: null, fee: true, changingTable: null });
  });

  test('a new position moves the spot on the map', async () => {
    const movedSpot = await editSpot({ lat: 48.1, lng: 11.5 });

    expect(await isOnMap(backend, movedSpot)).toBe(true);
    expect(await isOnMap(backend, spot)).toBe(false);
  });

  test.each([{ lat: null }, { type: null }, { status: 'active' }, { openReportCount: 0 }])(
    'a patch with %j is refused whole',
    async (changes) => {
      expectApiError(await patchSpot({ name: 'Elm bench', ...changes }), 400, 'invalid_input');
      expect(await getSpot(backend, owner, spot)).toEqual(spot);
    },
  );

  test('a hidden spot takes the edit and stays hidden', async () => {
    await createReports(backend, spot, 3);

    expect(await editSpot({ name: 'Fixed' })).toMatchObject({ name: 'Fixed', status: 'hidden' });
  });
});

describe('deleting', () => {
  test('removes the spot from the map and from My spots', async () => {
    await deleteSpot(backend, owner, spot);

    expect(await isOnMap(backend, spot, owner)).toBe(false);
    expect(await listItems(backend, owner, '/me/spots')).toEqual([]);
  });

  test('leaves a tombstone without text or position', async () => {
    await deleteSpot(backend, owner, spot);

    const { rows } = await backend.database.pool.query('SELECT * FROM spots WHERE id = $1', [
      spot.id,
    ]);
    expect(rows).toMatchObject([
      { status: 'deleted', name: null, description: null, lat: null, lng: null },
    ]);
  });

  test('removes the rows and files of its photos', async () => {
    const photo = await createPhoto(backend, owner, spot);
    expect(await listPhotoFiles(backend, photo)).toHaveLength(2);

    await deleteSpot(backend, owner, spot);

    expect(await listPhotoFiles(backend, photo)).toEqual([]);
    expect(await dumpDatabase(backend.database.pool)).not.toContain(photo.storageKey);
  });
});

describe('My spots', () => {
  test('lists hidden spots too, newest first, with their report counts', async () => {
    await createReports(backend, spot, 3);
    const newerSpot = await createSpot(backend, owner);

    expect(await listItems(backend, owner, '/me/spots')).toMatchObject([
      { id: newerSpot.id, status: 'active', openReportCount: 0 },
      { id: spot.id, status: 'hidden', openReportCount: 3 },
    ]);
  });

  test.each([
    [50, [50]],
    [101, [50, 50, 1]],
  ])('pages %i spots with one timestamp as %j', async (spotCount, expectedPageSizes) => {
    const user = await createUser(backend);
    await insertSpots(backend, user, spotCount);

    const pages = await listPages(backend, user, '/me/spots');

    expect(pages.map((page) => page.length)).toEqual(expectedPageSizes);
    expect(new Set(pages.flat().map(({ id }) => id)).size).toBe(spotCount);
  });

  test('refuses a malformed cursor by field', async () => {
    const response = await backend.request(owner).get('/me/spots?cursor=2').expect(400);

    expect(response.body.fields).toHaveProperty('cursor');
  });
});

describe('confirming', () => {
  function confirmSpot(user: TestUser) {
    return backend.request(user).put(`/spots/${spot.id}/confirmation`).expect(200);
  }

  test('stores the current UTC date and changes nothing else', async () => {
    const getUtcDate = () => new Date().toISOString().slice(0, 10);
    const startDate = getUtcDate();

    await confirmSpot(await createUser(backend));

    const confirmedSpot = await getSpot(backend, owner, spot);
    expect(confirmedSpot).toEqual({
      ...spot,
      lastConfirmedOn: expect.toBeOneOf([startDate, getUtcDate()]),
    });
  });

  test('stores nothing on who confirmed', async () => {
    const user = await createUser(backend);
    const countUserReferences = async () =>
      (await dumpDatabase(backend.database.pool)).split(user.id).length - 1;
    const initialCount = await countUserReferences();

    await confirmSpot(user);

    expect(await countUserReferences()).toBe(initialCount);
  });
});
