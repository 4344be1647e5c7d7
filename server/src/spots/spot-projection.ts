import { AMENITY_TYPES, type Photo, type Spot } from '@gingham/contract';
import { eq, type SQL, sql } from 'drizzle-orm';

import type { Executor } from '../database/database.ts';
import { requireFirstRow } from '../database/rows.ts';
import { spots } from '../database/schema/spots.ts';
import type { Viewer } from '../http/access.decorators.ts';
import { toBitMask } from './bit-mask.ts';

/** Values, or placeholders for them in a prepared statement. */
interface ViewerParameters {
  viewerId: string | null | SQL;
  isModerator: boolean | SQL;
}

export function toViewerParameters(viewer: Viewer): ViewerParameters {
  return { viewerId: viewer?.id ?? null, isModerator: viewer?.role === 'moderator' };
}

/** Over `reports` and `spots`: the report is open, or was upheld and the spot is still hidden. */
export const IS_CURRENT_REPORT = sql`(reports.state = 'open' OR (reports.state = 'actioned' AND spots.status = 'hidden'))`;

const PHOTO_RECORD = sql`(
  SELECT photo FROM (
    SELECT photos.id, photos.storage_key AS "storageKey", photos.width, photos.height,
      photos.position, 'uploaded' AS "uploadState"
  ) photo
)`;

/** Over `photos`: the contract's Photo. */
export const PHOTO_JSON = sql<Photo>`row_to_json(${PHOTO_RECORD})`;

const nearElements = AMENITY_TYPES.map(
  (type) =>
    `CASE WHEN spots.near_bits & ${toBitMask(AMENITY_TYPES, [type])} > 0 THEN '${type}' END`,
);
const NEAR_ARRAY = sql.raw(`array_remove(ARRAY[${nearElements.join(', ')}], NULL)`);

/**
 * Over `spots`: a record with the fields of the contract's Spot. Every response that contains a
 * spot uses it. PostgreSQL serialises it, so the map's response passes through Node unparsed.
 */
export function buildSpotRecord({ viewerId, isModerator }: ViewerParameters): SQL {
  const maySeeReports = sql`(${isModerator}::boolean OR spots.owner_id = ${viewerId}::uuid)`;
  return sql`(
    SELECT spot FROM (
      SELECT
        spots.id,
        spots.owner_id AS "ownerId",
        (SELECT display_name FROM users WHERE users.id = spots.owner_id) AS "authorName",
        spots.type,
        spots.name,
        spots.description,
        spots.lat,
        spots.lng,
        spots.sun_exposure AS "sunExposure",
        spots.wheelchair_accessible AS "wheelchairAccessible",
        spots.parking_nearby AS "parkingNearby",
        spots.nice_view AS "niceView",
        spots.calm,
        spots.covered,
        spots.backrest,
        spots.fee,
        spots.changing_table AS "changingTable",
        ${NEAR_ARRAY} AS near,
        ARRAY(
          SELECT ${PHOTO_RECORD} FROM photos
          WHERE photos.spot_id = spots.id ORDER BY photos.position
        ) AS photos,
        spots.status,
        spots.hidden_reason AS "hiddenReason",
        CASE WHEN ${maySeeReports} THEN spots.open_report_count END AS "openReportCount",
        CASE WHEN ${maySeeReports} THEN ARRAY(
          SELECT DISTINCT reason FROM reports
          WHERE reports.spot_id = spots.id AND ${IS_CURRENT_REPORT} ORDER BY reason
        ) END AS "reportReasons",
        spots.last_confirmed_on AS "lastConfirmedOn",
        spots.created_at AS "createdAt",
        spots.updated_at AS "updatedAt"
    ) spot
  )`;
}

/** Over `spots`: the contract's Spot. */
export function buildSpotJson(viewer: ViewerParameters): SQL<Spot> {
  return sql<Spot>`row_to_json(${buildSpotRecord(viewer)})`;
}

/** Reads a spot that the caller has already established `viewer` may see. */
export async function readSpot(executor: Executor, spotId: string, viewer: Viewer): Promise<Spot> {
  const rows = await executor
    .select({ spot: buildSpotJson(toViewerParameters(viewer)) })
    .from(spots)
    .where(eq(spots.id, spotId));
  return requireFirstRow(rows).spot;
}
