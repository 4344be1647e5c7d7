import { LIMITS, placeListSchema } from '@gingham/contract';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { placeKeys, places } from '../../../server/src/database/schema/places.ts';
import { startBackend } from '../../support/backend.ts';
import { runCli } from '../../support/server-process.ts';

const TOWN_COUNT = 199_568;

const backend = await startBackend();
let migrateResults;

// Loading takes about ten seconds, so this is the only test file that completes it.
beforeAll(async () => {
  const { orm } = backend.database;
  const [park] = await orm
    .insert(places)
    .values({ kind: 'park', name: 'Earlier Park', lat: 1, lng: 2 })
    .returning();
  await orm.insert(placeKeys).values({ key: 'earlierpark', placeId: park.id, weight: 1 });
  const runMigrate = () => runCli(['migrate'], backend.environment);
  migrateResults = await Promise.all([runMigrate(), runMigrate()]);
});
afterAll(() => backend.stop());

function requestPlaces(query: string) {
  return backend.request().get('/places').query({ q: query });
}

async function findPlaces(query: string) {
  return placeListSchema.parse((await requestPlaces(query).expect(200)).body);
}

describe('loading the gazetteer', () => {
  test('adds each town once when two migrate commands run concurrently', async () => {
    expect(migrateResults).toMatchObject([{ exitCode: 0 }, { exitCode: 0 }]);
    expect(await backend.database.orm.$count(places)).toBe(TOWN_COUNT + 1);
  });

  test('keeps a park that was imported before it', async () => {
    expect(await findPlaces('earlier park')).toMatchObject([{ name: 'Earlier Park' }]);
  });
});

describe('GET /places', () => {
  test('describes a town by position, region and country', async () => {
    expect((await findPlaces('Munich'))[0]).toEqual({
      name: 'Munich',
      kind: 'town',
      lat: 48.13743,
      lng: 11.57549,
      region: 'Bavaria',
      country: 'Germany',
    });
  });

  test.each([
    ['munchen', 'Munich'],
    ['MÜNCHEN', 'Munich'],
    ['Mu\u0308nchen', 'Munich'],
    ['muenchen', 'Munich'],
    ['lodz', 'Łódź'],
    ['giessen', 'Gießen'],
    ['aeroskobing', 'Ærøskøbing'],
    ['Sheﬃeld', 'Sheffield'],
    ['aix en provence', 'Aix-en-Provence'],
    ['los-angeles', 'Los Angeles'],
    ['  new   york ', 'New York City'],
    ['l’aquila', "L'Aquila"],
    ['laquila', "L'Aquila"],
    ['st etienne', 'Saint-Étienne'],
    ['Saint Albans', 'St Albans'],
    ['ft worth', 'Fort Worth'],
    ['bad st', 'Bad Staffelstein'],
    ['Москва', 'Moscow'],
    ['Αθήνα', 'Athens'],
    ['القاهرة', 'Cairo'],
    ['東京都', 'Tokyo'],
    ['ミュンヘン', 'Munich'],
    ['par', 'Paris'],
    ['los', 'Los Angeles'],
    ['nyc', 'New York City'],
    ['york', 'York'],
    ['bath', 'Bath'],
    ['wien', 'Vienna'],
    ['münch', 'Munich'],
    ['warsz', 'Warsaw'],
    ['colonia agrip', 'Köln'],
    ['München, Bayern', 'Munich'],
  ])('answers "%s" with %s first', async (query, expectedName) => {
    expect((await findPlaces(query))[0].name).toBe(expectedName);
  });

  test.each([
    ['Paris', 'Île-de-France'],
    ['Paris, France', 'Île-de-France'],
    ['paris frankreich', 'Île-de-France'],
    ['Paris, Texas', 'Texas'],
    ['paris texas', 'Texas'],
    ['paris tex', 'Texas'],
    ['Paris, TX, USA', 'Texas'],
    ['london canada', 'Ontario'],
    ['cambridge uk', 'England'],
    ['newcastle nsw', 'New South Wales'],
    ['st petersburg florida', 'Florida'],
  ])('answers "%s" with the namesake in %s first', async (query, expectedRegion) => {
    expect((await findPlaces(query))[0].region).toBe(expectedRegion);
  });

  test.each(['san fran', 'san francisco'])(
    'ranks places named "%s" above cities with such an alias',
    async (query) => {
      const names = (await findPlaces(query)).map(({ name }) => name);

      expect(names).toEqual(Array(LIMITS.placesPerQuery).fill(expect.stringMatching(/^San Fran/)));
    },
  );

  test('returns at most ten places, each once', async () => {
    const results = await findPlaces('san j');
    expect(results).toHaveLength(LIMITS.placesPerQuery);
    expect(new Set(results.map(({ lat, lng }) => `${lat},${lng}`)).size).toBe(results.length);
  });

  test.each(['%%%', '___', '\\\\\\', ',,,', '🌳🌳🌳', 'qqqxxxzzz'])(
    'finds nothing for "%s"',
    async (query) => {
      expect(await findPlaces(query)).toEqual([]);
    },
  );

  test.each(['pa', ' pa ', 'p'.repeat(101), 'par\u0000is'])(
    'refuses the query %j',
    async (query) => {
      expect((await requestPlaces(query).expect(400)).body.fields).toHaveProperty('q');
    },
  );

  test('never fails on arbitrary text', async () => {
    await fc.assert(
      fc.asyncProperty(fc.string({ unit: 'grapheme', minLength: 3 }), async (query) => {
        expect([200, 400]).toContain((await requestPlaces(query)).status);
      }),
      { numRuns: 50 },
    );
  });
});
