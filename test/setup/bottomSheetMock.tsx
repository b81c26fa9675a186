import { type ReactNode, type Ref, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

export { Fragment as BottomSheetModalProvider } from 'react';
export { ScrollView as BottomSheetScrollView, TextInput as BottomSheetTextInput } from 'react-native';

interface BottomSheetModalProps {
  ref: Ref<{ present(): void; dismiss(): void }>;
  children: ReactNode;
}

/** The real sheet needs native layout. The library's own mock renders its content even while dismissed. */
export function BottomSheetModal({ ref, children }: BottomSheetModalProps) {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss: () => setIsPresented(false),
  }));
  return isPresented ? <View testID="sheet">{children}</View> : null;
}

export function useBottomSheetInternal() {
  return null;
}
