import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Shrinks the flexible content above it by the part of the screen that the keyboard covers. */
export function KeyboardSpacer({ isAboveFooter = false }: { isAboveFooter?: boolean }): ReactNode {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => state.height);
  return <View style={{ height: Math.max(0, keyboardHeight - (isAboveFooter ? insets.bottom : 0)) }} />;
}
