import type { VotingPhase } from '@/helpers/voting/votingPhase';
import { useActiveRegistration } from '@/hooks/registration/useRegistrations';

/** After closing, a registration unlocks nothing, and anyone can see the winners. */
export function useNeedsRegistration(phase: VotingPhase): boolean {
  const { data: registration } = useActiveRegistration();
  return !registration && (phase === 'upcoming' || phase === 'open');
}
