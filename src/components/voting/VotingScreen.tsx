import type { ReactNode } from 'react';

import { useActiveRegistration } from '@/hooks/registration/useRegistrations';
import { useVotingPhase } from '@/hooks/voting/useVotingPhase';
import { t } from '@/i18n';

import { VoteForm } from './VoteForm';
import { RegistrationRequired } from '../registration/RegistrationRequired';
import { ScreenHeader } from '../ui/ScreenHeader';

export function VotingScreen(): ReactNode {
  const phase = useVotingPhase();
  const { data: registration } = useActiveRegistration();
  // After closing, a registration unlocks nothing, and anyone can see the winners.
  const needsRegistration = !registration && (phase === 'upcoming' || phase === 'open');
  return (
    <>
      <ScreenHeader title={t('voting.title')} />
      {needsRegistration ? (
        <RegistrationRequired reason={t('voting.registrationReason')} />
      ) : (
        <VoteForm phase={phase} />
      )}
    </>
  );
}
