import {
  createOwnedSpot,
  createUser,
  DEFAULT_POSITION,
  insertSpots,
} from '../support/factories.ts';
import { expect, test } from './support/fixtures.ts';
import { MAP_REQUEST } from './support/network-monitor.ts';
import { offsetFromDevice } from './support/positions.ts';

const DEFAULT_CITY = { lat: 37.77, lng: -122.458 };
const MUNICH = { lat: 48.1372, lng: 11.5756 };

test('a fresh install centres on the device and offers to add the first spot', async ({
  app,
  context,
}) => {
  await context.setGeolocation({ latitude: MUNICH.lat, longitude: MUNICH.lng });

  await app.open();

  await app.expectMapCenter(MUNICH);
  await expect(app.getText('No spots here yet')).toBeVisible();
  await expect(app.getButton('Add a spot')).toBeVisible();
});

test('without location permission the map opens on the default city', async ({ app, context }) => {
  await context.clearPermissions();

  await app.open();

  await app.expectMapCenter(DEFAULT_CITY);
});

test('a position that arrives after a pan does not move the map', async ({
  app,
  backend,
  context,
}) => {
  await createOwnedSpot(backend, { name: 'Park bench' });
  await context.setGeolocation(null);
  await app.open();
  await app.panMap(60);
  await app.getMarkers('Park bench').click();

  await context.setGeolocation({ latitude: MUNICH.lat, longitude: MUNICH.lng });

  await expect(app.getSpotRow('Park bench')).toContainText('km');
  await expect(app.getMarkers('Park bench')).toBeInViewport();
});

test('"Locate me" returns the map to the device', async ({ app }) => {
  await app.open();
  await app.expectMapCenter(DEFAULT_POSITION);
  await app.panMap(300);
  await expect.poll(() => app.network.getLastQueriedCenter().lng).toBeLessThan(-122.46);

  await app.pressButton('Locate me');

  await app.expectMapCenter(DEFAULT_POSITION);
});

test('a pin opens a preview card, and the card opens the detail', async ({ app, backend }) => {
  await createOwnedSpot(backend, {
    name: 'Oak bench',
    calm: true,
    ...offsetFromDevice({ northM: 120 }),
  });
  await app.open();

  await app.getMarkers('Oak bench').click();
  await app.pressButton('Oak bench, Bench, 120 m, Calm');

  await app.expectSpotDetail('Oak bench');
});

test('the list shows the spots in view, nearest first', async ({ app, backend }) => {
  await createOwnedSpot(backend, { name: 'Far bench', ...offsetFromDevice({ northM: 300 }) });
  await createOwnedSpot(backend, { name: 'Near bench', ...offsetFromDevice({ northM: -50 }) });
  await createOwnedSpot(backend, { name: 'Distant bench', ...offsetFromDevice({ northM: 5000 }) });
  await app.open();

  await app.pressButton('2 spots here');

  await expect.poll(() => app.listRowTitles('\\w+ bench')).toEqual(['Near bench', 'Far bench']);
});

test('the list can be dragged fully open', async ({ app, backend }) => {
  await createOwnedSpot(backend);
  await app.open();
  const header = app.getButton(/^1 spot here/);
  await header.hover();

  await app.drag({ x: 60, y: (await header.boundingBox()).y + 20 }, 0, -620);

  await expect(app.getText('Nearest first')).toBeVisible();
  await expect.poll(async () => (await header.boundingBox()).y).toBeLessThan(60);
});

test('pressing a cluster zooms in until it splits', async ({ app, backend }) => {
  await createOwnedSpot(backend, offsetFromDevice({ eastM: -15 }));
  await createOwnedSpot(backend, offsetFromDevice({ eastM: 15 }));
  await app.open();

  await app.getMarkers('cluster-2').click();

  await expect(app.getMarkers('bench')).toHaveCount(2);
});

test('a cluster that cannot split lists its spots', async ({ app, backend }) => {
  await createOwnedSpot(backend, { name: 'Upper deck' });
  await createOwnedSpot(backend, { name: 'Lower deck' });
  await createOwnedSpot(backend, { name: 'Other deck', ...offsetFromDevice({ northM: 200 }) });
  await app.open();

  await app.getMarkers('cluster-2').click();

  await expect(app.getSpotRow('(Upper|Lower) deck')).toHaveCount(2);
  await expect(app.getSpotRow('Other deck')).toBeHidden();
});

test('a view with more than 300 spots asks to zoom in', async ({ app, backend }) => {
  await insertSpots(backend, await createUser(backend), 301);

  await app.open();

  await expect(app.getText('Zoom in to see more')).toBeVisible();
});

test("over the cap, other cached spots do not displace the server's sample", async ({
  app,
  backend,
}) => {
  const [user, stranger] = [await createUser(backend), await createUser(backend)];
  await insertSpots(backend, stranger, 1, {
    type: 'toilet',
    randomDraw: 0,
    ...offsetFromDevice({ northM: -200 }),
  });
  await insertSpots(backend, stranger, 300, { randomDraw: 0.5 });
  await insertSpots(backend, user, 1, { name: 'Own bench', randomDraw: 0.9 });
  await app.open({ user });
  await app.expectMapCenter(DEFAULT_POSITION);
  await app.getMarkers('toilet').waitFor();

  await app.openTab('My spots');
  await app.getSpotRow('Own bench').click();
  await app.pressButton('Back');
  await app.openTab('Explore');

  await expect(app.getMarkers('toilet')).toBeVisible();
});

test('no empty card shows while the first response is pending', async ({ app }) => {
  await app.network.holdRequests(MAP_REQUEST);

  await app.open();

  await expect(app.getText('Looking for spots…')).toBeVisible();
  await expect(app.getText('No spots here yet')).toBeHidden();
});

test('the map shows spots on both sides of the antimeridian', async ({ app, backend, context }) => {
  await createOwnedSpot(backend, { name: 'West', lat: -16.8, lng: 179.998 });
  await createOwnedSpot(backend, { name: 'East', lat: -16.8, lng: -179.998 });
  await context.setGeolocation({ latitude: -16.8, longitude: 179.9999 });

  await app.open();

  await expect(app.getMarkers('West')).toBeInViewport();
  await expect(app.getMarkers('East')).toBeInViewport();
});
