import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '@/theme/tokens';
import { Column } from '../layout';
import { useOverlayState } from '../overlayStore';
import { IsInSheetContext } from './IsInSheetContext';

type SheetContentProps = { sheetId: string; name: string; onCancel(): void; children: ReactNode };

const styles = StyleSheet.create({ inert: { pointerEvents: 'none' } });

/** Only the topmost open sheet accepts input. A covered or closing sheet does not. */
export function SheetContent({ sheetId, name, onCancel, children }: SheetContentProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isTopmost = useOverlayState((state) => state.sheetIds.at(-1) === sheetId);
  return (
    <View
      role="dialog"
      aria-label={name}
      aria-modal={isTopmost}
      aria-hidden={!isTopmost}
      onAccessibilityEscape={onCancel}
      style={!isTopmost && styles.inert}
    >
      <Column gap="lg" paddingHorizontal="xl" paddingTop="xs" paddingBottom={Math.max(insets.bottom, SPACE.lg)}>
        <IsInSheetContext value>{children}</IsInSheetContext>
      </Column>
    </View>
  );
}
