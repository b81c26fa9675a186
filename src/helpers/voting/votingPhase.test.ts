import { getVotingPhase } from './votingPhase';
import { createEvent } from '../../../test/factories';

const WINDOW = { votingOpensAt: '2027-03-18T01:00:00Z', votingClosesAt: '2027-03-18T03:00:00Z' };

test.each([
  ['00:59:59', null, 'upcoming'],
  ['01:00:00', null, 'open'],
  ['02:59:59', null, 'open'],
  ['02:59:59', ['acacia'], 'open'],
  ['03:00:00', null, 'closed'],
  ['03:00:00', [], 'decided'],
])('at %s with winningExhibitorIds %j, the phase is %s', (time, winningExhibitorIds, expectedPhase) => {
  const event = createEvent({ ...WINDOW, winningExhibitorIds });

  expect(getVotingPhase(event, new Date(`2027-03-18T${time}Z`))).toBe(expectedPhase);
});
