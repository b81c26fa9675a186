import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { joinDetails } from '@/helpers/text/joinDetails';
import { formatFullName } from '@/helpers/text/names';
import { useCancelRegistration } from '@/hooks/registration/useCancelRegistration';
import { t } from '@/i18n';
import type { Event, Registration } from '@/types/api';

import { ConfirmSheet } from '../ui/ConfirmSheet';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';

export function RegistrationSettings({
  event,
  registration,
}: {
  event: Event;
  registration: Registration;
}): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const { cancelRegistration, isCancelling, errorMessage } = useCancelRegistration(registration);

  return (
    <Section title={event.name}>
      <RowGroup>
        <ListRow
          title={t('settings.editDetails')}
          subtitle={joinDetails(formatFullName(registration), registration.company)}
          leading={<IconTile icon="edit" tone="info" />}
          onPress={() => router.push(`/events/${event.id}/edit-registration`)}
        />
        {registration.status === 'registered' && (
          <ListRow
            title={t('settings.cancelRegistration')}
            titleColor="danger"
            leading={<IconTile icon="cancel" tone="danger" />}
            onPress={() => setIsConfirming(true)}
          />
        )}
      </RowGroup>
      <ConfirmSheet
        isDestructive
        isOpen={isConfirming}
        title={t('settings.cancelTitle')}
        message={t('settings.cancelMessage', { name: event.name })}
        confirmLabel={t('settings.cancelConfirm')}
        cancelLabel={t('settings.keepRegistration')}
        isLoading={isCancelling}
        errorMessage={errorMessage}
        onConfirm={cancelRegistration}
        onClose={() => setIsConfirming(false)}
      />
    </Section>
  );
}
