import {
  AMENITY_TYPES,
  type AroundList,
  LIMITS,
  type Spot,
  type SpotPage,
} from '@gingham/contract';
import { Injectable } from '@nestjs/common';
import { and, eq, ne, sql } from 'drizzle-orm';

import { Database } from '../database/database.ts';
import { buildKeysetClauses, splitPage } from '../database/pagination.ts';
import { spots } from '../database/schema/spots.ts';
import type { UserRow } from '../database/schema/users.ts';
import type { Viewer } from '../http/access.decorators.ts';
import { ApiError } from '../http/api-error.ts';
import { buildAmenityScan } from './amenity-scan.ts';
import { getVisibleSpotRow, isVisibleTo } from './spot-access.ts';
import { buildSpotJson, toViewerParameters } from './spot-projection.ts';

/** The nearest spot of each amenity type to the row aliased `origin`. */
const NEAREST_AMENITIES = sql.join(
  AMENITY_TYPES.map(
    (type) => sql`(${buildAmenityScan(type, LIMITS.aroundRadiusM)} ORDER BY distance, id LIMIT 1)`,
  ),
  sql` UNION ALL `,
);

@Injectable()
export class SpotReadsService {
  constructor(private readonly database: Database) {}

  async getSpot(spotId: string, viewer: Viewer): Promise<Spot> {
    const [row] = await this.database
      .select({ spot: buildSpotJson(toViewerParameters(viewer)) })
      .from(spots)
      .where(and(eq(spots.id, spotId), isVisibleTo(viewer)));
    if (!row) throw new ApiError('not_found');
    return row.spot;
  }

  async listOwnSpots(owner: UserRow, cursor: string | undefined): Promise<SpotPage> {
    const { afterCursor, orderBy, limit } = buildKeysetClauses(spots.createdAt, spots.id, cursor);
    const { pageRows, nextCursor } = await this.database
      .select({
        spot: buildSpotJson(toViewerParameters(owner)),
        cursorTime: spots.createdAt,
        cursorId: spots.id,
      })
      .from(spots)
      .where(and(eq(spots.ownerId, owner.id), ne(spots.status, 'deleted'), afterCursor))
      .orderBy(...orderBy)
      .limit(limit)
      .then(splitPage);
    return { items: pageRows.map(({ spot }) => spot), nextCursor };
  }

  async listAmenitiesAround(spotId: string, viewer: Viewer): Promise<AroundList> {
    await getVisibleSpotRow(this.database, spotId, viewer);
    const { rows } = await this.database.execute<AroundList['items'][number]>(sql`
      SELECT ${buildSpotJson(toViewerParameters(viewer))} AS spot, round(distance) AS "distanceM"
      FROM spots origin, LATERAL (${NEAREST_AMENITIES}) nearest
      JOIN spots ON spots.id = nearest.id
      WHERE origin.id = ${spotId}
      ORDER BY distance, spots.id`);
    return { items: rows };
  }
}
