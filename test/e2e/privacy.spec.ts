import { createOwnedSpot, createReports, DEFAULT_POSITION } from '../support/factories.ts';
import { expect, test } from './support/fixtures.ts';

test('after a journey, device storage holds no position but spots’, no view and no search text', async ({
  app,
  backend,
  page,
}) => {
  const { owner } = await createOwnedSpot(backend, {
    name: 'Oak bench',
    lat: 37.77,
    lng: -122.458,
  });
  await app.open({ user: owner });
  await app.expectMapCenter(DEFAULT_POSITION);

  await app.panMap(40);
  await app.openFilters();
  await app.getByRole('switch', 'Nearby only').click();
  await app.pressButton('Apply');
  await app.pressButton('Add spot');
  await app.pressButton('Close');
  await app.pressButton('Search for a town or park');
  await page.getByRole('searchbox').fill('secret place');
  await app.getText('No places found').waitFor();
  await app.waitUntilStored('Oak bench');

  const storedText = Object.entries(await app.readDeviceStorage()).join();
  expect(storedText.match(/(?<![\d:]{3})-?\b\d+\.\d+/g)).toEqual(['37.77', '-122.458']);
  expect(storedText).not.toContain('secret place');
});

test('after sign-out, the device holds nothing of the user', async ({ app, backend, page }) => {
  const { owner, spot } = await createOwnedSpot(backend, { name: 'Hidden bench', lat: 1, lng: 1 });
  await backend.request(owner).put(`/favourites/${spot.id}`).expect(204);
  await createReports(backend, spot, 3);
  await app.fillSpotForm(owner, { name: 'Draft bench', photoCount: 1 });
  await app.pressButton('Close');
  await app.pressButton('Keep draft');
  await app.waitUntilStored('Hidden bench');

  await app.openTab('Profile');
  await app.pressButton('Sign out');
  await app.pressDialogButton('Sign out');
  await app.getButton('Sign in').waitFor();

  const storedText = JSON.stringify(await app.readDeviceStorage());
  for (const personalText of [owner.id, owner.email, owner.token, spot.id, 'Draft bench']) {
    expect(storedText).not.toContain(personalText);
  }
  expect(await page.evaluate(async () => (await caches.open('draft-photos')).keys())).toEqual([]);
  await expect.poll(async () => (await backend.request(owner).get('/me')).status).toBe(401);
});
