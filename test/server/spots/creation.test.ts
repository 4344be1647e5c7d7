import { randomUUID } from 'node:crypto';

import { afterAll, beforeEach, describe, expect, test } from 'vitest';

import { SECONDS_PER_HOUR } from '../../../server/src/database/time.ts';
import {
  deleteSpot,
  expectApiError,
  expectRetryAfter,
  getSpot,
  isOnMap,
  listItems,
} from '../../support/api-calls.ts';
import { startBackend } from '../../support/backend.ts';
import {
  createOwnedSpot,
  createSpot,
  createUser,
  DEFAULT_POSITION,
  insertSpots,
  type TestUser,
} from '../../support/factories.ts';

const backend = await startBackend();
afterAll(() => backend.stop());

let owner: TestUser;
beforeEach(async () => {
  owner = await createUser(backend, { displayName: 'Ada' });
});

function postSpot(fields = {}) {
  return backend
    .request(owner)
    .post('/spots')
    .send({ type: 'bench', ...DEFAULT_POSITION, ...fields });
}

describe('a new spot', () => {
  test('needs only a type and a position', async () => {
    const response = await postSpot().expect(201);

    expect(response.body).toMatchObject({
      ownerId: owner.id,
      authorName: 'Ada',
      name: null,
      description: null,
      sunExposure: 'unknown',
      wheelchairAccessible: false,
      backrest: null,
      photos: [],
      status: 'active',
      openReportCount: 0,
      lastConfirmedOn: null,
    });
  });

  test.each(
    [
      { name: '木陰 🧺', description: 'Line "one"\nLine \\two' },
      { name: '🧺'.repeat(60), description: '🧺'.repeat(500) },
      { lat: -33.856784123456784, lng: 151.21529712345678 },
      { lat: -90, lng: 180 },
      { sunExposure: 'shaded' },
      { wheelchairAccessible: true },
      { parkingNearby: true },
      { niceView: true },
      { calm: true },
      { covered: true },
      { type: 'bench', backrest: false },
      { type: 'toilet', fee: false, changingTable: true },
    ].map((fields) => [Object.keys(fields).join(', '), fields]),
  )('is read back with the same %s', async (_fieldNames, fields) => {
    const spot = await createSpot(backend, owner, fields);

    expect(await getSpot(backend, undefined, spot)).toMatchObject(fields);
  });

  test('is on a visitor’s map at once', async () => {
    expect(await isOnMap(backend, await createSpot(backend, owner))).toBe(true);
  });

  test('has its text trimmed, with null for blank', async () => {
    const spot = await createSpot(backend, owner, { name: ' Oak bench\n', description: '  ' });

    expect(spot).toMatchObject({ name: 'Oak bench', description: null });
  });

  test('drops the details of other types', async () => {
    const spot = await createSpot(backend, owner, { type: 'bench', backrest: true, fee: true });

    expect(spot).toMatchObject({ backrest: true, fee: null });
  });

  test('may duplicate the type and position of another', async () => {
    await postSpot().expect(201);

    await postSpot().expect(201);
  });

  test.each([
    ['type', 'hammock'],
    ['lat', undefined],
    ['lat', 90.1],
    ['lng', -180.1],
    ['lng', '12'],
    ['name', 'a'.repeat(61)],
    ['description', 'a\u0000b'],
    ['calm', null],
    ['id', '42'],
  ])('is refused when %s is %j', async (field, value) => {
    const response = await postSpot({ [field]: value });

    expectApiError(response, 400, 'invalid_input');
    expect(Object.keys(response.body.fields)).toEqual([field]);
  });

  test('without a type is refused with the list of types', async () => {
    const response = await postSpot({ type: undefined }).expect(400);

    expect(response.body.fields.type).toContain('viewpoint');
  });

  test('cannot name another owner', async () => {
    const stranger = await createUser(backend);

    expectApiError(await postSpot({ ownerId: stranger.id }), 400, 'invalid_input');
  });
});

describe('a client-generated id', () => {
  test('becomes the id of the spot, in lower case', async () => {
    const id = randomUUID();

    expect(await createSpot(backend, owner, { id: id.toUpperCase() })).toMatchObject({ id });
  });

  test('repeated by its owner returns the stored spot and makes no copy', async () => {
    const spot = await createSpot(backend, owner, { id: randomUUID(), name: 'First' });

    await postSpot({ id: spot.id, name: 'Second' }).expect(200, spot);

    expect(await listItems(backend, owner, '/me/spots')).toEqual([spot]);
  });

  test('of another user’s spot gets 409 and changes nothing', async () => {
    const other = await createOwnedSpot(backend);

    expectApiError(await postSpot({ id: other.spot.id, name: 'Mine' }), 409, 'id_conflict');
    expect(await getSpot(backend, other.owner, other.spot)).toEqual(other.spot);
  });

  test('of a deleted spot gets 409', async () => {
    const spot = await createSpot(backend, owner);
    await deleteSpot(backend, owner, spot);

    expectApiError(await postSpot({ id: spot.id }), 409, 'id_conflict');
  });
});

describe('the daily limit', () => {
  function insertAgedSpots(spotCount: number, ageHours: number) {
    const createdAt = new Date(Date.now() - ageHours * SECONDS_PER_HOUR * 1000);
    return insertSpots(backend, owner, spotCount, { createdAt });
  }

  test('refuses the twenty-first spot', async () => {
    await insertSpots(backend, owner, 19);
    await postSpot().expect(201);

    const response = await postSpot();

    expectApiError(response, 429, 'daily_limit_reached');
    expect(response.body.message).toBe('Daily limit reached');
  });

  test('sets Retry-After to when the oldest counted spot turns 24 hours old', async () => {
    await insertAgedSpots(1, 23);
    await insertAgedSpots(19, 2);

    expectRetryAfter(await postSpot().expect(429), SECONDS_PER_HOUR);
  });

  test('admits one spot for each that leaves the 24-hour window', async () => {
    await insertAgedSpots(1, 24.1);
    await insertAgedSpots(19, 23.9);

    await postSpot().expect(201);
    await postSpot().expect(429);
  });

  test('counts deleted spots', async () => {
    const [spot] = await insertSpots(backend, owner, 20);
    await deleteSpot(backend, owner, spot);

    await postSpot().expect(429);
  });

  test('does not apply to a repeated id', async () => {
    const [spot] = await insertSpots(backend, owner, 20);

    await postSpot({ id: spot.id }).expect(200);
  });

  test('does not count other users’ spots', async () => {
    await insertSpots(backend, await createUser(backend), 20);

    await postSpot().expect(201);
  });
});
