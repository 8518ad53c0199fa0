import { use, useId, useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { runAction, type Action } from '../toast/runAction';
import { DoubleTapGuardContext } from './doubleTapGuard';

/** Returns a handler that runs `action`, except for the second tap of a double tap and while `action` is pending. */
export function usePressHandler(action: Action): (event?: GestureResponderEvent) => void {
  const guard = use(DoubleTapGuardContext);
  const controlId = useId();
  const isPendingRef = useRef(false);

  return (event) => {
    const tap = { controlId, pageX: event?.nativeEvent.pageX, pageY: event?.nativeEvent.pageY };
    if (isPendingRef.current || guard?.isDoubleTap(tap)) return;
    guard?.recordTap(tap);
    isPendingRef.current = true;
    runAction(action, () => {
      isPendingRef.current = false;
    });
  };
}
