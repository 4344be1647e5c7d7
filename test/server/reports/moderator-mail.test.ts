import { afterAll, beforeAll, expect, test } from 'vitest';

import { reviewSpot } from '../../support/api-calls.ts';
import { startBackend } from '../../support/backend.ts';
import {
  createModerator,
  createOwnedSpot,
  createReports,
  createUser,
} from '../../support/factories.ts';

const backend = await startBackend();
afterAll(() => backend.stop());

const moderators = [await createModerator(backend), await createModerator(backend)];

beforeAll(async () => {
  await createUser(backend, { role: 'moderator', suspendedAt: new Date() });
  await createUser(backend, { role: 'moderator', email: null, phone: '+14155550123' });

  const { spot: reviewedSpot } = await createOwnedSpot(backend, { name: 'Elm bench' });
  await createReports(backend, reviewedSpot, 2);
  await reviewSpot(backend, moderators[0], reviewedSpot, 'hide');

  const { spot: reportedSpot } = await createOwnedSpot(backend, { name: 'Oak bench' });
  await createReports(backend, reportedSpot, 3);
  await backend
    .request(moderators[0])
    .post(`/spots/${reportedSpot.id}/reports`)
    .send({ reason: 'other' })
    .expect(201);

  // Shutdown waits for background deliveries, so the mailbox is complete afterwards.
  await backend.server.stop();
});

test('only the report that hides a spot sends mail, once to each moderator who is not suspended', () => {
  const recipients = backend.mailbox.unreadMails.flatMap(({ to }) =>
    to.map(({ address }) => address),
  );

  expect(recipients.sort()).toEqual(moderators.map(({ email }) => email).sort());
});

test('the mail names the spot', () => {
  expect(backend.mailbox.unreadMails[0].text).toContain('Oak bench');
});
