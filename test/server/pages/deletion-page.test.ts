import { afterAll, expect, test } from 'vitest';

import { startBackend } from '../../support/backend.ts';
import { createOwnedSpot, createUser, generateEmail } from '../../support/factories.ts';

const backend = await startBackend();
afterAll(() => backend.stop());

function submitForm(fields: object) {
  return backend.request().post('/delete-account').type('form').send(fields);
}

async function requestCode(email: string) {
  await submitForm({ email }).expect(200);
  return backend.mailbox.readCode(email);
}

function getErrorText({ text }) {
  return text.match(/role="alert">(.*?)</)[1];
}

test('the emailed code deletes the account and its spots', async () => {
  const { owner, spot } = await createOwnedSpot(backend);
  const code = await requestCode(owner.email);

  await submitForm({ email: owner.email, code }).expect(200, /Your account is deleted/);

  await backend.request(owner).get('/me').expect(401);
  await backend.request().get(`/spots/${spot.id}`).expect(404);
});

test('a suspended account can be deleted', async () => {
  const user = await createUser(backend, { suspendedAt: new Date() });

  await submitForm({ email: user.email, code: await requestCode(user.email) }).expect(200);

  await backend.request(user).get('/me').expect(401);
});

test('an address in capitals and a code with a space are accepted', async () => {
  const { email } = await createUser(backend);
  const code = await requestCode(email);

  await submitForm({
    email: ` ${email.toUpperCase()} `,
    code: `${code.slice(0, 3)} ${code.slice(3)}`,
  }).expect(200, /Your account is deleted/);
});

test('an address that the browser converted to Punycode deletes its account', async () => {
  const { email } = await createUser(backend, { email: 'ada@münchen.example' });
  const code = await requestCode(email);

  await submitForm({ email: 'ada@xn--mnchen-3ya.example', code }).expect(200, /account is deleted/);
});

test('a sign-in code does not delete the account', async () => {
  const user = await createUser(backend);
  await backend.request().post('/auth/code/request').send({ email: user.email });

  await submitForm({ email: user.email, code: await backend.mailbox.readCode(user.email) }).expect(
    401,
  );

  await backend.request(user).get('/me').expect(200);
});

test('the first step does not reveal whether an address has an account', async () => {
  const email = generateEmail();
  const withoutAccount = await submitForm({ email }).expect(200);
  await createUser(backend, { email });

  await submitForm({ email }).expect(200, withoutAccount.text);
});

test('the owner of an address without an account is told that nothing was deleted', async () => {
  const email = generateEmail();

  await submitForm({ email, code: await requestCode(email) }).expect(200, /nothing to delete/);
});

test('an invalid address returns to its field, escaped, with the error', async () => {
  const response = await submitForm({ email: '"><b>me' }).expect(400);

  expect(response.text).toContain('type="email" value="&quot;&gt;&lt;b&gt;me"');
  expect(getErrorText(response)).toBe('Enter an email address, such as you@example.com.');
});

test.each([
  ['', 400, 'Enter the six digits from the email.'],
  ['123456', 401, 'That code is wrong or has expired. Check it, or get a new one.'],
])('the code "%s" returns to the code step with the error', async (code, status, expectedText) => {
  const email = generateEmail();

  const response = await submitForm({ email, code }).expect(status);

  expect(response.text).toContain(`type="hidden" value="${email}"`);
  expect(getErrorText(response)).toBe(expectedText);
});

test('a request without a body gets the form', async () => {
  await backend.request().post('/delete-account').expect(400, /<form/);
});

test('the rate limit on codes is shown in the page', async () => {
  const email = generateEmail();
  for (let index = 0; index < 5; index += 1) await requestCode(email);

  const response = await submitForm({ email }).expect(429);

  expect(getErrorText(response)).toBe('Too many tries. Please try again later.');
});

test('form bodies are not parsed on the JSON routes', async () => {
  await backend
    .request()
    .post('/auth/code/request')
    .type('form')
    .send({ email: generateEmail() })
    .expect(400);
});
