import { XMLParser } from 'fast-xml-parser';

import { createOwnedSpot, createPhoto, createUser, insertSpots } from '../support/factories.ts';
import { API_URL } from './support/addresses.ts';
import { expect, test } from './support/fixtures.ts';
import { offsetFromDevice } from './support/positions.ts';

test("Directions opens walking directions to the spot's coordinates", async ({ app, backend }) => {
  const { spot } = await createOwnedSpot(backend, { lat: 37.77, lng: -122.45 });
  await app.openSpot(spot);

  await app.pressButton('Directions');

  expect(await app.listOpenedUrls()).toEqual([
    'https://www.google.com/maps/dir/?api=1&destination=37.770000%2C-122.450000&travelmode=walking',
  ]);
});

test('the detail shows the description, distance, author and date', async ({ app, backend }) => {
  const author = await createUser(backend, { displayName: 'Meadow walker' });
  const [spot] = await insertSpots(backend, author, 1, {
    description: 'In shade from noon',
    createdAt: new Date('2026-05-12T12:00:00Z'),
    ...offsetFromDevice({ northM: 1240 }),
  });

  await app.openSpot(spot);

  for (const text of ['In shade from noon', '1.2 km away', 'Meadow walker', 'Added 12 May 2026']) {
    await expect(app.getText(text)).toBeVisible();
  }
});

test('the distance is hidden while the position is unknown', async ({ app, backend, context }) => {
  await context.clearPermissions();

  await app.openSpot((await createOwnedSpot(backend)).spot);

  await expect(app.getText(/ away$/)).toBeHidden();
});

test('the full-screen viewer pages through the photos without a swipe', async ({
  app,
  backend,
}) => {
  const { owner, spot } = await createOwnedSpot(backend);
  await createPhoto(backend, owner, spot);
  await createPhoto(backend, owner, spot);
  await app.openSpot(spot);

  await app.getByRole('img', 'Photo 1 of 2').click();
  await app.pressButton('Next photo');

  await expect(app.getByRole('img', 'Photo 2 of 2')).toBeInViewport({ ratio: 0.9 });
});

test('a link opens its spot from a cold start, with a way back to the map', async ({
  app,
  backend,
}) => {
  const { spot } = await createOwnedSpot(backend, { name: 'Oak bench' });

  await app.open({ path: `/s/${spot.id.toUpperCase()}` });
  await app.expectSpotDetail('Oak bench');
  await app.pressButton('Back');

  await expect(app.getMarkers('Oak bench')).toBeInViewport();
});

test('a malformed link says that the spot is not available', async ({ app }) => {
  app.network.allowFailedRequests();

  await app.open({ path: '/s/not-an-id' });

  await expect(app.getText('No longer available')).toBeVisible();
});

test("sharing a link shares the spot's title and page", async ({ app, backend, page }) => {
  const { spot } = await createOwnedSpot(backend, { name: 'Oak bench' });
  await app.openSpot(spot);

  await app.pressButton('Share');
  await app.pressButton('Share a link');

  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe(`Oak bench\n${API_URL}/s/${spot.id}`);
});

test('markup in a name stays text on the screen and in the GPX file', async ({ app, backend }) => {
  const name = '</title><script>';
  await app.openSpot((await createOwnedSpot(backend, { name })).spot);
  await app.expectSpotDetail(name);

  await app.pressButton('Share');
  const gpx = await app.readSharedFile('Share a GPX file');

  expect(new XMLParser().parse(gpx).gpx.wpt.name).toBe(name);
});

test('exporting My spots includes pages that the list has not loaded', async ({ app, backend }) => {
  const user = await createUser(backend);
  await insertSpots(backend, user, 120, { lat: 0, lng: 0 });
  await app.open({ user });
  await app.openTab('My spots');

  const gpx = await app.readSharedFile('Export as GPX');

  expect(new XMLParser().parse(gpx).gpx.wpt).toHaveLength(120);
});
