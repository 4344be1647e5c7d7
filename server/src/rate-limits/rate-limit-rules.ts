import { SECONDS_PER_DAY, SECONDS_PER_HOUR, SECONDS_PER_MINUTE } from '../database/time.ts';

/** `points` attempts are allowed in a window of `duration` seconds. */
export const RATE_LIMIT_RULES = {
  // High, because a mobile carrier puts many subscribers behind one address.
  signInRequestsPerNetwork: { points: 600, duration: SECONDS_PER_HOUR },
  smsCodesPerNetwork: { points: 30, duration: SECONDS_PER_HOUR },
  hourlyCodesPerAddressAndNetwork: { points: 5, duration: SECONDS_PER_HOUR },
  dailyCodesPerAddressAndNetwork: { points: 10, duration: SECONDS_PER_DAY },
  dailyCodesPerAddress: { points: 20, duration: SECONDS_PER_DAY },
  wrongPasswordsPerAddressAndNetwork: { points: 10, duration: 15 * SECONDS_PER_MINUTE },
  wrongPasswordsPerAddress: { points: 100, duration: SECONDS_PER_HOUR },
  uploadsPerUser: { points: 500, duration: SECONDS_PER_DAY },
  writesPerUser: { points: 5000, duration: SECONDS_PER_HOUR },
} as const;

export type RateLimitRule = keyof typeof RATE_LIMIT_RULES;
