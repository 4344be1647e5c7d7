import { createOwnedSpot, createUser } from '../support/factories.ts';
import { expect, test } from './support/fixtures.ts';
import { offsetFromDevice } from './support/positions.ts';

let spot;

test.beforeEach(async ({ app, backend }) => {
  const user = await createUser(backend);
  ({ spot } = await createOwnedSpot(backend, { name: 'Blocked bench' }));
  await createOwnedSpot(backend, { name: 'Other bench', ...offsetFromDevice({ northM: -200 }) });
  await backend.request(user).put(`/favourites/${spot.id}`).expect(204);
  await app.open({ user });
  await app.getMarkers('Other bench').waitFor();
  await app.getMarkers('Blocked bench').click();
  await app.getSpotRow('Blocked bench').click();
  await app.pressButton('Block author');
  await app.pressDialogButton('Block');
  await app.pressButton('Dismiss message');
});

test("a blocked author's spot leaves the map and Favourites", async ({ app }) => {
  await expect(app.getMarkers()).toHaveCount(1);

  await app.openTab('Favourites');

  await expect(app.getText(/^No favourites yet/)).toBeVisible();
});

test('the block holds after a restart offline', async ({ app }) => {
  await app.restartOffline('Other bench');

  await expect(app.getMarkers('Other bench')).toBeVisible();
  await expect(app.getMarkers('Blocked bench')).toBeHidden();
});

test("a link to a blocked author's spot explains why it is not shown", async ({ app }) => {
  await app.open({ path: `/s/${spot.id}` });

  await expect(app.getText('You blocked this author')).toBeVisible();
});

test('unblocking in Profile brings the spot back', async ({ app }) => {
  await app.openTab('Profile');
  await app.pressButton('Blocked authors');
  await app.pressButton('Unblock Test user');
  await app.pressButton('Back');
  await app.openTab('Explore');

  await expect(app.getMarkers('Blocked bench')).toBeVisible();
});
