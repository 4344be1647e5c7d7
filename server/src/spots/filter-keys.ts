import {
  AMENITY_TYPES,
  SPOT_ATTRIBUTES,
  SPOT_TYPES,
  type SpotFilters,
  SUN_EXPOSURES,
} from '@gingham/contract';

import { SUN_EXPOSURE_STRIDE } from '../database/schema/spot-index-keys.ts';
import { listSupersetMasks, toBitMask } from './bit-mask.ts';
import { getNearLane, type LaneIndex } from './lane-scan.ts';

/** Filters translated to index keys, with the index and lanes that narrow the scan most. */
export interface FilterKeys {
  laneIndex: LaneIndex;
  lanes: number[];
  typeMask: number;
  attributeMask: number;
  nearMask: number;
}

export function toFilterKeys(filters: SpotFilters): FilterKeys {
  const types = filters.types.length > 0 ? filters.types : SPOT_TYPES;
  const typeKeys = types.map((type) => SPOT_TYPES.indexOf(type));
  // Shaded is 1 and sunny is 2, so each is a single bit of the attribute key.
  const sunKey = filters.sunExposure === 'any' ? 0 : SUN_EXPOSURES.indexOf(filters.sunExposure);
  const flagMask = toBitMask(SPOT_ATTRIBUTES, filters.attributes);
  const masks = {
    typeMask: toBitMask(SPOT_TYPES, types),
    attributeMask: flagMask + SUN_EXPOSURE_STRIDE * sunKey,
    nearMask: toBitMask(AMENITY_TYPES, filters.near),
  };

  if (masks.attributeMask > 0) {
    const sunKeys = sunKey > 0 ? [sunKey] : [...SUN_EXPOSURES.keys()];
    const lanes = listSupersetMasks(flagMask, SPOT_ATTRIBUTES.length).flatMap((flags) =>
      sunKeys.map((key) => flags + SUN_EXPOSURE_STRIDE * key),
    );
    return { laneIndex: 'attribute', lanes, ...masks };
  }
  if (masks.nearMask > 0) {
    const lanes = listSupersetMasks(masks.nearMask, AMENITY_TYPES.length).flatMap((nearBits) =>
      typeKeys.map((typeKey) => getNearLane(nearBits, typeKey)),
    );
    return { laneIndex: 'near', lanes, ...masks };
  }
  return { laneIndex: 'type', lanes: typeKeys, ...masks };
}
