import type { UserRole } from '@gingham/contract';

export interface SampleAccount {
  email: string;
  password: string;
  displayName: string;
  role: UserRole;
}

function defineAccount(
  localPart: string,
  displayName: string,
  role: UserRole = 'user',
): SampleAccount {
  return { email: `${localPart}@gingham.test`, password: 'picnic-in-the-park', displayName, role };
}

export const SAMPLE_ACCOUNTS = {
  /** Has favourites, and owns "Under the big oak" and a reported spot. */
  contributor: defineAccount('contributor', 'Meadow walker'),
  moderator: defineAccount('moderator', 'Park keeper', 'moderator'),
  birdwatcher: defineAccount('birdwatcher', 'Heron watcher'),
  cyclist: defineAccount('cyclist', 'Slow cyclist'),
  baker: defineAccount('baker', 'Sourdough & jam'),
  runner: defineAccount('runner', 'Fog runner'),
};

export type SampleAccountKey = keyof typeof SAMPLE_ACCOUNTS;
export const SAMPLE_ACCOUNT_KEYS = Object.keys(SAMPLE_ACCOUNTS) as SampleAccountKey[];
