import type { ReportState, Spot } from '@gingham/contract';
import { Injectable } from '@nestjs/common';
import { and, eq, type SQL } from 'drizzle-orm';

import { Database } from '../database/database.ts';
import { moderationActions } from '../database/schema/moderation-actions.ts';
import { reports } from '../database/schema/reports.ts';
import { spots } from '../database/schema/spots.ts';
import type { UserRow } from '../database/schema/users.ts';
import { recountOpenReports } from '../reports/report-counts.ts';
import { getVisibleSpotRow } from '../spots/spot-access.ts';
import { readSpot } from '../spots/spot-projection.ts';
import { hideSpots, unhideSpots } from '../spots/spot-status.ts';
import { runSpotTransaction, type SpotTransaction } from '../spots/spot-write-lock.ts';

type ReviewAction = 'hide' | 'restore' | 'dismiss';

interface ReviewEffect {
  /** The state that the spot's open reports move to. */
  reportState: ReportState;
  updateStatus: (transaction: SpotTransaction, isReviewedSpot: SQL) => Promise<void>;
}

const EFFECT_BY_ACTION: Record<ReviewAction, ReviewEffect> = {
  hide: {
    reportState: 'actioned',
    updateStatus: (transaction, isReviewedSpot) =>
      hideSpots(transaction, [isReviewedSpot], 'moderator'),
  },
  restore: {
    reportState: 'dismissed',
    updateStatus: (transaction, isReviewedSpot) => unhideSpots(transaction, [isReviewedSpot]),
  },
  dismiss: {
    reportState: 'dismissed',
    updateStatus: (transaction, isReviewedSpot) =>
      unhideSpots(transaction, [isReviewedSpot, eq(spots.hiddenReason, 'reports')]),
  },
};

@Injectable()
export class ReviewsService {
  constructor(private readonly database: Database) {}

  reviewSpot(moderator: UserRow, spotId: string, action: ReviewAction): Promise<Spot> {
    const { reportState, updateStatus } = EFFECT_BY_ACTION[action];
    return runSpotTransaction(this.database, async (transaction) => {
      await getVisibleSpotRow(transaction, spotId, moderator);
      await transaction
        .update(reports)
        .set({ state: reportState })
        .where(and(eq(reports.spotId, spotId), eq(reports.state, 'open')));
      await recountOpenReports(transaction, [spotId]);
      await updateStatus(transaction, eq(spots.id, spotId));
      await transaction
        .insert(moderationActions)
        .values({ action, moderatorId: moderator.id, targetSpotId: spotId });
      return readSpot(transaction, spotId, moderator);
    });
  }
}
