import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 300;

/** True when large text leaves too little width for controls that normally stand side by side. */
export function useIsCompact(minRegularWidth = MIN_REGULAR_WIDTH): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minRegularWidth;
}
