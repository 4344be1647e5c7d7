import { z } from 'zod';

export const EARTH_RADIUS_M = 6_371_008.8;

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

export interface Coordinates {
  lat: number;
  lng: number;
}

/** A bounding box in degrees. `west > east` means that it crosses the antimeridian. */
export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export interface Circle {
  center: Coordinates;
  radiusM: number;
}

const RADIANS_PER_DEGREE = Math.PI / 180;

/** Great-circle distance by the haversine formula. */
export function getDistanceM(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Maps any longitude into [-180, 180]. A longitude already in range is returned unchanged. */
export function wrapLongitude(lng: number): number {
  return Math.abs(lng) <= 180 ? lng : lng - 360 * Math.round(lng / 360);
}

/** Returns one box, or two when `bounds` crosses the antimeridian. */
export function splitAtAntimeridian(bounds: Bounds): Bounds[] {
  if (bounds.west <= bounds.east) return [bounds];
  return [
    { ...bounds, east: 180 },
    { ...bounds, west: -180 },
  ];
}

export function isInBounds({ lat, lng }: Coordinates, bounds: Bounds): boolean {
  const { west, south, east, north } = bounds;
  if (lat < south || lat > north) return false;
  return west <= east ? lng >= west && lng <= east : lng >= west || lng <= east;
}

export function isInCircle(point: Coordinates, { center, radiusM }: Circle): boolean {
  return getDistanceM(center, point) <= radiusM;
}
