import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';
import { useDebouncedCallback } from 'use-debounce';

import type { MapMarkerProps } from '../platform';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

/** How long after layout the map keeps redrawing the view into the marker's bitmap. */
const TRACKING_DURATION_MS = 300;

export function GoogleMapMarker({
  lat,
  lng,
  size,
  zIndex,
  testID,
  onPress,
  children,
}: MapMarkerProps): ReactNode {
  const [isTracking, setIsTracking] = useState(true);
  const scheduleTrackingStop = useDebouncedCallback(
    () => setIsTracking(false),
    TRACKING_DURATION_MS,
  );

  return (
    <Marker
      coordinate={{ latitude: lat, longitude: lng }}
      anchor={CENTER_ANCHOR}
      zIndex={zIndex}
      testID={testID}
      tracksViewChanges={isTracking}
      onPress={onPress}
    >
      {/* The marker is cropped unless its root view has a fixed size and is not flattened. */}
      <View
        collapsable={false}
        style={{ width: size, height: size }}
        onLayout={scheduleTrackingStop}
      >
        {children}
      </View>
    </Marker>
  );
}
