import type { Spot } from '@gingham/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconTile } from '@/components/ui/IconTile';
import { SPOT_TYPE_ICONS } from '@/constants/spot-icons';

import { SpotPhoto } from './SpotPhoto';

export const THUMBNAIL_SIZE = 68;

interface SpotThumbnailProps {
  spot: Spot;
}

export function SpotThumbnail({ spot }: SpotThumbnailProps): ReactNode {
  const [firstPhoto] = spot.photos;
  return (
    <View className="overflow-hidden rounded-md">
      <IconTile icon={SPOT_TYPE_ICONS[spot.type]} color={spot.type} size={THUMBNAIL_SIZE} />
      {firstPhoto && <SpotPhoto photoId={firstPhoto.id} size="thumb" />}
    </View>
  );
}
