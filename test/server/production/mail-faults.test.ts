import { afterAll, afterEach, expect, test } from 'vitest';

import { RATE_LIMIT_RULES } from '../../../server/src/rate-limits/rate-limit-rules.ts';
import { prepareBackend } from '../../support/backend.ts';
import { createModerator, createOwnedSpot, createReports } from '../../support/factories.ts';
import { startSmtpProxy } from '../../support/tcp-proxy.ts';

const backend = await prepareBackend();
const proxy = await startSmtpProxy(backend.mailbox.port);
await backend.startServer({ SMTP_URL: proxy.url, DELIVERY_TIMEOUT_MS: '1500' });
afterEach(() => proxy.restore());
afterAll(async () => {
  await proxy.stop();
  await backend.stop();
});

/** Shorter than nodemailer's default timeouts, so a test fails if the setting is not applied. */
const REQUEST_TIMEOUT_MS = 25_000;

function requestCode(email: string) {
  return backend.request().post('/auth/code/request').timeout(REQUEST_TIMEOUT_MS).send({ email });
}

test.each(
  Object.entries({
    'is down': () => proxy.disconnect(),
    'never greets': () => proxy.stall(),
    'hangs during the message': () => proxy.injectFaultAt('RCPT TO', proxy.stall),
    'disconnects during the message': () => proxy.injectFaultAt('RCPT TO', proxy.disconnect),
  }),
)('a code request gets 503 when the SMTP server %s', async (_description, injectFault) => {
  injectFault();

  const response = await requestCode('outage@example.com');

  expect(response.body).toMatchObject({ statusCode: 503, code: 'delivery_failed' });
});

test('a user who kept retrying during an SMTP outage can sign in after it', async () => {
  const email = 'retry@example.com';
  proxy.disconnect();
  for (let index = 0; index <= RATE_LIMIT_RULES.dailyCodesPerAddress.points; index += 1) {
    await requestCode(email).expect(503);
  }
  proxy.restore();

  await requestCode(email).expect(204);

  const code = await backend.mailbox.readCode(email);
  await backend.request().post('/auth/code/verify').send({ email, code }).expect(200);
});

test('reports hide a spot although the moderators cannot be mailed', async () => {
  await createModerator(backend);
  const { spot } = await createOwnedSpot(backend);
  proxy.disconnect();

  await createReports(backend, spot, 3);

  await backend.server.waitForLogLine('mailing a moderator failed');
  await backend.request().get(`/spots/${spot.id}`).expect(404);
});
