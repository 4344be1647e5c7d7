// Counts of requests, markers and writes. Timings belong in the benchmarks.
import {
  createOwnedSpot,
  createPhoto,
  createUser,
  DEFAULT_POSITION,
  insertSpots,
} from '../support/factories.ts';
import { expect, test } from './support/fixtures.ts';
import { ANY_REQUEST, MAP_REQUEST } from './support/network-monitor.ts';
import { offsetFromDevice } from './support/positions.ts';

const DEBOUNCE_MS = 400;

async function openSettledMap(app) {
  await app.open();
  await app.expectMapCenter(DEFAULT_POSITION);
  await app.getMarkers().first().waitFor({ state: 'attached' });
}

test('several pans in a row make one request, 400 ms after the last', async ({
  app,
  backend,
  page,
}) => {
  await createOwnedSpot(backend);
  await page.clock.install();
  await openSettledMap(app);
  await page.clock.pauseAt(Date.now() + 60_000);
  const initialCount = app.network.listRequests(MAP_REQUEST).length;
  const countNewRequests = () => app.network.listRequests(MAP_REQUEST).length - initialCount;

  for (const deltaX of [30, 30, 30]) {
    await app.panMap(deltaX);
    await page.clock.runFor(DEBOUNCE_MS - 50);
  }
  expect(countNewRequests()).toBe(0);
  const response = page.waitForResponse(/bbox/);
  await page.clock.resume();
  await response;

  expect(countNewRequests()).toBe(1);
});

test('a new pan aborts the request for the previous view', async ({ app, backend, page }) => {
  await createOwnedSpot(backend);
  await openSettledMap(app);
  await app.network.holdRequests(MAP_REQUEST);
  const staleRequest = page.waitForRequest(/bbox/);
  await app.panMap(30);
  await staleRequest;

  await app.panMap(30);

  await expect.poll(async () => (await staleRequest).failure()?.errorText).toBe('net::ERR_ABORTED');
});

test('a pin stays mounted through a pan and its response', async ({ app, backend }) => {
  await createOwnedSpot(backend, { name: 'Oak bench' });
  await openSettledMap(app);
  const marker = await app.getMarkers('Oak bench').elementHandle();
  await createOwnedSpot(backend, { name: 'New bench', ...offsetFromDevice({ northM: 200 }) });

  await app.panMap(30);
  await app.getMarkers('New bench').waitFor();

  expect(await marker.evaluate((element) => element.isConnected)).toBe(true);
});

test('300 evenly spread spots mount at most 80 markers', async ({ app, backend }) => {
  const { id: ownerId } = await createUser(backend);
  await backend.database.pool.query(
    `INSERT INTO spots (owner_id, type, lat, lng)
     SELECT $1, 'bench', $2::float8 + (y - 10.5) * 0.00055, $3::float8 + (x - 8) * 0.00055
     FROM generate_series(1, 15) x, generate_series(1, 20) y`,
    [ownerId, DEFAULT_POSITION.lat, DEFAULT_POSITION.lng],
  );

  await openSettledMap(app);

  await expect(app.getButton('300 spots here')).toBeVisible();
  expect(await app.getMarkers().count()).toBeLessThanOrEqual(80);
});

test('a detail opens without waiting for any request', async ({ app, backend }) => {
  await createOwnedSpot(backend, { name: 'Oak bench' });
  await openSettledMap(app);
  await app.network.holdRequests(ANY_REQUEST);

  await app.getMarkers('Oak bench').click();
  await app.getSpotRow('Oak bench').click();

  await app.expectSpotDetail('Oak bench');
});

test('cached pins show before the first response', async ({ app, backend }) => {
  await createOwnedSpot(backend, { name: 'Oak bench' });
  await app.open();
  await app.waitUntilStored('Oak bench');
  await app.network.holdRequests(ANY_REQUEST);

  await app.open();

  await expect(app.getMarkers('Oak bench')).toBeVisible();
});

test('a pan stores only the spot that is new', async ({ app, backend, page }) => {
  await insertSpots(backend, await createUser(backend), 100, { name: 'Old bench' });
  await openSettledMap(app);
  await app.waitUntilStored('Old bench');
  await page.evaluate(() => {
    const { setItem } = Storage.prototype;
    window.writtenKeys = [];
    Storage.prototype.setItem = function recordWrite(key, value) {
      window.writtenKeys.push(key);
      setItem.call(this, key, value);
    };
  });
  const { spot } = await createOwnedSpot(backend, { name: 'New bench' });

  await app.panMap(30);
  await app.waitUntilStored('New bench');

  expect(await page.evaluate(() => window.writtenKeys)).toEqual([`gingham.v1.spot.${spot.id}`]);
});

test('a list of 300 spots mounts only the rows near the screen', async ({ app, backend }) => {
  await insertSpots(backend, await createUser(backend), 300, { name: 'Old bench' });
  await app.open();

  await app.pressButton('300 spots here');

  await expect(app.getSpotRow('Old bench').nth(3)).toBeAttached();
  expect(await app.getSpotRow('Old bench').count()).toBeLessThanOrEqual(25);
});

test('a list loads thumbnails only', async ({ app, backend, page }) => {
  const { owner, spot } = await createOwnedSpot(backend);
  await createPhoto(backend, owner, spot);
  await app.open();
  const photoResponse = page.waitForResponse(/photos/);

  await app.pressButton('1 spot here');
  await photoResponse;

  const photoRequests = app.network.listRequests({ path: /^\/photos/ });
  expect(photoRequests.map((request) => new URL(request.url()).search)).toEqual(['?size=thumb']);
});
