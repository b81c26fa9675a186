import type { NativeStackNavigationOptions } from 'expo-router';

import { FONT_FAMILIES } from '@/tokens/typography';

import { usePalette } from './usePalette';

export function useStackOptions(): NativeStackNavigationOptions {
  const palette = usePalette();
  return {
    title: '',
    headerBackButtonDisplayMode: 'minimal',
    headerShadowVisible: false,
    headerStyle: { backgroundColor: palette.background },
    headerTintColor: palette.content,
    headerTitleAlign: 'center',
    headerTitleStyle: { fontFamily: FONT_FAMILIES.semibold, fontSize: 16 },
  };
}
