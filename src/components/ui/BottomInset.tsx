import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** A spacer as tall as the home indicator or navigation bar. */
export function BottomInset(): ReactNode {
  return <View pointerEvents="none" style={{ height: useSafeAreaInsets().bottom }} />;
}
