import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useServices } from '@/services/ServicesContext';
import { ANIMATION_DURATION_MS, SPACE } from '@/theme/tokens';
import { runAction } from '../toast/runAction';
import { DRAG_HANDLE_WIDTH } from './DragHandle';
import { SwipeBackground, type SwipeAction } from './SwipeBackground';

const ACTION_THRESHOLD = 88;
const ACTIVATION_DISTANCE = 12;

/** Excludes the area of the iOS back swipe on the left and the drag handle on the right. */
const SWIPE_AREA = { left: -16, right: -DRAG_HANDLE_WIDTH };

type SwipeableRowProps = {
  rightSwipe: SwipeAction;
  leftSwipe: SwipeAction;
  borderRadius: 'card' | 'sheet';
  children: ReactNode;
};

/** Runs an action when a swipe is released past the threshold. The background mounts only during a swipe. */
export function SwipeableRow({ rightSwipe, leftSwipe, borderRadius, children }: SwipeableRowProps): ReactNode {
  const { playHaptic } = useServices();
  // 1 for a swipe to the right, -1 to the left, 0 at rest.
  const [direction, setDirection] = useState(0);
  const offset = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  function runSwipeAction(translationX: number): void {
    runAction(translationX > 0 ? rightSwipe.run : leftSwipe.run);
  }

  const gesture = Gesture.Pan()
    .hitSlop(SWIPE_AREA)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => {
      'worklet';
      const previousOffset = offset.get();
      offset.set(translationX);
      if (Math.sign(translationX) !== Math.sign(previousOffset)) scheduleOnRN(setDirection, Math.sign(translationX));
      if (Math.abs(previousOffset) < ACTION_THRESHOLD && Math.abs(translationX) >= ACTION_THRESHOLD)
        scheduleOnRN(playHaptic, 'selection');
    })
    .onEnd(({ translationX }, isReleased) => {
      'worklet';
      if (isReleased && Math.abs(translationX) >= ACTION_THRESHOLD) scheduleOnRN(runSwipeAction, translationX);
      offset.set(
        withTiming(0, { duration: ANIMATION_DURATION_MS }, (isFinished) => {
          if (isFinished) scheduleOnRN(setDirection, 0);
        }),
      );
    });

  return (
    <View
      testID="list-row"
      // Taking the responder ends the pressed state of the row's content.
      onMoveShouldSetResponderCapture={() => direction !== 0}
      style={{ marginBottom: SPACE['card-gap'] }}
    >
      {direction !== 0 && (
        <SwipeBackground
          action={direction > 0 ? rightSwipe : leftSwipe}
          side={direction > 0 ? 'left' : 'right'}
          borderRadius={borderRadius}
        />
      )}
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View style={animatedStyle}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}
