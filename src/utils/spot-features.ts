import { type Spot, SPOT_ATTRIBUTES } from '@gingham/contract';

import type { SpotFeature } from '@/constants/spot-icons';

export function listSpotFeatures(spot: Spot): SpotFeature[] {
  const attributes = SPOT_ATTRIBUTES.filter((attribute) => spot[attribute]);
  return spot.sunExposure === 'unknown' ? attributes : [spot.sunExposure, ...attributes];
}
