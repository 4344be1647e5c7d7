import { afterAll, onTestFinished, test } from 'vitest';

import { prepareBackend } from '../../support/backend.ts';
import { createOwnedSpot, generateEmail } from '../../support/factories.ts';
import { startDatabaseProxy, startSmtpProxy } from '../../support/tcp-proxy.ts';

const backend = await prepareBackend();
const databaseProxy = await startDatabaseProxy(backend.database.url);
const smtpProxy = await startSmtpProxy(backend.mailbox.port);
await backend.startServer({ DATABASE_URL: databaseProxy.url, SMTP_URL: smtpProxy.url });
afterAll(async () => {
  await backend.stop();
  await databaseProxy.stop();
  await smtpProxy.stop();
});

test('without the database, a spot page offers a retry instead of a 404', async () => {
  const { spot } = await createOwnedSpot(backend);
  databaseProxy.disconnect();
  onTestFinished(databaseProxy.restore);

  await backend
    .request()
    .get(`/s/${spot.id}`)
    .expect(503, />Try again</);
});

test('without the mail server, the deletion form says that no email was sent', async () => {
  smtpProxy.disconnect();
  onTestFinished(smtpProxy.restore);

  await backend
    .request()
    .post('/delete-account')
    .type('form')
    .send({ email: generateEmail() })
    .expect(503, /We couldn’t send the email/);
});
