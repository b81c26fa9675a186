import type { VotingPhase } from '@/helpers/voting/votingPhase';

import { useActiveRegistration } from '../registration/useRegistrations';

/** Returns false after closing, when the screen is read-only. */
export function useNeedsRegistration(phase: VotingPhase): boolean {
  const { data: registration } = useActiveRegistration();
  return !registration && (phase === 'upcoming' || phase === 'open');
}
