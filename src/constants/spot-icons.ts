import type { SpotDetail, SpotFeature, SpotType } from '@gingham/contract';

import type { IconName } from '@/types/icon.types';

export const SPOT_TYPE_ICONS: Record<SpotType, IconName> = {
  bench: { material: 'bench-back' },
  table: { material: 'table-picnic' },
  viewpoint: { material: 'binoculars' },
  fountain: { material: 'cup-water' },
  toilet: { material: 'human-male-female' },
  bin: { material: 'trash-can' },
};

export const SPOT_FEATURE_ICONS: Record<SpotFeature, IconName> = {
  shaded: { material: 'tree' },
  sunny: { material: 'white-balance-sunny' },
  wheelchairAccessible: { material: 'wheelchair-accessibility' },
  parkingNearby: { material: 'parking' },
  niceView: { material: 'image-filter-hdr' },
  calm: { material: 'leaf' },
  covered: { material: 'home-roof' },
};

export const SPOT_DETAIL_ICONS: Record<SpotDetail, IconName> = {
  backrest: { material: 'seat-recline-normal' },
  fee: { material: 'cash' },
  changingTable: { material: 'human-baby-changing-table' },
};
