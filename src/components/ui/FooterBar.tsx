import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BottomInset } from './BottomInset';

export function FooterBar({ children }: { children: ReactNode }): ReactNode {
  return (
    <View className="border-t border-border bg-card">
      <View className="gap-2 px-4 py-3">{children}</View>
      <BottomInset />
    </View>
  );
}
