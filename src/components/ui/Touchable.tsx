import { type ReactNode, useRef } from 'react';
import { type GestureResponderEvent, Pressable, type PressableProps, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { setLastPressedRef } from '@/services/focus.service';
import { FLOATING_SHADOW, SPRING } from '@/theme/effects';
import { mergeClasses } from '@/utils/class-names';

const PRESSED_SCALE = 0.97;
const PRESSED_OPACITY = 0.8;
const MAX_PRESS_TRAVEL = 40;

interface Point {
  x: number;
  y: number;
}

/** Null for a press by keyboard or screen reader. */
function getPointerPosition(event?: Partial<GestureResponderEvent>): Point | null {
  const touch = event?.nativeEvent;
  return touch?.pageX === undefined ? null : { x: touch.pageX, y: touch.pageY };
}

export interface TouchableProps extends Omit<PressableProps, 'children' | 'style' | 'onPress'> {
  onPress: () => unknown;
  /** Styles the visible surface. */
  className?: string;
  /** Positions the control within its parent. */
  containerClassName?: string;
  isFloating?: boolean;
  children: ReactNode;
}

/** The base of every control: it springs when pressed and has the button role by default. */
export function Touchable({
  onPress,
  className,
  containerClassName,
  isFloating = false,
  children,
  ...props
}: TouchableProps): ReactNode {
  const pressableRef = useRef<View>(null);
  const pressOriginRef = useRef<Point>(null);
  const pressDepth = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 1 - pressDepth.get() * (1 - PRESSED_OPACITY),
    transform: [{ scale: 1 - pressDepth.get() * (1 - PRESSED_SCALE) }],
  }));

  function handlePressIn(event: GestureResponderEvent): void {
    pressOriginRef.current = getPointerPosition(event);
    pressDepth.set(withSpring(1, SPRING));
  }

  function handlePress(event: GestureResponderEvent): void {
    const [start, end] = [pressOriginRef.current, getPointerPosition(event)];
    pressOriginRef.current = null;
    // A control that is dragged along with its sheet or row stays under the pointer.
    if (start && end && Math.hypot(end.x - start.x, end.y - start.y) > MAX_PRESS_TRAVEL) return;
    setLastPressedRef(pressableRef);
    onPress();
  }

  return (
    <Pressable
      ref={pressableRef}
      role="button"
      className={containerClassName}
      onPressIn={handlePressIn}
      onPressOut={() => pressDepth.set(withSpring(0, SPRING))}
      onPress={handlePress}
      {...props}
    >
      <Animated.View style={[{ flexGrow: 1 }, animatedStyle]}>
        <View
          className={mergeClasses(
            'grow',
            isFloating && 'border border-line',
            props.disabled && 'opacity-50',
            className,
          )}
          style={isFloating ? FLOATING_SHADOW : undefined}
        >
          {children}
        </View>
      </Animated.View>
    </Pressable>
  );
}
