import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

import { SPRING } from '@/theme/effects';

const MAX_SCALE = 4;

interface PinchToZoomProps {
  children: ReactNode;
}

/** Magnifies its children around the fingers for as long as they pinch. */
export function PinchToZoom({ children }: PinchToZoomProps): ReactNode {
  const scale = useSharedValue(1);
  const focalPoint = useSharedValue({ x: 0, y: 0 });
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: focalPoint.get().x * (1 - scale.get()) },
      { translateY: focalPoint.get().y * (1 - scale.get()) },
      { scale: scale.get() },
    ],
  }));
  const pinchGesture = Gesture.Pinch()
    .onStart(({ focalX, focalY }) => focalPoint.set({ x: focalX, y: focalY }))
    .onChange((event) => scale.set(clamp(event.scale, 1, MAX_SCALE)))
    .onFinalize(() => scale.set(withSpring(1, SPRING)));

  return (
    <GestureDetector gesture={pinchGesture}>
      <View collapsable={false} className="absolute inset-0">
        <Animated.View style={[{ flex: 1, transformOrigin: 'top left' }, animatedStyle]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
