import { sql } from 'drizzle-orm';

import { spots } from '../database/schema/spots.ts';
import type { SpotTransaction } from '../spots/spot-write-lock.ts';

/** Call after any change to reports. Recounting, unlike incrementing, cannot drift. */
export async function recountOpenReports(
  transaction: SpotTransaction,
  spotIds: string[],
): Promise<void> {
  await transaction
    .update(spots)
    .set({
      openReportCount: sql`(SELECT count(*) FROM reports WHERE spot_id = spots.id AND state = 'open')`,
    })
    .where(sql`${spots.id} = ANY(${sql.param(spotIds)}::uuid[])`);
}
