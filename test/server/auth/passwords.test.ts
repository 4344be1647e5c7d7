import { signInResultSchema } from '@gingham/contract';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';

import { expectApiError, expectRetryAfter } from '../../support/api-calls.ts';
import { startBackend } from '../../support/backend.ts';
import { runConcurrently } from '../../support/concurrency.ts';
import { waitForLockQueue } from '../../support/database-locks.ts';
import {
  createSession,
  createUser,
  generateEmail,
  type TestUser,
} from '../../support/factories.ts';
import { createSignInClient, type SignInClient } from '../../support/sign-in-client.ts';

const PASSWORD = 'lemonade in june';
const NEW_PASSWORD = 'strawberries in july';

const backend = await startBackend({ TRUST_PROXY: '1' });
afterAll(() => backend.stop());

const { pool } = backend.database;
const client = createSignInClient(backend);

function setPassword(session: { token: string }, password: string, currentPassword?: string) {
  return backend.request(session).put('/me/password').send({ password, currentPassword });
}

async function createUserWithPassword(password = PASSWORD) {
  const user = await createUser(backend);
  await setPassword(user, password).expect(204);
  return user;
}

function ageSignIn(user: TestUser, interval: string) {
  return pool.query('UPDATE sessions SET created_at = now() - $2::interval WHERE user_id = $1', [
    user.id,
    interval,
  ]);
}

function submitWrongPasswords(sender: SignInClient, email: string, attemptCount: number) {
  return runConcurrently(attemptCount, () => sender.submitPassword(email, 'wrong').expect(401));
}

describe('signing in', () => {
  test('the password returns a working token', async () => {
    const { id, email } = await createUserWithPassword();

    const { body } = await client.submitPassword(` ${email.toUpperCase()} `, PASSWORD).expect(200);

    expect(body).toMatchObject({ isNew: false, user: { id, hasPassword: true } });
    await backend.request(body).get('/me').expect(200);
  });

  test.each([
    ['a wrong password', () => createUserWithPassword(NEW_PASSWORD)],
    ['an account without a password', () => createUser(backend)],
    ['an unknown address', () => ({ email: generateEmail() })],
  ])('%s gets the same refusal', async (_description, createAccount) => {
    const { email } = await createAccount();

    expectApiError(await client.submitPassword(email, PASSWORD), 401, 'invalid_credentials');
  });

  test('the result has exactly the fields of the contract', async () => {
    const { email } = await createUserWithPassword();

    const { body } = await client.submitPassword(email, PASSWORD).expect(200);

    expect(signInResultSchema.parse(body)).toEqual(body);
  });

  test('accents match however the keyboard encodes them', async () => {
    const { email } = await createUserWithPassword('caf\u00E9 on the lawn');

    await client.submitPassword(email, 'cafe\u0301 on the lawn').expect(200);
  });

  test('a password that is replaced during its verification yields no token', async () => {
    const { id, email } = await createUserWithPassword();
    const connection = await pool.connect();
    onTestFinished(() => connection.release(true));
    await connection.query('BEGIN');
    await connection.query("UPDATE users SET password_hash = 'replaced' WHERE id = $1", [id]);

    const pendingResponse = Promise.resolve(client.submitPassword(email, PASSWORD));
    await waitForLockQueue(backend, 1);
    await connection.query('COMMIT');

    expectApiError(await pendingResponse, 401, 'invalid_credentials');
  });
});

describe('a new password', () => {
  test('is stored as an Argon2id hash', async () => {
    const { id } = await createUserWithPassword();

    const { rows } = await pool.query('SELECT password_hash FROM users WHERE id = $1', [id]);

    expect(rows[0].password_hash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
  });

  test.each([
    [11, 400],
    [12, 204],
    [128, 204],
    [129, 400],
  ])('of %i characters gets %i', async (length, expectedStatus) => {
    const password = PASSWORD.repeat(9).slice(0, length);

    await setPassword(await createUser(backend), password).expect(expectedStatus);
  });

  test.each([
    'Password1234',
    'password123!',
    'iloveyou2024',
    '1234567890123',
    'abcdefghijkl',
    'passwordpassword',
    ' '.repeat(12),
  ])('%j is refused as common', async (password) => {
    const response = await setPassword(await createUser(backend), password);

    expectApiError(response, 400, 'password_too_common');
  });

  test('is refused for an account without an email', async () => {
    const user = await createUser(backend, { email: null, phone: '+14155550123' });

    expectApiError(await setPassword(user, PASSWORD), 403, 'forbidden');
  });
});

describe('changing the password', () => {
  test('with the current one replaces it', async () => {
    const user = await createUserWithPassword();
    await ageSignIn(user, '1 day');

    await setPassword(user, NEW_PASSWORD, PASSWORD).expect(204);

    await client.submitPassword(user.email, PASSWORD).expect(401);
    await client.submitPassword(user.email, NEW_PASSWORD).expect(200);
  });

  test('with a wrong current one gets 403, which is not an expired sign-in', async () => {
    const user = await createUserWithPassword();

    expectApiError(await setPassword(user, NEW_PASSWORD, 'wrong'), 403, 'wrong_current_password');
  });

  test('needs no current one for 15 minutes after a code, which resets a forgotten one', async () => {
    const user = await createUserWithPassword();
    const codeSession = await client.signInWithCode(user.email);
    await ageSignIn(user, '14 minutes');

    await setPassword(codeSession, NEW_PASSWORD).expect(204);

    await client.submitPassword(user.email, NEW_PASSWORD).expect(200);
  });

  test('needs the current one once the code is more than 15 minutes old', async () => {
    const user = await createUserWithPassword();
    await ageSignIn(user, '16 minutes');

    expectApiError(await setPassword(user, NEW_PASSWORD), 403, 'recent_sign_in_required');
  });

  test('needs the current one directly after a sign-in by password', async () => {
    const { email } = await createUserWithPassword();
    const { body: session } = await client.submitPassword(email, PASSWORD).expect(200);

    expectApiError(await setPassword(session, NEW_PASSWORD), 403, 'recent_sign_in_required');
  });

  test('signs out the other devices of that account only', async () => {
    const user = await createUserWithPassword();
    const otherSession = await createSession(backend, user);
    const stranger = await createUser(backend);

    await setPassword(user, NEW_PASSWORD, PASSWORD).expect(204);

    await backend.request(otherSession).get('/me').expect(401);
    await backend.request(user).get('/me').expect(200);
    await backend.request(stranger).get('/me').expect(200);
  });
});

describe('attempt limits', () => {
  test('ten wrong passwords lock that client out for 15 minutes', async () => {
    const { email } = await createUserWithPassword();
    await submitWrongPasswords(client, email, 10);

    const response = await client.submitPassword(email, PASSWORD);

    expectApiError(response, 429, 'rate_limited');
    expectRetryAfter(response, 15 * 60);
  });

  test('one stranger cannot lock the owner out', async () => {
    const { email } = await createUserWithPassword();
    const stranger = createSignInClient(backend);
    await runConcurrently(110, () => stranger.submitPassword(email, 'wrong'));

    await client.submitPassword(email, PASSWORD).expect(200);
  });

  test('a hundred wrong passwords from many clients leave only sign-in by code', async () => {
    const { id, email } = await createUserWithPassword();
    for (let clientIndex = 0; clientIndex < 10; clientIndex += 1) {
      await submitWrongPasswords(createSignInClient(backend), email, 10);
    }

    await client.submitPassword(email, PASSWORD).expect(429);
    expect(await client.signInWithCode(email)).toMatchObject({ user: { id } });
  });

  test('correct passwords are not counted', async () => {
    const { email } = await createUserWithPassword();
    await submitWrongPasswords(client, email, 9);
    await client.submitPassword(email, PASSWORD).expect(200);

    await client.submitPassword(email, PASSWORD).expect(200);
  });

  test('wrong values of currentPassword are counted', async () => {
    const user = await createUserWithPassword();
    await runConcurrently(10, () => setPassword(user, NEW_PASSWORD, 'wrong').expect(403));

    await setPassword(user, NEW_PASSWORD, PASSWORD).expect(429);
  });
});
