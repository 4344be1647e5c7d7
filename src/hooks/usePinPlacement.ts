import { type Coordinates, LIMITS, type SpotFields } from '@gingham/contract';
import { type RefObject, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useFormContext } from 'react-hook-form';

import { ZOOM } from '@/constants/map';
import type { MapHandle } from '@/platform/platform';
import { locateDevice } from '@/services/location.service';
import { useLocationStore } from '@/stores/location.store';
import type { MapCamera, MapViewport } from '@/types/map.types';
import { formatCoordinates, parseCoordinates } from '@/utils/coordinates-text';

import { useAbortSignal } from './useAbortSignal';

/** Beyond twice the duplicate radius, a position is too vague to identify one bench. */
const MAX_PRECISE_ACCURACY_M = 2 * LIMITS.duplicateRadiusM;

interface PinPlacement {
  mapRef: RefObject<MapHandle | null>;
  camera: MapCamera;
  coordinatesText: string;
  hasInvalidText: boolean;
  /** False while the map is moving or the typed coordinates are invalid. */
  isSettled: boolean;
  isPositionImprecise: boolean;
  handleTextChange: (text: string) => void;
  handleGestureStart: () => void;
  handleCameraIdle: (viewport: MapViewport) => void;
  moveToDevice: () => Promise<void>;
}

/** Sets the form's position from the map, from the device or from typed coordinates. */
export function usePinPlacement(isUntouchedNewSpot: boolean): PinPlacement {
  const { getValues, setValue } = useFormContext<SpotFields>();
  const mapRef = useRef<MapHandle>(null);
  const [camera] = useState({
    center: { lat: getValues('lat'), lng: getValues('lng') },
    zoom: ZOOM.pin,
  });
  const [coordinatesText, setCoordinatesText] = useState(formatCoordinates(camera.center));
  const [isDragging, setIsDragging] = useState(false);
  const accuracyM = useLocationStore((state) => state.position?.accuracyM ?? 0);
  const { getSignal, abortPendingWork: cancelLocating } = useAbortSignal();
  const hasInvalidText = parseCoordinates(coordinatesText) === null;

  function setPosition({ lat, lng }: Coordinates): void {
    setValue('lat', lat);
    setValue('lng', lng);
  }

  function movePin(center: Coordinates): void {
    setPosition(center);
    mapRef.current?.moveCamera({ center, zoom: ZOOM.pin });
  }

  function handleTextChange(text: string): void {
    cancelLocating();
    setCoordinatesText(text);
    const coordinates = parseCoordinates(text);
    if (coordinates) movePin(coordinates);
  }

  // Only a gesture moves the pin: the map rounds a centre that it was given to whole pixels.
  function handleCameraIdle({ center }: MapViewport): void {
    if (!isDragging) return;
    setIsDragging(false);
    setPosition(center);
    setCoordinatesText(formatCoordinates(center));
  }

  function handleGestureStart(): void {
    cancelLocating();
    setIsDragging(true);
  }

  function showDevicePosition(position: Coordinates): void {
    movePin(position);
    setCoordinatesText(formatCoordinates(position));
  }

  async function moveToDevice(): Promise<void> {
    const signal = getSignal();
    const position = await locateDevice({ needsFreshFix: true });
    if (position && !signal.aborted) showDevicePosition(position);
  }

  // The form may open before the first fix, which is then the pin's default.
  const handleFirstFix = useEffectEvent((position: Coordinates) => {
    if (isUntouchedNewSpot && !isDragging) showDevicePosition(position);
  });
  useEffect(
    () =>
      useLocationStore.subscribe(({ position }, previousState) => {
        if (position && !previousState.position) handleFirstFix(position);
      }),
    [],
  );

  return {
    mapRef,
    camera,
    coordinatesText,
    hasInvalidText,
    isSettled: !isDragging && !hasInvalidText,
    isPositionImprecise: accuracyM > MAX_PRECISE_ACCURACY_M,
    handleTextChange,
    handleGestureStart,
    handleCameraIdle,
    moveToDevice,
  };
}
