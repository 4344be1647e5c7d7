import type { Report } from '@gingham/contract';

import type { ReportRow } from '../database/schema/reports.ts';

export function toReport({ id, spotId, reason, comment, state, createdAt }: ReportRow): Report {
  return { id, spotId, reason, comment, state, createdAt: createdAt.toISOString() };
}
