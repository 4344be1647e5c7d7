import { QueryCache, QueryClient } from '@tanstack/react-query';

import { useNetworkStore } from '@/stores/network.store';
import { useToastStore } from '@/stores/toast.store';
import { hasErrorCode } from '@/utils/request-error';

import { dismissToast, showErrorToast } from './toast.service';

const READ_FAILURE_TOAST_ID = 'read-failure';

/** The first key segment of every query that lists spots. */
export const SPOT_LISTS_KEY = 'spot-lists';

/** Options for an infinite query over a route that returns `nextCursor`. */
export const CURSOR_PAGINATION = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: <Page extends { nextCursor: string | null }>(lastPage: Page): string | null =>
    lastPage.nextCursor,
};

function retryFailedQueries(): void {
  void queryClient.refetchQueries({
    type: 'active',
    predicate: (query) => query.state.status === 'error',
  });
}

export function dismissReadFailureToast(): void {
  dismissToast(READ_FAILURE_TOAST_ID);
}

function reportReadFailure(error: Error): void {
  if (useNetworkStore.getState().isOffline || hasErrorCode(error, 'unauthenticated')) return;
  // Another toast's action, such as Retry for a failed save, must stay available.
  if (useToastStore.getState().toast?.action) return;
  showErrorToast(error, retryFailedQueries, READ_FAILURE_TOAST_ID);
}

/** Lives in memory only: query keys contain views and search text. */
export const queryClient = new QueryClient({
  queryCache: new QueryCache({
    onError: (error, query) => {
      if (!query.meta?.isOptional) reportReadFailure(error);
    },
    onSuccess: (): void => {
      const activeQueries = queryClient.getQueryCache().findAll({ type: 'active' });
      if (activeQueries.every(({ state }) => state.status !== 'error')) dismissReadFailureToast();
    },
  }),
  defaultOptions: {
    queries: {
      retry: (failureCount, error) =>
        failureCount === 0 && hasErrorCode(error, 'network', 'service_unavailable'),
    },
    // The default mode would queue a write while offline and send it on reconnecting.
    mutations: { networkMode: 'always' },
  },
});

/** Refetches after a write. A request in flight is cancelled, as its response may predate it. */
export async function restartQueries(queryKey: readonly unknown[]): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}
