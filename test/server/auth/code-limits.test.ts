import { afterAll, describe, test } from 'vitest';

import { SECONDS_PER_DAY, SECONDS_PER_HOUR } from '../../../server/src/database/time.ts';
import { expectApiError, expectRetryAfter } from '../../support/api-calls.ts';
import { startBackend } from '../../support/backend.ts';
import { runConcurrently } from '../../support/concurrency.ts';
import { generateEmail } from '../../support/factories.ts';
import {
  ageRateLimits,
  createSignInClient,
  type SignInClient,
} from '../../support/sign-in-client.ts';

const backend = await startBackend({ TRUST_PROXY: '1' });
afterAll(() => backend.stop());

function exhaustHourlyLimit(client: SignInClient, email: string) {
  return runConcurrently(5, () => client.receiveCode(email));
}

describe('one client and one address', () => {
  test('the sixth request in an hour is refused until the hour ends', async () => {
    const client = createSignInClient(backend);
    const email = generateEmail();
    await exhaustHourlyLimit(client, email);

    const response = await client.requestCode({ email });

    expectApiError(response, 429, 'rate_limited');
    expectRetryAfter(response, SECONDS_PER_HOUR);
  });

  test('the eleventh request in a day is refused until the day ends', async () => {
    const client = createSignInClient(backend);
    const email = generateEmail();
    await exhaustHourlyLimit(client, email);
    await ageRateLimits(backend, SECONDS_PER_HOUR);
    await exhaustHourlyLimit(client, email);
    await ageRateLimits(backend, SECONDS_PER_HOUR);

    const response = await client.requestCode({ email });

    expectApiError(response, 429, 'rate_limited');
    expectRetryAfter(response, 22 * SECONDS_PER_HOUR);
  });

  test('a refused request leaves the latest code valid', async () => {
    const client = createSignInClient(backend);
    const email = generateEmail();
    await runConcurrently(4, () => client.receiveCode(email));
    const code = await client.receiveCode(email);
    await client.requestCode({ email }).expect(429);

    await client.verifyCode({ email, code }).expect(200);
  });

  test('the limit leaves other addresses unaffected', async () => {
    const client = createSignInClient(backend);
    await exhaustHourlyLimit(client, generateEmail());

    await client.requestCode({ email: generateEmail() }).expect(204);
  });
});

describe('several clients and one address', () => {
  test('the twenty-first request in a day is refused', async () => {
    const email = generateEmail();
    await runConcurrently(20, () => createSignInClient(backend).requestCode({ email }).expect(204));

    const response = await createSignInClient(backend).requestCode({ email });

    expectApiError(response, 429, 'rate_limited');
    expectRetryAfter(response, SECONDS_PER_DAY);
  });

  test('one stranger cannot lock the owner out', async () => {
    const email = generateEmail();
    const stranger = createSignInClient(backend);
    for (let hour = 0; hour < 5; hour += 1) {
      await runConcurrently(8, () => stranger.requestCode({ email }));
      await ageRateLimits(backend, SECONDS_PER_HOUR);
    }

    await createSignInClient(backend).requestCode({ email }).expect(204);
  });
});

test.each([
  ['two addresses in one IPv6 /64', '2001:db8:ffff:1::1', '2001:db8:ffff:1::2'],
  ['an IPv4 address and its IPv6-mapped form', '192.0.2.1', '::ffff:192.0.2.1'],
  ['headers that differ before the trusted hop', '192.0.2.2', '198.51.100.1, 192.0.2.2'],
])('%s count as one client', async (_description, firstHeader, secondHeader) => {
  const email = generateEmail();
  await exhaustHourlyLimit(createSignInClient(backend, firstHeader), email);

  await createSignInClient(backend, secondHeader).requestCode({ email }).expect(429);
});

test('one client makes at most 600 sign-in requests an hour, over all addresses', async () => {
  const { pool } = backend.database;
  const client = createSignInClient(backend);
  const submitCode = () => client.verifyCode({ email: generateEmail(), code: '000000' });
  await pool.query('DELETE FROM rate_limits');
  await submitCode().expect(401);
  await pool.query('UPDATE rate_limits SET points = 599');

  await submitCode().expect(401);

  await submitCode().expect(429);
  await client.requestCode({ email: generateEmail() }).expect(429);
  await client.submitPassword(generateEmail(), 'lemonade in june').expect(429);
});
