import { createUser } from '../support/factories.ts';
import { expect, test } from './support/fixtures.ts';

const OLD_PASSWORD = 'lemonade under lindens';
const NEW_PASSWORD = 'thermos on the terrace';

async function createUserWithPassword(backend) {
  const user = await createUser(backend);
  await backend.request(user).put('/me/password').send({ password: OLD_PASSWORD }).expect(204);
  return user;
}

async function openProfileAction(app, buttonName, user = undefined) {
  await app.open({ user });
  await app.openTab('Profile');
  await app.pressButton(buttonName);
}

async function openPasswordSignIn(app, email) {
  await openProfileAction(app, 'Sign in');
  await app.getField('Email').fill(email);
  await app.getByRole('radio', 'Password').click();
}

async function expectNewPasswordToWork(app, { email }) {
  await expect(app.getToast('Password saved')).toBeVisible();
  await app.backend
    .request()
    .post('/auth/login')
    .send({ email, password: NEW_PASSWORD })
    .expect(200);
}

async function submitNewPassword(app, password = NEW_PASSWORD) {
  await app.getField('New password').fill(password);
  await app.pressButton('Save password');
}

test('a password signs in', async ({ app, backend }) => {
  await openPasswordSignIn(app, (await createUserWithPassword(backend)).email);

  await app.getField('Password').fill(OLD_PASSWORD);
  await app.pressButton('Sign in');

  await expect(app.getButton('Sign out')).toBeVisible();
});

test('a forgotten password is replaced after an emailed code', async ({ app, backend }) => {
  const user = await createUserWithPassword(backend);
  await openPasswordSignIn(app, user.email);

  await app.pressButton('Forgot your password?');
  await app.pressButton('Send me a code');
  await app.enterCode(user.email);
  await submitNewPassword(app);

  await expectNewPasswordToWork(app, user);
});

test('a password is changed with the current one', async ({ app, backend }) => {
  const user = await createUserWithPassword(backend);
  await openProfileAction(app, 'Change password', user);

  await app.getField('Current password').fill(OLD_PASSWORD);
  await submitNewPassword(app);

  await expectNewPasswordToWork(app, user);
});

test('a wrong current password is reported and does not sign out', async ({ app, backend }) => {
  app.network.allowFailedRequests();
  await openProfileAction(app, 'Change password', await createUserWithPassword(backend));

  await app.getField('Current password').fill('not the right one');
  await submitNewPassword(app);

  await expect(app.getText("That isn't your current password.")).toBeVisible();
  await app.pressButton('Back');
  await expect(app.getButton('Sign out')).toBeVisible();
});

test('setting a first password long after signing in asks for a code', async ({ app, backend }) => {
  const user = await createUser(backend);
  await backend.database.pool.query(`UPDATE sessions SET created_at = now() - interval '1 day'`);
  app.network.allowFailedRequests();
  await openProfileAction(app, 'Set a password', user);

  await submitNewPassword(app);
  await app.enterCode(user.email);

  await expectNewPasswordToWork(app, user);
});

test('a common password is refused beside the field', async ({ app, backend }) => {
  app.network.allowFailedRequests();
  await openProfileAction(app, 'Set a password', await createUser(backend));

  await submitNewPassword(app, 'passwordpassword');

  await expect(app.getText(/too easy to guess/)).toBeVisible();
});
