import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useContent } from '@/hooks/content/useContent';
import { useActiveRegistration } from '@/hooks/registration/useRegistrations';
import { t } from '@/i18n';

import { TimePicker } from './TimePicker';
import { RegistrationRequired } from '../registration/RegistrationRequired';
import { MissingItem } from '../ui/MissingItem';
import { ScreenHeader } from '../ui/ScreenHeader';

export function BookMeetingScreen(): ReactNode {
  const { exhibitorId } = useLocalSearchParams<{ exhibitorId: string }>();
  const { data: exhibitors, loadState } = useContent('exhibitors');
  const { data: registration } = useActiveRegistration();
  const exhibitor = exhibitors.find(({ id }) => id === exhibitorId);
  if (!exhibitor)
    return (
      <MissingItem
        loadState={loadState}
        title={t('exhibitors.missingTitle')}
        message={t('exhibitors.missingMessage')}
      />
    );

  return (
    <>
      <ScreenHeader title={t('meetings.book.title')} />
      {registration ? (
        <TimePicker exhibitor={exhibitor} registration={registration} />
      ) : (
        <RegistrationRequired reason={t('meetings.book.registrationReason', { name: exhibitor.name })} />
      )}
    </>
  );
}
