import {
  AMENITY_TYPES,
  EMPTY_SPOT_FILTERS,
  matchesSpotQuery,
  SPOT_ATTRIBUTES,
  SPOT_TYPES,
  spotQuerySchema,
  SUN_FILTERS,
  toSpotQueryParameters,
} from '@gingham/contract';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { boundsArbitrary, coordinatesArbitrary } from './arbitraries.ts';

const BBOX = 'bbox=1,2,3,4';

function parseQuery(queryString: string) {
  return spotQuerySchema.safeParse(Object.fromEntries(new URLSearchParams(queryString)));
}

describe('parsing', () => {
  test('bbox is west, south, east, north, and the limit defaults to 300', () => {
    expect(parseQuery(BBOX).data).toEqual({
      ...EMPTY_SPOT_FILTERS,
      bounds: { west: 1, south: 2, east: 3, north: 4 },
      limit: 300,
    });
  });

  test('lat, lng and radiusKm become a circle in metres', () => {
    expect(parseQuery('lat=0&lng=0&radiusKm=0.01').data.circle).toEqual({
      center: { lat: 0, lng: 0 },
      radiusM: 10,
    });
  });

  test('a number may have an exponent, as String() writes small ones', () => {
    expect(parseQuery('bbox=-1e-7,2,3,4').data.bounds.west).toBe(-1e-7);
  });

  test('empty parameters filter nothing', () => {
    expect(parseQuery(`${BBOX}&types=&sun=&attrs=&near=`).data).toMatchObject(EMPTY_SPOT_FILTERS);
  });

  test('filters ignore case, spaces and repeats', () => {
    const { data } = parseQuery(`${BBOX}&types=Bench, table,bench,&attrs=NICEVIEW&sun= Shaded`);

    expect(data).toMatchObject({
      types: ['bench', 'table'],
      attributes: ['niceView'],
      sunExposure: 'shaded',
    });
  });

  test.each([
    ['bbox=1,2,3', 'bbox'],
    ['bbox=1,2,3,4,5', 'bbox'],
    ['bbox=1,,3,4', 'bbox'],
    ['bbox=1,4,3,2', 'bbox'],
    ['bbox=-181,2,3,4', 'bbox'],
    ['bbox=1,2,3,91', 'bbox'],
    ['lat=0x10&lng=0&radiusKm=1', 'lat'],
    ['lat=NaN&lng=0&radiusKm=1', 'lat'],
    ['lat=0&lng=1e999&radiusKm=1', 'lng'],
    ['lat=0&lng=0&radiusKm=0', 'radiusKm'],
    ['lat=0&lng=0&radiusKm=10.1', 'radiusKm'],
    [`${BBOX}&types=hammock`, 'types'],
    [`${BBOX}&sun=cloudy`, 'sun'],
    [`${BBOX}&attrs=quiet`, 'attrs'],
    [`${BBOX}&near=bench`, 'near'],
    [`${BBOX}&limit=0`, 'limit'],
    [`${BBOX}&limit=1.5`, 'limit'],
    [`${BBOX}&limit=301`, 'limit'],
  ])('%s is refused for its %s', (queryString, parameter) => {
    expect(parseQuery(queryString).error.issues[0].path[0]).toBe(parameter);
  });

  test.each([
    ['types=bench', 'either bbox, or lat, lng and radiusKm, is required'],
    [`${BBOX}&lat=1&lng=2`, 'lat, lng and radiusKm must be given together'],
    [`${BBOX}&type=bench`, '"type"'],
  ])('%s is refused with a message that names the cause', (queryString, expectedMessage) => {
    expect(parseQuery(queryString).error.issues[0].message).toContain(expectedMessage);
  });
});

test('a query survives the round trip through its query string', () => {
  const circleArbitrary = fc.record({
    center: coordinatesArbitrary,
    radiusM: fc.constantFrom(10, 1000, 2000, 5000, 10_000),
  });
  const areaArbitrary = fc.oneof(
    fc.record({ bounds: boundsArbitrary }),
    fc.record({ circle: circleArbitrary }),
    fc.record({ bounds: boundsArbitrary, circle: circleArbitrary }),
  );
  const filtersArbitrary = fc.record({
    types: fc.subarray([...SPOT_TYPES]),
    sunExposure: fc.constantFrom(...SUN_FILTERS),
    attributes: fc.subarray([...SPOT_ATTRIBUTES]),
    near: fc.subarray([...AMENITY_TYPES]),
    limit: fc.integer({ min: 1, max: 300 }),
  });

  fc.assert(
    fc.property(areaArbitrary, filtersArbitrary, (area, filters) => {
      const query = { ...area, ...filters };
      const queryString = new URLSearchParams(toSpotQueryParameters(query)).toString();

      expect(parseQuery(queryString).data).toEqual(query);
    }),
  );
});

describe('matchesSpotQuery', () => {
  const bench = {
    status: 'active',
    type: 'bench',
    lat: 3,
    lng: 2,
    sunExposure: 'shaded',
    calm: true,
    niceView: true,
    covered: false,
    near: ['toilet'],
  };

  test.each([
    [`${BBOX}&types=table,bench`, true],
    [`${BBOX}&types=table`, false],
    [`${BBOX}&attrs=calm,niceView`, true],
    [`${BBOX}&attrs=calm,covered`, false],
    [`${BBOX}&sun=shaded`, true],
    [`${BBOX}&sun=sunny`, false],
    [`${BBOX}&near=toilet`, true],
    [`${BBOX}&near=toilet,fountain`, false],
    [`${BBOX}&lat=3&lng=2&radiusKm=1`, true],
    [`${BBOX}&lat=3.1&lng=2&radiusKm=1`, false],
    ['bbox=5,6,7,8&lat=3&lng=2&radiusKm=1', false],
  ])('a shaded, calm bench with a view near a toilet matches %s: %s', (queryString, expected) => {
    expect(matchesSpotQuery(bench, parseQuery(queryString).data)).toBe(expected);
  });

  test('a hidden spot matches no query', () => {
    expect(matchesSpotQuery({ ...bench, status: 'hidden' }, parseQuery(BBOX).data)).toBe(false);
  });
});
