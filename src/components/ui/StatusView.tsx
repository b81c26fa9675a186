import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/constants/icons';
import type { Tone } from '@/tokens/colors';

import { AppText } from './AppText';
import { type Action, Button } from './Button';
import { IconTile } from './IconTile';

interface StatusViewProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: Action & { isLoading?: boolean };
}

/** Explains why a screen has no content, and what to do next. */
export function StatusView({ icon, tone, title, message, action }: StatusViewProps): ReactNode {
  return (
    <View className="items-center gap-2 px-4 py-16">
      <IconTile icon={icon} tone={tone} size="large" />
      <AppText role="heading" variant="heading" className="mt-2 text-center">
        {title}
      </AppText>
      <AppText color="secondary" className="text-center">
        {message}
      </AppText>
      {action && <Button {...action} className="mt-3" />}
    </View>
  );
}
