import { EARTH_RADIUS_M } from '@gingham/contract';

import { DEFAULT_POSITION } from '../../support/factories.ts';

const DEGREES_PER_METRE = 180 / Math.PI / EARTH_RADIUS_M;

/** A position relative to the device's. At the opening zoom, one pixel is about 1.9 m. */
export function offsetFromDevice({ northM = 0, eastM = 0 }) {
  const { lat, lng } = DEFAULT_POSITION;
  return {
    lat: lat + northM * DEGREES_PER_METRE,
    lng: lng + (eastM * DEGREES_PER_METRE) / Math.cos((lat * Math.PI) / 180),
  };
}
