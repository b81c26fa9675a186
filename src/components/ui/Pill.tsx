import type { ReactNode } from 'react';
import { View } from 'react-native';
import { twJoin } from 'tailwind-merge';

import type { IconName } from '@/constants/icons';
import { type Tone, TONE_BACKGROUND_CLASSES } from '@/tokens/colors';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface PillProps {
  label: string;
  /** `critical` is solid red, for use on a red-tinted card. */
  tone?: Tone | 'critical';
  icon?: IconName;
}

export function Pill({ label, tone = 'secondary', icon }: PillProps): ReactNode {
  const color = tone === 'critical' ? 'onPrimary' : tone;
  const backgroundClass = tone === 'critical' ? 'bg-danger' : TONE_BACKGROUND_CLASSES[tone];
  return (
    <View className={twJoin('max-w-full flex-row items-center gap-1 rounded-xl px-2 py-1', backgroundClass)}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <AppText variant="caption" color={color} className="shrink font-semibold">
        {label}
      </AppText>
    </View>
  );
}
