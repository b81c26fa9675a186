import { cva } from 'class-variance-authority';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import type { IconName } from '@/constants/icons';
import { usePalette } from '@/hooks/ui/usePalette';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const getButtonClasses = cva('min-h-12 flex-row items-center justify-center gap-2 rounded-xl px-5 py-3', {
  variants: {
    variant: { filled: 'bg-primary', tonal: 'bg-primary-background', plain: '', destructive: 'bg-danger' },
    isDisabled: { true: 'opacity-50' },
  },
});

const CONTENT_COLORS = {
  filled: 'onPrimary',
  tonal: 'primary',
  plain: 'primary',
  destructive: 'onPrimary',
} as const;

export interface Action {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends Action {
  variant?: keyof typeof CONTENT_COLORS;
  icon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  isDisabled = false,
  isLoading = false,
  className,
}: ButtonProps): ReactNode {
  const palette = usePalette();
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={getButtonClasses({ variant, isDisabled, className })}
    >
      {isLoading ? (
        <ActivityIndicator color={palette[color]} />
      ) : (
        icon && <Icon name={icon} size={20} color={color} />
      )}
      <AppText variant="strong" color={color} className="shrink text-center">
        {label}
      </AppText>
    </Touchable>
  );
}
