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
  const pendingCameraRef = useRef<MapCamera>(null);

  function moveCamera(camera: MapCamera): void {
    // Android ignores a camera move before the map is ready.
    if (!isReadyRef.current) pendingCameraRef.current = camera;
    else if (isAnimated) mapRef.current?.animateCamera(toGoogleCamera(camera));
    else mapRef.current?.setCamera(toGoogleCamera(camera));
  }
  useImperativeHandle(ref, () => ({ moveCamera }));

  function handleMapReady(): void {
    isReadyRef.current = true;
    if (pendingCameraRef.current) moveCamera(pendingCameraRef.current);
    pendingCameraRef.current = null;
  }

  async function reportViewport(region: Region): Promise<void> {
    // A region's latitude is the midpoint of its edges, which is not the centre of the screen.
    // The call rejects if the map was detached in the meantime, and then nobody needs the result.
    const camera = await mapRef.current?.getCamera().catch(() => undefined);
    if (camera?.zoom === undefined) return;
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
        if (isGesture) onGestureStart();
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
