import { useCallback, useLayoutEffect, useRef } from 'react';

/** One function for the component's life, which calls the latest `handler`. */
export function useStableHandler<T>(handler: ((value: T) => void) | undefined): (value: T) => void {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback((value) => latest.current?.(value), []);
}
