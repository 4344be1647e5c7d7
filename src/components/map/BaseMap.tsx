import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '@/hooks/useTheme';
import { getPlatform, type MapViewProps } from '@/platform/platform';
import { useLocationStore } from '@/stores/location.store';

type BaseMapProps = Omit<MapViewProps, 'colorScheme' | 'isAnimated' | 'userPosition'>;

/** The platform's map, following the theme, the motion setting and the device's position. */
export function BaseMap(props: BaseMapProps): ReactNode {
  const { MapView } = getPlatform();
  const { colorScheme } = useTheme();
  const isMotionReduced = useReducedMotion();
  const userPosition = useLocationStore((state) => state.position);
  return (
    <MapView
      colorScheme={colorScheme}
      isAnimated={!isMotionReduced}
      userPosition={userPosition}
      {...props}
    />
  );
}
