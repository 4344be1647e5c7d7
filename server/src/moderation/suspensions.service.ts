import { Injectable } from '@nestjs/common';
import { and, eq, isNotNull, isNull, sql } from 'drizzle-orm';

import { AccountsService } from '../accounts/accounts.service.ts';
import { Database } from '../database/database.ts';
import { moderationActions } from '../database/schema/moderation-actions.ts';
import { spots } from '../database/schema/spots.ts';
import { users } from '../database/schema/users.ts';
import { hideSpots, unhideSpots } from '../spots/spot-status.ts';
import { runSpotTransaction } from '../spots/spot-write-lock.ts';

@Injectable()
export class SuspensionsService {
  constructor(
    private readonly accounts: AccountsService,
    private readonly database: Database,
  ) {}

  async suspendUser(moderatorId: string, targetUserId: string): Promise<void> {
    await this.accounts.assertRestrictable(moderatorId, targetUserId);
    await runSpotTransaction(this.database, async (transaction) => {
      const { rowCount } = await transaction
        .update(users)
        .set({ suspendedAt: sql`now()` })
        .where(and(eq(users.id, targetUserId), isNull(users.suspendedAt)));
      if (rowCount === 0) return;

      // Spots that are already hidden keep their reason, so lifting does not bring them back.
      const conditions = [eq(spots.ownerId, targetUserId), eq(spots.status, 'active')];
      await hideSpots(transaction, conditions, 'suspension');
      await transaction
        .insert(moderationActions)
        .values({ action: 'suspend', moderatorId, targetUserId });
    });
  }

  async liftSuspension(moderatorId: string, targetUserId: string): Promise<void> {
    await runSpotTransaction(this.database, async (transaction) => {
      const { rowCount } = await transaction
        .update(users)
        .set({ suspendedAt: null })
        .where(and(eq(users.id, targetUserId), isNotNull(users.suspendedAt)));
      if (rowCount === 0) return;

      const conditions = [eq(spots.ownerId, targetUserId), eq(spots.hiddenReason, 'suspension')];
      await unhideSpots(transaction, conditions);
      await transaction
        .insert(moderationActions)
        .values({ action: 'lift_suspension', moderatorId, targetUserId });
    });
  }
}
