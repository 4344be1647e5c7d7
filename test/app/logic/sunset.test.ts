import fc from 'fast-check';

import { getMinutesUntilSunset } from '@/utils/sunset';

import { coordinatesArbitrary } from '../support/arbitraries';

const LONDON = { lat: 51.507, lng: -0.128 };
const SYDNEY = { lat: -33.869, lng: 151.209 };
const SAN_FRANCISCO = { lat: 37.775, lng: -122.419 };
const TROMSO = { lat: 69.649, lng: 18.955 };

test.each([
  ['London', LONDON, '2027-06-21T12:00Z', '2027-06-21T20:21Z'],
  ['London after sunset', LONDON, '2027-06-21T21:00Z', '2027-06-22T20:21Z'],
  ['Sydney, on the next UTC date', SYDNEY, '2027-06-20T22:00Z', '2027-06-21T06:54Z'],
  ['San Francisco, after UTC midnight', SAN_FRANCISCO, '2027-06-22T01:00Z', '2027-06-22T03:35Z'],
])('the next sunset is within two minutes in %s', (_name, position, now, expectedSunset) => {
  const expectedMinutes = (Date.parse(expectedSunset) - Date.parse(now)) / 60_000;
  const minutes = getMinutesUntilSunset(position, new Date(now));
  expect(Math.abs(minutes - expectedMinutes)).toBeLessThanOrEqual(2);
});

test.each([
  ['during polar day', TROMSO, '2027-06-21'],
  ['during polar night', TROMSO, '2027-12-21'],
  ['at the North Pole', { lat: 90, lng: 0 }, '2027-06-21'],
  ['at the South Pole', { lat: -90, lng: 0 }, '2027-06-21'],
])('there is no sunset %s', (_name, position, now) => {
  expect(getMinutesUntilSunset(position, new Date(now))).toBeNull();
});

test('below 60° of latitude, the next sunset is at most about a day away', () => {
  const positions = coordinatesArbitrary.filter(({ lat }) => Math.abs(lat) < 60);
  const dates = fc.date({ min: new Date('2027'), max: new Date('2030'), noInvalidDate: true });
  fc.assert(
    fc.property(positions, dates, (position, now) => {
      const minutes = getMinutesUntilSunset(position, now);
      expect(minutes).toBeGreaterThan(0);
      expect(minutes).toBeLessThanOrEqual(24 * 60 + 5);
    }),
    { numRuns: 1000 },
  );
});

test('the next sunset is found on the day when the clocks of the device go back', () => {
  // Shortly before solar midnight on the day before the change in the tests' time zone.
  const minutes = getMinutesUntilSunset(LONDON, new Date('2027-10-30T23:15Z'));
  expect(Math.round(minutes / 60)).toBe(17);
});
