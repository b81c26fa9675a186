import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { joinDetails } from '@/helpers/text/joinDetails';
import { formatEventDates } from '@/helpers/time/formatTime';
import { useNow } from '@/hooks/device/useDeviceState';
import { useFullBrightness, useScreenAwake } from '@/hooks/device/useDisplay';
import { useActiveRegistration } from '@/hooks/registration/useRegistrations';
import { t } from '@/i18n';
import { useEvent } from '@/providers/contexts';
import { CITY_GRADIENTS } from '@/tokens/colors';
import type { Registration } from '@/types/api';
import type { LoadState } from '@/types/loadState';

import { BadgeCard } from './BadgeCard';
import { RegistrationRequired } from '../registration/RegistrationRequired';
import { AppText } from '../ui/AppText';
import { GradientBackdrop } from '../ui/GradientBackdrop';
import { IconLabel } from '../ui/IconLabel';
import { LastUpdated } from '../ui/LastUpdated';
import { LightStatusBar } from '../ui/LightStatusBar';
import { TopInset } from '../ui/TopInset';

export function BadgeScreen(): ReactNode {
  const { data: registration, loadState } = useActiveRegistration();
  if (registration) return <BadgeDisplay registration={registration} loadState={loadState} />;
  return (
    <View className="flex-1 pt-16">
      <TopInset />
      <RegistrationRequired reason={t('badge.registrationReason')} />
    </View>
  );
}

function BadgeDisplay({
  registration,
  loadState,
}: {
  registration: Registration;
  loadState: LoadState;
}): ReactNode {
  const event = useEvent();
  const now = useNow();
  useFullBrightness();
  useScreenAwake();

  return (
    <View className="flex-1">
      <LightStatusBar />
      <GradientBackdrop gradient={CITY_GRADIENTS[event.city]} />
      <TopInset />
      <ScrollView contentContainerClassName="grow items-center justify-center gap-4 px-6 py-4">
        <View className="w-full">
          <AppText role="heading" variant="heading" color="onDark" numberOfLines={2} className="text-center">
            {event.name}
          </AppText>
          <AppText variant="detail" color="onDark" numberOfLines={1} className="text-center">
            {joinDetails(formatEventDates(event, now), event.venueName)}
          </AppText>
        </View>
        <BadgeCard registration={registration} />
        <View className="items-center gap-1">
          <IconLabel icon="brightness" color="onDark" label={t('badge.brightness')} />
          <LastUpdated loadState={loadState} color="onDark" className="opacity-80" />
        </View>
      </ScrollView>
    </View>
  );
}
