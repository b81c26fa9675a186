import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { formatDistance } from '@/helpers/checkIn/distance';
import { formatDay } from '@/helpers/time/formatTime';
import { type GeofenceAttempt, useGeofenceCheckIn } from '@/hooks/checkIn/useGeofenceCheckIn';
import { useNow } from '@/hooks/device/useDeviceState';
import { useServices } from '@/hooks/device/useServices';
import { t } from '@/i18n';
import { useEvent } from '@/providers/contexts';
import { CITY_GRADIENTS } from '@/tokens/colors';

import { AppText } from '../ui/AppText';
import { Banner, ErrorBanner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { GradientBackdrop } from '../ui/GradientBackdrop';
import { IconLabel } from '../ui/IconLabel';
import { IconTile } from '../ui/IconTile';
import { ScrollFrame } from '../ui/ScrollFrame';

export function CheckInOptions(): ReactNode {
  return (
    <ScrollFrame>
      <WelcomeCard />
      <MethodCard icon="scan" title={t('checkIn.codeTitle')} hint={t('checkIn.codeHint')}>
        <Button label={t('checkIn.scanCode')} onPress={() => router.navigate('/check-in/scan')} />
      </MethodCard>
      <GeofenceMethod />
    </ScrollFrame>
  );
}

function WelcomeCard(): ReactNode {
  const event = useEvent();
  const now = useNow();
  return (
    <View className="gap-1 overflow-hidden rounded-2xl p-4">
      <GradientBackdrop gradient={CITY_GRADIENTS[event.city]} ringPosition="bottom" />
      <AppText variant="label" color="onDark">
        {t('checkIn.welcome')}
      </AppText>
      <AppText role="heading" variant="title" color="onDark" numberOfLines={3}>
        {event.name}
      </AppText>
      <View className="mt-1 flex-row flex-wrap gap-x-4 gap-y-1">
        <IconLabel icon="location" color="onDark" label={event.venueName} />
        <IconLabel icon="calendar" color="onDark" label={formatDay(event, now)} />
      </View>
    </View>
  );
}

function GeofenceMethod(): ReactNode {
  const { venueName, geofenceMeters } = useEvent();
  const { openSystemSettings } = useServices();
  const { attempt, isLocationDenied, checkInByLocation } = useGeofenceCheckIn();
  const isLocating = attempt.status === 'locating';

  if (isLocationDenied) {
    return (
      <Banner
        icon="locationOff"
        message={t('checkIn.locationDenied')}
        action={{ label: t('scanner.openSettings'), onPress: openSystemSettings }}
      />
    );
  }
  return (
    <MethodCard
      icon="location"
      title={t('checkIn.locationTitle')}
      hint={t('checkIn.locationHint', { distance: formatDistance(geofenceMeters) })}
    >
      <ErrorBanner message={formatAttemptError(attempt, venueName)} />
      <Button
        variant="tonal"
        label={t(isLocating ? 'checkIn.locating' : 'checkIn.checkIn')}
        isLoading={isLocating}
        onPress={checkInByLocation}
      />
    </MethodCard>
  );
}

function formatAttemptError(attempt: GeofenceAttempt, venue: string): string | null {
  if (attempt.status === 'tooFar')
    return t('checkIn.tooFar', { distance: formatDistance(attempt.distanceMeters), venue });
  return attempt.status === 'noFix' ? t('checkIn.noFix') : null;
}

interface MethodCardProps {
  icon: IconName;
  title: string;
  hint: string;
  children: ReactNode;
}

function MethodCard({ icon, title, hint, children }: MethodCardProps): ReactNode {
  return (
    <Card className="gap-3 p-4">
      <View className="flex-row gap-3">
        <IconTile icon={icon} />
        <View className="flex-1">
          <AppText variant="strong">{title}</AppText>
          <AppText variant="detail" color="secondary">
            {hint}
          </AppText>
        </View>
      </View>
      {children}
    </Card>
  );
}
