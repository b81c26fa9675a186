import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { twJoin } from 'tailwind-merge';

import { useAnnouncement } from '@/hooks/ui/useAnnouncement';

import { AppText } from './AppText';
import type { Action } from './Button';
import { Touchable } from './Touchable';

interface NoticeBarProps {
  message: string;
  isError?: boolean;
  action?: Action;
}

/** A message that floats above the screen. Without an action, it lets touches reach what it covers. */
export function NoticeBar({ message, isError, action }: NoticeBarProps): ReactNode {
  useAnnouncement(message);
  return (
    <Animated.View entering={FadeInDown} pointerEvents={action ? 'auto' : 'none'}>
      <View
        className={twJoin('min-h-12 flex-row items-center rounded-xl', isError ? 'bg-danger' : 'bg-content')}
      >
        <AppText variant="label" color="background" className="flex-1 px-4 py-3">
          {message}
        </AppText>
        {action && (
          <Touchable onPress={() => action.onPress()} className="min-h-12 justify-center px-4">
            <AppText variant="label" color="background" className="font-bold underline">
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </Animated.View>
  );
}
