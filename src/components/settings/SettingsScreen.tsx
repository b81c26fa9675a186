import type { ReactNode } from 'react';

import { findActiveRegistration } from '@/helpers/registration/findActiveRegistration';
import { useSelectedEvent } from '@/hooks/events/useEvents';
import { useRegistrations } from '@/hooks/registration/useRegistrations';
import { t } from '@/i18n';

import { AccountSettings } from './AccountSettings';
import { RegistrationSettings } from './RegistrationSettings';
import { ReminderSettings } from './ReminderSettings';
import { ScreenHeader } from '../ui/ScreenHeader';
import { ScrollFrame } from '../ui/ScrollFrame';

export function SettingsScreen(): ReactNode {
  const event = useSelectedEvent();
  const registrations = useRegistrations().data;
  const registration = event && findActiveRegistration(registrations, event.id);
  return (
    <ScrollFrame>
      <ScreenHeader title={t('settings.title')} />
      <ReminderSettings />
      {registration && <RegistrationSettings event={event} registration={registration} />}
      <AccountSettings />
    </ScrollFrame>
  );
}
