import { addDays } from 'date-fns';

import { createOwnedSpot, createUser } from '../support/factories.ts';
import { expect, test } from './support/fixtures.ts';
import { ANY_REQUEST } from './support/network-monitor.ts';
import { offsetFromDevice } from './support/positions.ts';

const BANNER = 'Offline: showing saved results';

async function openMapWithBench(app, user = undefined) {
  const result = await createOwnedSpot(app.backend, { name: 'Oak bench' });
  await app.open({ user });
  await app.getMarkers('Oak bench').waitFor();
  return result;
}

test('offline, the banner shows, cached pins stay and adding is blocked', async ({
  app,
  backend,
}) => {
  await openMapWithBench(app, await createUser(backend));

  await app.network.setOffline(true);
  await app.panMap(60);
  await expect(app.getText(BANNER)).toBeVisible();
  await app.pressButton('Add spot');

  await expect(app.getToast("You're offline")).toBeVisible();
  await expect(app.getMarkers('Oak bench')).toBeVisible();
});

for (const buttonName of ['Add to favourites', 'Report', 'Still here']) {
  test(`offline, "${buttonName}" is refused and not queued`, async ({ app, backend }) => {
    await app.openSpot((await createOwnedSpot(backend)).spot, await createUser(backend));
    await app.network.setOffline(true);
    await app.getText(BANNER).waitFor();

    await app.pressButton(buttonName);
    await expect(app.getToast("You're offline")).toBeVisible();
    await app.network.setOffline(false);

    await expect(app.getText(BANNER)).toBeHidden();
    expect(
      app.network.listRequests(ANY_REQUEST).filter((request) => request.method() !== 'GET'),
    ).toEqual([]);
  });
}

test('reconnecting loads what was added in the meantime', async ({ app, backend }) => {
  await openMapWithBench(app);
  await app.network.setOffline(true);
  await app.getText(BANNER).waitFor();
  await createOwnedSpot(backend, { name: 'New bench', ...offsetFromDevice({ northM: 200 }) });

  await app.network.setOffline(false);

  await expect(app.getMarkers('New bench')).toBeVisible();
});

test('a cold start offline stays signed in, with Favourites and My spots', async ({
  app,
  backend,
}) => {
  const { owner } = await createOwnedSpot(backend, { name: 'Own bench', lat: 1, lng: 1 });
  const { spot } = await createOwnedSpot(backend, { name: 'Saved bench', lat: 2, lng: 2 });
  await backend.request(owner).put(`/favourites/${spot.id}`).expect(204);
  await app.open({ user: owner });
  await app.waitUntilStored('Own bench');

  await app.restartOffline('Saved bench');

  await app.openTab('My spots');
  await expect(app.getSpotRow('Own bench')).toBeVisible();
  await app.openTab('Favourites');
  await app.getSpotRow('Saved bench').click();
  await app.expectSpotDetail('Saved bench');
});

test('a cold start offline without a position opens on the newest cached spot', async ({
  app,
  backend,
  context,
}) => {
  await context.clearPermissions();
  const { spot } = await createOwnedSpot(backend, { name: 'Munich bench', lat: 48.1, lng: 11.5 });
  await app.openSpot(spot);

  await app.restartOffline('Munich bench');

  await expect(app.getMarkers('Munich bench')).toBeInViewport();
});

test('a cached spot shows on day 6', async ({ app, page }) => {
  await openMapWithBench(app);
  await app.restartOffline('Oak bench');

  await page.clock.install({ time: addDays(new Date(), 6) });
  await app.open();

  await expect(app.getMarkers('Oak bench')).toBeVisible();
});

test('a cached spot is gone on day 8', async ({ app, page }) => {
  await openMapWithBench(app);
  await app.restartOffline('Oak bench');

  await page.clock.install({ time: addDays(new Date(), 8) });
  await app.open();

  await expect(app.getText('Nothing saved here')).toBeVisible();
  expect(JSON.stringify(await app.readDeviceStorage())).not.toContain('Oak bench');
});

test('a favourite whose cached copy has expired is not called unavailable', async ({
  app,
  backend,
  page,
}) => {
  const { owner, spot } = await createOwnedSpot(backend, { name: 'Oak bench' });
  await backend.request(owner).put(`/favourites/${spot.id}`).expect(204);
  await app.open({ user: owner });
  await app.restartOffline('isRemoved');
  await page.clock.install({ time: addDays(new Date(), 8) });
  await app.open();

  await app.openTab('Favourites');

  await expect(app.getText('Not loaded yet')).toBeVisible();
});

test('a complete response evicts a cached spot that was deleted', async ({ app, backend }) => {
  const { owner, spot } = await openMapWithBench(app);
  await app.waitUntilStored('Oak bench');
  await backend.request(owner).delete(`/spots/${spot.id}`).expect(204);

  await app.panMap(30);

  await expect(app.getMarkers()).toHaveCount(0);
  await expect
    .poll(async () => JSON.stringify(await app.readDeviceStorage()))
    .not.toContain('Oak bench');
});

for (const corruptValue of ['{"spot":', '{"spot":{"id":7},"favourites":"x"}']) {
  test(`stored values corrupted to ${corruptValue} are a miss, and the user stays signed in`, async ({
    app,
    backend,
  }) => {
    await openMapWithBench(app, await createUser(backend));
    await app.waitUntilStored('Oak bench');
    const appKeys = Object.keys(await app.readDeviceStorage()).filter((key) =>
      key.startsWith('gingham.'),
    );
    await app.writeDeviceStorage(Object.fromEntries(appKeys.map((key) => [key, corruptValue])));

    await app.open();

    await expect(app.getMarkers('Oak bench')).toBeVisible();
    await app.openTab('Profile');
    await expect(app.getButton('Sign out')).toBeVisible();
  });
}

test.describe('when the server is down while the device is online', () => {
  test.beforeEach(async ({ app, backend }) => {
    await openMapWithBench(app, await createUser(backend));
    await app.waitUntilStored('Oak bench');
    await app.network.failRequests(ANY_REQUEST);
    await app.open();
    await app.getToast("We couldn't reach Gingham.").waitFor();
  });

  test('cached pins show and the user stays signed in', async ({ app }) => {
    await expect(app.getMarkers('Oak bench')).toBeVisible();
    await app.openTab('Profile');
    await expect(app.getButton('Sign out')).toBeVisible();
  });

  test('Retry loads the map once the server is back', async ({ app, backend }) => {
    await app.panMap(340);
    await app.getText("Couldn't load spots").waitFor();
    await createOwnedSpot(backend, { name: 'New bench', ...offsetFromDevice({ eastM: -640 }) });
    await app.network.removeFaults();

    await app.pressButton('Retry');

    await expect(app.getMarkers('New bench')).toBeVisible();
  });
});
