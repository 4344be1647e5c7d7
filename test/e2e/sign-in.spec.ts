import { createOwnedSpot, createSession, createUser, generateEmail } from '../support/factories.ts';
import { expect, test } from './support/fixtures.ts';

async function openSignIn(app) {
  await app.open();
  await app.openTab('Profile');
  await app.pressButton('Sign in');
}

test('an address with capitals and a code pasted with a space sign in', async ({
  app,
  backend,
}) => {
  const { email } = await createUser(backend);
  await openSignIn(app);

  await app.requestCode(` ${email.toUpperCase()} `);
  const code = await backend.mailbox.readCode(email);
  await app.getField('Code').fill(`${code.slice(0, 3)} ${code.slice(3)}`);

  await expect(app.getText(email)).toBeVisible();
});

test('a wrong code is reported beside the field', async ({ app, backend }) => {
  const email = generateEmail();
  app.network.allowFailedRequests();
  await openSignIn(app);
  await app.requestCode(email);
  const code = await backend.mailbox.readCode(email);

  await app.getField('Code').fill(code === '000000' ? '111111' : '000000');

  await expect(app.getText('That code is wrong or has expired.')).toBeVisible();
});

test('a new code can be requested once the countdown ends', async ({ app, backend, page }) => {
  const { email } = await createUser(backend);
  await page.clock.install();
  await openSignIn(app);
  await app.requestCode(email);
  await backend.mailbox.readCode(email);
  await expect(app.getButton(/^Send a new code in \d+ s$/)).toBeDisabled();

  await page.clock.fastForward(31_000);
  await app.pressButton('Send a new code');
  await app.enterCode(email);

  await expect(app.getButton('Sign out')).toBeVisible();
});

test('a code sent by SMS creates an account for the number', async ({ app, smsGateway }) => {
  await openSignIn(app);
  await app.getByRole('radio', 'SMS code').click();
  await app.getField('Phone number').fill('+1 (415) 555-0123');
  await app.pressButton('Send me a code');
  await app.getField('Code').waitFor();

  await app.getField('Code').fill(smsGateway.getLastCode());
  await app.pressButton('Not now');

  await expect(app.getText('+14155550123')).toBeVisible();
});

test('cancelling Sign in drops the action that asked for it', async ({ app, backend }) => {
  const user = await createUser(backend);
  await app.openSpot((await createOwnedSpot(backend)).spot);
  await app.pressButton('Add to favourites');
  await app.pressButton('Close');

  await app.pressButton('Still here');
  await app.signInWithCode(user.email);

  await expect(app.getText('Confirmed today')).toBeVisible();
  expect(await app.fetchFavouriteIds(user)).toEqual([]);
});

test('a stale token does not block browsing', async ({ app, backend }) => {
  const { owner } = await createOwnedSpot(backend, { name: 'Oak bench' });
  await app.open({ user: owner });
  await app.waitUntilStored('Oak bench');
  await app.revokeSessions(owner);

  await app.open();

  await expect(app.getToast("You've been signed out.")).toBeVisible();
  await expect(app.getMarkers('Oak bench')).toBeVisible();
});

test('a 401 on My spots leads through Sign in and back to the list', async ({ app, backend }) => {
  const { owner } = await createOwnedSpot(backend, { name: 'Oak bench', lat: 1, lng: 1 });
  await app.open({ user: owner });
  await app.waitUntilStored('Oak bench');
  await app.revokeSessions(owner);

  await app.openTab('My spots');
  await app.signInWithCode(owner.email);

  await expect(app.getSpotRow('Oak bench')).toBeVisible();
});

test('a delete that a 401 interrupted asks again after Sign in', async ({ app, backend }) => {
  const { owner, spot } = await createOwnedSpot(backend);
  await app.openSpot(spot, owner);
  await app.pressButton('Delete');
  await app.revokeSessions(owner);
  await app.pressDialogButton('Delete');

  await app.signInWithCode(owner.email);
  await app.pressDialogButton('Delete');

  await expect(app.getText('No spots here yet')).toBeVisible();
  expect(await app.fetchOwnSpots(await createSession(backend, owner))).toEqual([]);
});
