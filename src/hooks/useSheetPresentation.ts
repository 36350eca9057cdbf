import type { BottomSheetModal } from '@gorhom/bottom-sheet';
import { useCallback, useEffect, useRef } from 'react';
import type { RefObject } from 'react';

interface SheetPresentationProps {
  ref: RefObject<BottomSheetModal | null>;
  onChange: (index: number) => void;
  onDismiss: () => void;
}

/**
 * Drives a `BottomSheetModal` from `visible`. The library stops presenting a sheet that was
 * dismissed while not open, so a change during an animation is applied when that animation ends.
 */
export function useSheetPresentation(
  visible: boolean,
  onClose: () => void,
): SheetPresentationProps {
  const ref = useRef<BottomSheetModal>(null);
  const phaseRef = useRef<'closed' | 'opening' | 'open' | 'closing'>('closed');
  const propsRef = useRef({ visible, onClose });

  const applyVisibility = useCallback(() => {
    if (propsRef.current.visible && phaseRef.current === 'closed') {
      phaseRef.current = 'opening';
      ref.current?.present();
    } else if (!propsRef.current.visible && phaseRef.current === 'open') {
      phaseRef.current = 'closing';
      ref.current?.dismiss();
    }
  }, []);

  useEffect(() => {
    propsRef.current = { visible, onClose };
    applyVisibility();
  }, [visible, onClose, applyVisibility]);

  const onChange = useCallback(
    (index: number) => {
      if (index < 0 || phaseRef.current !== 'opening') return;
      phaseRef.current = 'open';
      applyVisibility();
    },
    [applyVisibility],
  );

  const onDismiss = useCallback(() => {
    const wasDismissedByGesture = phaseRef.current === 'opening' || phaseRef.current === 'open';
    phaseRef.current = 'closed';
    if (!wasDismissedByGesture) applyVisibility();
    else if (propsRef.current.visible) propsRef.current.onClose();
  }, [applyVisibility]);

  return { ref, onChange, onDismiss };
}
