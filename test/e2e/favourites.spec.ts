import { createOwnedSpot, createUser } from '../support/factories.ts';
import { expect, test } from './support/fixtures.ts';
import { offsetFromDevice } from './support/positions.ts';

const FAVOURITE_WRITE = { path: /^\/favourites\/./ };

test('a visitor who taps the heart signs in, and the spot is then a favourite', async ({
  app,
  backend,
}) => {
  const user = await createUser(backend);
  const { spot } = await createOwnedSpot(backend);
  await app.openSpot(spot);

  await app.pressButton('Add to favourites');
  await expect(app.getText('Sign in to save this spot')).toBeVisible();
  await app.signInWithCode(user.email);

  await expect(app.getButton('Remove from favourites')).toBeVisible();
  await expect.poll(() => app.fetchFavouriteIds(user)).toEqual([spot.id]);
});

test('fast taps show at once and settle on the last one', async ({ app, backend }) => {
  const { owner, spot } = await createOwnedSpot(backend);
  await app.openSpot(spot, owner);
  const releaseRequests = await app.network.holdRequests(FAVOURITE_WRITE);

  await app.pressButton('Add to favourites');
  await app.pressButton('Remove from favourites');
  await app.pressButton('Add to favourites');
  releaseRequests();

  const listMethods = () =>
    app.network.listRequests(FAVOURITE_WRITE).map((request) => request.method());
  await expect.poll(listMethods).toEqual(['PUT', 'DELETE', 'PUT']);
  await expect.poll(() => app.fetchFavouriteIds(owner)).toEqual([spot.id]);
  await expect(app.getButton('Remove from favourites')).toBeVisible();
});

test('the heart reverts when the server fails', async ({ app, backend }) => {
  const { owner, spot } = await createOwnedSpot(backend);
  await app.openSpot(spot, owner);
  await app.network.respondWithError(FAVOURITE_WRITE, 500, 'internal_error');

  await app.pressButton('Add to favourites');

  await expect(app.getToast('Something went wrong')).toBeVisible();
  await expect(app.getButton('Add to favourites')).toBeVisible();
});

test.describe('the Favourites tab', () => {
  let user, nearby, distant;

  test.beforeEach(async ({ app, backend }) => {
    user = await createUser(backend);
    nearby = await createOwnedSpot(backend, {
      name: 'Near bench',
      ...offsetFromDevice({ northM: 50 }),
    });
    distant = await createOwnedSpot(backend, {
      name: 'Far bench',
      ...offsetFromDevice({ northM: 5000 }),
    });
    for (const { spot } of [nearby, distant])
      await backend.request(user).put(`/favourites/${spot.id}`).expect(204);
    await app.open({ user });
    await app.openTab('Favourites');
    await app.getSpotRow('Far bench').waitFor();
  });

  test('lists the latest favourite first', async ({ app }) => {
    await expect.poll(() => app.listRowTitles('\\w+ bench')).toEqual(['Far bench', 'Near bench']);
  });

  test('sorts by distance', async ({ app }) => {
    await app.getByRole('radio', 'Distance').click();

    await expect.poll(() => app.listRowTitles('\\w+ bench')).toEqual(['Near bench', 'Far bench']);
  });

  test('removes a favourite on a swipe', async ({ app }) => {
    await app.swipeLeft(app.getSpotRow('Far bench'));

    await expect.poll(() => app.fetchFavouriteIds(user)).toEqual([nearby.spot.id]);
    await expect.poll(() => app.listRowTitles('\\w+ bench')).toEqual(['Near bench']);
  });

  test('undoes a removal', async ({ app }) => {
    await app.pressButton('Remove from favourites: Far bench');

    await app.pressButton('Undo');

    await expect(app.getSpotRow('Far bench')).toBeVisible();
    expect(await app.fetchFavouriteIds(user)).toHaveLength(2);
  });

  test('clears all after a confirmation', async ({ app }) => {
    await app.pressButton('Clear all');
    await app.pressDialogButton('Clear all');

    await expect(app.getText('No favourites yet. Tap the heart on a spot.')).toBeVisible();
    expect(await app.fetchFavouriteIds(user)).toEqual([]);
  });

  test('shows a deleted spot as a removable "No longer available" row', async ({
    app,
    backend,
  }) => {
    await backend.request(distant.owner).delete(`/spots/${distant.spot.id}`).expect(204);
    await app.openTab('Profile');
    await app.openTab('Favourites');

    await app.pressButton('Remove from favourites: No longer available');

    await expect.poll(() => app.fetchFavouriteIds(user)).toEqual([nearby.spot.id]);
  });

  test('exports the favourites as GPX', async ({ app }) => {
    const gpx = await app.readSharedFile('Export as GPX');

    expect(gpx.match(/(?<=<name>).*(?=<\/name>)/g)).toEqual(['Far bench', 'Near bench']);
  });
});
