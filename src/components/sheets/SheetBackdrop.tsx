import type { BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { BACKDROP_COLOR } from '@/theme/palette';
import { usePressHandler } from '../controls/usePressHandler';

export function SheetBackdrop({ animatedIndex, onPress }: BottomSheetBackdropProps & { onPress(): void }): ReactNode {
  const handlePress = usePressHandler(onPress);
  // animatedIndex is -1 when the sheet is closed and 0 when it is open.
  const animatedStyle = useAnimatedStyle(() => ({ opacity: Math.min(1, animatedIndex.get() + 1) }));
  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, { backgroundColor: BACKDROP_COLOR }, animatedStyle]}>
      <Pressable
        testID="sheet-backdrop"
        accessible={false}
        tabIndex={-1}
        onPress={handlePress}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}
