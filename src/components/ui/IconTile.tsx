import type { ReactNode } from 'react';
import { View } from 'react-native';
import { twJoin } from 'tailwind-merge';

import type { IconName } from '@/constants/icons';
import { type Tone, TONE_BACKGROUND_CLASSES } from '@/tokens/colors';

import { Icon } from './Icon';

const SIZES = {
  small: { className: 'size-10 rounded-xl', iconSize: 20 },
  medium: { className: 'size-12 rounded-full', iconSize: 22 },
  large: { className: 'size-20 rounded-full', iconSize: 36 },
};

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: keyof typeof SIZES;
}

export function IconTile({ icon, tone = 'primary', size = 'small' }: IconTileProps): ReactNode {
  const { className, iconSize } = SIZES[size];
  return (
    <View className={twJoin('items-center justify-center', className, TONE_BACKGROUND_CLASSES[tone])}>
      <Icon name={icon} size={iconSize} color={tone} />
    </View>
  );
}
