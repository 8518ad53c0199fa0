import { useLayoutEffect, useMemo, useRef, type ReactNode } from 'react';
import type { RenderItemParams } from 'react-native-draggable-flatlist';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { strings } from '@/i18n/strings';
import { ANIMATION_DURATION_MS } from '@/theme/tokens';
import type { RowControls } from './DragHandle';

const LIFTED_SCALE = 1.03;
/** About the height of a row. One distance for all rows keeps them from overlapping as they slide. */
const SLIDE_DISTANCE = 64;
const TIMING = { duration: ANIMATION_DURATION_MS };

/** Has a stable identity, so that a change of the list does not change the controls of its rows. */
export type ListController = {
  moveRow(fromIndex: number, toIndex: number): unknown;
  /** True while the current order is the result of a drag, which has already moved the rows visually. */
  isOrderFromDrag(): boolean;
};

type ReorderableRowProps = Pick<RenderItemParams<unknown>, 'drag' | 'getIndex' | 'isActive'> & {
  index: number;
  isLast: boolean;
  shouldFadeIn: boolean;
  list: ListController;
  children(controls: RowControls): ReactNode;
};

/** Lifts a dragged row, and slides a row into position when its index changes for another reason. */
export function ReorderableRow({
  index,
  isLast,
  shouldFadeIn,
  isActive,
  drag,
  getIndex,
  list,
  children,
}: ReorderableRowProps): ReactNode {
  const previousIndexRef = useRef(index);
  const offset = useSharedValue(0);
  const scale = useSharedValue(1);
  const opacity = useSharedValue(shouldFadeIn ? 0 : 1);
  const isFirst = index === 0;

  useLayoutEffect(() => opacity.set(withTiming(1, TIMING)), [opacity]);

  useLayoutEffect(() => {
    const direction = Math.sign(previousIndexRef.current - index);
    previousIndexRef.current = index;
    if (direction === 0 || list.isOrderFromDrag()) return;
    offset.set(direction * SLIDE_DISTANCE);
    offset.set(withTiming(0, TIMING));
  }, [index, list, offset]);

  useLayoutEffect(() => {
    if (!isActive) return undefined;
    scale.set(withTiming(LIFTED_SCALE, TIMING));
    return () => scale.set(withTiming(1, TIMING));
  }, [isActive, scale]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [{ translateY: offset.get() }, { scale: scale.get() }],
  }));

  const controls = useMemo<RowControls>(() => {
    function shiftRow(indexDelta: number): unknown {
      const currentIndex = getIndex() ?? 0;
      return list.moveRow(currentIndex, currentIndex + indexDelta);
    }
    const moveActions = [
      !isFirst && { label: strings.common.moveUp, run: () => shiftRow(-1) },
      !isLast && { label: strings.common.moveDown, run: () => shiftRow(1) },
    ];
    return { startDrag: drag, moveActions: moveActions.filter((action) => action !== false) };
  }, [drag, getIndex, isFirst, isLast, list]);

  return <Animated.View style={animatedStyle}>{children(controls)}</Animated.View>;
}
