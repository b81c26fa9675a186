import {
  createContext,
  type Dispatch,
  type ReactNode,
  type Ref,
  type SetStateAction,
  use,
  useEffect,
  useId,
  useImperativeHandle,
  useState,
} from 'react';
import { View } from 'react-native';

export { ScrollView as BottomSheetScrollView, TextInput as BottomSheetTextInput } from 'react-native';

interface PresentedSheet {
  id: string;
  content: ReactNode;
}

const SheetsContext = createContext<Dispatch<SetStateAction<PresentedSheet[]>>>(() => {});

/** Renders each sheet beside `children`, as the real provider does. */
export function BottomSheetModalProvider({ children }: { children: ReactNode }) {
  const [sheets, setSheets] = useState<PresentedSheet[]>([]);
  return (
    <SheetsContext value={setSheets}>
      {children}
      {sheets.map(({ id, content }) => (
        <View key={id} testID="sheet">
          {content}
        </View>
      ))}
    </SheetsContext>
  );
}

interface BottomSheetModalProps {
  ref: Ref<{ present(): void; dismiss(): void }>;
  onDismiss: () => void;
  children: ReactNode;
}

/** The real sheet needs native layout. The library's own mock renders its content even while dismissed. */
export function BottomSheetModal({ ref, onDismiss, children }: BottomSheetModalProps) {
  const id = useId();
  const setSheets = use(SheetsContext);
  const [isPresented, setIsPresented] = useState(false);

  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss() {
      setIsPresented(false);
      onDismiss();
    },
  }));

  useEffect(() => {
    if (!isPresented) return;
    setSheets((sheets) => [...sheets, { id, content: children }]);
    return () => setSheets((sheets) => sheets.filter((sheet) => sheet.id !== id));
  }, [children, id, isPresented, setSheets]);

  return null;
}

export function useBottomSheetInternal() {
  return null;
}
