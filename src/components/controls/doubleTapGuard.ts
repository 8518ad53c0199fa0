import { createContext } from 'react';

const DOUBLE_TAP_TIMEOUT_MS = 300;
const DOUBLE_TAP_RADIUS = 24;

/** The coordinates are undefined for a screen reader activation. */
type Tap = { controlId: string; pageX: number | undefined; pageY: number | undefined };

type DoubleTapGuard = { isDoubleTap(tap: Tap): boolean; recordTap(tap: Tap): void };

function isSameTarget(first: Tap, second: Tap): boolean {
  const distance = Math.hypot(Number(first.pageX) - Number(second.pageX), Number(first.pageY) - Number(second.pageY));
  return first.controlId === second.controlId || distance < DOUBLE_TAP_RADIUS;
}

/**
 * One guard serves all controls, because the second tap can hit a different control: the next row of a list, or a
 * button of the sheet or screen that the first tap opened.
 */
export function createDoubleTapGuard(): DoubleTapGuard {
  const recentTaps = new Set<Tap>();
  return {
    isDoubleTap: (tap) => [...recentTaps].some((recentTap) => isSameTarget(tap, recentTap)),
    recordTap(tap) {
      recentTaps.add(tap);
      setTimeout(() => recentTaps.delete(tap), DOUBLE_TAP_TIMEOUT_MS);
    },
  };
}

export const DoubleTapGuardContext = createContext<DoubleTapGuard | null>(null);
