import type { Spot } from '@gingham/contract';
import axios, { type AxiosInstance } from 'axios';
import type { Pool } from 'pg';

import { insertSession } from '../../server/src/auth/session-token.ts';
import { createDatabase } from '../../server/src/database/database.ts';
import { requireFirstRow } from '../../server/src/database/rows.ts';
import { users } from '../../server/src/database/schema/users.ts';
import { renderPicture } from './pictures/render-picture.ts';
import {
  SAMPLE_ACCOUNT_KEYS,
  SAMPLE_ACCOUNTS,
  type SampleAccount,
  type SampleAccountKey,
} from './sample-accounts.ts';
import { SAMPLE_SPOTS, type SampleSpot } from './sample-spots.ts';

interface SeedTarget {
  apiUrl: string;
  /** Connected to the API's database. It sets what the API cannot: accounts, roles and past dates. */
  pool: Pool;
}

type ApiClients = Record<SampleAccountKey, AxiosInstance>;

/** Creates the account, and returns an API client that is signed in to it. */
async function createAccount(
  { apiUrl, pool }: SeedTarget,
  { password, ...fields }: SampleAccount,
): Promise<AxiosInstance> {
  const database = createDatabase(pool);
  const user = await database
    .insert(users)
    .values(fields)
    .onConflictDoUpdate({ target: users.email, set: fields })
    .returning()
    .then(requireFirstRow);
  const token = await insertSession(database, user.id, 'code');

  const client = axios.create({
    baseURL: apiUrl,
    headers: { Authorization: `Bearer ${token}` },
    // The API is local, so HTTP_PROXY does not apply.
    proxy: false,
  });
  await client.put('/me/password', { password });
  return client;
}

async function createSpot(clients: ApiClients, sample: SampleSpot): Promise<void> {
  const author = clients[sample.author];
  const { data: spot } = await author.post<Spot>('/spots', { ...sample.fields, id: sample.id });
  // Only a resumed seed finds a hidden spot, or reports that are already filed.
  if (spot.status === 'hidden') return;
  const pendingReports = sample.reports.slice(spot.openReportCount ?? 0);

  for (const { id, picture } of sample.photos) {
    const file = new File([await renderPicture(picture)], 'photo.jpg', { type: 'image/jpeg' });
    const form = new FormData();
    form.set('id', id);
    form.set('file', file);
    await author.post(`/spots/${spot.id}/photos`, form);
  }
  if (sample.isFavourite) await clients.contributor.put(`/favourites/${spot.id}`);
  for (const { reporter, ...report } of pendingReports) {
    await clients[reporter].post(`/spots/${spot.id}/reports`, report);
  }
}

async function backdateSpot(
  pool: Pool,
  { id, ageDays, confirmationAgeDays }: SampleSpot,
): Promise<void> {
  await pool.query(
    `UPDATE spots SET
       created_at = now() - make_interval(days => $2),
       updated_at = now() - make_interval(days => $2),
       last_confirmed_on = current_date - $3::int
     WHERE id = $1`,
    [id, ageDays, confirmationAgeDays],
  );
  await pool.query(
    'UPDATE favourites SET created_at = now() - make_interval(days => $2) / 2 WHERE spot_id = $1',
    [id, ageDays],
  );
}

/** Adds the sample accounts and spots. After an interruption, a second call adds the rest. */
export async function seedSampleData(target: SeedTarget): Promise<void> {
  const clients = {} as ApiClients;
  for (const key of SAMPLE_ACCOUNT_KEYS) {
    clients[key] = await createAccount(target, SAMPLE_ACCOUNTS[key]);
  }
  for (const sample of SAMPLE_SPOTS) {
    await createSpot(clients, sample);
    await backdateSpot(target.pool, sample);
  }
  for (const client of Object.values(clients)) await client.post('/auth/logout');
}
