import type { ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '@/theme/tokens';

/** The space below the content that lets it scroll clear of the floating button. */
const FLOATING_BUTTON_CLEARANCE = 88;

/** The distance between the caret and the keyboard. It leaves room for a footer and a validation message. */
export const KEYBOARD_CLEARANCE = 110;

/** A window of three screens keeps fewer than 100 rows mounted, including on a tablet. */
export const VIRTUALIZATION_PROPS = {
  initialNumToRender: 8,
  maxToRenderPerBatch: 8,
  windowSize: 3,
  onEndReachedThreshold: 1,
};

/** The props that the main scroll container of every screen shares. */
export function useScrollProps(): Pick<ScrollViewProps, 'contentContainerStyle' | 'keyboardShouldPersistTaps'> {
  const insets = useSafeAreaInsets();
  return {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: {
      flexGrow: 1,
      paddingHorizontal: SPACE.lg,
      paddingTop: SPACE.xs,
      paddingBottom: insets.bottom + FLOATING_BUTTON_CLEARANCE,
    },
  };
}
