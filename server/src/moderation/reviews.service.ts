import type { ReportState, Spot } from '@gingham/contract';
import { Injectable } from '@nestjs/common';
import { and, eq, inArray, type SQL } from 'drizzle-orm';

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
  /** The spot's reports in any of the states `from` move to the state `to`. */
  reportTransition: { from: ReportState[]; to: ReportState };
  updateStatus: (transaction: SpotTransaction, isReviewedSpot: SQL) => Promise<void>;
}

const EFFECT_BY_ACTION: Record<ReviewAction, ReviewEffect> = {
  hide: {
    reportTransition: { from: ['open'], to: 'actioned' },
    updateStatus: (transaction, isReviewedSpot) =>
      hideSpots(transaction, [isReviewedSpot], 'moderator'),
  },
  restore: {
    // Overturns upheld reports too, or they would show as the reasons for a later hiding.
    reportTransition: { from: ['open', 'actioned'], to: 'dismissed' },
    updateStatus: (transaction, isReviewedSpot) => unhideSpots(transaction, [isReviewedSpot]),
  },
  dismiss: {
    reportTransition: { from: ['open'], to: 'dismissed' },
    updateStatus: (transaction, isReviewedSpot) =>
      unhideSpots(transaction, [isReviewedSpot, eq(spots.hiddenReason, 'reports')]),
  },
};

@Injectable()
export class ReviewsService {
  constructor(private readonly database: Database) {}

  reviewSpot(moderator: UserRow, spotId: string, action: ReviewAction): Promise<Spot> {
    const { reportTransition, updateStatus } = EFFECT_BY_ACTION[action];
    return runSpotTransaction(this.database, async (transaction) => {
      await getVisibleSpotRow(transaction, spotId, moderator);
      await transaction
        .update(reports)
        .set({ state: reportTransition.to })
        .where(and(eq(reports.spotId, spotId), inArray(reports.state, reportTransition.from)));
      await recountOpenReports(transaction, [spotId]);
      await updateStatus(transaction, eq(spots.id, spotId));
      await transaction
        .insert(moderationActions)
        .values({ action, moderatorId: moderator.id, targetSpotId: spotId });
      return readSpot(transaction, spotId, moderator);
    });
  }
}
