import { useEffect } from 'react';
import { useSharedValue, withDelay, withTiming, type SharedValue } from 'react-native-reanimated';

const DURATION_MS = 250;

/** Returns a value that eases to `target`. Reanimated applies the change at once under Reduce Motion. */
export function useAnimatedValue(target: number, initialValue = target, delayMs = 0): SharedValue<number> {
  const value = useSharedValue(initialValue);
  useEffect(
    () => value.set(withDelay(delayMs, withTiming(target, { duration: DURATION_MS }))),
    [delayMs, target, value],
  );
  return value;
}
