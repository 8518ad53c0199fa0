import { createDoubleTapGuard } from './doubleTapGuard';

jest.useFakeTimers();

const FIRST_TAP = { controlId: 'first', pageX: 100, pageY: 100 };

function createGuardAfter(...taps) {
  const guard = createDoubleTapGuard();
  taps.forEach(guard.recordTap);
  return guard;
}

it.each([
  ['the same control without coordinates', { controlId: 'first' }, true],
  ['another control at the same position', { controlId: 'second', pageX: 105, pageY: 100 }, true],
  ['another control elsewhere', { controlId: 'second', pageX: 200, pageY: 100 }, false],
])('classifies a tap on %s', (_, tap, expected) => {
  expect(createGuardAfter(FIRST_TAP).isDoubleTap(tap)).toBe(expected);
});

it('remembers a tap when its handler records another', () => {
  expect(createGuardAfter(FIRST_TAP, { controlId: 'nested' }).isDoubleTap(FIRST_TAP)).toBe(true);
});

it('accepts the same tap after the timeout', () => {
  const guard = createGuardAfter(FIRST_TAP);

  jest.advanceTimersByTime(300);

  expect(guard.isDoubleTap(FIRST_TAP)).toBe(false);
});
