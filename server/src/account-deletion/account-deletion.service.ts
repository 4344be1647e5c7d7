import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';

import { Database } from '../database/database.ts';
import { reports } from '../database/schema/reports.ts';
import { spots } from '../database/schema/spots.ts';
import { users } from '../database/schema/users.ts';
import { MediaStorage } from '../media/media-storage.ts';
import { recountOpenReports } from '../reports/report-counts.ts';
import { deleteSpots } from '../spots/spot-status.ts';
import { runSpotTransaction } from '../spots/spot-write-lock.ts';

@Injectable()
export class AccountDeletionService {
  constructor(
    private readonly database: Database,
    private readonly media: MediaStorage,
  ) {}

  async deleteAccount(userId: string): Promise<void> {
    const storageKeys = await runSpotTransaction(this.database, async (transaction) => {
      const deletedReports = await transaction
        .delete(reports)
        .where(eq(reports.reporterId, userId))
        .returning({ spotId: reports.spotId });
      const reportedSpotIds = deletedReports.map(({ spotId }) => spotId);
      await recountOpenReports(transaction, reportedSpotIds);

      const photoStorageKeys = await deleteSpots(transaction, [eq(spots.ownerId, userId)]);
      // Foreign keys unlink the tombstones and remove sessions, favourites and blocks.
      await transaction.delete(users).where(eq(users.id, userId));
      return photoStorageKeys;
    });
    await this.media.removePhotos(storageKeys);
  }
}
