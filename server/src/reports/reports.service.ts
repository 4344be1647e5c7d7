import { type CreateReport, LIMITS, type Report } from '@gingham/contract';
import { Injectable } from '@nestjs/common';
import { and, eq, sql } from 'drizzle-orm';

import { Database } from '../database/database.ts';
import { requireFirstRow } from '../database/rows.ts';
import { reports } from '../database/schema/reports.ts';
import { spots } from '../database/schema/spots.ts';
import type { UserRow } from '../database/schema/users.ts';
import { ApiError } from '../http/api-error.ts';
import { assertDailyQuota } from '../rate-limits/daily-quota.ts';
import { getVisibleSpotRow } from '../spots/spot-access.ts';
import { hideSpots } from '../spots/spot-status.ts';
import { runSpotTransaction, type SpotTransaction } from '../spots/spot-write-lock.ts';
import { ModeratorNotifier } from './moderator-notifier.ts';
import { recountOpenReports } from './report-counts.ts';
import { toReport } from './report-projection.ts';

async function assertMayReport(
  transaction: SpotTransaction,
  reporter: UserRow,
  spotId: string,
): Promise<void> {
  const spot = await getVisibleSpotRow(transaction, spotId, reporter);
  if (spot.ownerId === reporter.id) throw new ApiError('own_spot_report');

  const isByReporter = eq(reports.reporterId, reporter.id);
  const ownOpenCount = await transaction.$count(
    reports,
    and(isByReporter, eq(reports.spotId, spotId), eq(reports.state, 'open')),
  );
  if (ownOpenCount > 0) throw new ApiError('already_reported');

  await assertDailyQuota(transaction, {
    createdAtColumn: reports.createdAt,
    where: isByReporter,
    limit: LIMITS.reportsPerDay,
    errorCode: 'daily_limit_reached',
  });
}

@Injectable()
export class ReportsService {
  constructor(
    private readonly database: Database,
    private readonly notifier: ModeratorNotifier,
  ) {}

  async createReport(reporter: UserRow, spotId: string, fields: CreateReport): Promise<Report> {
    const { report, spot, didHideSpot } = await runSpotTransaction(
      this.database,
      async (transaction) => {
        await assertMayReport(transaction, reporter, spotId);
        const report = await transaction
          .insert(reports)
          .values({ ...fields, spotId, reporterId: reporter.id })
          .returning()
          .then(requireFirstRow);
        await recountOpenReports(transaction, [spotId]);
        const spot = await transaction
          .update(spots)
          .set({ flaggedAt: sql`now()` })
          .where(eq(spots.id, spotId))
          .returning()
          .then(requireFirstRow);

        const shouldHide =
          spot.status === 'active' && spot.openReportCount >= LIMITS.reportsToHideSpot;
        if (shouldHide) await hideSpots(transaction, [eq(spots.id, spotId)], 'reports');
        return { report, spot, didHideSpot: shouldHide };
      },
    );
    if (didHideSpot) this.notifier.notifySpotHidden(spot);
    return toReport(report);
  }
}
