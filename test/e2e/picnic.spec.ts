import { IMPORT_ACCOUNT_ID } from '@gingham/contract';

import { createOwnedSpot, createUser, insertSpots } from '../support/factories.ts';
import { expect, test } from './support/fixtures.ts';
import { offsetFromDevice } from './support/positions.ts';

/** Three tables, of which only "Shady table" has shade, a toilet and water. */
async function createPicnicArea(backend) {
  const addSpot = async (fields, offset) =>
    (await createOwnedSpot(backend, { ...fields, ...offsetFromDevice(offset) })).spot;
  await addSpot({ type: 'toilet' }, { northM: 120 });
  await addSpot({ type: 'fountain' }, { eastM: 90 });
  await addSpot(
    { type: 'table', name: 'Sunny table', sunExposure: 'sunny' },
    { northM: 100, eastM: 100 },
  );
  await addSpot({ type: 'table', name: 'Remote table', sunExposure: 'shaded' }, { northM: -300 });
  return addSpot({ type: 'table', name: 'Shady table', sunExposure: 'shaded' }, {});
}

test('a parent finds a shaded table near a toilet and gets directions', async ({
  app,
  backend,
}) => {
  await createPicnicArea(backend);
  await app.open();

  await app.getByRole('checkbox', 'Picnic').click();
  await app.getByRole('checkbox', 'Shaded').click();
  await app.pressButton('1 spot here');
  await app.getSpotRow('Shady table').click();
  await expect(app.getButton('Toilet 120 m')).toBeVisible();
  await app.pressButton('Directions');

  expect(await app.listOpenedUrls()).toEqual([expect.stringContaining('37.769400%2C-122.457300')]);
});

test('the Picnic filter and "Around this spot" work offline', async ({ app, backend }) => {
  await createPicnicArea(backend);
  await app.open();
  await app.getButton('5 spots here').waitFor();
  await app.network.setOffline(true);

  await app.getByRole('checkbox', 'Picnic').click();
  await app.pressButton('2 spots here');
  await app.getSpotRow('Shady table').click();

  await expect(app.getButton('Water 90 m')).toBeVisible();
});

test('"Close to" keeps spots with that amenity nearby', async ({ app, backend }) => {
  await createPicnicArea(backend);
  await app.open();

  await app.openFilters();
  await app.getByRole('checkbox', 'Drinking water').click();
  await app.pressButton('Apply');

  await expect(app.getButton('3 spots here')).toBeVisible();
});

test('an amenity under "Around this spot" opens that spot', async ({ app, backend }) => {
  await app.openSpot(await createPicnicArea(backend));

  await app.pressButton('Water 90 m');

  await app.expectSpotDetail('Drinking fountain');
});

test('a viewpoint says how long it is until sunset', async ({ app, backend, page }) => {
  const { spot } = await createOwnedSpot(backend, { type: 'viewpoint' });
  // 18:00 in San Francisco on the longest day, when the sun sets at about 20:35.
  await page.clock.install({ time: '2027-06-22T01:00:00Z' });

  await app.openSpot(spot);

  await expect(app.getText(/^Sunset in 2 h 3[456] min$/)).toBeVisible();
});

test('"Still here" replaces an older confirmation with today', async ({ app, backend }) => {
  const { spot } = await createOwnedSpot(backend);
  await backend.database.pool.query('UPDATE spots SET last_confirmed_on = current_date - 3');
  await app.openSpot(spot, await createUser(backend));
  await expect(app.getText('Confirmed 3 days ago')).toBeVisible();

  await app.pressButton('Still here');

  await expect(app.getText('Confirmed today')).toBeVisible();
});

test('a known detail shows, and an unknown one is not shown as "no"', async ({ app, backend }) => {
  const { spot } = await createOwnedSpot(backend, { type: 'toilet', fee: false });

  await app.openSpot(spot);

  await expect(app.getText('Free')).toBeVisible();
  await expect(app.getText(/changing table/i)).toBeHidden();
});

test('an imported spot credits OpenStreetMap and has no author to block', async ({
  app,
  backend,
}) => {
  const [spot] = await insertSpots(backend, { id: IMPORT_ACCOUNT_ID }, 1);

  await app.openSpot(spot);

  await expect(app.getText('© OpenStreetMap contributors')).toBeVisible();
  await expect(app.getButton('Block author')).toBeHidden();
});
