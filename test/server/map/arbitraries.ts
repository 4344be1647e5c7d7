import {
  AMENITY_TYPES,
  type Bounds,
  LIMITS,
  SPOT_ATTRIBUTES,
  SPOT_TYPES,
  SUN_EXPOSURES,
  SUN_FILTERS,
  wrapLongitude,
} from '@gingham/contract';
import fc from 'fast-check';

import { WORLD } from './map-calls.ts';

/** All but the last are a few kilometres across. `east` exceeds 180 across the antimeridian. */
export const AREAS: Record<string, Bounds> = {
  'in a city': { west: 13.38, south: 52.5, east: 13.42, north: 52.525 },
  'around latitude and longitude 0': { west: -0.012, south: -0.012, east: 0.012, north: 0.012 },
  'across the antimeridian': { west: 179.984375, south: -16.82, east: 180.015625, north: -16.8 },
  'at the north pole': { west: -180, south: 89.97, east: 180, north: 90 },
  'at the south pole': { west: -180, south: -90, east: 180, north: -89.97 },
  worldwide: WORLD,
};

const GRID_STEP_COUNT = 8;
const UNIFORM_STEP_COUNT = 2 ** 30;

function createFractionArbitrary(stepCount: number) {
  return fc.noBias(fc.nat(stepCount)).map((step) => step / stepCount);
}

/** Uniform, unlike `fc.double`, whose values are mostly close to zero. */
const fractionArbitrary = createFractionArbitrary(UNIFORM_STEP_COUNT);

/** Half of all coordinates lie on a coarse grid, so that spots often lie on a view's edge. */
const offsetArbitrary = fc.noBias(
  fc.oneof(fractionArbitrary, createFractionArbitrary(GRID_STEP_COUNT)),
);

export function createPositionArbitrary({ west, south, east, north }: Bounds) {
  return fc.tuple(offsetArbitrary, offsetArbitrary).map(([northOffset, eastOffset]) => ({
    lat: south + (north - south) * northOffset,
    lng: wrapLongitude(west + (east - west) * eastOffset),
  }));
}

export function createSpotArbitrary(area: Bounds) {
  const fields = fc.record({
    type: fc.constantFrom(...SPOT_TYPES),
    sunExposure: fc.constantFrom(...SUN_EXPOSURES),
    randomDraw: fractionArbitrary,
    ...Object.fromEntries(SPOT_ATTRIBUTES.map((attribute) => [attribute, fc.boolean()])),
  });
  const status = fc.oneof(
    { weight: 9, arbitrary: fc.constant({ status: 'active' }) },
    { weight: 1, arbitrary: fc.constant({ status: 'hidden', hiddenReason: 'moderator' }) },
  );
  return fc
    .noBias(fc.tuple(createPositionArbitrary(area), fields, status))
    .map((parts) => Object.assign({}, ...parts));
}

/** West and east are independent, so half of the views cross the antimeridian. */
export function createBoundsArbitrary(area: Bounds) {
  const corner = createPositionArbitrary(area);
  return fc.tuple(corner, corner).map(([first, second]) => ({
    west: first.lng,
    south: Math.min(first.lat, second.lat),
    east: second.lng,
    north: Math.max(first.lat, second.lat),
  }));
}

export function createCircleArbitrary(area: Bounds) {
  return fc.record({
    center: createPositionArbitrary(area),
    radiusM: fc.constantFrom(10, 300, 1000, 2000, 5000, 10_000),
  });
}

function createSubsetArbitrary(values: readonly string[]) {
  return fc.oneof(
    fc.constant([]),
    fc.subarray([...values], { maxLength: 1 }),
    fc.subarray([...values]),
  );
}

export const FILTER_ARBITRARIES = {
  types: createSubsetArbitrary(SPOT_TYPES),
  sunExposure: fc.constantFrom('any', ...SUN_FILTERS),
  attributes: createSubsetArbitrary(SPOT_ATTRIBUTES),
  near: createSubsetArbitrary(AMENITY_TYPES),
  limit: fc.oneof(fc.constant(LIMITS.spotsPerQuery), fc.integer({ min: 1, max: 40 })),
};
