import { DarkTheme, DefaultTheme, type Theme, ThemeProvider } from 'expo-router';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { usePalette } from '@/hooks/ui/usePalette';
import { FONT_FAMILIES } from '@/tokens/typography';

// Each family holds one weight. Any other `fontWeight` makes Android substitute the system font.
const FONTS: Theme['fonts'] = {
  regular: { fontFamily: FONT_FAMILIES.normal, fontWeight: 'normal' },
  medium: { fontFamily: FONT_FAMILIES.medium, fontWeight: 'normal' },
  bold: { fontFamily: FONT_FAMILIES.semibold, fontWeight: 'normal' },
  heavy: { fontFamily: FONT_FAMILIES.bold, fontWeight: 'normal' },
};

export function NavigationTheme({ children }: { children: ReactNode }): ReactNode {
  const baseTheme = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const { primary, background, card, content, border, danger } = usePalette();
  const colors = { primary, background, card, border, text: content, notification: danger };
  return <ThemeProvider value={{ ...baseTheme, colors, fonts: FONTS }}>{children}</ThemeProvider>;
}
