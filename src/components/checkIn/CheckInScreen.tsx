import type { ReactNode } from 'react';

import { useCheckInPhase } from '@/hooks/checkIn/useCheckInPhase';
import { useOwnCheckIn } from '@/hooks/checkIn/useSelfCheckIn';
import { useActiveRegistration } from '@/hooks/registration/useRegistrations';
import { t } from '@/i18n';

import { CheckInClosed } from './CheckInClosed';
import { CheckInConfirmation } from './CheckInConfirmation';
import { CheckInOptions } from './CheckInOptions';
import { RegistrationRequired } from '../registration/RegistrationRequired';
import { ScreenHeader } from '../ui/ScreenHeader';
import { ScrollFrame } from '../ui/ScrollFrame';

export function CheckInScreen(): ReactNode {
  return (
    <>
      <ScreenHeader title={t('checkIn.title')} />
      <CheckInContent />
    </>
  );
}

function CheckInContent(): ReactNode {
  const { data: registration } = useActiveRegistration();
  const checkIn = useOwnCheckIn();
  const phase = useCheckInPhase();

  if (!registration) {
    return (
      <RegistrationRequired
        reason={t(phase === 'upcoming' ? 'checkIn.upcoming.title' : 'checkIn.registrationReason')}
      />
    );
  }
  if (checkIn) return <CheckInConfirmation checkIn={checkIn} registration={registration} />;
  if (phase === 'inProgress') return <CheckInOptions />;
  return (
    <ScrollFrame>
      <CheckInClosed phase={phase} />
    </ScrollFrame>
  );
}
