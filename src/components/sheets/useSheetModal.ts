import type { BottomSheetModal } from '@gorhom/bottom-sheet';
import { useCallback, useEffect, useLayoutEffect, useRef, useState, type RefObject } from 'react';
import { Keyboard } from 'react-native';
import { useServices } from '@/services/ServicesContext';

const CLOSED_INDEX = -1;

type SheetModalController = {
  modalRef: RefObject<BottomSheetModal | null>;
  /** Has a stable identity and calls the latest `onCancel`. It has no effect after the sheet unmounts. */
  requestCancel(): void;
  handleIndexChange(index: number): void;
};

/** Presents a modal while the component is mounted, and routes Android Back and a downward drag to `onCancel`. */
export function useSheetModal(onCancel: () => void): SheetModalController {
  const { addBackListener } = useServices();
  const modalRef = useRef<BottomSheetModal>(null);
  const onCancelRef = useRef<(() => void) | null>(null);
  const [dragCloseCount, setDragCloseCount] = useState(0);
  const requestCancel = useCallback(() => onCancelRef.current?.(), []);

  useLayoutEffect(() => {
    onCancelRef.current = onCancel;
    return () => {
      onCancelRef.current = null;
    };
  }, [onCancel]);

  useLayoutEffect(() => {
    const modal = modalRef.current;
    // A sheet avoids only a keyboard that one of its own fields opened.
    Keyboard.dismiss();
    modal?.present();
    return () => {
      Keyboard.dismiss();
      modal?.dismiss();
    };
  }, []);

  // Only the newest listener is called, which is that of the topmost sheet.
  useEffect(() => addBackListener(requestCancel), [addBackListener, requestCancel]);

  // A sheet that is still mounted after a downward drag has declined to close, so it opens again.
  useEffect(() => {
    if (dragCloseCount > 0) modalRef.current?.present();
  }, [dragCloseCount]);

  function handleIndexChange(index: number): void {
    if (index !== CLOSED_INDEX) return;
    requestCancel();
    setDragCloseCount((count) => count + 1);
  }

  return { modalRef, requestCancel, handleIndexChange };
}
