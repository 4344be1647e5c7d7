import 'leaflet/dist/leaflet.css';

import { wrapLongitude } from '@gingham/contract';
import L from 'leaflet';
import {
  createContext,
  type ReactNode,
  useCallback,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
} from 'react';

import { ZOOM } from '@/constants/map';
import type { MapViewProps } from '@/platform/platform';
import { MAP_COLORS } from '@/theme/map-styles';
import type { ColorScheme } from '@/theme/palette';
import type { MapCamera, MapViewport } from '@/types/map.types';
import { convertRegionToBounds } from '@/utils/map-bounds';

import { createCountryLayer, createStreetLayer, MAX_COUNTRY_ZOOM } from './base-layers';

/** How far the map continues beneath the inset, to fill the sheet's rounded corners. */
const INSET_OVERLAP_PX = 28;
const USER_DOT_STYLE = {
  radius: 7,
  color: '#FFFFFF',
  weight: 3,
  fillColor: '#2563EB',
  fillOpacity: 1,
};

export const LeafletMapContext = createContext<L.Map | null>(null);

function getViewport(map: L.Map): MapViewport {
  const bounds = map.getBounds();
  return {
    center: { lat: map.getCenter().lat, lng: wrapLongitude(map.getCenter().lng) },
    zoom: map.getZoom(),
    bounds: convertRegionToBounds({
      latitude: bounds.getCenter().lat,
      longitude: bounds.getCenter().lng,
      latitudeDelta: bounds.getNorth() - bounds.getSouth(),
      longitudeDelta: bounds.getEast() - bounds.getWest(),
    }),
  };
}

function useLeafletMap(
  initialCamera: MapCamera,
): [L.Map | null, (container: HTMLDivElement) => () => void] {
  const [map, setMap] = useState<L.Map | null>(null);
  const [{ center, zoom }] = useState(initialCamera);
  const attachMap = useCallback(
    (container: HTMLDivElement) => {
      const options = { center, zoom, minZoom: ZOOM.min, maxZoom: ZOOM.max };
      const createdMap = L.map(container, { ...options, zoomControl: false, worldCopyJump: true });
      createdMap.attributionControl.setPrefix(false).setPosition('bottomleft');
      // A hidden screen has no size, and must keep its view.
      const observer = new ResizeObserver(
        () => container.clientWidth > 0 && createdMap.invalidateSize(),
      );
      observer.observe(container);
      setMap(createdMap);
      return () => {
        observer.disconnect();
        createdMap.remove();
      };
    },
    [center, zoom],
  );
  return [map, attachMap];
}

function useBaseLayers(map: L.Map | null, colorScheme: ColorScheme): void {
  useEffect(() => {
    if (!map) return undefined;
    const streets = createStreetLayer(colorScheme).addTo(map);
    let countries: L.Layer | undefined;
    const showLayersForZoom = (): void => {
      const showsCountries = map.getZoom() <= MAX_COUNTRY_ZOOM;
      const background = MAP_COLORS[colorScheme][showsCountries ? 'water' : 'land'];
      map.getContainer().style.setProperty('background', background);
      if (showsCountries) map.addLayer((countries ??= createCountryLayer(colorScheme)));
      else countries?.remove();
    };
    showLayersForZoom();
    map.on('zoomend', showLayersForZoom);
    return () => {
      map.off('zoomend', showLayersForZoom);
      streets.remove();
      countries?.remove();
    };
  }, [map, colorScheme]);
}

export function LeafletMapView({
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
  const [map, attachMap] = useLeafletMap(initialCamera);
  useBaseLayers(map, colorScheme);
  useImperativeHandle(ref, () => ({
    moveCamera: ({ center, zoom }) =>
      map?.setView(center, zoom, isAnimated ? {} : { animate: false }),
  }));

  const handleEvent = useEffectEvent(({ type, target }: L.LeafletEvent) => {
    if (type === 'moveend') onCameraIdle(getViewport(target));
    else if (type === 'click') onPress?.();
    else onGestureStart();
  });
  useEffect(() => {
    map?.on('moveend click dragstart', (event) => handleEvent(event)).fire('moveend');
  }, [map]);

  useEffect(() => {
    if (!map || !userPosition) return undefined;
    const dot = L.circleMarker(userPosition, { ...USER_DOT_STYLE, interactive: false }).addTo(map);
    return () => void dot.remove();
  }, [map, userPosition]);

  const overlap = Math.min(bottomInset, INSET_OVERLAP_PX);
  useEffect(() => {
    map?.attributionControl.getContainer()?.style.setProperty('margin-bottom', `${overlap}px`);
  }, [map, overlap]);

  return (
    <LeafletMapContext value={map}>
      <div
        ref={attachMap}
        style={{ position: 'absolute', inset: 0, bottom: bottomInset - overlap, zIndex: 0 }}
      />
      {children}
    </LeafletMapContext>
  );
}
