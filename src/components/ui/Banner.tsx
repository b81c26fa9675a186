import type { ReactNode } from 'react';
import { View } from 'react-native';
import { twJoin } from 'tailwind-merge';

import type { IconName } from '@/constants/icons';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { type Tone, TONE_BACKGROUND_CLASSES } from '@/tokens/colors';

import { AppText } from './AppText';
import type { Action } from './Button';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface BannerProps {
  icon: IconName;
  message: string;
  tone?: Tone;
  action?: Action;
}

export function Banner({ icon, message, tone = 'secondary', action }: BannerProps): ReactNode {
  return (
    <View className={twJoin('flex-row items-center gap-2 rounded-xl px-3', TONE_BACKGROUND_CLASSES[tone])}>
      <Icon name={icon} size={18} color={tone} />
      <AppText variant="label" color={tone} className="flex-1 py-3">
        {message}
      </AppText>
      {action && (
        <Touchable onPress={() => action.onPress()} className="min-h-11 max-w-[45%] justify-center">
          <AppText variant="label" color={tone} className="font-semibold underline">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

/** Shows and announces the failure of a request. Renders nothing without a message. */
export function ErrorBanner({ message }: { message: string | null | undefined }): ReactNode {
  useAnnouncement(message ?? undefined);
  return message ? <Banner icon="error" tone="danger" message={message} /> : null;
}
