import { Injectable } from '@nestjs/common';
import { getTableName, lte } from 'drizzle-orm';
import { Pool } from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import { Database } from '../database/database.ts';
import { rateLimits } from '../database/schema/rate-limits.ts';
import { ApiError } from '../http/api-error.ts';
import { KeyedHasher } from '../settings/keyed-hasher.ts';
import { RATE_LIMIT_RULES, type RateLimitRule } from './rate-limit-rules.ts';

export interface RateLimitCounter {
  rule: RateLimitRule;
  /** The values that identify who is counted. They are stored hashed. */
  subject: string[];
}

@Injectable()
export class RateLimitsService {
  constructor(
    private readonly database: Database,
    private readonly pool: Pool,
    private readonly hasher: KeyedHasher,
  ) {}

  /** Charges the counters in order and throws at the first exhausted one, sparing the rest. */
  async consumePoints(...counters: RateLimitCounter[]): Promise<void> {
    for (const { rule, subject } of counters) {
      try {
        await this.createLimiter(rule).consume(this.hasher.hashValues(...subject));
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) throw rejection;
        throw new ApiError('rate_limited', { retryAfterSeconds: rejection.msBeforeNext / 1000 });
      }
    }
  }

  async refundPoints(...counters: RateLimitCounter[]): Promise<void> {
    for (const { rule, subject } of counters) {
      await this.createLimiter(rule).reward(this.hasher.hashValues(...subject));
    }
  }

  async deleteExpiredCounters(): Promise<void> {
    await this.database.delete(rateLimits).where(lte(rateLimits.expire, Date.now()));
  }

  private createLimiter(rule: RateLimitRule): RateLimiterPostgres {
    return new RateLimiterPostgres({
      ...RATE_LIMIT_RULES[rule],
      keyPrefix: rule,
      storeClient: this.pool,
      storeType: 'pool',
      tableName: getTableName(rateLimits),
      tableCreated: true,
      clearExpiredByTimeout: false,
    });
  }
}
