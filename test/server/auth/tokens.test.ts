import { afterAll, describe, expect, test } from 'vitest';

import { expectApiError } from '../../support/api-calls.ts';
import { startBackend } from '../../support/backend.ts';
import { dumpDatabase } from '../../support/database.ts';
import {
  createOwnedSpot,
  createSession,
  createUser,
  generateEmail,
  type TestUser,
} from '../../support/factories.ts';
import { createSignInClient } from '../../support/sign-in-client.ts';

const backend = await startBackend({ TRUST_PROXY: '1' });
afterAll(() => backend.stop());

function ageSessions(user: TestUser, interval: string) {
  return backend.database.pool.query(
    'UPDATE sessions SET last_used_at = last_used_at - $2::interval WHERE user_id = $1',
    [user.id, interval],
  );
}

describe('a token', () => {
  test('has 32 bytes', async () => {
    const { token } = await createSignInClient(backend).signInWithCode(generateEmail());

    expect(Buffer.from(token, 'base64url')).toHaveLength(32);
  });

  test('is in no table', async () => {
    const { token } = await createSignInClient(backend).signInWithCode(generateEmail());

    expect(await dumpDatabase(backend.database.pool)).not.toContain(token);
  });

  test('expires after 90 unused days', async () => {
    const user = await createUser(backend);
    await ageSessions(user, '90 days 1 second');

    expectApiError(await backend.request(user).get('/me'), 401, 'unauthenticated');
  });

  test('gets another 90 days with each use', async () => {
    const user = await createUser(backend);
    await ageSessions(user, '89 days');
    await backend.request(user).get('/spots?bbox=1,2,3,4').expect(200);
    await ageSessions(user, '89 days');

    await backend.request(user).get('/me').expect(200);
  });
});

describe('signing out', () => {
  test('ends the session', async () => {
    const user = await createUser(backend);

    await backend.request(user).post('/auth/logout').expect(204);

    await backend.request(user).get('/me').expect(401);
  });

  test('leaves other devices signed in', async () => {
    const user = await createUser(backend);
    const otherSession = await createSession(backend, user);

    await backend.request(user).post('/auth/logout').expect(204);

    await backend.request(otherSession).get('/me').expect(200);
  });
});

describe('an expired token', () => {
  test('reads a public route as a visitor', async () => {
    const { owner, spot } = await createOwnedSpot(backend);
    await ageSessions(owner, '91 days');

    const response = await backend.request(owner).get(`/spots/${spot.id}`).expect(200);

    expect(response.body.openReportCount).toBeNull();
  });

  test('does not block signing in again', async () => {
    const user = await createUser(backend);
    await ageSessions(user, '91 days');

    await backend.request(user).post('/auth/code/request').send({ email: user.email }).expect(204);
  });
});

describe.each(['Bearer', 'Bearer undefined', 'Basic YTpi'])('the header "%s"', (header) => {
  test('does not block browsing', async () => {
    await backend.request().get('/spots?bbox=1,2,3,4').set('Authorization', header).expect(200);
  });

  test('does not authenticate', async () => {
    await backend.request().get('/me').set('Authorization', header).expect(401);
  });
});
