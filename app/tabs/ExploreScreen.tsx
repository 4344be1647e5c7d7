import { isInBounds } from '@gingham/contract';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyMapCard } from '@/components/explore/EmptyMapCard';
import { ExploreHeader } from '@/components/explore/ExploreHeader';
import { SpotListSheet, useCollapsedListHeight } from '@/components/explore/SpotListSheet';
import { HiddenHeading } from '@/components/layout/HiddenHeading';
import { BaseMap } from '@/components/map/BaseMap';
import { LocateButton } from '@/components/map/LocateButton';
import { SpotMarkers } from '@/components/map/SpotMarkers';
import { SpotRow } from '@/components/spot/SpotRow';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useExploreCamera } from '@/hooks/useExploreCamera';
import { useExploreSelection } from '@/hooks/useExploreSelection';
import { useSpotsInView } from '@/hooks/useSpotsInView';
import { PASS_THROUGH } from '@/theme/effects';

/** Room for the map's attribution between the collapsed list and the cards. */
const ATTRIBUTION_HEIGHT = 34;

export function ExploreScreen(): ReactNode {
  const { t } = useTranslation();
  const { mapRef, viewport, ...camera } = useExploreCamera();
  const { spots, selectedSpot, loadState, isTruncated } = useSpotsInView(viewport.bounds);
  const selection = useExploreSelection();
  const listHeight = useCollapsedListHeight();
  const clearSelection = (): void => selection.previewSpot(null);
  useAndroidBack(selection.isListOpen || selectedSpot !== undefined, clearSelection);

  const { clusterSpotIds } = selection;
  // Unlike the markers, this must not be deferred: FlashList mutates its layout while rendering.
  const listContent = useMemo(() => {
    const visibleSpots = spots.filter((spot) => isInBounds(spot, viewport.bounds));
    const clusterSpots = visibleSpots.filter(({ id }) => clusterSpotIds?.includes(id));
    const listedSpots = clusterSpots.length > 0 ? clusterSpots : visibleSpots;
    return { spots: listedSpots, mapCenter: viewport.center, loadState };
  }, [spots, viewport, clusterSpotIds, loadState]);

  const isEmpty = loadState === 'ready' && listContent.spots.length === 0 && !isTruncated;

  return (
    <View className="flex-1 overflow-hidden bg-surface">
      <HiddenHeading title={t('tabs.Explore')} />
      <BaseMap
        ref={mapRef}
        initialCamera={camera.initialCamera}
        bottomInset={listHeight}
        onCameraIdle={camera.handleCameraIdle}
        onGestureStart={camera.handleGestureStart}
        onPress={clearSelection}
      >
        <SpotMarkers
          spots={spots}
          selectedSpot={selectedSpot}
          zoom={viewport.zoom}
          onSpotPress={selection.previewSpot}
          onClusterPress={selection.openCluster}
        />
      </BaseMap>
      <View
        className="absolute inset-x-0 top-0"
        style={[PASS_THROUGH, { bottom: listHeight + ATTRIBUTION_HEIGHT }]}
      >
        <ExploreHeader isTruncated={isTruncated} />
        {!selection.isListOpen && (
          <View className="flex-1 justify-end gap-3 px-4" style={PASS_THROUGH}>
            <LocateButton onLocate={camera.centerOnDevice} className="self-end" />
            {isEmpty && <EmptyMapCard />}
            {selectedSpot && !isEmpty && (
              <SpotRow spot={selectedSpot} isFloating className="rounded-lg bg-card p-3" />
            )}
          </View>
        )}
      </View>
      <SpotListSheet
        {...listContent}
        snapIndex={selection.snapIndex}
        onSnapIndexChange={selection.setSnapIndex}
      />
    </View>
  );
}
