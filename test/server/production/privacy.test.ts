import { afterAll, beforeAll, expect, test } from 'vitest';

import { prepareBackend } from '../../support/backend.ts';
import { readAllTables } from '../../support/database.ts';
import { createPhoto, createSpot } from '../../support/factories.ts';
import { createSignInClient } from '../../support/sign-in-client.ts';
import { startSmsGateway } from '../../support/sms-gateway.ts';
import { startSmtpProxy } from '../../support/tcp-proxy.ts';

const EMAIL = 'private.person@example.com';
const PHONE = '+14155550123';
const PASSWORD = 'lemonade in june';
const CLIENT_IP = '203.0.113.77';
const SEARCH_TEXT = 'kleinkleckersdorf';
const SPOT_POSITION = { lat: 48.151617, lng: 11.591827 };
const DEVICE_POSITION = { lat: 48.162738, lng: 11.583746 };
const VIEW_BOUNDS = [11.510203, 48.110405, 11.690607, 48.190809];
const READ_URLS = [
  `/spots?bbox=${VIEW_BOUNDS}`,
  `/spots?lat=${DEVICE_POSITION.lat}&lng=${DEVICE_POSITION.lng}&radiusKm=5`,
  `/places?q=${SEARCH_TEXT}`,
];

const backend = await prepareBackend();
const smsGateway = await startSmsGateway();
const smtpProxy = await startSmtpProxy(backend.mailbox.port);
await backend.startServer({
  SMTP_URL: smtpProxy.url,
  SMS_GATEWAY_URL: smsGateway.url,
  TRUST_PROXY: '1',
});
const signInClient = createSignInClient(backend, CLIENT_IP);
afterAll(() => Promise.all([backend.stop(), smsGateway.stop(), smtpProxy.stop()]));

const code = await signInClient.receiveCode(EMAIL);
const { body: session } = await signInClient.verifyCode({ email: EMAIL, code }).expect(200);

async function sendSuccessfulRequests() {
  await signInClient.requestCode({ phone: PHONE }).expect(204);
  await backend.request(session).put('/me/password').send({ password: PASSWORD }).expect(204);
  await signInClient.submitPassword(EMAIL, PASSWORD).expect(200);
  const spot = await createSpot(backend, session, SPOT_POSITION);
  await createPhoto(backend, session, spot);
  await backend.request(session).put(`/favourites/${spot.id}`).expect(204);
  await backend.request(session).put(`/spots/${spot.id}/confirmation`).expect(200);
  for (const url of READ_URLS) await backend.request(session).get(url).expect(200);
}

async function sendInvalidRequests() {
  for (const url of READ_URLS) await backend.request(session).get(`${url}&${EMAIL}`).expect(400);
  await backend.request(session).get(`/${SEARCH_TEXT}?bbox=${VIEW_BOUNDS}`).expect(404);
  await backend.request(session).get(`/spots/${SEARCH_TEXT}%`).expect(400);
  await backend.request().post('/auth/login').type('json').send(PASSWORD).expect(400);
}

async function sendUndeliverableCodeRequests() {
  smtpProxy.disconnect();
  smsGateway.setMode('refuse');
  await signInClient.requestCode({ email: EMAIL }).expect(503);
  await signInClient.requestCode({ phone: PHONE }).expect(503);
}

/** Drizzle quotes a failed query's parameters in its error message. */
async function sendRequestsWithFailingQueries() {
  await backend.database.pool.query('DROP TABLE spots, places CASCADE');
  for (const url of READ_URLS) await backend.request(session).get(url).expect(500);
  await backend
    .request(session)
    .post('/spots')
    .send({ type: 'bench', ...SPOT_POSITION })
    .expect(500);
  await backend.database.pool.query('DROP TABLE users CASCADE');
  return signInClient.submitPassword(EMAIL, PASSWORD).expect(500);
}

/** Ignores a match inside a longer word or number, such as a timestamp that contains the code. */
function containsValue(text: string, value: string | number) {
  return new RegExp(`\\b${String(value).replaceAll('.', '\\.')}\\b`, 'i').test(text);
}

let rowsByTable;
let failedResponse;
let log: string;

beforeAll(async () => {
  await sendSuccessfulRequests();
  await sendInvalidRequests();
  await sendUndeliverableCodeRequests();
  rowsByTable = await readAllTables(backend.database.pool);
  failedResponse = await sendRequestsWithFailingQueries();
  log = (await backend.server.stop()).output;
});

const PRIVATE_DATA = [
  { kind: 'spot position', values: Object.values(SPOT_POSITION), expectedTables: ['spots'] },
  { kind: 'email address', values: [EMAIL], expectedTables: ['users'] },
  { kind: 'device position', values: Object.values(DEVICE_POSITION), expectedTables: [] },
  { kind: 'map view', values: VIEW_BOUNDS, expectedTables: [] },
  { kind: 'search text', values: [SEARCH_TEXT], expectedTables: [] },
  { kind: 'unverified phone number', values: [PHONE.slice(1)], expectedTables: [] },
  { kind: 'IP address', values: [CLIENT_IP], expectedTables: [] },
  { kind: 'sign-in code', values: [code], expectedTables: [] },
  { kind: 'password', values: [PASSWORD], expectedTables: [] },
  { kind: 'token', values: [session.token.replace(/^-+|-+$/g, '')], expectedTables: [] },
];

test.each(PRIVATE_DATA)('the log contains no $kind', ({ values }) => {
  expect(values.filter((value) => containsValue(log, value))).toEqual([]);
});

test.each(PRIVATE_DATA)(
  'the tables that contain the $kind are $expectedTables',
  ({ values, expectedTables }) => {
    const matchingTables = Object.keys(rowsByTable).filter((table) =>
      values.some((value) => containsValue(JSON.stringify(rowsByTable[table]), value)),
    );

    expect(matchingTables).toEqual(expectedTables);
  },
);

test("a failed response's X-Request-Id finds its SQLSTATE and route in the log", () => {
  const entries = log.split('\n').map((line) => JSON.parse(line));

  expect(
    entries.filter(({ requestId }) => requestId === failedResponse.headers['x-request-id']),
  ).toMatchObject([
    { error: { cause: { code: '42P01' } } },
    { method: 'POST', route: '/auth/login', status: 500 },
  ]);
});

test('the response to a failed query reveals nothing of the query', () => {
  expect(failedResponse.body).toEqual({
    statusCode: 500,
    code: 'internal_error',
    message: 'The server failed to handle the request',
  });
});
