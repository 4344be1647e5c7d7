import { beforeEach, describe, expect, test } from 'vitest';

import { places } from '../../../server/src/database/schema/places.ts';
import { createNode, getPosition, setUpImportFixture } from './import-fixture.ts';

const fixture = setUpImportFixture();

const PARK = { leisure: 'park', name: 'Englischer Garten' };

async function importPark(tags) {
  return (await fixture.importElements(createNode(1, tags))).parks;
}

async function findPlaces(query: string) {
  return (await fixture.backend.request().get('/places').query({ q: query }).expect(200)).body;
}

describe('an imported park', () => {
  beforeEach(async () => {
    await fixture.backend.database.orm.insert(places).values([
      // Closer in metres but, at this latitude, farther in degrees than the town below.
      { kind: 'town', name: 'Village', regionCode: 'DE.02', population: 900, lat: 48, lng: 11.012 },
      {
        kind: 'town',
        name: 'Salzburg',
        regionCode: 'AT.05',
        population: 150_000,
        lat: 48.01,
        lng: 11,
      },
    ]);
    await importPark(PARK);
  });

  test('is found, with the region and country of the nearest town', async () => {
    expect(await findPlaces('englischer g')).toEqual([
      {
        name: 'Englischer Garten',
        kind: 'park',
        ...getPosition(),
        region: 'Bavaria',
        country: 'Germany',
      },
    ]);
  });

  test('is found by a later word of its name', async () => {
    expect(await findPlaces('garten')).toMatchObject([{ name: 'Englischer Garten' }]);
  });

  test('is found by its name and the largest town nearby', async () => {
    expect(await findPlaces('englischer garten salzburg')).toMatchObject([
      { name: 'Englischer Garten' },
    ]);
  });

  test('is unchanged by a repeat', async () => {
    expect(await importPark(PARK)).toEqual({ unchanged: 1 });
  });

  test('is found only by its new name after a rename', async () => {
    expect(await importPark({ ...PARK, name: 'Hofgarten' })).toEqual({ updated: 1 });
    expect(await findPlaces('hofgarten')).toHaveLength(1);
    expect(await findPlaces('englischer')).toEqual([]);
  });

  test('is removed once its element is no longer a park', async () => {
    expect(await importPark({ landuse: 'construction' })).toEqual({ retired: 1 });
    expect(await findPlaces('englischer')).toEqual([]);
  });

  test('may have a name that folds to nothing', async () => {
    expect(await importPark({ ...PARK, name: '🌳' })).toEqual({ updated: 1 });
    expect(await findPlaces('🌲🌲🌲')).toEqual([]);
  });
});
