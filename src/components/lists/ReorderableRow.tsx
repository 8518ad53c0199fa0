import { useLayoutEffect, useRef, type ReactNode } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withSequence, withTiming } from 'react-native-reanimated';
import { ANIMATION_DURATION_MS } from '@/theme/tokens';

const LIFTED_SCALE = 1.03;
const TIMING = { duration: ANIMATION_DURATION_MS };

type ReorderableRowProps = {
  index: number;
  isLifted: boolean;
  /** True while the current order is the result of a drag, which has already moved the rows visually. */
  isOrderFromDrag(): boolean;
  children: ReactNode;
};

/** Lifts a dragged row, and slides a row into position when its index changes for another reason. */
export function ReorderableRow({ index, isLifted, isOrderFromDrag, children }: ReorderableRowProps): ReactNode {
  const previousIndexRef = useRef(index);
  const offsetInRows = useSharedValue(0);

  useLayoutEffect(() => {
    const direction = Math.sign(previousIndexRef.current - index);
    previousIndexRef.current = index;
    if (direction !== 0 && !isOrderFromDrag())
      offsetInRows.set(withSequence(withTiming(direction, { duration: 0 }), withTiming(0, TIMING)));
  }, [index, isOrderFromDrag, offsetInRows]);

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: `${offsetInRows.get() * 100}%` as const },
      { scale: withTiming(isLifted ? LIFTED_SCALE : 1, TIMING) },
    ],
  }));

  return <Animated.View style={animatedStyle}>{children}</Animated.View>;
}
