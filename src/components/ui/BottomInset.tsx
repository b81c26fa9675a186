import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { type ReactNode, use } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** A spacer as tall as the home indicator or navigation bar. Inside a tab, the tab bar already covers both. */
export function BottomInset(): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const isInTab = use(BottomTabBarHeightContext) !== undefined;
  return isInTab ? null : <View pointerEvents="none" style={{ height: bottom }} />;
}
