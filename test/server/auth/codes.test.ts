import { signInResultSchema } from '@gingham/contract';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';

import { expectApiError } from '../../support/api-calls.ts';
import { createApiClient, startBackend } from '../../support/backend.ts';
import { runConcurrently } from '../../support/concurrency.ts';
import { dumpDatabase } from '../../support/database.ts';
import { createUser, generateEmail } from '../../support/factories.ts';
import { startServerProcess } from '../../support/server-process.ts';
import { createSignInClient } from '../../support/sign-in-client.ts';

const backend = await startBackend({ TRUST_PROXY: '1' });
afterAll(() => backend.stop());

const { pool } = backend.database;
const CLIENT_IP = '192.0.2.1';
const client = createSignInClient(backend, CLIENT_IP);

async function createPendingCode() {
  const email = generateEmail();
  return { email, code: await client.receiveCode(email) };
}

function submitWrongCodes({ email, code }, attemptCount: number) {
  const wrongCode = code === '000000' ? '000001' : '000000';
  return runConcurrently(attemptCount, () =>
    client.verifyCode({ email, code: wrongCode }).expect(401),
  );
}

function ageCodes(interval: string) {
  return pool.query('UPDATE one_time_codes SET expires_at = expires_at - $1::interval', [interval]);
}

describe('signing in', () => {
  test('the first verified code creates the account', async () => {
    const email = generateEmail();

    const result = await client.signInWithCode(email);

    expect(result).toMatchObject({
      isNew: true,
      user: { email, role: 'user', hasPassword: false },
    });
    await backend.request(result).get('/me').expect(200, result.user);
  });

  test('the result has exactly the fields of the contract', async () => {
    const result = await client.signInWithCode(generateEmail());

    expect(signInResultSchema.parse(result)).toEqual(result);
  });

  test('the initial display name is not derived from the address', async () => {
    const { user } = await client.signInWithCode('ada.lovelace@example.com');

    expect(user.displayName).toMatch(/^Picnicker \d{4}$/);
  });

  test('a later code signs in to the same account', async () => {
    const user = await createUser(backend);

    const result = await client.signInWithCode(user.email);

    expect(result).toMatchObject({
      isNew: false,
      user: { id: user.id, displayName: user.displayName },
    });
  });

  test('the case and surrounding spaces of an address are ignored', async () => {
    await client.requestCode({ email: ' Grace@Example.com ' }).expect(204);
    const code = await backend.mailbox.readCode('grace@example.com');

    const response = await client.verifyCode({ email: 'GRACE@example.com', code }).expect(200);

    expect(response.body.user.email).toBe('grace@example.com');
  });

  test.each(['r&d@example.com', 'ada@münchen.example'])('%s receives a code', async (email) => {
    const { user } = await client.signInWithCode(email);

    expect(user.email).toBe(email);
  });

  test('a domain in Punycode signs in to the account of its Unicode form', async () => {
    const user = await createUser(backend, { email: 'grace@münchen.example' });
    const code = await client.receiveCode(user.email);

    const response = await client.verifyCode({ email: 'grace@xn--mnchen-3ya.example', code });

    expect(response.body).toMatchObject({ user: { id: user.id } });
  });

  test('a domain that is invalid Punycode is refused by field', async () => {
    const response = await client.requestCode({ email: 'ada@xn--0.example' });

    expect(response.body.fields).toEqual({ email: 'has an invalid domain' });
  });

  test('a code pasted with spaces works', async () => {
    const { email, code } = await createPendingCode();

    await client.verifyCode({ email, code: ` ${code.slice(0, 3)} ${code.slice(3)} ` }).expect(200);
  });

  test('a request is answered alike for known and unknown addresses', async () => {
    const { email } = await createUser(backend);

    await client.requestCode({ email }).expect(204, '');
    await client.requestCode({ email: generateEmail() }).expect(204, '');
  });

  test('a malformed address is refused by field', async () => {
    const response = await client.requestCode({ email: 'ada@' });

    expectApiError(response, 400, 'invalid_input');
    expect(response.body.fields).toEqual({ email: 'must be an email address' });
  });
});

describe('a code', () => {
  test('works once', async () => {
    const pendingCode = await createPendingCode();
    await client.verifyCode(pendingCode).expect(200);

    expectApiError(await client.verifyCode(pendingCode), 401, 'invalid_code');
  });

  test('works for its own address only', async () => {
    const { code } = await createPendingCode();
    const { email } = await createPendingCode();

    expectApiError(await client.verifyCode({ email, code }), 401, 'invalid_code');
  });

  test.each([
    ['9 minutes', 200],
    ['10 minutes 1 second', 401],
  ])('that is %s old gets %i', async (age, expectedStatus) => {
    const pendingCode = await createPendingCode();
    await ageCodes(age);

    await client.verifyCode(pendingCode).expect(expectedStatus);
  });

  test('is voided by the next', async () => {
    const { email, code } = await createPendingCode();
    const nextCode = await client.receiveCode(email);

    await client.verifyCode({ email, code }).expect(401);
    await client.verifyCode({ email, code: nextCode }).expect(200);
  });

  test.each([
    [4, 200],
    [5, 401],
  ])('entered after %i wrong attempts gets %i', async (attemptCount, expectedStatus) => {
    const pendingCode = await createPendingCode();
    await submitWrongCodes(pendingCode, attemptCount);

    await client.verifyCode(pendingCode).expect(expectedStatus);
  });

  test('does not inherit the wrong attempts of the previous one', async () => {
    const { email, code } = await createPendingCode();
    await submitWrongCodes({ email, code }, 5);

    await client.verifyCode({ email, code: await client.receiveCode(email) }).expect(200);
  });
});

describe('storage', () => {
  test('a pending code is not stored in clear text', async () => {
    const { code } = await createPendingCode();

    const { rows } = await pool.query('TABLE one_time_codes');

    expect(rows).not.toHaveLength(0);
    expect(JSON.stringify(rows)).not.toContain(code);
  });

  test('an unverified address and its IP are in no table', async () => {
    const { email } = await createPendingCode();

    const dump = await dumpDatabase(backend.database.pool);

    expect(dump).not.toContain(email);
    expect(dump).not.toContain(CLIENT_IP);
  });

  test('the hash is keyed, so a server with another AUTH_SECRET refuses the code', async () => {
    const pendingCode = await createPendingCode();
    const server = await startServerProcess({
      ...backend.environment,
      AUTH_SECRET: 'b'.repeat(32),
    });
    onTestFinished(() => server.stop());

    await createApiClient(server.url).post('/auth/code/verify').send(pendingCode).expect(401);
    await client.verifyCode(pendingCode).expect(200);
  });
});

describe('without SMS_GATEWAY_URL', () => {
  test('SMS is not offered', async () => {
    await backend.request().get('/auth/methods').expect(200, { sms: false });
  });

  test('a code request for a phone is refused', async () => {
    expectApiError(await client.requestCode({ phone: '+14155550123' }), 400, 'sms_not_configured');
  });
});
