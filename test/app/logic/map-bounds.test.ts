import { isInBounds, spotQuerySchema } from '@gingham/contract';
import fc from 'fast-check';

import { convertRegionToBounds, estimateBounds, scaleBounds } from '@/utils/map-bounds';

import { coordinatesArbitrary } from '../support/arbitraries';

test.each([
  ['an ordinary region', 10, 4, { west: 8, east: 12 }],
  ["Android's negative delta across the antimeridian", -178, -350, { west: 177, east: -173 }],
  ["iOS's centre beyond 180", 182, 10, { west: 177, east: -173 }],
  ['a region wider than the world', 30, 400, { west: -180, east: 180 }],
])('converts %s', (_name, longitude, longitudeDelta, expected) => {
  const region = { latitude: 0, latitudeDelta: 2, longitude, longitudeDelta };
  expect(convertRegionToBounds(region)).toEqual({ south: -1, north: 1, ...expected });
});

test('scaling keeps the centre of bounds that cross the antimeridian', () => {
  const bounds = { west: 178, south: -1, east: -176, north: 1 };
  expect(scaleBounds(bounds, 2)).toEqual({ west: 175, south: -2, east: -173, north: 2 });
});

test("any camera yields a bbox that the server accepts and that contains the camera's centre", () => {
  fc.assert(
    fc.property(coordinatesArbitrary, fc.integer({ min: 0, max: 20 }), (center, zoom) => {
      const bounds = scaleBounds(
        estimateBounds({ center, zoom }, { width: 390, height: 844 }),
        1.2,
      );
      const bbox = [bounds.west, bounds.south, bounds.east, bounds.north].join(',');
      expect(isInBounds(center, spotQuerySchema.parse({ bbox }).bounds)).toBe(true);
    }),
  );
});
