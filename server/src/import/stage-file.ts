// Reads a file into temporary tables, so that PostgreSQL, and not this process, holds its content.
import type { ClientBase } from 'pg';

import { type CopyRow, copyRows } from '../database/copy-rows.ts';
import { classifyTags } from './classify-tags.ts';
import { IdFilter } from './id-filter.ts';
import type { OsmElement } from './osm-element.ts';
import { PbfReader } from './pbf-reader.ts';
import type { Progress } from './progress.ts';
import { readGeoJson } from './read-geojson.ts';
import type { SourceFile } from './source-file.ts';

const ID_FETCH_SIZE = 10_000;

// An element's position is the centre of its bounding box, as Overpass's `out center` computes
// it, rounded to OpenStreetMap's 7 decimals. A box wider than 180° straddles the antimeridian.
const CREATE_STAGING_TABLES = `
  CREATE TEMP TABLE staged_elements (
    osm_type osm_element_type, osm_id bigint,
    west float8, south float8, east float8, north float8, way_ids bigint[],
    park_name text, skip_reason text,
    type spot_type, name text, wheelchair_accessible boolean, covered boolean, nice_view boolean,
    backrest boolean, fee boolean, changing_table boolean,
    file_index bigint
  );
  CREATE TEMP TABLE staged_way_nodes (way_id bigint, node_id bigint);
  CREATE TEMP TABLE staged_nodes (node_id bigint, lat float8, lng float8);
  CREATE TEMP VIEW located_elements AS
    SELECT *,
      round((south + north) / 2 * 1e7) / 1e7 AS lat,
      CASE WHEN east - west > 180 THEN 180 ELSE round((west + east) / 2 * 1e7) / 1e7 END AS lng,
      CASE
        WHEN (osm_id > 0) IS NOT TRUE THEN 'noId'
        WHEN is_repeated THEN 'repeated'
        WHEN (south >= -90 AND north <= 90 AND west >= -180 AND east <= 180) IS NOT TRUE
          THEN 'noPosition'
      END AS defect
    FROM (
      SELECT *, file_index < max(file_index) OVER (PARTITION BY osm_id, osm_type) AS is_repeated
      FROM staged_elements
    ) element`;

const RESOLVE_WAY_BOUNDS = `
  ANALYZE staged_elements, staged_way_nodes, staged_nodes;
  UPDATE staged_elements
  SET (west, south, east, north) = (bounds.west, bounds.south, bounds.east, bounds.north)
  FROM (
    SELECT file_index, min(lng) AS west, min(lat) AS south, max(lng) AS east, max(lat) AS north
    FROM staged_elements CROSS JOIN unnest(way_ids) AS way_id
      JOIN staged_way_nodes USING (way_id) JOIN staged_nodes USING (node_id)
    WHERE way_ids IS NOT NULL
    GROUP BY file_index
  ) bounds
  WHERE staged_elements.file_index = bounds.file_index`;

async function loadImportedIds(client: ClientBase): Promise<IdFilter> {
  const importedIds = new IdFilter();
  await client.query(`
    DECLARE imported_ids CURSOR WITH HOLD FOR
    SELECT osm_id FROM spots WHERE osm_id IS NOT NULL
    UNION ALL SELECT osm_id FROM places WHERE osm_id IS NOT NULL`);
  for (;;) {
    const { rows } = await client.query<{ osm_id: string }>(`FETCH ${ID_FETCH_SIZE} imported_ids`);
    if (rows.length === 0) return importedIds;
    for (const row of rows) importedIds.addId(Number(row.osm_id));
  }
}

async function* flatMapBatches<Item>(
  batches: AsyncIterable<Item[]>,
  toRows: (item: Item) => CopyRow[],
): AsyncGenerator<CopyRow[]> {
  for await (const items of batches) yield items.flatMap(toRows);
}

/**
 * Stages the elements that have a relevant tag or were imported before, which may have lost it.
 * Returns the ids of the ways that locate them, or undefined if they need none.
 */
async function stageElements(
  client: ClientBase,
  batches: AsyncIterable<OsmElement[]>,
): Promise<IdFilter | undefined> {
  const importedIds = await loadImportedIds(client);
  let requiredWayIds: IdFilter | undefined;
  let fileIndex = 0;

  function toRows({ type, id, tags, bounds, wayIds }: OsmElement): CopyRow[] {
    const { spot, parkName, skipReason } = classifyTags(tags);
    const isRelevant = spot || parkName || skipReason || (id && importedIds.mayContainId(id));
    if (!isRelevant) return [];
    for (const wayId of wayIds ?? []) {
      requiredWayIds ??= new IdFilter();
      requiredWayIds.addId(wayId);
    }
    fileIndex += 1;
    // prettier-ignore
    return [[
      type, id,
      bounds?.west, bounds?.south, bounds?.east, bounds?.north, wayIds && `{${wayIds.join()}}`,
      parkName, skipReason,
      spot?.type, spot?.name, spot?.wheelchairAccessible, spot?.covered, spot?.niceView,
      spot?.backrest, spot?.fee, spot?.changingTable,
      fileIndex,
    ]];
  }

  await copyRows(client, 'staged_elements', flatMapBatches(batches, toRows));
  return requiredWayIds;
}

/** A PBF file lists nodes before the ways that use them, and ways before relations: three passes. */
async function stagePbf(client: ClientBase, file: SourceFile, progress: Progress): Promise<void> {
  const reader = new PbfReader(file, progress);
  const requiredWayIds = await stageElements(client, reader.readElements());
  if (!requiredWayIds) return;

  progress.startStep('Reading ways', file.byteCount);
  const requiredNodeIds = new IdFilter();
  const wayNodeRows = flatMapBatches(reader.readPrimitives('way'), ({ id, refs }) => {
    if (!requiredWayIds.mayContainId(id)) return [];
    for (const nodeId of refs) requiredNodeIds.addId(nodeId);
    return refs.map((nodeId) => [id, nodeId]);
  });
  await copyRows(client, 'staged_way_nodes', wayNodeRows);

  progress.startStep('Reading nodes', file.byteCount);
  const nodeRows = flatMapBatches(reader.readPrimitives('node'), ({ id, lat, lon }) =>
    requiredNodeIds.mayContainId(id) ? [[id, lat, lon]] : [],
  );
  await copyRows(client, 'staged_nodes', nodeRows);
  await client.query(RESOLVE_WAY_BOUNDS);
}

/** Creates the temporary view `located_elements` on `client`, with the content of `file`. */
export async function stageFile(
  client: ClientBase,
  file: SourceFile,
  progress: Progress,
): Promise<void> {
  await client.query(CREATE_STAGING_TABLES);
  progress.startStep('Reading', file.byteCount);
  if (file.format === 'pbf') await stagePbf(client, file, progress);
  else await stageElements(client, readGeoJson(file, progress));
  // Autovacuum does not analyse temporary tables.
  await client.query('ANALYZE staged_elements');
}
