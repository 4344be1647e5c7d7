import type { Spot } from '@gingham/contract';
import { memo, type ReactNode, useDeferredValue, useMemo } from 'react';

import { useTheme } from '@/hooks/useTheme';
import { clusterSpots, type SpotCluster } from '@/utils/cluster-spots';

import { ClusterMarker } from './ClusterMarker';
import { SpotMarker } from './SpotMarker';

interface SpotMarkersProps {
  spots: Spot[];
  /** Drawn even when it lies in a cluster or is missing from `spots`. */
  selectedSpot: Spot | undefined;
  zoom: number;
  onSpotPress: (spotId: string) => void;
  onClusterPress: (cluster: SpotCluster) => void;
}

export const SpotMarkers = memo(function SpotMarkers({
  spots,
  selectedSpot,
  zoom,
  onSpotPress,
  onClusterPress,
}: SpotMarkersProps): ReactNode {
  const { colorScheme } = useTheme();
  // Deferred, so that clustering and mounting markers yield to gestures.
  const deferredSpots = useDeferredValue(spots);
  const deferredZoom = useDeferredValue(zoom);
  const { singleSpots, clusters } = useMemo(
    () => clusterSpots(deferredSpots, deferredZoom),
    [deferredSpots, deferredZoom],
  );

  // A marker is drawn once, so its key contains everything that changes its appearance.
  const getSpotKey = ({ id, type }: Spot): string => `${id}:${type}:${colorScheme}`;
  return (
    <>
      {clusters.map((cluster) => (
        <ClusterMarker
          key={`${cluster.key}:${colorScheme}`}
          cluster={cluster}
          onPress={onClusterPress}
        />
      ))}
      {singleSpots
        .filter(({ id }) => id !== selectedSpot?.id)
        .map((spot) => (
          <SpotMarker key={getSpotKey(spot)} spot={spot} onPress={onSpotPress} />
        ))}
      {selectedSpot && (
        <SpotMarker
          key={getSpotKey(selectedSpot)}
          spot={selectedSpot}
          isSelected
          onPress={onSpotPress}
        />
      )}
    </>
  );
});
