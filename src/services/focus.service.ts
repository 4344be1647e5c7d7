import { AccessibilityInfo, type View } from 'react-native';

// React Native cannot tell which view a screen reader is on, so the last pressed one stands for it.
let lastPressedView: View | null = null;

export function setLastPressedView(view: View | null): void {
  lastPressedView = view;
}

export function getLastPressedView(): View | null {
  return lastPressedView;
}

/** Moves both the keyboard focus and, where there is one, the screen reader's cursor. */
export function moveFocusTo(view: View | null): void {
  if (!view) return;
  view.focus();
  AccessibilityInfo.sendAccessibilityEvent?.(view, 'focus');
}
