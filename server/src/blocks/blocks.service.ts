import { type BlockList, LIMITS } from '@gingham/contract';
import { Injectable } from '@nestjs/common';
import { and, desc, eq } from 'drizzle-orm';

import { AccountsService } from '../accounts/accounts.service.ts';
import { lockUser } from '../accounts/lock-user.ts';
import { Database } from '../database/database.ts';
import { blocks } from '../database/schema/blocks.ts';
import { users } from '../database/schema/users.ts';
import { ApiError } from '../http/api-error.ts';

/** Stores the list only. The app applies it, so that it also holds offline. */
@Injectable()
export class BlocksService {
  constructor(
    private readonly accounts: AccountsService,
    private readonly database: Database,
  ) {}

  async listBlocks(userId: string): Promise<BlockList> {
    const rows = await this.database
      .select({ userId: users.id, displayName: users.displayName, createdAt: blocks.createdAt })
      .from(blocks)
      .innerJoin(users, eq(users.id, blocks.blockedUserId))
      .where(eq(blocks.userId, userId))
      .orderBy(desc(blocks.createdAt));
    return { items: rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() })) };
  }

  async blockUser(userId: string, blockedUserId: string): Promise<void> {
    await this.accounts.assertRestrictable(userId, blockedUserId);
    await this.database.transaction(async (transaction) => {
      await lockUser(transaction, userId);
      await transaction.insert(blocks).values({ userId, blockedUserId }).onConflictDoNothing();
      const blockCount = await transaction.$count(blocks, eq(blocks.userId, userId));
      if (blockCount > LIMITS.blocksPerUser) throw new ApiError('block_limit_reached');
    });
  }

  async unblockUser(userId: string, blockedUserId: string): Promise<void> {
    await this.database
      .delete(blocks)
      .where(and(eq(blocks.userId, userId), eq(blocks.blockedUserId, blockedUserId)));
  }
}
