import { formatDate, formatDaysAgo, formatDelay } from '@/utils/dates';
import { formatDistance } from '@/utils/distance';

describe('distances', () => {
  test.each([
    [0, 'metric', 'en', '0 m'],
    [999.4, 'metric', 'en', '999 m'],
    [999.5, 'metric', 'en', '1.0 km'],
    [1260, 'metric', 'de', '1,3 km'],
    [1260, 'metric', 'fr', '1,3 km'],
    [9_120_000, 'metric', 'de', '9.120,0 km'],
    [100, 'imperial', 'en', '328 ft'],
    [305, 'imperial', 'en', '0.2 mi'],
  ])('%d m in %s units and language %s is %s', (distanceM, unitSystem, language, expected) => {
    expect(formatDistance(distanceM, { unitSystem, language })).toBe(
      expected.replace(' ', '\u00A0'),
    );
  });
});

describe('dates', () => {
  test.each([
    ['en', '8 Jan 2027'],
    ['de', '8. Jan. 2027'],
    ['fr', '8 janv. 2027'],
  ])("a date in %s is %s, in the device's time zone", (language, expected) => {
    expect(formatDate('2027-01-07T23:30:00.000Z', language)).toBe(expected);
  });

  test.each([
    ['en', '3 days ago'],
    ['de', 'vor 3 Tagen'],
    ['fr', 'il y a 3 jours'],
  ])('a past date in %s is %s', (language, expected) => {
    expect(formatDaysAgo('2027-01-05', new Date('2027-01-08T23:30Z'), language)).toBe(expected);
  });

  test.each(['2027-01-08', '2027-01-09'])('%s is not in the past on 2027-01-08', (utcDate) => {
    expect(formatDaysAgo(utcDate, new Date('2027-01-08T12:00Z'), 'en')).toBeNull();
  });

  test.each([
    ['2027-03-28', '2027-03-29T12:00Z'],
    ['2027-10-31', '2027-11-01T12:00Z'],
  ])('%s, when the clocks change, is one day before the next', (utcDate, now) => {
    expect(formatDaysAgo(utcDate, new Date(now), 'en')).toBe('1 day ago');
  });

  test.each([
    ['en', 'in 2 minutes'],
    ['de', 'in 2 Minuten'],
    ['fr', 'dans 2 minutes'],
  ])('a delay of 61 seconds in %s rounds up to %s', (language, expected) => {
    expect(formatDelay(61, language)).toBe(expected);
  });
});

describe('plurals, with only the Intl features that Hermes has', () => {
  const hermesIntlNames = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'];

  beforeAll(() => {
    for (const name of Object.getOwnPropertyNames(Intl)) {
      if (!hermesIntlNames.includes(name)) delete Intl[name];
    }
  });

  test.each([
    ['en', 0, 'other'],
    ['en', 1, 'one'],
    ['de', 0, 'other'],
    ['de', 1, 'one'],
    ['fr', 0, 'one'],
    ['fr', 2, 'other'],
  ])('%s uses for %i the form "%s"', (lng, count, expectedForm) => {
    const { i18n } = jest.requireActual('@/i18n/i18n');
    expect(i18n.t('map.spotCount', { lng, count, returnDetails: true })).toMatchObject({
      usedLng: lng,
      exactUsedKey: `map.spotCount_${expectedForm}`,
    });
  });
});
