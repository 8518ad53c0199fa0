import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useOverlayState } from '../overlayStore';

/** Returns the `onLayout` handler of a screen's bottom controls. Toasts appear above the height that it measures. */
export function useFooterLayout(): (event: LayoutChangeEvent) => void {
  const setFooterHeight = useOverlayState((state) => state.setFooterHeight);
  const [height, setHeight] = useState(0);
  useFocusEffect(
    useCallback(() => {
      setFooterHeight(height);
      return () => setFooterHeight(0);
    }, [height, setFooterHeight]),
  );
  return (event) => setHeight(event.nativeEvent.layout.height);
}
