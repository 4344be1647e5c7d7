import {
  AMENITY_TYPES,
  splitAtAntimeridian,
  SPOT_ATTRIBUTES,
  SPOT_TYPES,
  type SpotQuery,
  SUN_EXPOSURES,
} from '@gingham/contract';

import { SUN_EXPOSURE_STRIDE } from '../database/schema/spot-index-keys.ts';
import { listSupersetMasks, toBitMask } from './bit-mask.ts';
import { getNearLane, type LaneIndex } from './lane-scan.ts';

/** Filters translated to index keys, with the index and lanes that narrow the scan most. */
interface FilterKeys {
  laneIndex: LaneIndex;
  lanes: number[];
  typeMask: number;
  attributeMask: number;
  nearMask: number;
}

/** About 400 km across. */
const WIDE_VIEW_SQUARE_DEGREES = 16;

function isWideView({ bounds, circle }: SpotQuery): boolean {
  if (circle || !bounds) return false;
  return splitAtAntimeridian(bounds).some(
    ({ west, south, east, north }) => (east - west) * (north - south) > WIDE_VIEW_SQUARE_DEGREES,
  );
}

export function toFilterKeys(query: SpotQuery): FilterKeys {
  const types = query.types.length > 0 ? query.types : SPOT_TYPES;
  const typeKeys = types.map((type) => SPOT_TYPES.indexOf(type));
  // Shaded is 1 and sunny is 2, so each is a single bit of the attribute key.
  const sunKey = query.sunExposure === 'any' ? 0 : SUN_EXPOSURES.indexOf(query.sunExposure);
  const flagMask = toBitMask(SPOT_ATTRIBUTES, query.attributes);
  const masks = {
    typeMask: toBitMask(SPOT_TYPES, types),
    attributeMask: flagMask + SUN_EXPOSURE_STRIDE * sunKey,
    nearMask: toBitMask(AMENITY_TYPES, query.near),
  };

  // With both filters set, the near index has fewer lanes to probe. In a wide view the entries read
  // cost more than the probes, and fewer spots have an attribute than an amenity nearby.
  if (masks.attributeMask > 0 && (masks.nearMask === 0 || isWideView(query))) {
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
