import type { Page } from '@playwright/test';

import type { Schemas } from './support/ApiClient';
import { getVisibleText, openEvent, pressButton, setOffline, signInOnPhone } from './support/appActions';
import { expect, test as baseTest } from './support/fixtures';
import { runQuery } from '../dev/scripts/lib/database';
import { TEST_LOGINS } from '../dev/seed/testLogins';

interface Voter {
  phone: Page;
  /** The first two small booths. */
  booths: [Schemas['Exhibitor'], Schemas['Exhibitor']];
  fetchVotes: () => Promise<Schemas['Vote'][]>;
}

const test = baseTest.extend<{ voter: Voter }>({
  voter: async ({ signInToApi, openPhone, mailbox }, provide) => {
    const api = await signInToApi(TEST_LOGINS.attendee);
    const { eventId } = await api.createRegistration('sydney');
    const exhibitors = await api.listContent('sydney', 'exhibitors');
    const [first, second] = exhibitors.filter(({ boothSize }) => boothSize === 'small');
    const phone = await openPhone();
    await signInOnPhone(phone, mailbox, TEST_LOGINS.attendee);
    await openEvent(phone);
    await pressButton(phone, /^Booth Voting/);
    await provide({
      phone,
      booths: [first!, second!],
      fetchVotes: () => api.sendRequest('GET', `/votes?eventId=${eventId}`),
    });
  },
});

async function castVote(phone: Page, name: string) {
  await phone.getByRole('radio', { name }).click();
  await pressButton(phone, 'Confirm vote');
}

test('changing a vote leaves one Small vote on the server', async ({ voter }) => {
  const [first, second] = voter.booths;
  await castVote(voter.phone, first.name);

  await castVote(voter.phone, second.name);

  await expect(getVisibleText(voter.phone, `You voted for ${second.name}`)).toBeVisible();
  expect(await voter.fetchVotes()).toMatchObject([{ boothSize: 'small', exhibitorId: second.id }]);
});

test('a vote made offline is counted after reconnecting', async ({ voter }) => {
  const [booth] = voter.booths;
  await getVisibleText(voter.phone, booth.name).waitFor();
  await setOffline(voter.phone, true);
  await castVote(voter.phone, booth.name);
  await getVisibleText(voter.phone, 'Not counted until sent').waitFor();

  await setOffline(voter.phone, false);

  await expect.poll(voter.fetchVotes).toMatchObject([{ exhibitorId: booth.id }]);
});

test('a queued vote that arrives after closing is rejected', async ({ voter, dataEnvironment }) => {
  const [booth] = voter.booths;
  await getVisibleText(voter.phone, booth.name).waitFor();
  await setOffline(voter.phone, true);
  await castVote(voter.phone, booth.name);
  await runQuery(
    dataEnvironment.DATABASE_URL,
    "UPDATE events SET voting_closes_at = now() WHERE slug = 'sydney'",
  );

  await setOffline(voter.phone, false);

  await expect(getVisibleText(voter.phone, 'Not saved: Voting closed')).toBeVisible();
  expect(await voter.fetchVotes()).toEqual([]);
});
