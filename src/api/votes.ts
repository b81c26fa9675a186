import type { Schemas } from '@/types/api';

import type { ApiClient } from './client';

export type Vote = Schemas['Vote'];

export async function fetchVotes(api: ApiClient, eventId: string): Promise<Vote[]> {
  return (await api.get<Vote[]>('/votes', { params: { eventId } })).data;
}

export async function putVote(api: ApiClient, request: Schemas['VoteRequest']): Promise<Vote> {
  return (await api.put<Vote>('/votes', request)).data;
}
