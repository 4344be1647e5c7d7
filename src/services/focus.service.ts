import type { RefObject } from 'react';
import { AccessibilityInfo, type View } from 'react-native';

type ViewRef = RefObject<View | null>;

// React Native cannot tell which view a screen reader is on, so the last pressed one stands for it.
// It is kept as a ref, which is null once the view has unmounted.
let lastPressedRef: ViewRef = { current: null };

export function setLastPressedRef(viewRef: ViewRef): void {
  lastPressedRef = viewRef;
}

export function getLastPressedRef(): ViewRef {
  return lastPressedRef;
}

/** Moves the screen reader's cursor and the keyboard focus, on the platforms that support each. */
export function moveFocusTo({ current: view }: ViewRef): void {
  if (!view) return;
  AccessibilityInfo.sendAccessibilityEvent?.(view, 'focus');
  view.focus();
}
