import type BottomSheet from '@gorhom/bottom-sheet';
import { useEffect, useLayoutEffect, useRef, useState, type RefObject } from 'react';
import { Keyboard } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { useStableCallback } from '@/hooks/useStableCallback';
import { useServices } from '@/services/ServicesContext';
import { ANIMATION_DURATION_MS } from '@/theme/tokens';

type SheetController = {
  isReady: boolean;
  sheetRef: RefObject<BottomSheet | null>;
  requestCancel(): void;
  /** The sheet's `onClose`. While the component is mounted, only a downward drag closes the sheet. */
  handleClose(): void;
  /** The portal's `handleOnUnmount`. It keeps the content until the closing animation ends. */
  handleUnmount(removeContent: () => void): void;
};

/** Routes Android Back and a downward drag to `onCancel`, and animates the sheet out when the component unmounts. */
export function useSheetController(onCancel: () => void): SheetController {
  const { addBackListener } = useServices();
  const sheetRef = useRef<BottomSheet>(null);
  const [dragCloseCount, setDragCloseCount] = useState(0);
  const [isReady, setIsReady] = useState(() => !KeyboardController.isVisible());
  const requestCancel = useStableCallback(onCancel);

  // A sheet avoids only a keyboard that opens after it has mounted, so it waits for an open keyboard to close.
  useLayoutEffect(() => {
    void KeyboardController.dismiss().then(() => setIsReady(true));
    return () => Keyboard.dismiss();
  }, []);

  // Only the newest listener is called, which is that of the topmost sheet.
  useEffect(() => addBackListener(requestCancel), [addBackListener, requestCancel]);

  // A sheet that is still mounted after a downward drag has declined to close, so it opens again.
  useEffect(() => {
    if (dragCloseCount > 0) sheetRef.current?.snapToIndex(0);
  }, [dragCloseCount]);

  return {
    isReady,
    sheetRef,
    requestCancel,
    handleClose() {
      requestCancel();
      setDragCloseCount((count) => count + 1);
    },
    handleUnmount(removeContent) {
      sheetRef.current?.forceClose();
      // The sheet reports no close event when it is closed before it has opened, so a timeout removes the content.
      setTimeout(removeContent, ANIMATION_DURATION_MS);
    },
  };
}
