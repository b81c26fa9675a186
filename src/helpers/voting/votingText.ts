import { t } from '@/i18n';
import type { Event, Exhibitor } from '@/types/api';

import { type Ballot, type BallotEntry, BOOTH_SIZES, countVotes } from './ballot';
import type { VotingPhase } from './votingPhase';
import { joinDetails } from '../text/joinDetails';
import { formatDay, formatRelativeToDay, formatTime, formatZoneLabel } from '../time/formatTime';

export function formatVotingSummary(
  event: Event,
  phase: VotingPhase,
  ballot: Ballot,
  now: Date,
): { title: string; lines: string[] } {
  const { votingOpensAt, votingClosesAt } = event;
  const count = countVotes(ballot, 'cast');
  const total = BOOTH_SIZES.length;
  switch (phase) {
    case 'upcoming':
      return {
        title: t('voting.opensAt', { time: formatTime(event, votingOpensAt) }),
        lines: [joinDetails(formatDay(event, votingOpensAt), formatZoneLabel(event, votingOpensAt))],
      };
    case 'open':
      return {
        title: t(count === total ? 'voting.completeTitle' : 'voting.openTitle'),
        lines: [
          t('voting.castCount', { count, total }),
          joinDetails(
            t('voting.closesAt', { time: formatRelativeToDay(event, votingClosesAt, now) }),
            formatZoneLabel(event, votingClosesAt),
          ),
        ],
      };
    case 'closed':
      return { title: t('voting.closed'), lines: [t('voting.awaitingWinners')] };
    case 'decided':
      return { title: t('voting.closed'), lines: [t('voting.winnersPublished')] };
  }
}

export function formatVotingTileSubtitle(phase: VotingPhase, ballot: Ballot): string {
  if (phase === 'upcoming') return t('voting.tileUpcoming');
  if (phase === 'closed') return t('voting.tileClosed');
  if (phase === 'decided') return t('voting.tileWinners');
  const queuedCount = countVotes(ballot, 'queued');
  if (queuedCount > 0) return t('voting.tileUnsentCount', { count: queuedCount });
  return t('voting.tileCastCount', { count: countVotes(ballot, 'cast'), total: BOOTH_SIZES.length });
}

/** Names the selected exhibitor, whose row may be off screen. Returns undefined when none is selected. */
export function formatSelection(
  { cast, queued }: BallotEntry,
  draft: Exhibitor | undefined,
): string | undefined {
  if (draft) return t(cast || queued ? 'voting.hint.change' : 'voting.hint.first', { name: draft.name });
  if (queued) return t('voting.hint.queued', { name: queued.name });
  return cast && t('voting.hint.cast', { name: cast.name });
}
