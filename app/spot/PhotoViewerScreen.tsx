import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HiddenHeading } from '@/components/layout/HiddenHeading';
import { PhotoPager } from '@/components/spot-detail/PhotoPager';
import { PinchToZoom } from '@/components/spot-detail/PinchToZoom';
import { IconButton } from '@/components/ui/IconButton';
import { OverlayLabel } from '@/components/ui/OverlayLabel';
import { PASS_THROUGH } from '@/theme/effects';
import type { RootScreenProps } from '@/types/navigation.types';

export function PhotoViewerScreen({
  navigation,
  route,
}: RootScreenProps<'PhotoViewer'>): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { photoIds, initialIndex } = route.params;
  const [index, setIndex] = useState(initialIndex);
  const total = photoIds.length;

  return (
    <View className="flex-1 overflow-hidden bg-backdrop">
      <StatusBar style="light" />
      <HiddenHeading title={t('photos.viewerTitle')} />
      <PinchToZoom>
        <PhotoPager
          photoIds={photoIds}
          index={index}
          contentFit="contain"
          onIndexChange={setIndex}
        />
      </PinchToZoom>
      <View
        className="flex-1 justify-between px-4"
        style={[PASS_THROUGH, { paddingTop: insets.top + 8, paddingBottom: insets.bottom + 16 }]}
      >
        <IconButton
          variant="floating"
          icon="close"
          label={t('common.close')}
          onPress={navigation.goBack}
          className="self-start"
        />
        {total > 1 && (
          <View className="flex-row items-center justify-between" style={PASS_THROUGH}>
            <IconButton
              variant="floating"
              icon="chevron-back"
              label={t('photos.previous')}
              onPress={() => setIndex((index + total - 1) % total)}
            />
            <OverlayLabel text={`${index + 1}/${total}`} />
            <IconButton
              variant="floating"
              icon="chevron-forward"
              label={t('photos.next')}
              onPress={() => setIndex((index + 1) % total)}
            />
          </View>
        )}
      </View>
    </View>
  );
}
