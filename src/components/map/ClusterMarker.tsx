import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { getPlatform } from '@/platform/platform';
import type { SpotCluster } from '@/utils/cluster-spots';

const MARKER_SIZE = 44;

interface ClusterMarkerProps {
  cluster: SpotCluster;
  onPress: (cluster: SpotCluster) => void;
}

/** Reclustering creates new objects, also for clusters that have not changed. */
function arePropsEqual(previous: ClusterMarkerProps, next: ClusterMarkerProps): boolean {
  return (
    previous.onPress === next.onPress &&
    previous.cluster.key === next.cluster.key &&
    previous.cluster.expansionZoom === next.cluster.expansionZoom
  );
}

export const ClusterMarker = memo(function ClusterMarker({
  cluster,
  onPress,
}: ClusterMarkerProps): ReactNode {
  const { MapMarker } = getPlatform();
  return (
    <MapMarker
      lat={cluster.lat}
      lng={cluster.lng}
      size={MARKER_SIZE}
      zIndex={2}
      testID={`cluster-${cluster.spots.length}`}
      onPress={() => onPress(cluster)}
    >
      <View className="flex-1 items-center justify-center rounded-full border-[3px] border-primary bg-background">
        <Text
          allowFontScaling={false}
          className="font-extrabold text-[15px] leading-[20px] text-primary"
        >
          {cluster.spots.length}
        </Text>
      </View>
    </MapMarker>
  );
}, arePropsEqual);
