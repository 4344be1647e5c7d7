import type { ImageContentFit } from 'expo-image';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { SpotPhoto } from '@/components/spot/SpotPhoto';
import { SPRING } from '@/theme/effects';

/** A flick counts as if the finger kept its speed for this long. */
const FLICK_PROJECTION_SECONDS = 0.2;
const OVERSCROLL_PAGES = 0.15;
const PAGE_SPRING = { ...SPRING, overshootClamping: true };

interface PhotoPagerProps {
  photoIds: string[];
  index: number;
  contentFit: ImageContentFit;
  onIndexChange: (index: number) => void;
  onTap?: () => void;
}

export function PhotoPager({
  photoIds,
  index,
  contentFit,
  onIndexChange,
  onTap,
}: PhotoPagerProps): ReactNode {
  const { t } = useTranslation();
  const [pageWidth, setPageWidth] = useState(0);
  const lastIndex = photoIds.length - 1;
  const scrollPosition = useSharedValue(index);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -scrollPosition.get() * pageWidth }],
  }));
  useEffect(() => scrollPosition.set(withSpring(index, PAGE_SPRING)), [index, scrollPosition]);

  const swipeGesture = Gesture.Pan()
    .enabled(lastIndex > 0)
    .maxPointers(1)
    .activeOffsetX([-10, 10])
    .failOffsetY([-16, 16])
    .onChange(({ translationX }) => {
      const position = index - translationX / pageWidth;
      scrollPosition.set(clamp(position, -OVERSCROLL_PAGES, lastIndex + OVERSCROLL_PAGES));
    })
    .onEnd(({ translationX, velocityX }) => {
      const pageOffset = Math.round(
        (translationX + velocityX * FLICK_PROJECTION_SECONDS) / pageWidth,
      );
      const targetIndex = clamp(index - Math.sign(pageOffset), 0, lastIndex);
      scrollPosition.set(withSpring(targetIndex, PAGE_SPRING));
      scheduleOnRN(onIndexChange, targetIndex);
    });
  const tapGesture = Gesture.Tap()
    .maxDistance(10)
    .runOnJS(true)
    .onStart(() => onTap?.());

  return (
    <GestureDetector gesture={Gesture.Race(swipeGesture, tapGesture)} touchAction="pan-y">
      <View
        collapsable={false}
        className="absolute inset-0 overflow-hidden"
        onLayout={({ nativeEvent }) => setPageWidth(nativeEvent.layout.width)}
      >
        <Animated.View style={[{ flex: 1, flexDirection: 'row' }, animatedStyle]}>
          {photoIds.map((photoId, photoIndex) => (
            <View key={photoId} aria-hidden={photoIndex !== index} className="w-full">
              {/* The thumbnail is usually cached by a list, so it shows at once and offline. */}
              <SpotPhoto photoId={photoId} size="thumb" contentFit={contentFit} />
              {Math.abs(photoIndex - index) <= 1 && (
                <SpotPhoto
                  photoId={photoId}
                  size="full"
                  contentFit={contentFit}
                  label={t('photos.position', { number: photoIndex + 1, total: photoIds.length })}
                />
              )}
            </View>
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
