import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
  use,
  useEffect,
  useState,
} from 'react';
import { View } from 'react-native';

const OpenCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Draws sheets above `children`, which screen readers cannot reach while a sheet is open. */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const [openCount, setOpenCount] = useState(0);
  const isCovered = openCount > 0;
  return (
    <OpenCountContext value={setOpenCount}>
      <BottomSheetModalProvider>
        <View
          // A flattened view would move its native children whenever the next two props change.
          collapsable={false}
          accessibilityElementsHidden={isCovered}
          importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
          className="flex-1"
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </OpenCountContext>
  );
}

/** Hides the children of the nearest `SheetHost` from screen readers while `isOpen`. */
export function useBackgroundHiding(isOpen: boolean): void {
  const setOpenCount = use(OpenCountContext);
  useEffect(() => {
    if (!isOpen || !setOpenCount) return;
    setOpenCount((count) => count + 1);
    return () => setOpenCount((count) => count - 1);
  }, [isOpen, setOpenCount]);
}
