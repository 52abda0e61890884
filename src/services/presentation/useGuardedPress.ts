import { useRef } from 'react';

/** Returns a handler that ignores presses while a promise that `onPress` returned is pending. */
export function useGuardedPress(onPress: () => unknown): () => void {
  const isPendingRef = useRef(false);

  return () => {
    if (isPendingRef.current) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    isPendingRef.current = true;
    void result.finally(() => {
      isPendingRef.current = false;
    });
  };
}
