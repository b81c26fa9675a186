import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { usePalette } from '@/hooks/ui/usePalette';

import { BottomInset } from '../ui/BottomInset';

interface ScannerPanelProps {
  /** Defaults to the colour of a card. */
  backgroundColor?: string;
  children: ReactNode;
}

/** The frame of a `Scanner`'s `panel`. It scrolls when the keyboard or large text leaves too little room. */
export function ScannerPanel({ backgroundColor, children }: ScannerPanelProps): ReactNode {
  const palette = usePalette();
  return (
    <View
      className="shrink overflow-hidden rounded-t-3xl"
      style={{ backgroundColor: backgroundColor ?? palette.card }}
    >
      <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps="handled">
        <View className="gap-3 px-4 pb-4 pt-5">{children}</View>
        <BottomInset />
      </ScrollView>
    </View>
  );
}
