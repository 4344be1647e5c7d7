import { z } from 'zod';

import { pageQuerySchema } from './common.ts';
import { reportSchema } from './report.ts';
import { spotSchema } from './spot.ts';

/** `reported` lists spots with open reports; `hidden` lists every hidden spot. */
export const QUEUE_VIEWS = ['reported', 'hidden'] as const;
export type QueueView = (typeof QUEUE_VIEWS)[number];

export const queueQuerySchema = pageQuerySchema.extend({
  view: z.enum(QUEUE_VIEWS).default('reported'),
});
export type QueueQuery = z.output<typeof queueQuerySchema>;

export const queuePageSchema = z.object({
  items: z.array(
    z.object({ spot: spotSchema, reports: z.array(reportSchema), isAuthorSuspended: z.boolean() }),
  ),
  nextCursor: z.string().nullable(),
});
export type QueuePage = z.output<typeof queuePageSchema>;
export type QueueItem = QueuePage['items'][number];
