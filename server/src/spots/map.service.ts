import { type Bounds, splitAtAntimeridian, type SpotQuery } from '@gingham/contract';
import { Injectable } from '@nestjs/common';
import { fillPlaceholders, type Query } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import { Pool } from 'pg';

import { requireFirstRow } from '../database/rows.ts';
import type { Viewer } from '../http/access.decorators.ts';
import { toFilterKeys } from './filter-keys.ts';
import type { LaneIndex } from './lane-scan.ts';
import { buildMapQuery, type MapQueryKind } from './map-query.ts';
import { toViewerParameters } from './spot-projection.ts';

function getQueryKind({ bounds, circle }: SpotQuery): MapQueryKind {
  if (!bounds) return 'nearest';
  return circle ? 'sampleInCircle' : 'sample';
}

function formatBox({ west, south, east, north }: Bounds): string {
  return `(${west},${south}),(${east},${north})`;
}

@Injectable()
export class MapService {
  private readonly statementsByName = new Map<string, Query>();

  constructor(private readonly pool: Pool) {}

  /** Returns the contract's SpotList as JSON text. */
  async findSpotsAsJson(query: SpotQuery, viewer: Viewer): Promise<string> {
    const { laneIndex, ...filterKeys } = toFilterKeys(query);
    const { name, sql: text, params } = this.getStatement(getQueryKind(query), laneIndex);
    const values = fillPlaceholders(params, {
      ...filterKeys,
      ...toViewerParameters(viewer),
      lat: query.circle?.center.lat,
      lng: query.circle?.center.lng,
      radiusM: query.circle?.radiusM,
      boxes: query.bounds && splitAtAntimeridian(query.bounds).map(formatBox),
      limit: query.limit,
    });
    const { rows } = await this.pool.query<{ json: string }>({ name, text, values });
    // With `query_timeout` set, `rows` survives until the next full garbage collection. Emptying it
    // frees the text sooner, which lowers peak memory under load by about 60 MB.
    return requireFirstRow(rows.splice(0)).json;
  }

  private getStatement(kind: MapQueryKind, laneIndex: LaneIndex): Query & { name: string } {
    const name = `map_${kind}_by_${laneIndex}`;
    const statement =
      this.statementsByName.get(name) ?? new PgDialect().sqlToQuery(buildMapQuery(kind, laneIndex));
    this.statementsByName.set(name, statement);
    return { name, ...statement };
  }
}
