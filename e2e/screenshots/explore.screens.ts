import type { Page } from '@playwright/test';

import { captureScreen, LONG_NAME, LONG_TITLE } from './captureScreen';
import { runQuery } from '../../dev/scripts/lib/database';
import { TEST_LOGINS } from '../../dev/seed/testLogins';
import { getField, openEvent, pressButton, pressTab, setOffline, signInOnPhone } from '../support/appActions';
import { test as baseTest } from '../support/fixtures';

const test = baseTest.extend<{ openHome: () => Promise<Page> }>({
  openHome: ({ signInToApi, openPhone, mailbox }, provide) =>
    provide(async () => {
      const api = await signInToApi(TEST_LOGINS.attendee);
      await api.createRegistration('sydney');
      const phone = await openPhone();
      await signInOnPhone(phone, mailbox, TEST_LOGINS.attendee);
      await openEvent(phone);
      return phone;
    }),
});

async function scrollScreen(phone: Page, distance: number) {
  await phone.mouse.move(160, 400);
  await phone.mouse.wheel(0, distance);
}

test('exhibitors, speakers and sponsors', async ({ openHome }) => {
  const phone = await openHome();
  await captureScreen(phone, 'explore/01-home');
  await pressTab(phone, 'Exhibitors');
  await phone.getByRole('tab', { name: 'Preferred' }).click();
  await captureScreen(phone, 'explore/02-preferred-empty');
  await pressButton(phone, 'Browse exhibitors');
  await pressButton(phone, 'Mark preferred: Acacia Imaging');
  await captureScreen(phone, 'explore/03-exhibitors');
  await getField(phone, 'Search suppliers or products').fill('scanner');
  await captureScreen(phone, 'explore/04-exhibitors-search');
  await pressButton(phone, /^Acacia Imaging/);
  await captureScreen(phone, 'explore/05-exhibitor');
  await scrollScreen(phone, 2000);
  await captureScreen(phone, 'explore/06-exhibitor-similar');
  await phone.goto('/');
  await pressButton(phone, /^Sponsors/);
  await captureScreen(phone, 'explore/07-sponsors');
  await pressButton(phone, /^Acacia Imaging/);
  await captureScreen(phone, 'explore/08-sponsor');
  await phone.goto('/');
  await pressButton(phone, /^Speakers/);
  await captureScreen(phone, 'explore/09-speakers');
  await scrollScreen(phone, 500);
  await captureScreen(phone, 'explore/10-speakers-sticky-letter');
  await getField(phone, 'Search names or expertise').fill('amelia');
  await pressButton(phone, /^Dr Amelia Chen/);
  await captureScreen(phone, 'explore/11-speaker');
  await phone.goBack();
  await setOffline(phone, true);
  await getField(phone, 'Search names or expertise').fill('zzz');
  await captureScreen(phone, 'explore/12-speakers-offline-no-results');
});

test('voting', async ({ openHome, dataEnvironment }) => {
  const updateEvent = (assignments: string) =>
    runQuery(
      dataEnvironment.DATABASE_URL,
      `UPDATE events SET revision = revision + 1, ${assignments} WHERE slug = 'sydney'`,
    );
  await updateEvent("voting_opens_at = now() + interval '1 hour'");
  const phone = await openHome();
  await pressButton(phone, /^Booth Voting/);
  await captureScreen(phone, 'explore/13-voting-upcoming');
  await updateEvent("voting_opens_at = now() - interval '1 day'");
  await phone.reload();
  await phone.getByRole('radio').nth(1).click();
  await captureScreen(phone, 'explore/14-voting-selected');
  await pressButton(phone, 'Confirm vote');
  await captureScreen(phone, 'explore/15-voting-cast');
  await setOffline(phone, true);
  await phone.getByRole('radio').first().click();
  await pressButton(phone, 'Confirm vote');
  await captureScreen(phone, 'explore/16-voting-queued');
  await updateEvent("voting_closes_at = now() - interval '1 hour'");
  await setOffline(phone, false);
  await captureScreen(phone, 'explore/17-voting-closed-rejected');
  await pressButton(phone, 'Dismiss');
  await updateEvent(
    "winning_exhibitor_ids = ARRAY(SELECT id FROM exhibitors WHERE event_id = events.id AND booth_size = 'small' LIMIT 2)",
  );
  await phone.reload();
  await captureScreen(phone, 'explore/18-voting-winners');
  await phone.goto('/events');
  await openEvent(phone, 'Melbourne Dental Expo');
  await pressButton(phone, /^Booth Voting/);
  await captureScreen(phone, 'explore/19-voting-not-registered');
});

test('account deletion', async ({ openHome }) => {
  const phone = await openHome();
  await pressButton(phone, 'Settings');
  await pressButton(phone, 'Delete account');
  await captureScreen(phone, 'explore/20-delete-account');
  await setOffline(phone, true);
  await captureScreen(phone, 'explore/21-delete-account-offline');
  await setOffline(phone, false);
  await pressButton(phone, 'Yes, delete my account');
  await captureScreen(phone, 'explore/22-account-deleted');
});

test('long content with no images', async ({ openHome, dataEnvironment: { DATABASE_URL } }) => {
  for (const table of ['exhibitors', 'sponsors']) {
    await runQuery(
      DATABASE_URL,
      `UPDATE ${table} SET name = concat_ws(' ', left(name, 1), $1::text), logo_key = NULL
       WHERE name ~ '^(Acacia|Banksia|Coral)'`,
      [LONG_NAME],
    );
  }
  await runQuery(
    DATABASE_URL,
    "UPDATE speakers SET name = $1, title = $2, photo_key = NULL WHERE name = 'Dr Amelia Chen'",
    [LONG_NAME, LONG_TITLE],
  );
  const phone = await openHome();
  const longRow = phone.getByRole('button', { name: LONG_NAME }).first();
  for (const list of ['speakers', 'sponsors', 'exhibitors']) {
    await phone.goto(`/${list}`);
    await longRow.waitFor();
    await captureScreen(phone, `explore/23-long-${list}`);
    await longRow.click();
    await captureScreen(phone, `explore/24-long-${list}-detail`);
  }
  await pressButton(phone, 'Vote');
  await captureScreen(phone, 'explore/25-long-voting');
});
