import { randomUUID } from 'node:crypto';

import type { Spot } from '@gingham/contract';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';

import { favourites } from '../../../server/src/database/schema/favourites.ts';
import {
  deleteSpot,
  expectApiError,
  getSpot,
  listItems,
  reviewSpot,
} from '../../support/api-calls.ts';
import { startBackend } from '../../support/backend.ts';
import {
  createModerator,
  createOwnedSpot,
  createUser,
  insertSpots,
  type TestUser,
} from '../../support/factories.ts';

const backend = await startBackend();
afterAll(() => backend.stop());

const moderator = await createModerator(backend);

let user: TestUser;
let owner: TestUser;
let spot: Spot;
beforeEach(async () => {
  user = await createUser(backend);
  ({ owner, spot } = await createOwnedSpot(backend));
});

function addFavourite(actor = user, spotId = spot.id) {
  return backend.request(actor).put(`/favourites/${spotId}`);
}

function removeFavourite() {
  return backend.request(user).delete(`/favourites/${spot.id}`);
}

function listFavourites(actor = user) {
  return listItems(backend, actor, '/favourites');
}

async function insertOldFavourites(favouriteCount: number) {
  const spots = await insertSpots(backend, owner, favouriteCount);
  const rows = spots.map(({ id }) => ({ userId: user.id, spotId: id, createdAt: new Date(0) }));
  await backend.database.orm.insert(favourites).values(rows);
  return spots;
}

describe('adding', () => {
  test('lists the spot in its usual shape', async () => {
    await addFavourite().expect(204);

    expect(await listFavourites()).toEqual([
      { spotId: spot.id, createdAt: expect.any(String), spot: await getSpot(backend, user, spot) },
    ]);
  });

  test('a second time changes nothing', async () => {
    await addFavourite().expect(204);
    const initialFavourites = await listFavourites();

    await addFavourite().expect(204);

    expect(await listFavourites()).toEqual(initialFavourites);
  });

  test('puts the spot first in the list', async () => {
    const [oldSpot] = await insertOldFavourites(1);

    await addFavourite().expect(204);

    expect(await listFavourites()).toMatchObject([{ spotId: spot.id }, { spotId: oldSpot.id }]);
  });

  test('an unknown spot gets 404', async () => {
    expectApiError(await addFavourite(user, randomUUID()), 404, 'not_found');
  });
});

describe('removing', () => {
  test('one favourite is idempotent and keeps the rest', async () => {
    const [oldSpot] = await insertOldFavourites(1);
    await addFavourite().expect(204);

    await removeFavourite().expect(204);
    await removeFavourite().expect(204);

    expect(await listFavourites()).toMatchObject([{ spotId: oldSpot.id }]);
  });

  test('all favourites empties the list', async () => {
    await insertOldFavourites(3);

    await backend.request(user).delete('/favourites').expect(204);

    expect(await listFavourites()).toEqual([]);
  });

  test('leaves other users’ favourites', async () => {
    await addFavourite(owner).expect(204);

    await removeFavourite().expect(204);
    await backend.request(user).delete('/favourites').expect(204);

    expect(await listFavourites(owner)).toHaveLength(1);
  });
});

describe('a favourite spot', () => {
  beforeEach(async () => {
    await addFavourite().expect(204);
  });

  describe.each([
    ['hidden', () => reviewSpot(backend, moderator, spot, 'hide')],
    ['deleted', () => deleteSpot(backend, owner, spot)],
  ])('that is %s', (_status, removeSpot) => {
    test('stays in the list without content', async () => {
      await removeSpot();

      expect(await listFavourites()).toMatchObject([{ spotId: spot.id, spot: null }]);
    });

    test('can be removed from the list', async () => {
      await removeSpot();

      await removeFavourite().expect(204);

      expect(await listFavourites()).toEqual([]);
    });
  });

  test('that is restored has its content again', async () => {
    await reviewSpot(backend, moderator, spot, 'hide');

    await reviewSpot(backend, moderator, spot, 'restore');

    expect(await listFavourites()).toMatchObject([{ spot: { id: spot.id } }]);
  });

  test('that is hidden keeps its content for its owner', async () => {
    await addFavourite(owner).expect(204);

    await reviewSpot(backend, moderator, spot, 'hide');

    expect(await listFavourites(owner)).toMatchObject([{ spot: { status: 'hidden' } }]);
  });
});

describe('at 2,000 favourites', () => {
  test('another is refused and not stored', async () => {
    await insertOldFavourites(2000);

    expectApiError(await addFavourite(), 409, 'favourite_limit_reached');
    expect(await listFavourites()).toHaveLength(2000);
  });

  test('repeating the last one still succeeds', async () => {
    await insertOldFavourites(1999);
    await addFavourite().expect(204);

    await addFavourite().expect(204);
  });
});
