import {
  type AmenityType,
  EMPTY_SPOT_FILTERS,
  type SpotFilters,
  type SpotType,
} from '@gingham/contract';

export interface FilterState extends SpotFilters {
  nearbyRadiusKm: number | null;
}

export const EMPTY_FILTER_STATE: FilterState = { ...EMPTY_SPOT_FILTERS, nearbyRadiusKm: null };

const PICNIC_TYPES: SpotType[] = ['table', 'bench'];
const PICNIC_AMENITIES: AmenityType[] = ['toilet', 'fountain'];

export function countActiveFilters(filters: FilterState): number {
  return (
    filters.types.length +
    filters.attributes.length +
    filters.near.length +
    (filters.sunExposure === 'any' ? 0 : 1) +
    (filters.nearbyRadiusKm === null ? 0 : 1)
  );
}

export function toggleItem<Item>(items: Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

export function hasPicnicPreset({ types, near }: FilterState): boolean {
  return (
    types.length === PICNIC_TYPES.length &&
    PICNIC_TYPES.every((type) => types.includes(type)) &&
    PICNIC_AMENITIES.every((amenityType) => near.includes(amenityType))
  );
}

export function togglePicnicPreset(filters: FilterState): FilterState {
  return hasPicnicPreset(filters)
    ? { ...filters, types: [], near: [] }
    : { ...filters, types: PICNIC_TYPES, near: PICNIC_AMENITIES };
}
