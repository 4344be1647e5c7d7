import { Command, InvalidArgumentError } from 'commander';
import { desc, eq } from 'drizzle-orm';
import { z } from 'zod';

import { createDatabase } from '../database/database.ts';
import { moderationActions } from '../database/schema/moderation-actions.ts';
import { users } from '../database/schema/users.ts';
import { runWithMigratedPool } from './run-with-pool.ts';

const DEFAULT_LIMIT = 50;
const DELETED_ACCOUNT = '(deleted)';

function parseLimit(value: string): number {
  const result = z.coerce.number().int().positive().safeParse(value);
  if (!result.success) throw new InvalidArgumentError('Expected a positive integer.');
  return result.data;
}

export const moderationLogCommand = new Command('moderation-log')
  .description('print the latest moderator actions, newest first, as tab-separated columns')
  .option('--limit <count>', 'the number of actions to print', parseLimit, DEFAULT_LIMIT)
  .action(({ limit }: { limit: number }) =>
    runWithMigratedPool(async (pool) => {
      const rows = await createDatabase(pool)
        .select({ entry: moderationActions, moderatorEmail: users.email })
        .from(moderationActions)
        .leftJoin(users, eq(users.id, moderationActions.moderatorId))
        .orderBy(desc(moderationActions.id))
        .limit(limit);

      console.log(['time', 'moderator', 'action', 'target'].join('\t'));
      for (const { entry, moderatorEmail } of rows) {
        const moderator = moderatorEmail ?? entry.moderatorId ?? DELETED_ACCOUNT;
        const target = entry.targetSpotId
          ? `spot ${entry.targetSpotId}`
          : `user ${entry.targetUserId ?? DELETED_ACCOUNT}`;
        console.log([entry.createdAt.toISOString(), moderator, entry.action, target].join('\t'));
      }
    }),
  );
