import type { Coordinates, Spot } from '@gingham/contract';
import BottomSheet, { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { FlashList } from '@shopify/flash-list';
import { memo, type ReactNode, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { SheetGrabber } from '@/components/layout/SheetGrabber';
import { SpotRow } from '@/components/spot/SpotRow';
import { Icon } from '@/components/ui/Icon';
import { MAX_FONT_SCALE, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { LIST_SNAP_INDEXES } from '@/constants/map';
import { useLocationStore } from '@/stores/location.store';
import { TEXT_SIZES } from '@/theme/typography';
import type { LoadState } from '@/types/load-state.types';
import { sortByDistance } from '@/utils/distance';

/** The grabber and the padding around the title's single line. */
const HEADER_CHROME_HEIGHT = 42;

const MAX_SORT_LABEL_FONT_SCALE = 1.3;
const RESTING_INDEX_TOLERANCE = 0.02;

export function useCollapsedListHeight(): number {
  const { fontScale } = useWindowDimensions();
  return HEADER_CHROME_HEIGHT + TEXT_SIZES.row.lineHeight * Math.min(fontScale, MAX_FONT_SCALE);
}

interface SpotListSheetProps {
  spots: Spot[];
  /** Orders the spots while the device's position is unknown. */
  mapCenter: Coordinates;
  loadState: LoadState;
  snapIndex: number;
  onSnapIndexChange: (snapIndex: number) => void;
}

/** The spots in view as a list, which is also how a screen reader reaches them. */
export const SpotListSheet = memo(function SpotListSheet({
  spots,
  mapCenter,
  loadState,
  snapIndex,
  onSnapIndexChange,
}: SpotListSheetProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const renderScrollView = useBottomSheetScrollableCreator();
  const position = useLocationStore((state) => state.position);
  const collapsedHeight = useCollapsedListHeight();
  const snapPoints = useMemo(() => [collapsedHeight, '55%', '100%'], [collapsedHeight]);
  const hasRoomForSortLabel = useWindowDimensions().fontScale <= MAX_SORT_LABEL_FONT_SCALE;
  const isOpen = snapIndex > LIST_SNAP_INDEXES.collapsed;

  // Rows mount only once the sheet rises, so that panning the map renders and downloads none.
  const [isRaised, setIsRaised] = useState(false);
  const animatedIndex = useSharedValue(0);
  useAnimatedReaction(
    () => animatedIndex.get() > RESTING_INDEX_TOLERANCE,
    (isAboveRest, wasAboveRest) => {
      if (isAboveRest !== wasAboveRest) scheduleOnRN(setIsRaised, isAboveRest);
    },
  );

  const sheetRef = useRef<BottomSheet>(null);
  useEffect(() => sheetRef.current?.snapToIndex(snapIndex), [snapIndex]);

  function toggleSheet(): void {
    onSnapIndexChange(isOpen ? LIST_SNAP_INDEXES.collapsed : LIST_SNAP_INDEXES.half);
  }

  return (
    <BottomSheet
      ref={sheetRef}
      animatedIndex={animatedIndex}
      snapPoints={snapPoints}
      topInset={insets.top}
      onChange={onSnapIndexChange}
      enableDynamicSizing={false}
      animateOnMount={false}
      handleComponent={null}
      backgroundComponent={null}
      // The default groups the whole sheet into one element, which hides its rows from VoiceOver.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      <View className="flex-1 rounded-t-xl border border-b-0 border-line bg-background">
        <Touchable aria-expanded={isOpen} onPress={toggleSheet} className="px-4 pb-5">
          <SheetGrabber />
          <View className="flex-row items-center justify-between gap-3">
            <Text variant="row" numberOfLines={1} className="shrink font-extrabold">
              {spots.length > 0
                ? t('map.spotCount', { count: spots.length })
                : t(`map.emptyList.${loadState}`)}
            </Text>
            {isOpen && hasRoomForSortLabel ? (
              <Text variant="caption" numberOfLines={1} className="shrink">
                {t('map.nearestFirst')}
              </Text>
            ) : (
              <Icon name="list" color="muted" />
            )}
          </View>
        </Touchable>
        {(isOpen || isRaised) && (
          <FlashList
            data={sortByDistance(spots, position ?? mapCenter, (spot) => spot)}
            keyExtractor={(spot) => spot.id}
            renderItem={({ item }) => <SpotRow spot={item} className="px-4 pb-4" />}
            renderScrollComponent={renderScrollView}
            maintainVisibleContentPosition={{ disabled: true }}
          />
        )}
      </View>
    </BottomSheet>
  );
});
