import { countVotes, createBallot } from './ballot';
import { createExhibitor } from '../../../test/factories';

const first = createExhibitor({ boothSize: 'small' });
const second = createExhibitor({ boothSize: 'small' });
const votes = [{ exhibitorId: first.id, boothSize: first.boothSize }];

test('the cast vote stays while the latest queued vote of its size is unsent', () => {
  const ballot = createBallot([first, second], votes, [first.id, second.id]);

  expect(ballot.small).toEqual({ cast: first, queued: second });
});

test('a vote is not cast once its exhibitor has another booth size', () => {
  const ballot = createBallot([{ ...first, boothSize: 'large' }], votes, []);

  expect(countVotes(ballot, 'cast')).toBe(0);
});

test('votes for an exhibitor that is not listed are ignored', () => {
  expect(createBallot([second], votes, [first.id]).small).toEqual({});
});
