import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { BottomInset } from '../ui/BottomInset';

/** The frame of a `Scanner`'s `panel`. It scrolls when the keyboard or large text leaves too little room. */
export function ScannerPanel({
  className,
  children,
}: {
  className?: string;
  children: ReactNode;
}): ReactNode {
  return (
    <View className={twMerge('shrink overflow-hidden rounded-t-3xl bg-card', className)}>
      <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps="handled">
        <View className="gap-3 px-4 pb-4 pt-5">{children}</View>
        <BottomInset />
      </ScrollView>
    </View>
  );
}
