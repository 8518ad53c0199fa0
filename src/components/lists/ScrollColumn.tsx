import type { ReactNode } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { KEYBOARD_CLEARANCE, useScrollProps } from './useScrollProps';

/** The scroll container for content of bounded size. It keeps the focused field above the keyboard. */
export function ScrollColumn({ children }: { children: ReactNode }): ReactNode {
  return (
    <KeyboardAwareScrollView {...useScrollProps()} bottomOffset={KEYBOARD_CLEARANCE}>
      {children}
    </KeyboardAwareScrollView>
  );
}
