import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useHasEventEnded } from '@/hooks/events/useHasEventEnded';
import { useRegistrations } from '@/hooks/registration/useRegistrations';
import { t } from '@/i18n';
import { useEvent } from '@/providers/contexts';

import { LoadBoundary } from '../ui/LoadBoundary';
import { ScrollFrame } from '../ui/ScrollFrame';
import { StatusView } from '../ui/StatusView';

/** The content of a screen that needs an active registration when there is none. `reason` says why it is needed. */
export function RegistrationRequired({ reason }: { reason: string }): ReactNode {
  const event = useEvent();
  const hasEnded = useHasEventEnded();
  const { data: registrations, loadState } = useRegistrations();
  const isCancelled = registrations.some(
    ({ eventId, status }) => eventId === event.id && status === 'cancelled',
  );

  return (
    <ScrollFrame>
      <LoadBoundary loadState={loadState}>
        {hasEnded ? (
          <StatusView
            icon="history"
            title={t('registration.endedTitle')}
            message={t('registration.endedMessage')}
            action={{ label: t('registration.seeEvents'), onPress: () => router.push('/events') }}
          />
        ) : (
          <StatusView
            icon="badge"
            title={t(isCancelled ? 'events.status.cancelled' : 'registration.requiredTitle')}
            message={reason}
            action={{
              label: t('events.register'),
              onPress: () => router.push(`/events/${event.id}/register`),
            }}
          />
        )}
      </LoadBoundary>
    </ScrollFrame>
  );
}
