import type { QueuePage, QueueQuery, QueueView } from '@gingham/contract';
import { Injectable } from '@nestjs/common';
import { and, eq, inArray, type SQL, sql } from 'drizzle-orm';

import { Database } from '../database/database.ts';
import { buildKeysetClauses, splitPage } from '../database/pagination.ts';
import { type ReportRow, reports } from '../database/schema/reports.ts';
import { spots } from '../database/schema/spots.ts';
import { type UserRow, users } from '../database/schema/users.ts';
import { toReport } from '../reports/report-projection.ts';
import { buildSpotJson, IS_CURRENT_REPORT, toViewerParameters } from '../spots/spot-projection.ts';

// Literal SQL, so that each condition matches the predicate of its partial index. A spot hidden by
// reports stays queued even when its reporters have since deleted their accounts.
const CONDITION_BY_VIEW: Record<QueueView, SQL> = {
  reported: sql`(spots.open_report_count > 0 OR spots.hidden_reason = 'reports')`,
  hidden: sql`spots.status = 'hidden'`,
};

@Injectable()
export class QueueService {
  constructor(private readonly database: Database) {}

  async listQueue(moderator: UserRow, { view, cursor }: QueueQuery): Promise<QueuePage> {
    const { afterCursor, orderBy, limit } = buildKeysetClauses(spots.flaggedAt, spots.id, cursor);
    const { pageRows, nextCursor } = await this.database
      .select({
        spot: buildSpotJson(toViewerParameters(moderator)),
        authorSuspendedAt: users.suspendedAt,
        cursorTime: spots.flaggedAt,
        cursorId: spots.id,
      })
      .from(spots)
      .innerJoin(users, eq(users.id, spots.ownerId))
      .where(and(CONDITION_BY_VIEW[view], afterCursor))
      .orderBy(...orderBy)
      .limit(limit)
      .then(splitPage);

    const currentReports = await this.listCurrentReports(pageRows.map(({ spot }) => spot.id));
    const items = pageRows.map(({ spot, authorSuspendedAt }) => ({
      spot,
      reports: currentReports.filter(({ spotId }) => spotId === spot.id).map(toReport),
      isAuthorSuspended: authorSuspendedAt !== null,
    }));
    return { items, nextCursor };
  }

  private async listCurrentReports(spotIds: string[]): Promise<ReportRow[]> {
    const rows = await this.database
      .select({ report: reports })
      .from(reports)
      .innerJoin(spots, eq(spots.id, reports.spotId))
      .where(and(inArray(reports.spotId, spotIds), IS_CURRENT_REPORT))
      .orderBy(reports.createdAt);
    return rows.map(({ report }) => report);
  }
}
