import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { strings } from '@/i18n/strings';
import { MIN_TOUCH_SIZE } from '@/theme/tokens';
import { Pressable, type NamedAction } from '../controls/Pressable';
import { Icon } from '../Icon';

export const DRAG_HANDLE_WIDTH = 50;

export type RowControls = { startDrag(): void; moveActions: NamedAction[] };

const styles = StyleSheet.create({
  handle: { width: DRAG_HANDLE_WIDTH, minHeight: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});

export function DragHandle({ title, controls }: { title: string; controls: RowControls }): ReactNode {
  return (
    <Pressable
      testID="drag-handle"
      aria-label={strings.common.reorder(title)}
      accessibilityActions={controls.moveActions}
      onPressIn={controls.startDrag}
      onPress={() => undefined}
      isRepeatable
      style={styles.handle}
    >
      <Icon name="reorder-two-outline" size={22} color="outline-color" />
    </Pressable>
  );
}
