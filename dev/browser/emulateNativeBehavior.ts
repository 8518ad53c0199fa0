import { TextInput } from 'react-native';

const MAX_CLICK_MOVEMENT_PX = 12;

const countSheets = (): number => document.querySelectorAll('[role=dialog]').length;

/** A browser scrolls a clipped container to reveal a focused field, which displaces a sheet that is still opening. */
function preventClippedScroll(): void {
  function resetScroll({ target }: Event): void {
    const isSheetContainer = target instanceof HTMLDivElement && target.querySelector('[role=dialog]') !== null;
    if (isSheetContainer && getComputedStyle(target).overflowY === 'hidden') target.scrollTop = 0;
  }
  document.addEventListener('scroll', resetScroll, { capture: true });
}

/** A browser ends a mouse drag or a long press with a click. On a phone, each of them cancels the press. */
function preventClickAfterGesture(): void {
  let start = { x: 0, sheetCount: 0 };
  let isGesture = false;
  const options = { capture: true };
  document.addEventListener(
    'pointerdown',
    (event) => (start = { x: event.clientX, sheetCount: countSheets() }),
    options,
  );
  document.addEventListener(
    'pointerup',
    ({ clientX }) => {
      const hasOpenedSheet = countSheets() > start.sheetCount;
      isGesture = hasOpenedSheet || Math.abs(clientX - start.x) > MAX_CLICK_MOVEMENT_PX;
    },
    options,
  );
  // `detail` is 0 for a click that the keyboard caused.
  document.addEventListener('click', (event) => isGesture && event.detail > 0 && event.stopPropagation(), options);
}

export function emulateNativeBehavior(): void {
  // react-native-web lacks this function, which the bottom sheet's text input calls on blur.
  TextInput.State.currentlyFocusedInput ??= () => document.activeElement as never;
  preventClippedScroll();
  preventClickAfterGesture();
}
