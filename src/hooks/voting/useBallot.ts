import { combineLoadStates } from '@/helpers/async/combineLoadStates';
import { type Ballot, createBallot } from '@/helpers/voting/ballot';
import { useEvent, useUserScope } from '@/providers/contexts';
import { voteMutation } from '@/queries/voting/voteMutation';
import { createVotesQuery } from '@/queries/voting/votesQuery';

import { useContent } from '../content/useContent';
import { type QueryResult, useCachedList } from '../sync/useCachedQuery';
import { usePendingMutations } from '../sync/useQueue';

/** Returns the user's cast and queued votes at the selected event. */
export function useBallot(): QueryResult<Ballot> {
  const exhibitors = useContent('exhibitors');
  const votes = useCachedList(createVotesQuery(useUserScope().api, useEvent().id));
  const queuedExhibitorIds = usePendingMutations(voteMutation).map(({ payload }) => payload.exhibitorId);
  return {
    data: createBallot(exhibitors.data, votes.data, queuedExhibitorIds),
    loadState: combineLoadStates(exhibitors.loadState, votes.loadState),
  };
}
