import type { Bounds, Coordinates } from '@gingham/contract';

export interface MapCamera {
  center: Coordinates;
  /** At zoom n the world is 256 × 2ⁿ points wide. */
  zoom: number;
}

export interface MapViewport extends MapCamera {
  bounds: Bounds;
}
