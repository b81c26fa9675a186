import { putVote } from '@/api/votes';
import type { Schemas } from '@/types/api';

import { createVotesQuery } from './votesQuery';
import type { MutationDefinition } from '../mutationDefinition';

export const voteMutation: MutationDefinition<Schemas['VoteRequest']> = {
  type: 'castVote',
  resource: 'votes',
  async sendMutation({ api, updateQuery }, request) {
    const vote = await putVote(api, request);
    await updateQuery(createVotesQuery(api, vote.eventId), (votes = []) => [
      ...votes.filter(({ boothSize }) => boothSize !== vote.boothSize),
      vote,
    ]);
  },
};
