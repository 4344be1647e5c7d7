import type { Coordinates } from './geometry.ts';

export const APP_SCHEME = 'gingham';
export const OSM_COPYRIGHT_URL = 'https://www.openstreetmap.org/copyright';

/** The first path segment of a spot's web page and of its `gingham://` link. */
export const SPOT_LINK_SEGMENT = 's';

export function buildSpotPageUrl(serverUrl: string, spotId: string): string {
  return `${serverUrl}/${SPOT_LINK_SEGMENT}/${spotId}`;
}

export function buildSpotAppUrl(spotId: string): string {
  return `${APP_SCHEME}://${SPOT_LINK_SEGMENT}/${spotId}`;
}

/** Fixed notation, because maps apps do not parse an exponent such as `1e-7`. */
export function formatDestination({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(6)},${lng.toFixed(6)}`;
}

/** Walking directions that open on any device, in a maps app or the browser. */
export function buildUniversalDirectionsUrl(destination: Coordinates): string {
  const encodedDestination = encodeURIComponent(formatDestination(destination));
  return `https://www.google.com/maps/dir/?api=1&destination=${encodedDestination}&travelmode=walking`;
}
