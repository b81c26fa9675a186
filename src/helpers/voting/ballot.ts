import type { BoothSize, Exhibitor, Schemas } from '@/types/api';

export const BOOTH_SIZES: BoothSize[] = ['small', 'medium', 'large'];

export interface BallotEntry {
  /** The exhibitor of the vote that the server counts. */
  cast?: Exhibitor;
  /** The exhibitor of the latest unsent vote, which replaces `cast` if the server accepts it. */
  queued?: Exhibitor;
}

export type Ballot = Record<BoothSize, BallotEntry>;

/**
 * A vote is cast only while its exhibitor is in `exhibitors` and has the vote's booth size.
 * `queuedExhibitorIds` is in queue order.
 */
export function createBallot(
  exhibitors: Exhibitor[],
  votes: Pick<Schemas['Vote'], 'exhibitorId' | 'boothSize'>[],
  queuedExhibitorIds: string[],
): Ballot {
  const ballot: Ballot = { small: {}, medium: {}, large: {} };
  for (const { exhibitorId, boothSize } of votes) {
    const exhibitor = exhibitors.find(({ id }) => id === exhibitorId);
    if (exhibitor?.boothSize === boothSize) ballot[boothSize].cast = exhibitor;
  }
  for (const exhibitorId of queuedExhibitorIds) {
    const exhibitor = exhibitors.find(({ id }) => id === exhibitorId);
    if (exhibitor) ballot[exhibitor.boothSize].queued = exhibitor;
  }
  return ballot;
}

export function countVotes(ballot: Ballot, status: keyof BallotEntry): number {
  return BOOTH_SIZES.filter((size) => ballot[size][status]).length;
}
