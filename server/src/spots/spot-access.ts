import { and, eq, ne, type SQL, sql } from 'drizzle-orm';

import type { Executor } from '../database/database.ts';
import { type SpotRow, spots } from '../database/schema/spots.ts';
import type { UserRow } from '../database/schema/users.ts';
import type { Viewer } from '../http/access.decorators.ts';
import { ApiError } from '../http/api-error.ts';

export function isActiveOrOwnedBy(userId: string): SQL {
  return sql`(${spots.status} = 'active' OR (${spots.status} = 'hidden' AND ${spots.ownerId} = ${userId}))`;
}

/** A hidden spot is visible to its owner and to moderators; a deleted spot to nobody. */
export function isVisibleTo(viewer: Viewer): SQL {
  if (!viewer) return eq(spots.status, 'active');
  return viewer.role === 'moderator' ? ne(spots.status, 'deleted') : isActiveOrOwnedBy(viewer.id);
}

export async function getVisibleSpotRow(
  executor: Executor,
  spotId: string,
  viewer: Viewer,
): Promise<SpotRow> {
  const [spot] = await executor
    .select()
    .from(spots)
    .where(and(eq(spots.id, spotId), isVisibleTo(viewer)));
  if (!spot) throw new ApiError('not_found');
  return spot;
}

export async function getOwnedSpotRow(
  executor: Executor,
  spotId: string,
  user: UserRow,
): Promise<SpotRow> {
  const spot = await getVisibleSpotRow(executor, spotId, user);
  if (spot.ownerId !== user.id) throw new ApiError('forbidden');
  return spot;
}
