import type { ReactNode } from 'react';

import { useNeedsRegistration } from '@/hooks/voting/useNeedsRegistration';
import { useVotingPhase } from '@/hooks/voting/useVotingPhase';
import { t } from '@/i18n';

import { VoteForm } from './VoteForm';
import { RegistrationRequired } from '../registration/RegistrationRequired';
import { ScreenHeader } from '../ui/ScreenHeader';

export function VotingScreen(): ReactNode {
  const phase = useVotingPhase();
  const needsRegistration = useNeedsRegistration(phase);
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
