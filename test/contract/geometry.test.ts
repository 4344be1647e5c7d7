import {
  type Coordinates,
  EARTH_RADIUS_M,
  formatDestination,
  getDistanceM,
  isInBounds,
  isInCircle,
  splitAtAntimeridian,
  wrapLongitude,
} from '@gingham/contract';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { boundsArbitrary, coordinatesArbitrary } from './arbitraries.ts';

function toUnitVector({ lat, lng }: Coordinates) {
  const [latRadians, lngRadians] = [lat, lng].map((degrees) => (degrees * Math.PI) / 180);
  return [
    Math.cos(latRadians) * Math.cos(lngRadians),
    Math.cos(latRadians) * Math.sin(lngRadians),
    Math.sin(latRadians),
  ];
}

/** A reference that shares no formula with the haversine. */
function getVectorDistanceM(from: Coordinates, to: Coordinates) {
  const [fromVector, toVector] = [from, to].map(toUnitVector);
  const difference = Math.hypot(...fromVector.map((value, index) => value - toVector[index]));
  const sum = Math.hypot(...fromVector.map((value, index) => value + toVector[index]));
  return 2 * EARTH_RADIUS_M * Math.atan2(difference, sum);
}

describe('getDistanceM', () => {
  test.each([
    ['one degree of latitude', { lat: 10, lng: 20 }, { lat: 11, lng: 20 }, 111_195],
    [
      'one degree across the antimeridian',
      { lat: 0, lng: 179.5 },
      { lat: 0, lng: -179.5 },
      111_195,
    ],
    ['two longitudes at a pole', { lat: 90, lng: 0 }, { lat: 90, lng: 120 }, 0],
    ['antipodes', { lat: 30, lng: 40 }, { lat: -30, lng: -140 }, 20_015_114],
  ])('measures %s', (_description, from, to, expectedM) => {
    expect(Math.round(getDistanceM(from, to))).toBe(expectedM);
  });

  test('agrees with the angle between unit vectors', () => {
    fc.assert(
      fc.property(coordinatesArbitrary, coordinatesArbitrary, (from, to) => {
        expect(getDistanceM(from, to)).toBeCloseTo(getVectorDistanceM(from, to), 0);
      }),
    );
  });
});

test.each([
  [0.000089, true],
  [0.00009, false],
])('a point %f degrees from the centre is in a 10 m circle: %s', (lat, expected) => {
  expect(isInCircle({ lat, lng: 0 }, { center: { lat: 0, lng: 0 }, radiusM: 10 })).toBe(expected);
});

test.each([
  [180, 180],
  [-180, -180],
  [181, -179],
  [-190, 170],
  [725, 5],
])('wrapLongitude maps %d to %d', (lng, expected) => {
  expect(wrapLongitude(lng)).toBe(expected);
});

describe('bounds across the antimeridian', () => {
  const bounds = { west: 170, south: -10, east: -170, north: 10 };

  test.each([170, 180, -180, -170])('contain longitude %d', (lng) => {
    expect(isInBounds({ lat: 10, lng }, bounds)).toBe(true);
  });

  test.each([
    { lat: 0, lng: 169 },
    { lat: 0, lng: -169 },
    { lat: 11, lng: 175 },
  ])('exclude %j', (point) => {
    expect(isInBounds(point, bounds)).toBe(false);
  });

  test('split into two boxes that meet there', () => {
    expect(splitAtAntimeridian(bounds)).toMatchObject([
      { west: 170, east: 180 },
      { west: -180, east: -170 },
    ]);
  });
});

test('split bounds contain the same points as the original', () => {
  fc.assert(
    fc.property(boundsArbitrary, coordinatesArbitrary, (bounds, point) => {
      const isInAnyBox = splitAtAntimeridian(bounds).some((box) => isInBounds(point, box));

      expect(isInAnyBox).toBe(isInBounds(point, bounds));
    }),
  );
});

test('a destination near zero is formatted without an exponent', () => {
  expect(formatDestination({ lat: 51.4779, lng: 1e-7 })).toBe('51.477900,0.000000');
});
