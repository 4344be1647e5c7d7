import { randomInt } from 'node:crypto';

import { LIMITS } from '@gingham/contract';
import { Injectable } from '@nestjs/common';
import { and, eq, gt, lt, lte, sql } from 'drizzle-orm';

import { Database } from '../database/database.ts';
import { oneTimeCodes } from '../database/schema/auth.ts';
import { offsetNow, SECONDS_PER_MINUTE } from '../database/time.ts';
import { ApiError } from '../http/api-error.ts';
import type { RequestOrigin } from '../http/request-origin.decorator.ts';
import { type Address, type CodePurpose, MessagesService } from '../messaging/messages.service.ts';
import { type RateLimitCounter, RateLimitsService } from '../rate-limits/rate-limits.service.ts';
import { KeyedHasher } from '../settings/keyed-hasher.ts';

const MAX_ATTEMPTS = 5;

function generateCode(): string {
  return String(randomInt(10 ** LIMITS.signInCodeLength)).padStart(LIMITS.signInCodeLength, '0');
}

/** The address's own counter is last, so that requests refused per network cannot exhaust it. */
function listAddressCounters(address: Address, network: string): RateLimitCounter[] {
  return [
    { rule: 'hourlyCodesPerAddressAndNetwork', subject: [address.value, network] },
    { rule: 'dailyCodesPerAddressAndNetwork', subject: [address.value, network] },
    { rule: 'dailyCodesPerAddress', subject: [address.value] },
  ];
}

/** One-time codes that prove control of an address. A code is valid for one purpose only. */
@Injectable()
export class CodesService {
  constructor(
    private readonly database: Database,
    private readonly hasher: KeyedHasher,
    private readonly messages: MessagesService,
    private readonly rateLimits: RateLimitsService,
  ) {}

  async sendCode(address: Address, purpose: CodePurpose, origin: RequestOrigin): Promise<void> {
    const { network, language } = origin;
    await this.rateLimits.consumePoints({ rule: 'signInRequestsPerNetwork', subject: [network] });
    if (address.kind === 'phone') {
      if (!this.messages.canSendSms) throw new ApiError('sms_not_configured');
      await this.rateLimits.consumePoints({ rule: 'smsCodesPerNetwork', subject: [network] });
    }
    const addressCounters = listAddressCounters(address, network);
    await this.rateLimits.consumePoints(...addressCounters);

    const code = generateCode();
    try {
      await this.messages.sendCode({ address, purpose, code, language });
    } catch (cause) {
      // Retrying during a mail outage must not lock the user out afterwards.
      await this.rateLimits.refundPoints(...addressCounters);
      throw new ApiError('delivery_failed', { cause });
    }
    // Stored last: a refunded request must neither void the previous code nor grant new attempts.
    await this.storeCode(address, purpose, code);
  }

  /** Uses up the code, or throws `invalid_code`. */
  async redeemCode(
    address: Address,
    purpose: CodePurpose,
    code: string,
    { network }: RequestOrigin,
  ): Promise<void> {
    await this.rateLimits.consumePoints({ rule: 'signInRequestsPerNetwork', subject: [network] });
    const { addressHash, codeHash } = this.hashCode(address, purpose, code);
    const isAddressRow = eq(oneTimeCodes.addressHash, addressHash);

    // The attempt is counted before the comparison, so parallel guesses cannot exceed the maximum.
    const attempt = await this.database
      .update(oneTimeCodes)
      .set({ attemptCount: sql`${oneTimeCodes.attemptCount} + 1` })
      .where(
        and(
          isAddressRow,
          lt(oneTimeCodes.attemptCount, MAX_ATTEMPTS),
          gt(oneTimeCodes.expiresAt, sql`now()`),
        ),
      );
    if (attempt.rowCount === 0) throw new ApiError('invalid_code');

    const redemption = await this.database
      .delete(oneTimeCodes)
      .where(and(isAddressRow, eq(oneTimeCodes.codeHash, codeHash)));
    if (redemption.rowCount === 0) throw new ApiError('invalid_code');
  }

  async deleteExpiredCodes(): Promise<void> {
    await this.database.delete(oneTimeCodes).where(lte(oneTimeCodes.expiresAt, sql`now()`));
  }

  private async storeCode(address: Address, purpose: CodePurpose, code: string): Promise<void> {
    const row = {
      ...this.hashCode(address, purpose, code),
      attemptCount: 0,
      expiresAt: offsetNow(LIMITS.signInCodeLifetimeMinutes * SECONDS_PER_MINUTE),
    };
    await this.database
      .insert(oneTimeCodes)
      .values(row)
      .onConflictDoUpdate({ target: oneTimeCodes.addressHash, set: row });
  }

  private hashCode(
    address: Address,
    purpose: CodePurpose,
    code: string,
  ): { addressHash: string; codeHash: string } {
    return {
      addressHash: this.hasher.hashValues(purpose, address.value),
      codeHash: this.hasher.hashValues(purpose, address.value, code),
    };
  }
}
