import { LANGUAGES } from '@gingham/contract';
import { afterAll, describe, expect, test } from 'vitest';

import { startBackend } from '../../support/backend.ts';
import {
  createOwnedSpot,
  createReports,
  createUser,
  generateEmail,
} from '../../support/factories.ts';
import { startSmsGateway } from '../../support/sms-gateway.ts';

const gateway = await startSmsGateway();
const backend = await startBackend({ SMS_GATEWAY_URL: gateway.url });
afterAll(async () => {
  await backend.stop();
  await gateway.stop();
});

async function requestCode(address: object, language: string) {
  await backend
    .request()
    .post('/auth/code/request')
    .set('Accept-Language', language)
    .send(address)
    .expect(204);
}

async function receiveCodeMail(language = 'en') {
  const email = generateEmail();
  await requestCode({ email }, language);
  return backend.mailbox.readMail(email);
}

async function receiveModeratorNotice(spotFields: object, language = 'en') {
  const moderator = await createUser(backend, { role: 'moderator', language });
  const { spot } = await createOwnedSpot(backend, spotFields);
  await createReports(backend, spot, 3);
  return backend.mailbox.readMail(moderator.email);
}

describe('a code mail', () => {
  test('has the same code in its subject, text and HTML', async () => {
    const { subject, text, html } = await receiveCodeMail();
    const [code] = text.match(/\d{6}/);

    expect(subject).toBe(`${code} is your Gingham sign-in code`);
    expect(html).toContain(`>${code}</p>`);
  });

  test.each([
    ['de-AT', 'Gib diesen Code in der Gingham-App ein.'],
    ['fr', 'Saisissez ce code dans l’application Gingham.'],
  ])('follows Accept-Language %s', async (language, expectedText) => {
    const { text, html } = await receiveCodeMail(language);

    expect(text).toContain(expectedText);
    expect(html).toContain(expectedText);
  });

  test('embeds its logo and loads nothing remote', async () => {
    const { html, attachments } = await receiveCodeMail();

    expect(attachments).toMatchObject([{ contentType: 'image/png', contentId: 'logo@gingham' }]);
    expect(html).not.toMatch(/https?:/);
  });

  test('says so when the code deletes the account', async () => {
    const email = generateEmail();
    await backend.request().post('/delete-account').type('form').send({ email });

    const { subject } = await backend.mailbox.readMail(email);

    expect(subject).toMatch(/^\d{6} is the code to delete your Gingham account$/);
  });
});

test.each(LANGUAGES)(
  'an SMS in %s is one GSM message whose only number is the code',
  async (language) => {
    await requestCode({ phone: '+14155550123' }, language);

    expect(gateway.getLastRequest().text).toMatch(/^\d{6}\D{1,154}$/);
    expect(gateway.getLastRequest()).not.toHaveProperty('coding');
  },
);

describe('the notice of a hidden spot', () => {
  test('is in the language of the moderator', async () => {
    const { subject, text } = await receiveModeratorNotice({ type: 'table' }, 'de');

    expect(subject).toBe('Ein Platz wurde nach Meldungen ausgeblendet');
    expect(text).toContain('Picknicktisch');
  });

  test('keeps markup in the name of the spot as text', async () => {
    const { text, html } = await receiveModeratorNotice({ name: '<b>Oak & elm</b>' });

    expect(text).toContain('<b>Oak & elm</b>');
    expect(html).toContain('&lt;b&gt;Oak &amp; elm&lt;/b&gt;');
  });
});
