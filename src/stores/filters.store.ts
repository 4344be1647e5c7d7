import { create } from 'zustand';

import { EMPTY_FILTER_STATE, type FilterState } from '@/utils/filters';

export const useFiltersStore = create<FilterState>(() => EMPTY_FILTER_STATE);

export function resetFilters(): void {
  useFiltersStore.setState(EMPTY_FILTER_STATE);
}
