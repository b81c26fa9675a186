import type { BottomSheetModal } from '@gorhom/bottom-sheet';
import { type RefObject, useEffect, useRef, useState } from 'react';

interface SheetPresentation {
  modalRef: RefObject<BottomSheetModal | null>;
  handleDismiss: () => void;
}

/**
 * Presents and dismisses a `BottomSheetModal` as `isOpen` changes. The modal ignores `present` while it
 * closes, and never opens again after a `dismiss` while it is closed, so each call waits for its phase.
 */
export function useSheetPresentation(isOpen: boolean, onUserDismiss: () => void): SheetPresentation {
  const modalRef = useRef<BottomSheetModal>(null);
  const phaseRef = useRef<'closed' | 'open' | 'closing'>('closed');
  const [dismissalCount, setDismissalCount] = useState(0);

  useEffect(() => {
    if (!isOpen || phaseRef.current !== 'closed') return;
    const modal = modalRef.current;
    phaseRef.current = 'open';
    modal?.present();
    return () => {
      if (phaseRef.current !== 'open') return;
      phaseRef.current = 'closing';
      modal?.dismiss();
    };
  }, [dismissalCount, isOpen]);

  function handleDismiss(): void {
    if (phaseRef.current === 'open') onUserDismiss();
    phaseRef.current = 'closed';
    setDismissalCount((count) => count + 1);
  }

  return { modalRef, handleDismiss };
}
