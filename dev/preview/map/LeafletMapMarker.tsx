import L from 'leaflet';
import { type ReactNode, use, useEffect, useEffectEvent, useRef } from 'react';

import type { MapMarkerProps } from '@/platform/platform';

import { LeafletMapContext } from './LeafletMapView';

export function LeafletMapMarker({
  lat,
  lng,
  size,
  zIndex,
  testID,
  onPress,
  children,
}: MapMarkerProps): ReactNode {
  const map = use(LeafletMapContext);
  const elementRef = useRef<HTMLDivElement>(null);
  const handleClick = useEffectEvent(onPress);

  useEffect(() => {
    if (!map || !elementRef.current) return undefined;
    // Of the world's copies, the marker goes on the one in view.
    const unwrappedLng = lng + 360 * Math.round((map.getCenter().lng - lng) / 360);
    const marker = L.marker([lat, unwrappedLng], {
      icon: L.divIcon({ html: elementRef.current, className: '', iconSize: [size, size] }),
      zIndexOffset: zIndex * 10_000,
      keyboard: false,
    });
    marker.on('click', () => handleClick()).addTo(map);
    return () => void marker.remove();
  }, [map, lat, lng, size, zIndex]);

  // Leaflet moves the inner element into the map. React only ever removes the outer one.
  return (
    <div hidden>
      <div
        ref={elementRef}
        data-testid={testID}
        style={{ display: 'flex', width: size, height: size }}
      >
        {children}
      </div>
    </div>
  );
}
