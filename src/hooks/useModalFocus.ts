import { type RefObject, useEffect, useRef } from 'react';
import type { View } from 'react-native';

import { getLastPressedRef, moveFocusTo } from '@/services/focus.service';

/** A native view accepts focus only once it is attached to its window. */
const FOCUS_DELAY_MS = 100;

/** Focuses the returned ref's view on mount, and the control that opened the modal on unmount. */
export function useModalFocus(): RefObject<View | null> {
  const initialFocusRef = useRef<View>(null);

  useEffect(() => {
    const openerRef = getLastPressedRef();
    const timeoutId = setTimeout(() => moveFocusTo(initialFocusRef), FOCUS_DELAY_MS);
    return () => {
      clearTimeout(timeoutId);
      requestAnimationFrame(() => moveFocusTo(openerRef));
    };
  }, []);

  return initialFocusRef;
}
