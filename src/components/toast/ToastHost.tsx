import { Toast, type ToastItemRenderProps } from '@tamagui/toast';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, SPACE } from '@/theme/tokens';
import { Pressable } from '../controls/Pressable';
import { Icon } from '../Icon';
import { Column, Row } from '../layout';
import { useOverlayState } from '../overlayStore';
import { Text } from '../Text';

const ACTION_STYLE = {
  minHeight: MIN_TOUCH_SIZE,
  minWidth: MIN_TOUCH_SIZE,
  alignItems: 'flex-end',
  justifyContent: 'center',
} as const;

function renderToast({ toast, index, handleClose }: ToastItemRenderProps): ReactNode {
  const { action, title, type } = toast;
  function runToastAction(): void {
    handleClose();
    // showToast passes a handler without parameters.
    (action?.onClick as (() => void) | undefined)?.();
  }
  return (
    <Toast.Item toast={toast} index={index} backgroundColor="color" borderRadius="field" paddingHorizontal="lg">
      <Row gap="md" minHeight={50}>
        <Icon name={type === 'error' ? 'alert-circle' : 'checkmark-circle'} color="inverse-color" />
        <Column flex={1} paddingVertical="md">
          <Text color="inverse-color">{typeof title === 'function' ? title() : title}</Text>
        </Column>
        {action && (
          <Pressable onPress={runToastAction} style={ACTION_STYLE}>
            <Text variant="label" color="inverse-color">
              {action.label}
            </Text>
          </Pressable>
        )}
      </Row>
    </Toast.Item>
  );
}

/** Positions the toast above the keyboard and the screen's bottom controls, or over the backdrop of an open sheet. */
export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const keyboardHeight = useKeyboardState((state) => state.height);
  const hasOpenSheet = useOverlayState((state) => state.sheetIds.length > 0);
  const footerHeight = useOverlayState((state) => state.footerHeight);

  const toastWidth = Math.min(width, MAX_CONTENT_WIDTH) - 2 * SPACE.lg;
  const sideOffset = (width - toastWidth) / 2;
  const bottomOffset = Math.max(insets.bottom, keyboardHeight) + footerHeight + SPACE.md;
  return (
    <Toast position={hasOpenSheet ? 'top-center' : 'bottom-center'}>
      <Toast.Viewport
        portalToRoot={false}
        {...(hasOpenSheet ? { top: 0 } : { bottom: 0 })}
        width={toastWidth}
        offset={{ top: insets.top + SPACE.sm, bottom: bottomOffset, left: sideOffset, right: sideOffset }}
      >
        <Toast.List renderItem={renderToast} />
      </Toast.Viewport>
    </Toast>
  );
}
