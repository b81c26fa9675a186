import type { ReactNode } from 'react';
import { twMerge } from 'tailwind-merge';

import type { IconName } from '@/constants/icons';
import type { ColorName } from '@/tokens/colors';

import type { Action } from './Button';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps extends Action {
  icon: IconName;
  color?: ColorName;
  size?: number;
  className?: string;
}

export function IconButton({ icon, label, onPress, color, size, className }: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      className={twMerge('size-11 items-center justify-center', className)}
    >
      <Icon name={icon} color={color} size={size} />
    </Touchable>
  );
}
