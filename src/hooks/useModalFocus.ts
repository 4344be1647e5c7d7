import { type RefObject, useEffect, useRef } from 'react';
import type { View } from 'react-native';

import { getLastPressedView, moveFocusTo } from '@/services/focus.service';

/** A native view accepts focus only once it is attached to its window. */
const FOCUS_DELAY_MS = 100;

/** Focuses the returned ref's view on mount, and the control that opened the modal on unmount. */
export function useModalFocus(): RefObject<View | null> {
  const initialFocusRef = useRef<View>(null);

  useEffect(() => {
    const openerView = getLastPressedView();
    const timeoutId = setTimeout(() => moveFocusTo(initialFocusRef.current), FOCUS_DELAY_MS);
    return () => {
      clearTimeout(timeoutId);
      requestAnimationFrame(() => moveFocusTo(openerView));
    };
  }, []);

  return initialFocusRef;
}
