import { cva, type VariantProps } from 'class-variance-authority';
import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import { twMerge } from 'tailwind-merge';

const getTextClasses = cva('', {
  variants: {
    variant: {
      display: 'font-bold text-4xl tracking-tight',
      title: 'font-bold text-3xl tracking-tight',
      heading: 'font-semibold text-xl',
      strong: 'font-semibold text-base',
      body: 'font-normal text-base',
      label: 'font-medium text-sm',
      detail: 'font-normal text-sm',
      caption: 'font-medium text-xs',
    },
    color: {
      content: 'text-content',
      secondary: 'text-secondary',
      primary: 'text-primary',
      info: 'text-info',
      warning: 'text-warning',
      danger: 'text-danger',
      success: 'text-success',
      background: 'text-background',
      onPrimary: 'text-on-primary',
      onDark: 'text-on-dark',
    },
  },
  defaultVariants: { variant: 'body', color: 'content' },
});

/** The accessibility sizes of iOS exceed 3. */
export const MAX_FONT_SCALE = 2;

type AppTextProps = TextProps & VariantProps<typeof getTextClasses>;

export function AppText({ variant, color, className, ...props }: AppTextProps): ReactNode {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={twMerge(getTextClasses({ variant, color }), className)}
      {...props}
    />
  );
}
