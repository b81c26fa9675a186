import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';

import { findActiveRegistration } from '@/helpers/registration/findActiveRegistration';
import { joinDetails } from '@/helpers/text/joinDetails';
import { formatEventDates } from '@/helpers/time/formatTime';
import { useNow } from '@/hooks/device/useDeviceState';
import { useEvents, useOpenEvent } from '@/hooks/events/useEvents';
import { type RegistrationMode, useRegistrationForm } from '@/hooks/registration/useRegistrationForm';
import { useRegistrations } from '@/hooks/registration/useRegistrations';
import { useToast } from '@/hooks/ui/useToast';
import { t } from '@/i18n';
import type { Event } from '@/types/api';

import { RegistrationFields } from './RegistrationFields';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { DiscardGuard } from '../ui/DiscardGuard';
import { MissingItem } from '../ui/MissingItem';
import { RequestStatusBanner } from '../ui/RequestStatusBanner';
import { ScreenHeader } from '../ui/ScreenHeader';
import { ScrollFrame } from '../ui/ScrollFrame';

export function CreateRegistrationScreen(): ReactNode {
  return <RegistrationLoader mode="create" />;
}

export function EditRegistrationScreen(): ReactNode {
  return <RegistrationLoader mode="edit" />;
}

function RegistrationLoader({ mode }: { mode: RegistrationMode }): ReactNode {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  const { data: events, loadState } = useEvents();
  const event = events.find(({ id }) => id === eventId);
  if (!event)
    return (
      <MissingItem
        loadState={loadState}
        title={t('common.notFoundTitle')}
        message={t('common.notFoundMessage')}
      />
    );
  return <RegistrationForm event={event} mode={mode} />;
}

function RegistrationForm({ event, mode }: { event: Event; mode: RegistrationMode }): ReactNode {
  const now = useNow();
  const openEvent = useOpenEvent();
  const showToast = useToast();
  const form = useRegistrationForm(event.id, mode);
  const hasBadge = findActiveRegistration(useRegistrations().data, event.id) !== undefined;
  const isEditing = mode === 'edit';
  const isComplete = isEditing ? form.isSaved : hasBadge && !form.isSubmitting;

  const leaveScreen = useEffectEvent(() => {
    if (!isEditing) return openEvent(event.id, '/badge');
    showToast({ message: t('registration.saved') });
    router.back();
  });

  // Navigating in an effect lets `DiscardGuard` deactivate first.
  useEffect(() => {
    if (isComplete) leaveScreen();
  }, [isComplete]);

  return (
    <ScrollFrame
      footer={
        <>
          <RequestStatusBanner offlineMessage={t('registration.offline')} errorMessage={form.errorMessage} />
          <Button
            label={t(isEditing ? 'registration.save' : 'registration.submit')}
            isLoading={form.isSubmitting}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <ScreenHeader title={t(isEditing ? 'registration.editTitle' : 'registration.title')} />
      <DiscardGuard isActive={form.isDirty && !isComplete} />
      <View>
        <AppText variant="heading">{event.name}</AppText>
        <AppText variant="detail" color="secondary">
          {joinDetails(formatEventDates(event, now), event.venueName)}
        </AppText>
      </View>
      <RegistrationFields control={form.control} setFocus={form.setFocus} />
      <Banner icon="privacy" message={t('registration.privacy')} />
    </ScrollFrame>
  );
}
