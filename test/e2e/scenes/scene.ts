import { eq } from 'drizzle-orm';

import { SAMPLE_ACCOUNTS, type SampleAccountKey } from '../../../dev/seed/sample-accounts.ts';
import { SAMPLE_SPOTS } from '../../../dev/seed/sample-spots.ts';
import { users } from '../../../server/src/database/schema/users.ts';
import { createSession } from '../../support/factories.ts';
import type { AppDriver } from '../support/app-driver.ts';

/** Brings the app, with the sample data, into one state. Returns an element that shows that state. */
export type Scene = (app: AppDriver) => Promise<ReturnType<AppDriver['getText']>>;

export function findSampleSpot(name: string) {
  return SAMPLE_SPOTS.find(({ fields }) => fields.name === name);
}

export async function signInSampleAccount({ backend }: AppDriver, key: SampleAccountKey) {
  const [user] = await backend.database.orm
    .select()
    .from(users)
    .where(eq(users.email, SAMPLE_ACCOUNTS[key].email));
  return { ...user, ...(await createSession(backend, user)) };
}
