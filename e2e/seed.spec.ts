import { expect, test } from './support/fixtures';
import { TEST_LOGINS } from '../dev/seed/testLogins';

test('a sign-in code arrives over SMTP and signs the user in', async ({ request, mailbox }) => {
  const email = TEST_LOGINS.attendee;
  await request.post('/auth/code', { data: { email } });
  const code = await mailbox.waitForCode(email);

  const response = await request.post('/auth/verify', { data: { email, code } });

  expect(await response.json()).toMatchObject({ user: { email } });
});

test('the seed imports every content list of the Sydney event', async ({ signInToApi }) => {
  const attendee = await signInToApi(TEST_LOGINS.attendee);

  expect(await attendee.listContent('sydney', 'sessions')).toHaveLength(60);
  expect(await attendee.listContent('sydney', 'speakers')).toHaveLength(30);
  expect(await attendee.listContent('sydney', 'exhibitors')).toHaveLength(60);
  expect(await attendee.listContent('sydney', 'sponsors')).toHaveLength(9);
});

test('voting at the seeded Sydney event is open now', async ({ signInToApi }) => {
  const attendee = await signInToApi(TEST_LOGINS.attendee);

  const event = await attendee.getEvent('sydney');

  expect(Date.parse(event.votingOpensAt)).toBeLessThan(Date.now());
  expect(Date.parse(event.votingClosesAt)).toBeGreaterThan(Date.now());
});
