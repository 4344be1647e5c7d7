import { z } from 'zod';

import { idSchema, timestampSchema } from './common.ts';
import { LIMITS } from './limits.ts';
import { createNullableTextSchema, normalizeText } from './text.ts';

export const REPORT_REASONS = [
  'not_exist',
  'wrong_location',
  'wrong_info',
  'inappropriate_photo',
  'other',
] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const REPORT_STATES = ['open', 'dismissed', 'actioned'] as const;
export type ReportState = (typeof REPORT_STATES)[number];

export const createReportSchema = z.strictObject({
  reason: z.enum(REPORT_REASONS),
  comment: createNullableTextSchema({
    maxLength: LIMITS.reportCommentLength,
    normalize: normalizeText,
  }).optional(),
});
export type CreateReport = z.output<typeof createReportSchema>;

/** Omits `reporterId`: no response identifies a reporter. */
export const reportSchema = z.object({
  id: idSchema,
  spotId: idSchema,
  reason: z.enum(REPORT_REASONS),
  comment: z.string().nullable(),
  state: z.enum(REPORT_STATES),
  createdAt: timestampSchema,
});
export type Report = z.output<typeof reportSchema>;
