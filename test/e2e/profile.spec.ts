import { createOwnedSpot, createUser } from '../support/factories.ts';
import { expect, test } from './support/fixtures.ts';
import { offsetFromDevice } from './support/positions.ts';

const TEXT_COLORS = { light: 'rgb(17, 24, 39)', dark: 'rgb(241, 245, 243)' };

test('the display name can be changed', async ({ app, backend }) => {
  await app.open({ user: await createUser(backend) });
  await app.openTab('Profile');
  await app.pressButton('Display name');

  await app.getField('Display name').fill(' Zoë 🌳 ');
  await app.pressButton('Save');

  await expect(app.getText('Zoë 🌳')).toBeVisible();
});

test('deleting the account, after a confirmation, removes its spots and its session', async ({
  app,
  backend,
}) => {
  const { owner, spot } = await createOwnedSpot(backend);
  await app.open({ user: owner });
  await app.openTab('Profile');

  await app.pressButton('Delete account');
  await app.pressDialogButton('Delete account');

  await expect(app.getButton('Sign in')).toBeVisible();
  await backend.request(owner).get('/me').expect(401);
  await backend.request().get(`/spots/${spot.id}`).expect(404);
});

test('the theme follows the system', async ({ app, page }) => {
  await app.open();
  await app.openTab('Profile');

  await page.emulateMedia({ colorScheme: 'dark' });

  await expect(app.getByRole('heading', 'Profile')).toHaveCSS('color', TEXT_COLORS.dark);
});

test('a chosen theme overrides the system and survives a restart', async ({ app, page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await app.open();
  await app.openTab('Profile');
  await app.getByRole('radio', 'Light').click();

  await app.open();

  await expect(app.getText('No spots here yet')).toHaveCSS('color', TEXT_COLORS.light);
});

test('choosing miles changes distances', async ({ app, backend }) => {
  const { spot } = await createOwnedSpot(backend, offsetFromDevice({ northM: 3219 }));
  await app.open();
  await app.openTab('Profile');

  await app.getByRole('radio', 'Miles').click();
  await app.openSpot(spot);

  await expect(app.getText('2.0 mi away')).toBeVisible();
});

test.describe('on a German device', () => {
  test.use({ locale: 'de-DE' });

  test('text and numbers are German', async ({ app, backend }) => {
    await app.openSpot((await createOwnedSpot(backend, offsetFromDevice({ northM: 1240 }))).spot);

    await expect(app.getText('1,2 km entfernt')).toBeVisible();
  });
});

test.describe('on a French device', () => {
  test.use({ locale: 'fr-FR' });

  test('the sign-in mail is French', async ({ app, backend }) => {
    await app.open();
    await app.pressButton('Ajouter un coin');

    await app.requestCode('promeneur@example.com');

    expect((await backend.mailbox.readMail('promeneur@example.com')).html).toMatch(/lang=["']fr/);
  });
});
