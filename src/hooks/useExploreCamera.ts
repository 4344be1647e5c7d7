import { useIsFocused } from '@react-navigation/native';
import { type RefObject, useEffect, useRef, useState } from 'react';
import { Dimensions } from 'react-native';

import { APP_CONFIG } from '@/constants/app-config';
import { ZOOM } from '@/constants/map';
import type { MapHandle } from '@/platform/platform';
import { locateDevice } from '@/services/location.service';
import { listCacheEntries, partitionByPinned } from '@/services/spot-cache.service';
import { requestCameraMove, useExploreStore } from '@/stores/explore.store';
import { useLocationStore } from '@/stores/location.store';
import { useNetworkStore } from '@/stores/network.store';
import type { MapCamera, MapViewport } from '@/types/map.types';
import { estimateBounds } from '@/utils/map-bounds';

interface ExploreCamera {
  mapRef: RefObject<MapHandle | null>;
  initialCamera: MapCamera;
  viewport: MapViewport;
  centerOnDevice: () => Promise<void>;
  handleCameraIdle: (viewport: MapViewport) => void;
  handleGestureStart: () => void;
}

function getInitialCamera(): MapCamera {
  // Pinned spots are refreshed in the background, so the others tell better where the user last was.
  const { pinned, unpinned } = partitionByPinned(listCacheEntries());
  const newestCachedSpot = [...pinned, ...unpinned].at(-1)?.spot;
  const { lat, lng } =
    useNetworkStore.getState().isOffline && newestCachedSpot
      ? newestCachedSpot
      : APP_CONFIG.defaultCenter;
  return { center: { lat, lng }, zoom: ZOOM.street };
}

export function useExploreCamera(): ExploreCamera {
  const mapRef = useRef<MapHandle>(null);
  /** Counts gestures and requested moves, so that a position that arrives late can yield to them. */
  const moveCountRef = useRef(0);
  const [initialCamera] = useState(getInitialCamera);
  // The native map need not report a first viewport, so the first query uses an estimate.
  const [viewport, setViewport] = useState<MapViewport>(() => ({
    ...initialCamera,
    bounds: estimateBounds(initialCamera, Dimensions.get('window')),
  }));
  const position = useLocationStore((state) => state.position);
  const requestedCamera = useExploreStore((state) => state.requestedCamera);
  const isFocused = useIsFocused();

  // The first position centres the map, unless something has moved the camera before it arrives.
  useEffect(() => {
    if (!position || moveCountRef.current > 0 || useExploreStore.getState().requestedCamera) return;
    requestCameraMove({ center: position, zoom: ZOOM.street });
  }, [position]);

  // A map under another screen may be detached, so a move waits until Explore is focused.
  useEffect(() => {
    if (!requestedCamera || !isFocused) return;
    moveCountRef.current += 1;
    mapRef.current?.moveCamera(requestedCamera);
    useExploreStore.setState({ requestedCamera: null });
  }, [requestedCamera, isFocused]);

  async function centerOnDevice(): Promise<void> {
    const initialMoveCount = moveCountRef.current;
    const center = await locateDevice();
    if (!center || moveCountRef.current !== initialMoveCount) return;
    requestCameraMove({ center, zoom: Math.max(viewport.zoom, ZOOM.street) });
  }

  function handleCameraIdle(idleViewport: MapViewport): void {
    setViewport(idleViewport);
    useExploreStore.setState({ center: idleViewport.center });
  }

  function handleGestureStart(): void {
    moveCountRef.current += 1;
  }

  return { mapRef, initialCamera, viewport, centerOnDevice, handleCameraIdle, handleGestureStart };
}
