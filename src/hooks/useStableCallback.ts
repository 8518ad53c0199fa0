import { useCallback, useLayoutEffect, useRef } from 'react';

/** Returns a function with a stable identity that calls the latest `callback`. It has no effect after unmounting. */
export function useStableCallback<Arguments extends unknown[], Result>(
  callback: (...parameters: Arguments) => Result,
): (...parameters: Arguments) => Result | undefined {
  const callbackRef = useRef<typeof callback | null>(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
    return () => {
      callbackRef.current = null;
    };
  }, [callback]);
  return useCallback((...parameters: Arguments) => callbackRef.current?.(...parameters), []);
}
