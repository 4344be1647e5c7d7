import { getDistanceM } from '@gingham/contract';
import fc from 'fast-check';
import { afterAll, describe, expect, test } from 'vitest';

import { TIER_THRESHOLDS } from '../../../server/src/database/schema/spot-index-keys.ts';
import { startBackend } from '../../support/backend.ts';
import {
  AREAS,
  createBoundsArbitrary,
  createCircleArbitrary,
  createSpotArbitrary,
  FILTER_ARBITRARIES,
} from './arbitraries.ts';
import { addExpectedNear, findExpectedSpots } from './brute-force.ts';
import { findSpots, insertSpotBatch, listIds, WORLD } from './map-calls.ts';

const SPOTS_PER_AREA = 450;
const RUN_OPTIONS = { numRuns: 60 };

const backend = await startBackend();
afterAll(() => backend.stop());

const rows = addExpectedNear(
  await insertSpotBatch(
    backend,
    Object.values(AREAS)
      .flatMap((area, seed) =>
        fc.sample(createSpotArbitrary(area), { numRuns: SPOTS_PER_AREA, seed }),
      )
      // Uniform draws would leave the first tiers empty in so small a table.
      .map((spot) => ({ ...spot, randomDraw: spot.randomDraw ** 4 })),
  ),
);

async function expectLowestRanks(query) {
  const actual = await findSpots(backend, query);
  const expected = findExpectedSpots(rows, query);

  expect(listIds(actual)).toEqual(listIds(expected));
  expect(actual.truncated).toBe(expected.truncated);
}

/** Spots on the grid are often equidistant, so the order is compared by distance and not by id. */
async function expectNearestFirst(query) {
  const listDistances = ({ items }) =>
    items.map((spot) => getDistanceM(query.circle.center, spot).toFixed(3));
  const matchingIds = new Set(listIds(findExpectedSpots(rows, { ...query, limit: Infinity })));
  const actual = await findSpots(backend, query);
  const expected = findExpectedSpots(rows, query);

  expect(listDistances(actual)).toEqual(listDistances(expected));
  expect(listIds(actual)).toEqual(
    [...new Set(listIds(actual))].filter((id) => matchingIds.has(id)),
  );
  expect(actual.truncated).toBe(expected.truncated);
}

function assertForQueries(areaArbitraries, expectAnswer) {
  const query = fc.record({ ...FILTER_ARBITRARIES, ...areaArbitraries });
  return fc.assert(fc.asyncProperty(query, expectAnswer), RUN_OPTIONS);
}

test('the generated spots occupy every tier', () => {
  expect(new Set(rows.map(({ tier }) => tier)).size).toBe(TIER_THRESHOLDS.length);
});

test('the whole world, with any filters, returns its matches of lowest rank', () =>
  assertForQueries({ bounds: fc.constant(WORLD) }, expectLowestRanks));

describe.each(Object.entries(AREAS))('%s, with any filters', (_description, area) => {
  const bounds = createBoundsArbitrary(area);
  const circle = createCircleArbitrary(area);

  test('a view returns its matches of lowest rank', () =>
    assertForQueries({ bounds }, expectLowestRanks));

  test('a radius returns its matches nearest first', () =>
    assertForQueries({ circle }, expectNearestFirst));

  test('a view with a radius returns the matches of lowest rank within both', () =>
    assertForQueries({ bounds, circle }, expectLowestRanks));
});
