import type { Coordinates, Spot } from '@gingham/contract';
import Supercluster from 'supercluster';

import { MAX_MARKER_COUNT, ZOOM } from '@/constants/map';

import { TILE_SIZE } from './map-bounds';

const CLUSTER_RADIUS_POINTS = 40;
const WORLD_BOX: [number, number, number, number] = [-180, -90, 180, 90];

/** One marker is reserved for a selected spot that is drawn on top of its cluster. */
const MAX_CLUSTERED_MARKER_COUNT = MAX_MARKER_COUNT - 1;

export interface SpotCluster extends Coordinates {
  /** Equal for equal clusters across calls, so that their markers stay mounted. */
  key: string;
  spots: Spot[];
  /** The zoom at which it splits, or null if its spots overlap at every zoom. */
  expansionZoom: number | null;
}

interface ClusteredSpots {
  singleSpots: Spot[];
  clusters: SpotCluster[];
}

export function clusterSpots(spots: Spot[], zoom: number): ClusteredSpots {
  // Clusters depend on the input order, so it is made independent of the cache's order.
  const sortedSpots = [...spots].sort((left, right) => (left.id < right.id ? -1 : 1));
  const index = new Supercluster<{ spot: Spot }, Record<never, never>>({
    radius: CLUSTER_RADIUS_POINTS,
    extent: TILE_SIZE,
    maxZoom: ZOOM.max,
  }).load(
    sortedSpots.map((spot) => ({
      type: 'Feature',
      properties: { spot },
      geometry: { type: 'Point', coordinates: [spot.lng, spot.lat] },
    })),
  );

  let clusterZoom = Math.round(zoom);
  let features = index.getClusters(WORLD_BOX, clusterZoom);
  while (features.length > MAX_CLUSTERED_MARKER_COUNT && clusterZoom > 0) {
    clusterZoom -= 1;
    features = index.getClusters(WORLD_BOX, clusterZoom);
  }

  const result: ClusteredSpots = { singleSpots: [], clusters: [] };
  for (const { properties, geometry } of features) {
    if ('spot' in properties) {
      result.singleSpots.push(properties.spot);
      continue;
    }
    const [lng = 0, lat = 0] = geometry.coordinates;
    const splitZoom = index.getClusterExpansionZoom(properties.cluster_id);
    const expansionZoom = Math.max(splitZoom, Math.round(zoom) + 1);
    result.clusters.push({
      key: `${properties.point_count}@${lat},${lng}`,
      lat,
      lng,
      spots: index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties.spot),
      expansionZoom: expansionZoom > ZOOM.max ? null : expansionZoom,
    });
  }
  return result;
}
