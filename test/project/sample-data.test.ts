import { SPOT_TYPES } from '@gingham/contract';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { SAMPLE_ACCOUNTS } from '../../dev/seed/sample-accounts.ts';
import { seedSampleData } from '../../dev/seed/seed-sample-data.ts';
import { startBackend } from '../support/backend.ts';

/** Where the preview's map has streets. */
const PREVIEW_BBOX = '-122.4646,37.7533,-122.4316,37.7794';

const backend = await startBackend();

beforeAll(async () => {
  await seedSampleData({ apiUrl: backend.server.url, pool: backend.database.pool });
});
afterAll(() => backend.stop());

async function signIn({ email, password }) {
  const { body } = await backend
    .request()
    .post('/auth/login')
    .send({ email, password })
    .expect(200);
  return backend.request(body);
}

test('the preview area has sample spots of every type', async () => {
  const { body } = await backend.request().get('/spots').query({ bbox: PREVIEW_BBOX });

  expect(new Set(body.items.map(({ type }) => type))).toEqual(new Set(SPOT_TYPES));
});

test('the sample contributor signs in by password and has favourites', async () => {
  const client = await signIn(SAMPLE_ACCOUNTS.contributor);
  const { body } = await client.get('/favourites');

  expect(body.items.map(({ spot }) => spot?.name)).toContain('Under the big oak');
});

test('the sample moderator has two reported spots and a hidden one to review', async () => {
  const client = await signIn(SAMPLE_ACCOUNTS.moderator);
  const { body } = await client.get('/moderation/queue');

  expect(body.items.map(({ spot }) => spot.status).sort()).toEqual(['active', 'active', 'hidden']);
});
