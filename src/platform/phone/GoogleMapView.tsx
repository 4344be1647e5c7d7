import { wrapLongitude } from '@gingham/contract';
import { type ReactNode, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { type Camera, PROVIDER_GOOGLE, type Region } from 'react-native-maps';

import { ZOOM } from '@/constants/map';
import { GOOGLE_MAP_STYLES } from '@/theme/map-styles';
import type { MapCamera } from '@/types/map.types';
import { convertRegionToBounds } from '@/utils/map-bounds';

import type { MapViewProps } from '../platform';

function toGoogleCamera({ center, zoom }: MapCamera): Camera {
  return { center: { latitude: center.lat, longitude: center.lng }, zoom, heading: 0, pitch: 0 };
}

export function GoogleMapView({
  ref,
  initialCamera,
  colorScheme,
  isAnimated,
  userPosition,
  bottomInset = 0,
  onCameraIdle,
  onGestureStart,
  onPress,
  children,
}: MapViewProps): ReactNode {
  const mapRef = useRef<MapView>(null);
  const isReadyRef = useRef(false);
  /** The latest requested camera, until a gesture overrides it. */
  const requestedCameraRef = useRef<Camera>(null);
  const gestureCountRef = useRef(0);

  function moveCamera(camera: MapCamera): void {
    requestedCameraRef.current = toGoogleCamera(camera);
    if (!isReadyRef.current) return;
    if (isAnimated) mapRef.current?.animateCamera(requestedCameraRef.current);
    else mapRef.current?.setCamera(requestedCameraRef.current);
  }
  useImperativeHandle(ref, () => ({ moveCamera }));

  // Android ignores a move before the map is ready. It also restores the map from saved state and
  // fires this event again whenever the screen is re-attached, which can undo a move.
  function handleMapReady(): void {
    isReadyRef.current = true;
    if (requestedCameraRef.current) mapRef.current?.setCamera(requestedCameraRef.current);
  }

  function handleGestureStart(): void {
    requestedCameraRef.current = null;
    gestureCountRef.current += 1;
    onGestureStart();
  }

  async function reportViewport(region: Region): Promise<void> {
    const gestureCount = gestureCountRef.current;
    // A region's latitude is the midpoint of its edges, which is not the centre of the screen.
    // The call rejects if the map was detached in the meantime, and then nobody needs the result.
    const camera = await mapRef.current?.getCamera().catch(() => undefined);
    const hasNewerGesture = gestureCountRef.current !== gestureCount;
    if (camera?.zoom === undefined || hasNewerGesture) return;
    onCameraIdle({
      center: { lat: camera.center.latitude, lng: wrapLongitude(camera.center.longitude) },
      zoom: camera.zoom,
      bounds: convertRegionToBounds(region),
    });
  }

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialCamera={toGoogleCamera(initialCamera)}
      customMapStyle={GOOGLE_MAP_STYLES[colorScheme]}
      mapPadding={{ top: 0, right: 0, bottom: bottomInset, left: 0 }}
      minZoomLevel={ZOOM.min}
      maxZoomLevel={ZOOM.max}
      showsUserLocation={userPosition !== null}
      showsMyLocationButton={false}
      showsIndoors={false}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={handleMapReady}
      onRegionChangeStart={(_region, { isGesture }) => {
        if (isGesture) handleGestureStart();
      }}
      onRegionChangeComplete={(region) => void reportViewport(region)}
      onPress={({ nativeEvent }) => {
        // A marker's press event bubbles up to the map.
        if (nativeEvent.action !== 'marker-press') onPress?.();
      }}
    >
      {children}
    </MapView>
  );
}
