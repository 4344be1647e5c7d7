import { afterAll, beforeEach, describe, expect, test } from 'vitest';

import { KannelSmsSender } from '../../../server/src/messaging/kannel-sms-sender.ts';
import { parseSettings } from '../../../server/src/settings/settings.ts';
import { expectApiError } from '../../support/api-calls.ts';
import { startBackend } from '../../support/backend.ts';
import { runConcurrently } from '../../support/concurrency.ts';
import { createSignInClient, type SignInClient } from '../../support/sign-in-client.ts';
import { startSmsGateway } from '../../support/sms-gateway.ts';

const gateway = await startSmsGateway();
const backend = await startBackend({
  TRUST_PROXY: '1',
  SMS_GATEWAY_URL: gateway.url,
  DELIVERY_TIMEOUT_MS: '3000',
});
afterAll(async () => {
  await backend.stop();
  await gateway.stop();
});

let phoneCount = 0;

/** A new number in the range 555-0100 to 555-0199, which is reserved for fiction. */
function generatePhone() {
  phoneCount += 1;
  return `+14155550${100 + phoneCount}`;
}

let client: SignInClient;
let phone: string;

beforeEach(() => {
  gateway.setMode('accept');
  client = createSignInClient(backend);
  phone = generatePhone();
});

test('SMS is offered', async () => {
  await backend.request().get('/auth/methods').expect(200, { sms: true });
});

test('a code by SMS creates an account with that phone', async () => {
  await client.requestCode({ phone }).expect(204);

  const response = await client.verifyCode({ phone, code: gateway.getLastCode() }).expect(200);

  expect(response.body).toMatchObject({ isNew: true, user: { phone, email: null } });
});

test('the gateway receives its credentials, the recipient and UTF-8 text', async () => {
  await client.requestCode({ phone }).expect(204);

  expect(gateway.getLastRequest()).toMatchObject({
    username: 'gingham',
    password: 'secret',
    from: 'Gingham',
    to: phone,
    charset: 'UTF-8',
    text: expect.stringContaining('Gingham'),
  });
});

test.each([
  ['Code für das Café', undefined],
  ['Code d’accès', '2'],
])('the text "%s" is sent with coding %s', async (text, expectedCoding) => {
  await new KannelSmsSender(parseSettings(backend.environment)).sendSms({ to: phone, text });

  expect(gateway.getLastRequest().text).toBe(text);
  expect(gateway.getLastRequest().coding).toBe(expectedCoding);
});

test.each([
  ['+1 (212) 555-0123', '+12125550123'],
  ['0044 7700 900123', '+447700900123'],
  ['+44 (0)7700 900123', '+447700900123'],
])('%s is sent to as %s', async (typedPhone, expectedPhone) => {
  await client.requestCode({ phone: typedPhone }).expect(204);

  expect(gateway.getLastRequest().to).toBe(expectedPhone);
});

test.each(['415 555 0123', '+1 415 555', '+999 1234 5678'])(
  '%s is refused by field',
  async (typedPhone) => {
    const response = await client.requestCode({ phone: typedPhone });

    expectApiError(response, 400, 'invalid_input');
    expect(response.body.fields).toHaveProperty('phone');
  },
);

test('one client gets 30 codes by SMS an hour, over all numbers', async () => {
  await runConcurrently(30, () => client.requestCode({ phone: generatePhone() }).expect(204));

  expectApiError(await client.requestCode({ phone }), 429, 'rate_limited');
});

describe('a failed delivery', () => {
  test.each(['refuse', 'hang'] as const)('gets 503 when the gateway is set to %s', async (mode) => {
    gateway.setMode(mode);

    expectApiError(await client.requestCode({ phone }), 503, 'delivery_failed');
  });

  test('does not count against the address', async () => {
    gateway.setMode('refuse');
    await runConcurrently(5, () => client.requestCode({ phone }).expect(503));
    gateway.setMode('accept');

    await client.requestCode({ phone }).expect(204);
  });

  test('leaves the previous code valid', async () => {
    await client.requestCode({ phone }).expect(204);
    const code = gateway.getLastCode();
    gateway.setMode('refuse');
    await client.requestCode({ phone }).expect(503);

    await client.verifyCode({ phone, code }).expect(200);
  });

  test('leaves no valid code of its own', async () => {
    gateway.setMode('refuse');
    await client.requestCode({ phone }).expect(503);

    await client.verifyCode({ phone, code: gateway.getLastCode() }).expect(401);
  });
});
