import { type FavouriteList, LIMITS, type Spot } from '@gingham/contract';
import { Injectable } from '@nestjs/common';
import { and, desc, eq, sql } from 'drizzle-orm';

import { lockUser } from '../accounts/lock-user.ts';
import { Database } from '../database/database.ts';
import { favourites } from '../database/schema/favourites.ts';
import { spots } from '../database/schema/spots.ts';
import type { UserRow } from '../database/schema/users.ts';
import { ApiError } from '../http/api-error.ts';
import { getVisibleSpotRow, isActiveOrOwnedBy } from '../spots/spot-access.ts';
import { buildSpotJson, toViewerParameters } from '../spots/spot-projection.ts';

@Injectable()
export class FavouritesService {
  constructor(private readonly database: Database) {}

  async listFavourites(user: UserRow): Promise<FavouriteList> {
    const spotJson = buildSpotJson(toViewerParameters(user));
    const rows = await this.database
      .select({
        spotId: favourites.spotId,
        createdAt: favourites.createdAt,
        spot: sql<Spot | null>`CASE WHEN ${isActiveOrOwnedBy(user.id)} THEN ${spotJson} END`,
      })
      .from(favourites)
      .innerJoin(spots, eq(spots.id, favourites.spotId))
      .where(eq(favourites.userId, user.id))
      .orderBy(desc(favourites.createdAt), favourites.spotId);
    return { items: rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() })) };
  }

  async addFavourite(user: UserRow, spotId: string): Promise<void> {
    await getVisibleSpotRow(this.database, spotId, user);
    await this.database.transaction(async (transaction) => {
      await lockUser(transaction, user.id);
      await transaction
        .insert(favourites)
        .values({ userId: user.id, spotId })
        .onConflictDoNothing();
      const favouriteCount = await transaction.$count(favourites, eq(favourites.userId, user.id));
      if (favouriteCount > LIMITS.favouritesPerUser) throw new ApiError('favourite_limit_reached');
    });
  }

  async removeFavourite(user: UserRow, spotId: string): Promise<void> {
    await this.database
      .delete(favourites)
      .where(and(eq(favourites.userId, user.id), eq(favourites.spotId, spotId)));
  }

  async clearFavourites(user: UserRow): Promise<void> {
    await this.database.delete(favourites).where(eq(favourites.userId, user.id));
  }
}
