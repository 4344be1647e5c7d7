import type { SetPassword } from '@gingham/contract';
import { Injectable } from '@nestjs/common';
import { hash, verify } from '@node-rs/argon2';
import { and, eq, ne } from 'drizzle-orm';

import { Database } from '../database/database.ts';
import { type SessionRow, sessions } from '../database/schema/auth.ts';
import { users } from '../database/schema/users.ts';
import type { Authentication } from '../http/access.decorators.ts';
import { ApiError } from '../http/api-error.ts';
import type { RequestOrigin } from '../http/request-origin.decorator.ts';
import { type RateLimitCounter, RateLimitsService } from '../rate-limits/rate-limits.service.ts';
import { isCommonPassword } from './common-passwords.ts';

const RECENT_SIGN_IN_MS = 15 * 60 * 1000;

interface PasswordAttempt {
  email: string;
  password: string;
  /** Null when the account does not exist or has no password. */
  passwordHash: string | null;
  network: string;
}

function isRecentCodeSession({ method, createdAt }: SessionRow): boolean {
  return method === 'code' && Date.now() - createdAt.getTime() < RECENT_SIGN_IN_MS;
}

@Injectable()
export class PasswordsService {
  constructor(
    private readonly database: Database,
    private readonly rateLimits: RateLimitsService,
  ) {}

  async verifyPassword({
    email,
    password,
    passwordHash,
    network,
  }: PasswordAttempt): Promise<boolean> {
    const failureCounters: RateLimitCounter[] = [
      { rule: 'wrongPasswordsPerAddressAndNetwork', subject: [email, network] },
      { rule: 'wrongPasswordsPerAddress', subject: [email] },
    ];
    await this.rateLimits.consumePoints(
      { rule: 'signInRequestsPerNetwork', subject: [network] },
      ...failureCounters,
    );

    if (passwordHash === null) {
      // Costs as much as a verification, so the response time does not reveal who has an account.
      await hash(password);
      return false;
    }
    const isCorrect = await verify(passwordHash, password);
    if (isCorrect) await this.rateLimits.refundPoints(...failureCounters);
    return isCorrect;
  }

  /** Sets the password and ends the user's other sessions. */
  async setPassword(
    authentication: Authentication,
    { password, currentPassword }: SetPassword,
    { network }: RequestOrigin,
  ): Promise<void> {
    await this.assertMayChangePassword(authentication, currentPassword, network);
    if (isCommonPassword(password)) {
      throw new ApiError('password_too_common', { fields: { password: 'is too common' } });
    }

    const { user, session } = authentication;
    // The library's default algorithm is Argon2id.
    const passwordHash = await hash(password);
    await this.database.transaction(async (transaction) => {
      await transaction.update(users).set({ passwordHash }).where(eq(users.id, user.id));
      await transaction
        .delete(sessions)
        .where(and(eq(sessions.userId, user.id), ne(sessions.tokenHash, session.tokenHash)));
    });
  }

  private async assertMayChangePassword(
    { user: { email, passwordHash }, session }: Authentication,
    currentPassword: string | undefined,
    network: string,
  ): Promise<void> {
    if (email === null) {
      throw new ApiError('forbidden', { message: 'A password requires an account with an email' });
    }
    if (currentPassword === undefined) {
      if (!isRecentCodeSession(session)) throw new ApiError('recent_sign_in_required');
      return;
    }
    const attempt = { email, password: currentPassword, passwordHash, network };
    if (!(await this.verifyPassword(attempt))) throw new ApiError('wrong_current_password');
  }
}
