import type { Spot } from '@gingham/contract';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { OverlayLabel } from '@/components/ui/OverlayLabel';
import { Touchable } from '@/components/ui/Touchable';
import { SPOT_TYPE_ICONS } from '@/constants/spot-icons';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useTheme } from '@/hooks/useTheme';

import { PhotoPager } from './PhotoPager';

const SCREEN_HEIGHT_FRACTIONS = { withPhotos: 0.38, withoutPhotos: 0.3 };

interface SpotGalleryProps {
  spot: Spot;
}

export function SpotGallery({ spot }: SpotGalleryProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { palette } = useTheme();
  const screenHeight = useWindowDimensions().height;
  const [requestedIndex, setRequestedIndex] = useState(0);
  const photoIds = spot.photos.map(({ id }) => id);
  const hasPhotos = photoIds.length > 0;
  // An edit can remove the photo that is showing.
  const index = Math.min(requestedIndex, photoIds.length - 1);
  const height = screenHeight * SCREEN_HEIGHT_FRACTIONS[hasPhotos ? 'withPhotos' : 'withoutPhotos'];

  const openViewer = (): void =>
    navigation.navigate('PhotoViewer', { photoIds, initialIndex: index });

  return (
    <View
      className="items-center justify-center"
      style={{ height, backgroundColor: palette[`${spot.type}-tint`] }}
    >
      <Icon name={SPOT_TYPE_ICONS[spot.type]} size={84} color={spot.type} />
      {hasPhotos && (
        <>
          <PhotoPager
            photoIds={photoIds}
            index={index}
            contentFit="cover"
            onIndexChange={setRequestedIndex}
            onTap={openViewer}
          />
          <Touchable
            aria-label={t('photos.openViewer')}
            onPress={openViewer}
            containerClassName="absolute bottom-8 right-2 p-2"
          >
            <OverlayLabel text={`${index + 1}/${photoIds.length}`} />
          </Touchable>
        </>
      )}
    </View>
  );
}
