import { EARTH_RADIUS_M, LIMITS, SPOT_TYPES } from '@gingham/contract';
import fc from 'fast-check';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';

import { spots } from '../../../server/src/database/schema/spots.ts';
import { deleteSpot, getSpot, reviewSpot } from '../../support/api-calls.ts';
import { startBackend } from '../../support/backend.ts';
import {
  createModerator,
  createOwnedSpot,
  createReports,
  createUser,
} from '../../support/factories.ts';
import { createPositionArbitrary } from './arbitraries.ts';
import { addExpectedNear, findNearestAmenities } from './brute-force.ts';
import { deleteAllSpots, findSpots, insertSpotBatch, listAround, WORLD } from './map-calls.ts';

const backend = await startBackend();
const moderator = await createModerator(backend);
afterAll(() => backend.stop());
beforeEach(() => deleteAllSpots(backend));

function getPositionNorth(distanceM: number) {
  return { lat: (distanceM / EARTH_RADIUS_M) * (180 / Math.PI), lng: 30 };
}

async function getAmenityTypes(spot) {
  const { near } = await getSpot(backend, undefined, spot);
  return { near, around: (await listAround(backend, spot)).map((item) => item.spot.type) };
}

test.each([
  { distanceM: 199.99, near: ['toilet'], around: ['toilet'] },
  { distanceM: 200.01, near: [], around: ['toilet'] },
  { distanceM: 499.99, near: [], around: ['toilet'] },
  { distanceM: 500.01, near: [], around: [] },
])(
  'a toilet $distanceM m away gives near $near and around $around',
  async ({ distanceM, ...expected }) => {
    const { spot: bench } = await createOwnedSpot(backend, getPositionNorth(0));
    await createOwnedSpot(backend, { type: 'toilet', ...getPositionNorth(distanceM) });

    expect(await getAmenityTypes(bench)).toEqual(expected);
  },
);

test('a toilet does not count as its own amenity', async () => {
  const { spot } = await createOwnedSpot(backend, { type: 'toilet' });

  expect(await getAmenityTypes(spot)).toEqual({ near: [], around: [] });
});

test('around lists the nearest of each amenity type, nearest first', async () => {
  const [bench, toilet, , bin] = await insertSpotBatch(backend, [
    getPositionNorth(0),
    { type: 'toilet', ...getPositionNorth(300) },
    { type: 'toilet', ...getPositionNorth(-400) },
    { type: 'bin', ...getPositionNorth(20) },
    { type: 'table', ...getPositionNorth(10) },
  ]);

  expect(await listAround(backend, bench)).toEqual([
    { spot: await getSpot(backend, undefined, bin), distanceM: 20 },
    { spot: await getSpot(backend, undefined, toilet), distanceM: 300 },
  ]);
});

test.each([
  ['is hidden by a moderator', ({ spot }) => reviewSpot(backend, moderator, spot, 'hide')],
  ['is hidden by reports', ({ spot }) => createReports(backend, spot, LIMITS.reportsToHideSpot)],
  ['is deleted', ({ owner, spot }) => deleteSpot(backend, owner, spot)],
  ['is deleted with its account', ({ owner }) => backend.request(owner).delete('/me').expect(204)],
  [
    "is hidden by its owner's suspension",
    ({ owner }) =>
      backend.request(moderator).put(`/moderation/suspensions/${owner.id}`).expect(204),
  ],
])('a toilet stops counting when it %s', async (_description, removeToilet) => {
  const toilet = await createOwnedSpot(backend, { type: 'toilet' });
  const { spot: bench } = await createOwnedSpot(backend);

  await removeToilet(toilet);

  expect(bench.near).toEqual(['toilet']);
  expect(await getAmenityTypes(bench)).toEqual({ near: [], around: [] });
});

describe('after concurrent adds, moves, retypes, hides, restores and deletes', () => {
  const INITIAL_SPOT_COUNT = 12;

  function createScenarioArbitrary(area) {
    const position = createPositionArbitrary(area);
    const type = fc.noBias(fc.constantFrom(...SPOT_TYPES));
    const write = fc.record({
      action: fc.constantFrom('add', 'move', 'retype', 'hide', 'restore', 'delete'),
      spotIndex: fc.nat(INITIAL_SPOT_COUNT - 1),
      position,
      type,
    });
    const createBatch = (item, length) =>
      fc.array(fc.noBias(item), { minLength: length, maxLength: length });
    return fc.record({
      initialSpots: createBatch(
        fc.record({ position, type, isHidden: fc.boolean() }),
        INITIAL_SPOT_COUNT,
      ),
      writes: createBatch(write, LIMITS.spotsPerDay),
    });
  }

  async function sendWrite(owner, spot, { action, position, type }) {
    const path = `/spots/${spot.id}`;
    const sendByAction = {
      add: () =>
        backend
          .request(owner)
          .post('/spots')
          .send({ type, ...position }),
      move: () => backend.request(owner).patch(path).send(position),
      retype: () => backend.request(owner).patch(path).send({ type }),
      hide: () => backend.request(moderator).post(`${path}/hide`),
      restore: () => backend.request(moderator).post(`${path}/restore`),
      delete: () => backend.request(owner).delete(path),
    };
    const { status } = await sendByAction[action]();
    // A write gets 404 when the spot's deletion ran first.
    expect(status).toBeOneOf([200, 201, 204, 404]);
  }

  /** Returns all rows once the writes have ended. */
  async function runScenario({ initialSpots, writes }) {
    await deleteAllSpots(backend);
    const owner = await createUser(backend);
    const rows = await insertSpotBatch(
      backend,
      initialSpots.map(({ position, type, isHidden }) => ({
        ...position,
        type,
        ownerId: owner.id,
        // Old enough not to count against the daily limit.
        createdAt: new Date(0),
        ...(isHidden && { status: 'hidden', hiddenReason: 'moderator' }),
      })),
    );
    await Promise.all(writes.map((write) => sendWrite(owner, rows[write.spotIndex], write)));
    return addExpectedNear(await backend.database.orm.select().from(spots));
  }

  async function expectBruteForceAmenities(scenario) {
    const rows = await runScenario(scenario);
    const activeRows = rows.filter(({ status }) => status === 'active');
    const mapNearById = (items) => new Map(items.map(({ id, near }) => [id, near]));

    const { items } = await findSpots(backend, { bounds: WORLD });

    expect(mapNearById(items)).toEqual(mapNearById(activeRows));
    for (const row of activeRows) {
      const actual = await listAround(backend, row);
      const expected = findNearestAmenities(rows, row, LIMITS.aroundRadiusM);
      expect(new Map(actual.map(({ spot, distanceM }) => [spot.type, distanceM]))).toEqual(
        new Map(expected.map(({ type, distanceM }) => [type, Math.round(distanceM)])),
      );
    }
  }

  // Each area is about 600 m across, so that some spots are near each other and some are not.
  test.each([
    ['in a park', { west: 13.4, south: 52.5, east: 13.409, north: 52.5055 }],
    ['across the antimeridian', { west: 179.997, south: 10, east: 180.003, north: 10.0055 }],
    ['at a pole', { west: -180, south: 89.996, east: 180, north: 90 }],
  ])('near and around match brute force %s', (_description, area) =>
    fc.assert(fc.asyncProperty(createScenarioArbitrary(area), expectBruteForceAmenities), {
      numRuns: 6,
      endOnFailure: true,
    }),
  );
});
