import { getDistanceM } from '@gingham/contract';
import { afterAll, beforeEach, expect, test } from 'vitest';

import { startBackend } from '../../support/backend.ts';
import { createOwnedSpot } from '../../support/factories.ts';
import { deleteAllSpots, findSpots, insertSpotBatch, listIds, WORLD } from './map-calls.ts';

const VIEW = { west: 0.1, south: 0.2, east: 0.3, north: 0.4 };
/** Far below the rounding error of a coordinate that is offset into its lane. */
const EPSILON = 1e-16;

const backend = await startBackend();
afterAll(() => backend.stop());
beforeEach(() => deleteAllSpots(backend));

function listCorners({ west, south, east, north }) {
  return [south, north].flatMap((lat) => [west, east].map((lng) => ({ type: 'bin', lat, lng })));
}

test.each([
  ['a view', VIEW],
  ['a view across the antimeridian', { ...VIEW, west: 179.9, east: -179.9 }],
  ['a view of the antimeridian alone', { ...VIEW, west: 180, east: -180 }],
  ['a view of one point', { west: 0.1, south: 0.2, east: 0.1, north: 0.2 }],
  ['the world', WORLD],
])('%s includes the spots on its corners once each', async (_description, bounds) => {
  const items = await insertSpotBatch(backend, listCorners(bounds));

  expect(listIds(await findSpots(backend, { bounds })).sort()).toEqual(listIds({ items }).sort());
});

test('a view excludes spots that are outside by a rounding error', async () => {
  await insertSpotBatch(backend, [
    { type: 'bin', lat: VIEW.south, lng: VIEW.west - EPSILON },
    { type: 'bin', lat: VIEW.south, lng: VIEW.east + EPSILON },
    { type: 'bin', lat: VIEW.south - EPSILON, lng: VIEW.west },
    { type: 'bin', lat: VIEW.north + EPSILON, lng: VIEW.west },
  ]);

  expect(await findSpots(backend, { bounds: VIEW })).toEqual({ items: [], truncated: false });
});

test.each([
  ['due north', { lat: 60, lng: 10 }, { lat: 60.08, lng: 10 }],
  ['due east', { lat: 60, lng: 10 }, { lat: 60, lng: 10.17 }],
  ['across the antimeridian', { lat: 0, lng: 179.96 }, { lat: 0, lng: -179.96 }],
  ['across the pole', { lat: 89.96, lng: 10 }, { lat: 89.96, lng: -170 }],
  ['at its widest longitude near the pole', { lat: 89.9, lng: 0 }, { lat: 89.95, lng: 60 }],
])('a radius is exact to a millimetre %s', async (_description, center, position) => {
  const [spot] = await insertSpotBatch(backend, [position]);
  const distanceM = getDistanceM(center, position);
  const findIds = (radiusM) => findSpots(backend, { circle: { center, radiusM } }).then(listIds);

  expect(await findIds(distanceM + 0.001)).toEqual([spot.id]);
  expect(await findIds(distanceM - 0.001)).toEqual([]);
});

test.each([1e-200, Number.MIN_VALUE])(
  'a spot at %d degrees is saved and found despite floating-point underflow',
  async (degrees) => {
    const { spot } = await createOwnedSpot(backend, { type: 'toilet', lat: degrees, lng: degrees });

    const answer = await findSpots(backend, {
      circle: { center: { lat: 0, lng: 0 }, radiusM: 10 },
    });

    expect(listIds(answer)).toEqual([spot.id]);
  },
);

test.each([
  { spotCount: 300, truncated: false },
  { spotCount: 301, truncated: true },
])(
  'a view of $spotCount spots returns 300 with truncated $truncated',
  async ({ spotCount, truncated }) => {
    await insertSpotBatch(backend, Array(spotCount).fill({ lat: VIEW.south, lng: VIEW.west }));

    const answer = await findSpots(backend, { bounds: VIEW });

    expect(answer.items).toHaveLength(300);
    expect(answer.truncated).toBe(truncated);
  },
);
