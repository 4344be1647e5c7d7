import { Injectable } from '@nestjs/common';
import { and, eq, gt, lt, lte, sql } from 'drizzle-orm';

import { getEffectiveRole } from '../accounts/effective-role.ts';
import { Database } from '../database/database.ts';
import { type SessionRow, sessions, type SignInMethod } from '../database/schema/auth.ts';
import { users } from '../database/schema/users.ts';
import { offsetNow, SECONDS_PER_DAY, SECONDS_PER_HOUR } from '../database/time.ts';
import type { Authentication } from '../http/access.decorators.ts';
import { hashToken, insertSession } from './session-token.ts';

const IDLE_LIFETIME_SECONDS = 90 * SECONDS_PER_DAY;

/** `lastUsedAt` is rewritten at most this often, so that reads rarely cause a write. */
const RENEWAL_INTERVAL_SECONDS = SECONDS_PER_HOUR;

@Injectable()
export class SessionsService {
  private readonly authenticationQuery;

  constructor(private readonly database: Database) {
    this.authenticationQuery = database
      .select({
        user: users,
        session: sessions,
        needsRenewal: lt(sessions.lastUsedAt, offsetNow(-RENEWAL_INTERVAL_SECONDS)),
      })
      .from(sessions)
      .innerJoin(users, eq(users.id, sessions.userId))
      .where(
        and(
          eq(sessions.tokenHash, sql.placeholder('tokenHash')),
          gt(sessions.lastUsedAt, offsetNow(-IDLE_LIFETIME_SECONDS)),
        ),
      )
      .prepare('authenticate_token');
  }

  /** Returns the new session's bearer token. */
  createSession(userId: string, method: SignInMethod): Promise<string> {
    return insertSession(this.database, userId, method);
  }

  async authenticateToken(token: string): Promise<Authentication | undefined> {
    const tokenHash = hashToken(token);
    const [row] = await this.authenticationQuery.execute({ tokenHash });
    if (!row) return undefined;

    const { user, session, needsRenewal } = row;
    if (needsRenewal) {
      await this.database
        .update(sessions)
        .set({ lastUsedAt: sql`now()` })
        .where(eq(sessions.tokenHash, tokenHash));
    }
    return { user: { ...user, role: getEffectiveRole(user) }, session };
  }

  async deleteSession({ tokenHash }: SessionRow): Promise<void> {
    await this.database.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
  }

  async deleteExpiredSessions(): Promise<void> {
    await this.database
      .delete(sessions)
      .where(lte(sessions.lastUsedAt, offsetNow(-IDLE_LIFETIME_SECONDS)));
  }
}
