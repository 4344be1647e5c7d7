import { LIMITS } from '@gingham/contract';
import { afterAll, beforeEach, expect, test } from 'vitest';

import { RATE_LIMIT_RULES } from '../../../server/src/rate-limits/rate-limit-rules.ts';
import { countConcurrentStatuses } from '../../support/concurrency.ts';
import { createSpot, createUser } from '../../support/factories.ts';
import { startServerPair } from '../../support/server-pair.ts';
import { createSignInClient } from '../../support/sign-in-client.ts';
import { startSmsGateway } from '../../support/sms-gateway.ts';
import { uploadPhoto } from '../../support/uploads.ts';

const smsGateway = await startSmsGateway();
const backend = await startServerPair({ SMS_GATEWAY_URL: smsGateway.url });
const { pool } = backend.database;
const signInClient = createSignInClient(backend);
afterAll(async () => {
  await backend.stop();
  await smsGateway.stop();
});

let user;
let spot;
beforeEach(async () => {
  user = await createUser(backend);
  spot = await createSpot(backend, user);
  await pool.query('DELETE FROM rate_limits');
});

const requestEmailCode = () => signInClient.requestCode({ email: user.email });
const submitWrongPassword = () => signInClient.submitPassword(user.email, 'not the password');

/** A rule without an entry here fails its test. */
const SEND_REQUEST_BY_RULE = {
  signInRequestsPerNetwork: requestEmailCode,
  smsCodesPerNetwork: () => signInClient.requestCode({ phone: '+14155550123' }),
  hourlyCodesPerAddressAndNetwork: requestEmailCode,
  dailyCodesPerAddressAndNetwork: requestEmailCode,
  dailyCodesPerAddress: requestEmailCode,
  wrongPasswordsPerAddressAndNetwork: submitWrongPassword,
  wrongPasswordsPerAddress: submitWrongPassword,
  uploadsPerUser: () => uploadPhoto(backend.request(user), spot.id),
  writesPerUser: () => backend.request(user).put(`/favourites/${spot.id}`),
};

test.each(Object.entries(RATE_LIMIT_RULES))(
  'two servers share the limit %s',
  async (rule, { points }) => {
    const sendRequest = SEND_REQUEST_BY_RULE[rule];
    const { status: statusWithinLimit } = await sendRequest();
    const remainingPoints = 2;
    await pool.query('UPDATE rate_limits SET points = $1 WHERE key LIKE $2', [
      points - remainingPoints,
      `${rule}:%`,
    ]);

    const statuses = await countConcurrentStatuses(remainingPoints + 2, sendRequest);

    expect(statuses).toEqual({ [statusWithinLimit]: remainingPoints, 429: 2 });
  },
);

test('two servers share the daily limit of reports', async () => {
  const reporter = await createUser(backend);
  await pool.query(
    `INSERT INTO reports (spot_id, reporter_id, reason, state)
     SELECT $1, $2, 'other', 'dismissed' FROM generate_series(1, $3)`,
    [spot.id, reporter.id, LIMITS.reportsPerDay - 2],
  );
  const spots = await Promise.all(Array.from({ length: 6 }, () => createSpot(backend, user)));

  const statuses = await countConcurrentStatuses(spots.length, (index) =>
    backend.request(reporter).post(`/spots/${spots[index].id}/reports`).send({ reason: 'other' }),
  );

  expect(statuses).toEqual({ 201: 2, 429: 4 });
});

test('without TRUST_PROXY, varying X-Forwarded-For does not raise a limit', async () => {
  const statuses = await countConcurrentStatuses(6, (index) =>
    createSignInClient(backend, `192.0.2.${index}`).requestCode({ email: user.email }),
  );

  expect(statuses).toEqual({ 204: 5, 429: 1 });
});
