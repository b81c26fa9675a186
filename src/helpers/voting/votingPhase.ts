import type { Event } from '@/types/api';

/** `decided` is `closed` with published winners. */
export type VotingPhase = 'upcoming' | 'open' | 'closed' | 'decided';

/** As on the server, `votingOpensAt` is inclusive and `votingClosesAt` is exclusive. */
export function getVotingPhase(event: Event, now: Date): VotingPhase {
  if (now.getTime() < Date.parse(event.votingOpensAt)) return 'upcoming';
  if (now.getTime() < Date.parse(event.votingClosesAt)) return 'open';
  return event.winningExhibitorIds ? 'decided' : 'closed';
}
