import BottomSheet, { BottomSheetScrollView, type BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { Theme, useThemeName } from '@tamagui/core';
import { useCallback, useId, useLayoutEffect, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ANIMATION_DURATION_MS, MAX_CONTENT_WIDTH, RADIUS, SPACE } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';
import { Column } from '../layout';
import { useOverlayState } from '../overlayStore';
import { SheetBackdrop } from './SheetBackdrop';
import { SheetContent } from './SheetContent';
import { useSheetController } from './useSheetController';

const ANIMATION_CONFIG = { duration: ANIMATION_DURATION_MS };

type SheetProps = {
  name: string;
  /** Called for Android Back, a tap on the backdrop and a downward drag. The sheet stays open until it unmounts. */
  onCancel(): void;
  /** Rendered in a portal, without the contexts of the screen. */
  children: ReactNode;
};

function renderHandle(): ReactNode {
  return (
    <Column
      testID="sheet-handle"
      alignSelf="center"
      width={40}
      height={5}
      marginVertical="sm"
      borderRadius="full"
      backgroundColor="border-color"
    />
  );
}

/** A bottom sheet that opens when it mounts and closes when it unmounts. */
export function Sheet({ name, onCancel, children }: SheetProps): ReactNode {
  const { isReady, sheetRef, requestCancel, handleClose, handleUnmount } = useSheetController(onCancel);
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const themeName = useThemeName();
  const colors = useColors();

  const sheetId = useId();
  const addSheet = useOverlayState((state) => state.addSheet);
  useLayoutEffect(() => addSheet(sheetId), [addSheet, sheetId]);

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => <SheetBackdrop {...props} onPress={requestCancel} />,
    [requestCancel],
  );

  if (!isReady) return null;
  return (
    <Portal name={sheetId} handleOnUnmount={handleUnmount}>
      <BottomSheet
        key={sheetId}
        ref={sheetRef}
        enablePanDownToClose
        onClose={handleClose}
        animationConfigs={ANIMATION_CONFIG}
        keyboardBlurBehavior="restore"
        topInset={insets.top + SPACE.sm}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        backdropComponent={renderBackdrop}
        backgroundComponent={null}
        handleComponent={renderHandle}
        style={{
          marginHorizontal: Math.max(0, (width - MAX_CONTENT_WIDTH) / 2),
          borderTopLeftRadius: RADIUS.sheet,
          borderTopRightRadius: RADIUS.sheet,
          backgroundColor: colors['card-background'],
        }}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <Theme name={themeName}>
            <SheetContent sheetId={sheetId} name={name} onCancel={requestCancel}>
              {children}
            </SheetContent>
          </Theme>
        </BottomSheetScrollView>
      </BottomSheet>
    </Portal>
  );
}
