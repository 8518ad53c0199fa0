import { TextInput } from 'react-native';

const MAX_CLICK_MOVEMENT_PX = 12;

/** A browser scrolls a clipped container to reveal a focused field, which displaces a sheet that is still opening. */
function preventClippedScroll(): void {
  function resetScroll({ target }: Event): void {
    const isSheetContainer = target instanceof HTMLDivElement && target.querySelector('[role=dialog]') !== null;
    if (isSheetContainer && getComputedStyle(target).overflowY === 'hidden') target.scrollTop = 0;
  }
  document.addEventListener('scroll', resetScroll, { capture: true });
}

/** A browser ends a mouse drag with a click. On a phone, a swipe cancels the press. */
function preventClickAfterDrag(): void {
  let startX = 0;
  let isDrag = false;
  document.addEventListener('pointerdown', (event) => (startX = event.clientX), { capture: true });
  document.addEventListener(
    'pointerup',
    (event) => (isDrag = Math.abs(event.clientX - startX) > MAX_CLICK_MOVEMENT_PX),
    { capture: true },
  );
  // `detail` is 0 for a click that the keyboard caused.
  document.addEventListener('click', (event) => isDrag && event.detail > 0 && event.stopPropagation(), {
    capture: true,
  });
}

export function emulateNativeBehavior(): void {
  // react-native-web lacks this function, which the bottom sheet's text input calls on blur.
  TextInput.State.currentlyFocusedInput ??= () => document.activeElement as never;
  preventClippedScroll();
  preventClickAfterDrag();
}
