import { type Bounds, splitAtAntimeridian, type SpotQuery } from '@gingham/contract';
import { Injectable } from '@nestjs/common';
import { sql } from 'drizzle-orm';

import { Database } from '../database/database.ts';
import { requireFirstRow } from '../database/rows.ts';
import type { Viewer } from '../http/access.decorators.ts';
import { toFilterKeys } from './filter-keys.ts';
import type { LaneIndex } from './lane-scan.ts';
import { buildMapQuery, type MapQueryKind } from './map-query.ts';
import { toViewerParameters } from './spot-projection.ts';

interface MapStatement {
  execute(parameters: Record<string, unknown>): Promise<{ json: string }[]>;
}

function getQueryKind({ bounds, circle }: SpotQuery): MapQueryKind {
  if (!bounds) return 'nearest';
  return circle ? 'sampleInCircle' : 'sample';
}

function formatBox({ west, south, east, north }: Bounds): string {
  return `(${west},${south}),(${east},${north})`;
}

@Injectable()
export class MapService {
  private readonly statementsByName = new Map<string, MapStatement>();

  constructor(private readonly database: Database) {}

  /** Returns the contract's SpotList as JSON text. */
  async findSpotsAsJson(query: SpotQuery, viewer: Viewer): Promise<string> {
    const { laneIndex, ...filterKeys } = toFilterKeys(query);
    const rows = await this.getStatement(getQueryKind(query), laneIndex).execute({
      ...filterKeys,
      ...toViewerParameters(viewer),
      lat: query.circle?.center.lat,
      lng: query.circle?.center.lng,
      radiusM: query.circle?.radiusM,
      boxes: query.bounds && splitAtAntimeridian(query.bounds).map(formatBox),
      limit: query.limit,
    });
    return requireFirstRow(rows).json;
  }

  private getStatement(kind: MapQueryKind, laneIndex: LaneIndex): MapStatement {
    const name = `map_${kind}_by_${laneIndex}`;
    const statement =
      this.statementsByName.get(name) ??
      this.database
        .select({ json: sql<string>`response.json` })
        .from(sql`(${buildMapQuery(kind, laneIndex)}) response`)
        .prepare(name);
    this.statementsByName.set(name, statement);
    return statement;
  }
}
