import { createOwnedSpot, createUser } from '../support/factories.ts';
import { expect, test } from './support/fixtures.ts';

const MAX_TAB_COUNT = 60;

/** Presses Tab until `target` has the focus, then Enter. */
async function activateByKeyboard(target) {
  const { keyboard } = target.page();
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount += 1) {
    if (await target.evaluate((element) => element === document.activeElement)) break;
    await keyboard.press('Tab');
  }
  await expect(target).toBeFocused();
  await keyboard.press('Enter');
}

test('with only a keyboard, a user finds a toilet, favourites it and removes it', async ({
  app,
  backend,
}) => {
  const user = await createUser(backend);
  await createOwnedSpot(backend);
  const { spot } = await createOwnedSpot(backend, { type: 'toilet', name: 'Park toilets' });
  await app.open({ user });

  await activateByKeyboard(app.getByRole('checkbox', 'Toilet'));
  await activateByKeyboard(app.getButton('1 spot here'));
  await activateByKeyboard(app.getSpotRow('Park toilets'));
  await activateByKeyboard(app.getButton('Add to favourites'));
  await expect.poll(() => app.fetchFavouriteIds(user)).toEqual([spot.id]);
  await activateByKeyboard(app.getButton('Back'));
  await activateByKeyboard(app.getByRole('tab', 'Favourites'));
  await activateByKeyboard(app.getButton('Remove from favourites: Park toilets'));

  await expect.poll(() => app.fetchFavouriteIds(user)).toEqual([]);
});

test('focus moves into a sheet, and back to its button when it closes', async ({ app }) => {
  await app.open();

  await activateByKeyboard(app.getButton('Filters'));
  await expect(app.getByRole('heading', 'Filters')).toBeFocused();
  await activateByKeyboard(app.getButton('Close'));

  await expect(app.getButton('Filters')).toBeFocused();
});

test('focus moves into a dialog, and back to its button on Escape', async ({
  app,
  backend,
  page,
}) => {
  await app.openSpot((await createOwnedSpot(backend)).spot);

  await activateByKeyboard(app.getButton('Share'));
  await expect(page.locator('[role=alertdialog]:focus-within')).toBeVisible();
  await page.keyboard.press('Escape');

  await expect(app.getButton('Share')).toBeFocused();
});
