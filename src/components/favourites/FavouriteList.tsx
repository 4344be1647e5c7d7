import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DataList } from '@/components/common/DataList';
import { EmptyState } from '@/components/common/EmptyState';
import { LocationHint } from '@/components/common/LocationHint';
import { TabHeader } from '@/components/layout/TabHeader';
import { GpxExportButton } from '@/components/spot/GpxExportButton';
import { Button } from '@/components/ui/Button';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import {
  useClearFavourites,
  useFavourites,
  useFavouritesQuery,
  useRemoveFavourite,
} from '@/hooks/useFavourites';
import { useListState } from '@/hooks/useListState';
import { useLocationStore } from '@/stores/location.store';
import { sortByDistance } from '@/utils/distance';

import { FavouriteRow } from './FavouriteRow';

const SORT_ORDERS = ['date', 'distance'] as const;

export function FavouriteList(): ReactNode {
  const { t } = useTranslation();
  const favourites = useFavourites();
  const position = useLocationStore((state) => state.position);
  const [sortOrder, setSortOrder] = useState<(typeof SORT_ORDERS)[number]>('date');
  const removeFavourite = useRemoveFavourite();
  const clearFavourites = useClearFavourites();
  const hasFavourites = favourites.length > 0;

  const items =
    sortOrder === 'distance' && position
      ? sortByDistance(favourites, position, ({ spot }) => spot)
      : favourites;
  const list = useListState(useFavouritesQuery(), items);

  const header = hasFavourites ? (
    <>
      <TabHeader title={t('tabs.Favourites')}>
        <Button
          variant="text"
          size="small"
          label={t('favourites.clearAll')}
          onPress={clearFavourites.run}
        />
        <GpxExportButton
          fileName="favourites"
          loadSpots={() => items.flatMap(({ spot }) => spot ?? [])}
        />
      </TabHeader>
      <SegmentedControl
        label={t('favourites.sortBy')}
        options={SORT_ORDERS}
        value={sortOrder}
        getOptionLabel={(option) => t(`favourites.sortOrders.${option}`)}
        onChange={setSortOrder}
      />
      {sortOrder === 'distance' && !position && (
        <LocationHint message={t('favourites.locationHint')} />
      )}
    </>
  ) : (
    <TabHeader title={t('tabs.Favourites')} />
  );

  return (
    <DataList
      list={list}
      header={header}
      emptyState={<EmptyState icon="heart-outline" title={t('favourites.empty')} />}
      getKey={({ spotId }) => spotId}
      renderItem={(favourite) => (
        // The list recycles rows. The key keeps one spot's swipe from carrying over to the next.
        <FavouriteRow
          key={favourite.spotId}
          favourite={favourite}
          onRemove={() => removeFavourite(favourite)}
        />
      )}
    />
  );
}
