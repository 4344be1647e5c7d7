import { useNetworkStore } from '@/stores/network.store';
import type { LoadState } from '@/types/load-state.types';

/** Content from the cache counts as ready, whatever the state of the query that refreshes it. */
export function useLoadState(
  query: { isError: boolean; isFetching: boolean },
  hasContent: boolean,
): LoadState {
  const isOffline = useNetworkStore((state) => state.isOffline);
  if (hasContent) return 'ready';
  if (isOffline) return 'offline';
  return query.isError && !query.isFetching ? 'error' : 'loading';
}
