import { bigint, index, pgEnum, pgTable, uuid } from 'drizzle-orm/pg-core';

import { creationColumns } from './columns.ts';
import { spots } from './spots.ts';
import { users } from './users.ts';

export const moderationActionType = pgEnum('moderation_action_type', [
  'hide',
  'restore',
  'dismiss',
  'suspend',
  'lift_suspension',
]);

/** The audit log. It stores ids and no text, and an id is unlinked when its account is deleted. */
export const moderationActions = pgTable(
  'moderation_actions',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    action: moderationActionType().notNull(),
    moderatorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    targetSpotId: uuid().references(() => spots.id),
    targetUserId: uuid().references(() => users.id, { onDelete: 'set null' }),
    ...creationColumns,
  },
  (table) => [
    index('moderation_actions_by_moderator').on(table.moderatorId),
    index('moderation_actions_by_target_user').on(table.targetUserId),
  ],
);
