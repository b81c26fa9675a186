import { randomUUID } from 'node:crypto';

import type { Event, Schemas } from '@/types/api';

import type { FakeData } from '../FakeData';
import { type FakeRouter, HttpError } from '../FakeRouter';

export function addVoteRoutes(router: FakeRouter, data: FakeData) {
  const votesByKey = new Map<string, Schemas['Vote']>();

  function listVotes(user = data.user) {
    return [...votesByKey.values()].filter(({ userId }) => userId === user.id);
  }

  /** Stores a vote without checking the voting window or the registration. */
  function addVote(exhibitorId: string, user = data.user) {
    const { eventId, boothSize } = data.requireExhibitor(exhibitorId);
    const castAt = new Date().toISOString();
    const vote = { id: randomUUID(), userId: user.id, eventId, boothSize, exhibitorId, castAt };
    votesByKey.set(`${user.id}/${eventId}/${boothSize}`, vote);
    return vote;
  }

  router.addRoute('get', '/votes', ({ user, query }) =>
    listVotes(user).filter(({ eventId }) => eventId === query.eventId),
  );

  router.addRoute('put', '/votes', ({ user, body: { exhibitorId } }) => {
    const { eventId } = data.requireExhibitor(exhibitorId);
    data.requireRegistration(user, eventId);
    const storedVote = listVotes(user).find((vote) => vote.exhibitorId === exhibitorId);
    if (storedVote) return storedVote;
    requireOpenVoting(data.events.find(({ id }) => id === eventId)!);
    return addVote(exhibitorId, user);
  });

  return { listVotes, addVote };
}

function requireOpenVoting({ votingOpensAt, votingClosesAt }: Event) {
  if (Date.now() < Date.parse(votingOpensAt))
    throw new HttpError(422, { code: 'voting_not_open', message: 'Voting has not opened yet' });
  if (Date.now() >= Date.parse(votingClosesAt))
    throw new HttpError(422, { code: 'voting_closed', message: 'Voting closed' });
}
