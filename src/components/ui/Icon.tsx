import { MaterialIcons_400Regular } from '@expo-google-fonts/material-icons/400Regular';
import { SymbolView } from 'expo-symbols';
import type { ReactNode } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';

import { type IconDefinition, type IconName, ICONS } from '@/constants/icons';
import { usePalette } from '@/hooks/ui/usePalette';
import type { ColorName } from '@/tokens/colors';

// expo-symbols ships only outlined glyphs for Android. Material Icons has filled ones at the same code points.
const FILLED_WEIGHT = {
  ios: 'regular',
  android: { name: 'MaterialIcons_400Regular', font: MaterialIcons_400Regular },
} as const;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control that contains it carries the label. */
export function Icon({ name, size = 24, color = 'content' }: IconProps): ReactNode {
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  const { ios, android, isFilled }: IconDefinition = ICONS[name];
  // Android draws the symbol as text, which the system font scale would enlarge beyond its box.
  const glyphSize = Platform.OS === 'android' ? size / fontScale : size;

  return (
    <View aria-hidden>
      <SymbolView
        // SymbolView loads its font only on mount.
        key={isFilled ? 'filled' : 'outlined'}
        name={{ ios, android, web: android }}
        weight={isFilled ? FILLED_WEIGHT : undefined}
        size={glyphSize}
        tintColor={palette[color]}
        // From Android 14 large text scales less, so the glyph can be smaller than its box.
        style={{ width: size, height: size, alignItems: 'center', justifyContent: 'center' }}
      />
    </View>
  );
}
