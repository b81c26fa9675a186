import type { BottomSheetModal } from '@gorhom/bottom-sheet';
import { act, renderHook } from '@testing-library/react-native';

import { useSheetPresentation } from './useSheetPresentation';

function openSheet() {
  const modal = { present: jest.fn(), dismiss: jest.fn() };
  const onUserDismiss = jest.fn(() => setIsOpen(false));
  const { result, rerender } = renderHook((isOpen: boolean) => useSheetPresentation(isOpen, onUserDismiss), {
    initialProps: false,
  });
  const setIsOpen: (isOpen: boolean) => void = rerender;
  result.current.modalRef.current = modal as unknown as BottomSheetModal;
  setIsOpen(true);
  return { modal, onUserDismiss, setIsOpen, finishClosing: () => act(result.current.handleDismiss) };
}

test('a sheet that is reopened while it closes is presented once it has closed', () => {
  const { modal, setIsOpen, finishClosing } = openSheet();
  setIsOpen(false);
  setIsOpen(true);
  modal.present.mockClear();

  finishClosing();

  expect(modal.present).toHaveBeenCalledTimes(1);
});

test('a dismissal by the app is not reported as one by the user', () => {
  const { onUserDismiss, setIsOpen, finishClosing } = openSheet();

  setIsOpen(false);
  finishClosing();

  expect(onUserDismiss).not.toHaveBeenCalled();
});

test('a dismissal by the user is reported and not repeated', () => {
  const { modal, onUserDismiss, finishClosing } = openSheet();

  finishClosing();

  expect(onUserDismiss).toHaveBeenCalledTimes(1);
  expect(modal.dismiss).not.toHaveBeenCalled();
});
