import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { SpotRow } from '@/components/spot/SpotRow';
import { THUMBNAIL_SIZE } from '@/components/spot/SpotThumbnail';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import type { FavouriteItem } from '@/hooks/useFavourites';
import { formatDate } from '@/utils/dates';
import { getSpotTitle } from '@/utils/spot-title';

interface FavouriteRowProps {
  favourite: FavouriteItem;
  onRemove: () => void;
}

export function FavouriteRow({ favourite, onRemove }: FavouriteRowProps): ReactNode {
  const { t, i18n } = useTranslation();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const { spot, createdAt, isRemoved } = favourite;
  const placeholderTitle = t(isRemoved ? 'spot.unavailable' : 'favourites.notCached');
  const title = spot ? getSpotTitle(spot, t) : placeholderTitle;

  function finishSwipe(): void {
    onRemove();
    // The row stays if the removal is refused, for example offline.
    swipeableRef.current?.close();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      onSwipeableOpen={finishSwipe}
      renderRightActions={() => (
        <View
          aria-hidden
          className="ml-2 min-w-24 items-center justify-center gap-1 rounded-lg bg-danger px-2"
        >
          <Icon name="trash-outline" size={22} color="on-primary" />
          <Text variant="label" className="text-on-primary">
            {t('favourites.swipeAction')}
          </Text>
        </View>
      )}
    >
      <View className="flex-row items-center rounded-lg border border-line bg-card p-3 pr-1">
        {spot ? (
          <SpotRow spot={spot} hasChevron={false} containerClassName="flex-1" />
        ) : (
          <View className="flex-1 flex-row items-center gap-3">
            <IconTile
              icon={isRemoved ? 'eye-off-outline' : 'cloud-offline-outline'}
              color="neutral"
              size={THUMBNAIL_SIZE}
            />
            <View className="flex-1">
              <Text variant="row">{title}</Text>
              <Text variant="caption">
                {t('favourites.saved', { date: formatDate(createdAt, i18n.language) })}
              </Text>
            </View>
          </View>
        )}
        <IconButton
          variant="plain"
          icon={spot ? 'heart' : 'close'}
          color={spot ? 'danger' : 'muted'}
          label={t('favourites.removeNamed', { name: title })}
          onPress={onRemove}
        />
      </View>
    </Swipeable>
  );
}
