import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getEventPhase } from '@/helpers/events/eventDates';
import { getParticipationStatus, isParticipating } from '@/helpers/events/participation';
import { joinDetails } from '@/helpers/text/joinDetails';
import { formatEventDates } from '@/helpers/time/formatTime';
import { useCurrentUser } from '@/hooks/auth/useCurrentUser';
import { useNow } from '@/hooks/device/useDeviceState';
import { useOpenEvent } from '@/hooks/events/useEvents';
import { useRegistrations } from '@/hooks/registration/useRegistrations';
import { t } from '@/i18n';
import { CITY_GRADIENTS } from '@/tokens/colors';
import type { Event } from '@/types/api';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { GradientBackdrop } from '../ui/GradientBackdrop';
import { IconLabel } from '../ui/IconLabel';
import { Pill } from '../ui/Pill';
import { Touchable } from '../ui/Touchable';

export function EventCard({ event }: { event: Event }): ReactNode {
  const now = useNow();
  const openEvent = useOpenEvent();
  const { data: registrations, loadState } = useRegistrations();
  const status = getParticipationStatus(event.id, registrations, useCurrentUser()?.roles ?? []);
  const phase = getEventPhase(event, now);
  const isStatusKnown = loadState.status === 'ready';
  const isParticipant = isParticipating(status);
  const canRegister = isStatusKnown && !isParticipant && phase !== 'ended';

  const openHome = (): void => openEvent(event.id, '/');
  const openRegistration = (): void => router.push(`/events/${event.id}/register`);

  return (
    <Card className="mb-3">
      <Touchable onPress={openHome}>
        <View className="px-4 pb-3 pt-7">
          <GradientBackdrop gradient={CITY_GRADIENTS[event.city]} ringPosition="bottom" />
          <AppText variant="label" color="onDark">
            {joinDetails(formatEventDates(event, now), phase === 'inProgress' && t('events.onNow'))}
          </AppText>
          <AppText variant="title" color="onDark">
            {event.city}
          </AppText>
        </View>
        <View className="gap-0.5 px-4 pt-3">
          <AppText variant="strong">{event.name}</AppText>
          <IconLabel icon="location" label={event.venueName} />
        </View>
      </Touchable>
      <View className="flex-row flex-wrap items-center pl-4">
        {isStatusKnown && (
          <Pill
            label={t(`events.status.${status}`)}
            tone={isParticipant ? 'success' : 'secondary'}
            icon={isParticipant ? 'checkCircle' : undefined}
          />
        )}
        <Touchable
          aria-label={canRegister ? t('events.registerFor', { name: event.name }) : undefined}
          onPress={canRegister ? openRegistration : openHome}
          className="min-h-12 grow items-end justify-center px-4"
        >
          <AppText variant="label" color="primary" className="font-semibold">
            {t(canRegister ? 'events.register' : 'events.open')}
          </AppText>
        </Touchable>
      </View>
    </Card>
  );
}
