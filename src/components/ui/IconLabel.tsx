import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/constants/icons';
import type { Tone } from '@/tokens/colors';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface IconLabelProps {
  icon: IconName;
  label: string;
  color?: Tone | 'onDark';
}

export function IconLabel({ icon, label, color = 'secondary' }: IconLabelProps): ReactNode {
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      <Icon name={icon} size={16} color={color} />
      <AppText variant="detail" color={color} className="shrink">
        {label}
      </AppText>
    </View>
  );
}
