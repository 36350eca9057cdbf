import type BottomSheet from '@gorhom/bottom-sheet';
import { useCallback, useEffect, useRef, useState, type RefObject } from 'react';

export const SHEET_ANIMATION_DURATION_MS = 220;

export interface SheetPresentation {
  /** Null while closed, and different for each opening. */
  mountKey: number | null;
  sheetRef: RefObject<BottomSheet | null>;
  onSheetClose: () => void;
}

/**
 * Mounts a sheet while `visible`, and for its closing animation. A timer ends that, because the
 * library reports nothing for an interrupted animation, which would leave the screen covered.
 */
export function useSheetPresentation(visible: boolean, onClose: () => void): SheetPresentation {
  const sheetRef = useRef<BottomSheet>(null);
  const gestureCloseHandlerRef = useRef<(() => void) | null>(null);
  const [state, setState] = useState({ visible, isMounted: visible, openCount: 0 });
  if (state.visible !== visible) {
    setState({ visible, isMounted: true, openCount: state.openCount + Number(visible) });
  }

  useEffect(() => {
    gestureCloseHandlerRef.current = visible ? onClose : null;
  }, [visible, onClose]);

  const isClosing = !visible && state.isMounted;
  useEffect(() => {
    if (!isClosing) return;
    sheetRef.current?.forceClose();
    const timer = setTimeout(
      () => setState((current) => ({ ...current, isMounted: false })),
      SHEET_ANIMATION_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [isClosing]);

  const onSheetClose = useCallback(() => gestureCloseHandlerRef.current?.(), []);
  return { mountKey: visible || isClosing ? state.openCount : null, sheetRef, onSheetClose };
}
