import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, Row } from '../layout';
import { useFooterLayout } from './useFooterLayout';

type ScreenFooterProps = {
  /** `plain` submits the screen. `bar` has a surface and stays behind the keyboard. `toolbar` has no padding. */
  variant?: 'plain' | 'bar' | 'toolbar';
  children: ReactNode;
};

/** The bottom controls of a screen, in a wrapping row. They clear the home indicator and move above the keyboard. */
export function ScreenFooter({ variant = 'plain', children }: ScreenFooterProps): ReactNode {
  const insets = useSafeAreaInsets();
  const handleLayout = useFooterLayout();
  const hasSurface = variant !== 'plain';
  return (
    <KeyboardStickyView enabled={variant !== 'bar'} offset={{ opened: insets.bottom }}>
      <Column
        paddingBottom={insets.bottom}
        backgroundColor={hasSurface ? 'card-background' : 'background'}
        borderTopWidth={hasSurface ? 1 : 0}
        borderColor="border-color"
      >
        <View onLayout={handleLayout}>
          {variant === 'toolbar' ? (
            children
          ) : (
            <Row flexWrap="wrap" gap="card-gap" paddingHorizontal="lg" paddingVertical="md">
              {children}
            </Row>
          )}
        </View>
      </Column>
    </KeyboardStickyView>
  );
}
