import { createProgramIndex, filterProgram } from './programIndex';
import { createEvent, createSession, toSydneyInstant } from '../../../test/factories';

test.each([
  ['2027-03-19', 1],
  ['2027-03-20', 0],
])('a session from Friday 22:00 to Saturday 01:00 is listed under %s %d times', (date, expectedCount) => {
  const session = createSession({
    startsAt: toSydneyInstant('22:00', '2027-03-19'),
    endsAt: toSydneyInstant('01:00', '2027-03-20'),
  });
  const index = createProgramIndex(createEvent(), [session], []);

  expect(filterProgram(index, { date, stream: null, query: '' })).toHaveLength(expectedCount);
});
