import fc from 'fast-check';

import { formatCoordinates, parseCoordinates } from '@/utils/coordinates-text';

import { coordinatesArbitrary } from '../support/arbitraries';

test.each([
  '48.137, -11.575',
  '48.137,-11.575',
  '48.137 -11.575',
  '48.137 ,-11.575',
  '48.137 , -11.575',
  '  +48.137,\u00A0-11.575\n',
  '48,137 -11,575',
  '48,137, -11,575',
  '48,137;-11,575',
  '(48.137, -11.575)',
  '48.137°, −11.575°',
])('%j is read as coordinates', (text) => {
  expect(parseCoordinates(text)).toEqual({ lat: 48.137, lng: -11.575 });
});

test.each([
  '',
  '48.137',
  '48.137,',
  '48,137,11,575',
  '48.137° S, 11.575° W',
  '90.1, 0',
  '0, -180.1',
  '1e1, 0x10',
  'Munich',
])('%j is rejected', (text) => {
  expect(parseCoordinates(text)).toBeNull();
});

test('formatted coordinates parse to the same position', () => {
  fc.assert(
    fc.property(coordinatesArbitrary, (coordinates) => {
      expect(parseCoordinates(formatCoordinates(coordinates))).toEqual(coordinates);
    }),
  );
});
