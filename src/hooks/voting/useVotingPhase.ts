import { useStore } from 'zustand';

import { getVotingPhase, type VotingPhase } from '@/helpers/voting/votingPhase';
import { useAppScope, useEvent, useUserScope } from '@/providers/contexts';

/** Uses the server's clock, which judges the votes. `deviceStore` re-evaluates the phase each minute. */
export function useVotingPhase(): VotingPhase {
  const event = useEvent();
  const { getServerTime } = useUserScope();
  return useStore(useAppScope().deviceStore, () => getVotingPhase(event, getServerTime()));
}
