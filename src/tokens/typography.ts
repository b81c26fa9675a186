export const FONT_FAMILIES = {
  normal: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export const FONT_SIZES: Record<string, [fontSize: string, lineHeight: string]> = {
  xs: ['12px', '16px'],
  sm: ['14px', '20px'],
  base: ['16px', '24px'],
  xl: ['20px', '28px'],
  '3xl': ['28px', '36px'],
  '4xl': ['40px', '48px'],
};

export const LARGE_HEADER_TITLE_STYLE = { fontFamily: FONT_FAMILIES.bold, fontSize: 28 };
