import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ListState } from '@/hooks/useListState';
import { ensureOnline } from '@/services/network.service';

import { LoadStateView } from './LoadStateView';
import { OfflineBanner } from './OfflineBanner';

interface DataListProps<Item> {
  list: ListState<Item>;
  /** Scrolls with the items, so that it leaves them room when text is large. */
  header?: ReactNode;
  emptyState: ReactNode;
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
}

/** A virtualised list with pull to refresh and its loading, offline, error and empty states. */
export function DataList<Item>({
  list,
  header,
  emptyState,
  getKey,
  renderItem,
}: DataListProps<Item>): ReactNode {
  const insets = useSafeAreaInsets();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshList(): Promise<void> {
    if (!ensureOnline()) return;
    setIsRefreshing(true);
    await list.refetch();
    setIsRefreshing(false);
  }

  const hasItems = list.loadState === 'ready' && list.items.length > 0;
  const listHeader = (
    <View className="gap-3 px-4 pb-3 pt-2">
      {header}
      {hasItems && <OfflineBanner />}
    </View>
  );

  if (!hasItems) {
    return (
      <>
        {listHeader}
        <LoadStateView loadState={list.loadState} onRetry={list.refetch}>
          {emptyState}
        </LoadStateView>
      </>
    );
  }
  return (
    <FlashList
      data={list.items}
      keyExtractor={getKey}
      renderItem={({ item }) => <View className="px-4 pb-2.5">{renderItem(item)}</View>}
      ListHeaderComponent={listHeader}
      onEndReached={list.loadNextPage}
      refreshing={isRefreshing}
      onRefresh={() => void refreshList()}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom: insets.bottom + 16 }}
    />
  );
}
