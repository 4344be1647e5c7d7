import type { Bounds } from '@gingham/contract';

import type { osmElementType } from '../database/schema/spots.ts';

export type OsmType = (typeof osmElementType.enumValues)[number];
export type OsmTags = Partial<Record<string, string>>;

/** An OpenStreetMap element, whichever file format it came from. */
export interface OsmElement {
  /** Null, like `id`, for a GeoJSON feature that does not name its element. */
  type: OsmType | null;
  id: number | null;
  tags: OsmTags;
  /** Absent when the geometry is missing or invalid, or must be resolved through `wayIds`. */
  bounds?: Bounds;
  wayIds?: number[];
}
