import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** A spacer as tall as the status bar. */
export function TopInset(): ReactNode {
  return <View style={{ height: useSafeAreaInsets().top }} />;
}
