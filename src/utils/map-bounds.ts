import { type Bounds, wrapLongitude } from '@gingham/contract';
import type { Region } from 'react-native-maps';

import type { MapCamera } from '@/types/map.types';

export const TILE_SIZE = 256;

/** Across the antimeridian Android reports a negative `longitudeDelta`, iOS a centre beyond 180. */
export function convertRegionToBounds(region: Region): Bounds {
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;
  const width = longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
  const spansWorld = width >= 360;
  return {
    west: spansWorld ? -180 : wrapLongitude(longitude - width / 2),
    south: Math.max(latitude - latitudeDelta / 2, -90),
    east: spansWorld ? 180 : wrapLongitude(longitude + width / 2),
    north: Math.min(latitude + latitudeDelta / 2, 90),
  };
}

export function scaleBounds({ west, south, east, north }: Bounds, factor: number): Bounds {
  const width = west <= east ? east - west : east - west + 360;
  return convertRegionToBounds({
    latitude: (south + north) / 2,
    longitude: west + width / 2,
    latitudeDelta: (north - south) * factor,
    longitudeDelta: width * factor,
  });
}

/** What a map of `size` points shows, assuming a flat earth. Accurate at town zoom and closer. */
export function estimateBounds(
  { center, zoom }: MapCamera,
  size: { width: number; height: number },
): Bounds {
  const degreesPerPoint = 360 / (TILE_SIZE * 2 ** zoom);
  return convertRegionToBounds({
    latitude: center.lat,
    longitude: center.lng,
    latitudeDelta: size.height * degreesPerPoint * Math.cos((center.lat * Math.PI) / 180),
    longitudeDelta: size.width * degreesPerPoint,
  });
}
