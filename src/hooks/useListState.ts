import { useFocusEffect } from '@react-navigation/native';
import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { LoadState } from '@/types/load-state.types';

import { useLoadState } from './useLoadState';

export interface ListState<Item> {
  items: Item[];
  loadState: LoadState;
  refetch: () => Promise<unknown>;
  loadNextPage?: () => void;
}

/** Pairs a screen's items with the query behind them, which refetches when the screen is focused. */
export function useListState<Item>(
  query: UseQueryResult | UseInfiniteQueryResult,
  items: Item[],
): ListState<Item> {
  const { refetch } = query;
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

  function loadNextPage(): void {
    if ('hasNextPage' in query && query.hasNextPage && !query.isFetchingNextPage) {
      void query.fetchNextPage();
    }
  }

  const loadState = useLoadState(query, items.length > 0 || query.data !== undefined);
  return { items, loadState, refetch, loadNextPage };
}
