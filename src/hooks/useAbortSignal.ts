import { useEffect, useRef } from 'react';

interface AbortSignalSource {
  /** The signal for work that starts now. */
  getSignal: () => AbortSignal;
  /** Aborts the work started so far. Unmounting does the same. */
  abortPendingWork: () => void;
}

export function useAbortSignal(): AbortSignalSource {
  const controllerRef = useRef<AbortController>(null);

  function getSignal(): AbortSignal {
    controllerRef.current ??= new AbortController();
    return controllerRef.current.signal;
  }

  function abortPendingWork(): void {
    controllerRef.current?.abort();
    controllerRef.current = null;
  }
  useEffect(() => abortPendingWork, []);

  return { getSignal, abortPendingWork };
}
