import { createContext } from 'react';

export const DOUBLE_TAP_TIMEOUT_MS = 300;
const DOUBLE_TAP_RADIUS = 24;

/** The coordinates are undefined for a screen reader activation. */
type Tap = { controlId: string; pageX: number | undefined; pageY: number | undefined };

type DoubleTapGuard = { isDoubleTap(tap: Tap): boolean; recordTap(tap: Tap): void };

/**
 * One guard serves all controls, because the second tap can hit a different control: the next row of a list, or a
 * button of the sheet or screen that the first tap opened.
 */
export function createDoubleTapGuard(): DoubleTapGuard {
  let lastTap: Tap | null = null;
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  return {
    isDoubleTap({ controlId, pageX = NaN, pageY = NaN }) {
      if (lastTap === null) return false;
      const distance = Math.hypot(pageX - (lastTap.pageX ?? NaN), pageY - (lastTap.pageY ?? NaN));
      return controlId === lastTap.controlId || distance < DOUBLE_TAP_RADIUS;
    },
    recordTap(tap) {
      lastTap = tap;
      clearTimeout(timeoutId);
      timeoutId = setTimeout(() => {
        lastTap = null;
      }, DOUBLE_TAP_TIMEOUT_MS);
    },
  };
}

export const DoubleTapGuardContext = createContext<DoubleTapGuard | null>(null);
