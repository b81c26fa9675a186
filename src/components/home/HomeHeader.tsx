import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatEventSummary, formatGreeting } from '@/helpers/events/homeText';
import { useNow } from '@/hooks/device/useDeviceState';
import { useActiveRegistration } from '@/hooks/registration/useRegistrations';
import { t } from '@/i18n';
import { useEvent } from '@/providers/contexts';

import { ScanShortcut } from '../connections/ScanShortcut';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Touchable } from '../ui/Touchable';

export function HomeHeader(): ReactNode {
  const event = useEvent();
  const now = useNow();
  const { data: registration } = useActiveRegistration();
  return (
    <View className="pb-14 pl-4 pr-1.5 pt-1">
      <View className="flex-row items-center">
        <AppText variant="label" color="onDark" numberOfLines={1} className="flex-1">
          {formatGreeting(now, registration?.firstName)}
        </AppText>
        <ScanShortcut />
        <IconButton
          icon="settings"
          color="onDark"
          label={t('settings.title')}
          onPress={() => router.push('/settings')}
        />
      </View>
      <Touchable
        aria-label={t('home.switchEvent', { name: event.name })}
        onPress={() => router.push('/events')}
        className="-mt-1 min-h-11 flex-row items-center gap-1 pr-2.5"
      >
        <AppText variant="title" color="onDark" numberOfLines={3} className="shrink">
          {event.name}
        </AppText>
        <Icon name="chevronDown" size={22} color="onDark" />
      </Touchable>
      <AppText variant="detail" color="onDark" className="pr-2.5">
        {formatEventSummary(event, now)}
      </AppText>
    </View>
  );
}
