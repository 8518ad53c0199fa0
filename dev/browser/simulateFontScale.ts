import { Dimensions } from 'react-native';

const SCALED_ATTRIBUTE = 'data-font-scaled';

/** Icons keep their size, and the labels inside rings and charts have a lower limit, as they do on a phone. */
function getElementScale(element: HTMLElement, fontScale: number): number {
  if (getComputedStyle(element).fontFamily.includes('ionicons')) return 1;
  const hasInheritedSize =
    element.parentElement &&
    element.matches('span') &&
    getComputedStyle(element.parentElement).fontSize === getComputedStyle(element).fontSize;
  if (hasInheritedSize) return 1;
  return element.closest('[role=img]') ? Math.min(fontScale, 1.2) : fontScale;
}

/** Stands in for the system text size, which react-native-web ignores. */
export function simulateFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get.bind(Dimensions);
  Dimensions.get = (name) => Object.assign(getDimensions(name), { fontScale });

  new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>(
      `:is(div[dir=auto], span[class*=r-], h1, input, textarea):not([${SCALED_ATTRIBUTE}])`,
    )) {
      const { fontSize, lineHeight } = getComputedStyle(element);
      const scale = getElementScale(element, fontScale);
      Object.assign(element.style, {
        fontSize: `${parseFloat(fontSize) * scale}px`,
        lineHeight: `${parseFloat(lineHeight) * scale}px`,
      });
      element.setAttribute(SCALED_ATTRIBUTE, '');
    }
  }).observe(document.body, { childList: true, subtree: true });
}
