import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { reviewSpot } from '../../support/api-calls.ts';
import { createModerator, createReports, createSpot, createUser } from '../../support/factories.ts';
import { encodePbf } from '../../support/osm-files.ts';
import {
  BENCH,
  createNode,
  FOUNTAIN,
  getPosition,
  setUpImportFixture,
  TOILET,
  UNDRINKABLE_FOUNTAIN,
} from './import-fixture.ts';

const fixture = setUpImportFixture();
const { importContent, importElements, listImportedSpots } = fixture;

async function importFountain() {
  await importElements(createNode(1, FOUNTAIN));
  return (await listImportedSpots())[0];
}

async function addFavourite(spot) {
  const client = fixture.backend.request(await createUser(fixture.backend));
  await client.put(`/favourites/${spot.id}`).expect(204);
  return async () => (await client.get('/favourites').expect(200)).body.items;
}

async function hideAsModerator(spot) {
  await reviewSpot(fixture.backend, await createModerator(fixture.backend), spot, 'hide');
}

async function addCommunitySpot(type, northM: number) {
  const owner = await createUser(fixture.backend);
  return createSpot(fixture.backend, owner, { type, ...getPosition(northM) });
}

describe('a later import', () => {
  test('changes no column when the file is the same', async () => {
    const elements = [createNode(1, { ...BENCH, name: 'x'.repeat(200) }), createNode(2, TOILET)];
    await importElements(...elements);
    const rowsBefore = await listImportedSpots();

    expect((await importElements(...elements)).spots).toEqual({ unchanged: 2 });
    expect(await listImportedSpots()).toEqual(rowsBefore);
  });

  test('updates a spot in place, so that it stays a favourite', async () => {
    const spot = await importFountain();
    const listFavourites = await addFavourite(spot);

    const { spots } = await importElements(
      createNode(1, { ...TOILET, fee: 'no' }, getPosition(30)),
    );

    expect(spots).toEqual({ updated: 1 });
    expect(await listFavourites()).toMatchObject([
      { spot: { id: spot.id, type: 'toilet', fee: false, ...getPosition(30) } },
    ]);
  });

  test('leaves a spot alone when its element is absent from the file', async () => {
    const spot = await importFountain();
    await importElements(createNode(2, BENCH, getPosition(5000)));
    expect(await listImportedSpots()).toContainEqual(spot);
  });

  test('leaves a spot alone when the file lacks the nodes of its way', async () => {
    const way = { type: 'way' as const, id: 1, tags: TOILET, refs: [1] };
    await importElements(createNode(1, {}), way);
    await importElements(way);
    expect(await listImportedSpots()).toMatchObject([{ status: 'active', ...getPosition() }]);
  });

  test.each([
    ['is undrinkable', UNDRINKABLE_FOUNTAIN],
    ['is private', { ...FOUNTAIN, access: 'private' }],
    ['is disused', { 'disused:amenity': 'drinking_water' }],
    ['has no tags', {}],
  ])('retires a spot whose element now %s', async (_change, tags) => {
    await importFountain();
    expect((await importElements(createNode(1, tags))).spots).toEqual({ retired: 1 });
    expect(await listImportedSpots()).toMatchObject([{ status: 'deleted' }]);
  });

  test('retires a spot only once', async () => {
    await importFountain();
    await importElements(createNode(1, UNDRINKABLE_FOUNTAIN));
    const { spots } = await importElements(createNode(1, UNDRINKABLE_FOUNTAIN));
    expect(spots).toEqual({ notDrinkable: 1 });
  });

  test('revives a retired spot that qualifies again, with its favourites', async () => {
    const spot = await importFountain();
    const listFavourites = await addFavourite(spot);
    await importElements(createNode(1, UNDRINKABLE_FOUNTAIN));

    await importFountain();

    expect(await listFavourites()).toMatchObject([
      { spot: { id: spot.id, status: 'active', ...getPosition() } },
    ]);
  });
});

describe.each([
  ['moderator', hideAsModerator],
  ['reports', (spot) => createReports(fixture.backend, spot, 3)],
])('a spot with the hidden reason %s', (hiddenReason, hideSpot) => {
  test('stays hidden when it is updated', async () => {
    await hideSpot(await importFountain());
    await importElements(createNode(1, { ...FOUNTAIN, name: 'New' }));
    expect(await listImportedSpots()).toMatchObject([
      { name: 'New', status: 'hidden', hiddenReason },
    ]);
  });

  test('is hidden again after it is retired and revived', async () => {
    await hideSpot(await importFountain());
    await importElements(createNode(1, UNDRINKABLE_FOUNTAIN));
    expect(await importFountain()).toMatchObject({ status: 'hidden', hiddenReason });
  });
});

describe('duplicates', () => {
  test('imports two elements at the same position', async () => {
    const { spots } = await importElements(createNode(1, BENCH), createNode(2, BENCH));
    expect(spots).toEqual({ added: 2 });
  });

  test.each([
    [9.9, 'bench', { nearCommunitySpot: 1 }],
    [10.1, 'bench', { added: 1 }],
    [1, 'table', { added: 1 }],
  ])('counts a bench %d m from a community %s as %o', async (distanceM, type, expectedCounts) => {
    await addCommunitySpot(type, distanceM);
    expect((await importElements(createNode(1, BENCH))).spots).toEqual(expectedCounts);
  });

  test('keeps an imported spot when a community spot is added beside it later', async () => {
    await importFountain();
    await addCommunitySpot('fountain', 1);
    expect((await importElements(createNode(1, FOUNTAIN))).spots).toEqual({ unchanged: 1 });
  });
});

describe('a dry run', () => {
  test('reports the counts of the real import, and writes nothing', async () => {
    await importElements(createNode(1, FOUNTAIN), createNode(2, BENCH));
    const rowsBefore = await listImportedSpots();
    const content = encodePbf([
      createNode(1, UNDRINKABLE_FOUNTAIN),
      createNode(2, TOILET),
      createNode(3, BENCH),
      createNode(4, { leisure: 'park', name: 'Green' }),
    ]);
    const expectedCounts = { spots: { retired: 1, updated: 1, added: 1 }, parks: { added: 1 } };

    expect(await importContent(content, { isDryRun: true })).toMatchObject(expectedCounts);
    expect(await listImportedSpots()).toEqual(rowsBefore);
    expect(await importContent(content)).toMatchObject(expectedCounts);
  });
});

describe('near bits', () => {
  test('match brute force after any sequence of imports', async () => {
    await addCommunitySpot('table', 300);
    await addCommunitySpot('toilet', 900);
    await hideAsModerator(await importFountain());
    const node = fc
      .tuple(
        fc.integer({ min: 1, max: 12 }),
        fc.constantFrom(BENCH, TOILET, FOUNTAIN, UNDRINKABLE_FOUNTAIN, { amenity: 'waste_basket' }),
        fc.noBias(fc.integer({ min: 0, max: 1200 })),
      )
      .map(([id, tags, northM]) => createNode(id, tags, getPosition(northM)));

    // The database is not reset between runs, so each run updates what the earlier ones left.
    await fc.assert(
      fc.asyncProperty(fc.array(node, { minLength: 6 }), async (nodes) => {
        await importElements(...nodes);
        expect(await fixture.listSpotsWithWrongNearBits()).toEqual([]);
      }),
      { numRuns: 20, endOnFailure: true },
    );
  });
});
