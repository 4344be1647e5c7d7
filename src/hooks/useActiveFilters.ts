import { useMemo } from 'react';

import { useFiltersStore } from '@/stores/filters.store';
import { useLocationStore } from '@/stores/location.store';
import type { FilterState } from '@/utils/filters';

/** The chosen filters, without the radius while there is no position to measure it from. */
export function useActiveFilters(): FilterState {
  const filters = useFiltersStore();
  const hasPosition = useLocationStore((state) => state.position !== null);
  return useMemo(
    () => (hasPosition ? filters : { ...filters, nearbyRadiusKm: null }),
    [filters, hasPosition],
  );
}
