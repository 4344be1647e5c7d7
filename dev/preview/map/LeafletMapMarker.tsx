import L from 'leaflet';
import { type ReactNode, use, useEffect, useEffectEvent, useState } from 'react';
import { createPortal } from 'react-dom';

import type { MapMarkerProps } from '@/platform/platform';

import { LeafletMapContext } from './LeafletMapView';

export function LeafletMapMarker({
  lat,
  lng,
  size,
  zIndex,
  label,
  onPress,
  children,
}: MapMarkerProps): ReactNode {
  const map = use(LeafletMapContext);
  const [element] = useState(() => document.createElement('div'));
  const handleClick = useEffectEvent(onPress);

  useEffect(() => {
    if (!map) return undefined;
    // Of the world's copies, the marker goes on the one in view.
    const unwrappedLng = lng + 360 * Math.round((map.getCenter().lng - lng) / 360);
    const marker = L.marker([lat, unwrappedLng], {
      icon: L.divIcon({ html: element, className: '', iconSize: [size, size] }),
      zIndexOffset: zIndex * 10_000,
      keyboard: false,
    });
    marker.on('click', () => handleClick()).addTo(map);
    return () => void marker.remove();
  }, [map, element, lat, lng, size, zIndex]);

  return createPortal(
    <div data-testid="marker" title={label} style={{ display: 'flex', width: size, height: size }}>
      {children}
    </div>,
    element,
  );
}
