import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { captureScreen, LONG_NAME, LONG_TITLE } from './captureScreen';
import { runQuery } from '../../dev/scripts/lib/database';
import { TEST_LOGINS } from '../../dev/seed/testLogins';
import type { Schemas } from '../support/ApiClient';
import {
  getVisibleText,
  openEvent,
  pressButton,
  pressTab,
  setOffline,
  signInOnPhone,
} from '../support/appActions';
import { test as baseTest } from '../support/fixtures';

const test = baseTest.extend<{ openHome: (email: string) => Promise<Page> }>({
  openHome: ({ openPhone, mailbox }, provide) =>
    provide(async (email) => {
      const phone = await openPhone({ timezoneId: 'Australia/Sydney' });
      await signInOnPhone(phone, mailbox, email);
      await openEvent(phone);
      return phone;
    }),
});

/** Prints the certificate with Chromium, as Android's WebView does. */
async function captureCertificate(phone: Page, name: string): Promise<void> {
  const [download] = await Promise.all([phone.waitForEvent('download'), pressButton(phone, 'Certificate')]);
  const page = await phone.context().newPage();
  await page.setContent(await readFile(await download.path(), 'utf8'));
  await page.pdf({ path: `screenshots/${name}.pdf`, preferCSSPageSize: true });
  await page.close();
}

function insertAttendance(databaseUrl: string, registration: Schemas['Registration'], sessionCount: number) {
  return runQuery(
    databaseUrl,
    `INSERT INTO attendances (registration_id, session_id, recorded_at)
     SELECT $1, id, starts_at FROM sessions WHERE event_id = $2 AND cpd_hours > 0 ORDER BY starts_at LIMIT $3`,
    [registration.id, registration.eventId, sessionCount],
  );
}

test('meetings', async ({ openHome, signInToApi }) => {
  const api = await signInToApi(TEST_LOGINS.attendee);
  const otherApi = await signInToApi('other@example.com');
  await api.createRegistration('sydney');
  await otherApi.createRegistration('sydney', { firstName: LONG_NAME, company: LONG_NAME });
  const exhibitors = await api.listContent('sydney', 'exhibitors');
  const exhibitorId = exhibitors.find(({ name }) => name === 'Acacia Imaging')!.id;
  for (const { id } of (await api.listContent('sydney', 'sessions')).slice(-5, -1))
    await api.sendRequest('PUT', `/schedule/${id}`);

  const phone = await openHome(TEST_LOGINS.attendee);
  await phone.goto(`/exhibitors/${exhibitorId}`);
  await pressButton(phone, 'Book meeting');
  await captureScreen(phone, 'planning/01-book-empty');

  const staffPhone = await openHome(TEST_LOGINS.exhibitor);
  await pressButton(staffPhone, /^Meetings/);
  await captureScreen(staffPhone, 'planning/02-staff-empty');
  await pressButton(staffPhone, 'Publish times');
  await staffPhone.getByRole('tab').last().click();
  await captureScreen(staffPhone, 'planning/03-publish');
  await pressButton(staffPhone, 'Publish');
  await getVisibleText(staffPhone, '12 times published').waitFor();

  await phone.reload();
  await captureScreen(phone, 'planning/04-book');
  await pressButton(phone, /^10:00 am/);
  const [slot] = await otherApi.sendRequest<Schemas['MeetingSlot'][]>(
    'GET',
    `/exhibitors/${exhibitorId}/meeting-slots`,
  );
  await otherApi.sendRequest('PUT', `/meeting-slots/${slot!.id}/booking`);
  await pressButton(phone, 'Confirm booking');
  await getVisibleText(phone, 'Choose another time').waitFor();
  await captureScreen(phone, 'planning/05-book-taken');
  await pressButton(phone, 'Choose another time');
  await phone.getByRole('button', { name: 'Clash' }).first().click();
  await captureScreen(phone, 'planning/06-book-clash');
  await pressButton(phone, 'Cancel');
  await pressButton(phone, /^10:30 am/);
  await pressButton(phone, 'Confirm booking');
  await captureScreen(phone, 'planning/07-booked');

  await pressButton(staffPhone, 'Dismiss all');
  await captureScreen(staffPhone, 'planning/08-staff');
  await pressButton(staffPhone, /^Cancel meeting with Wilhelmina/);
  await captureScreen(staffPhone, 'planning/09-staff-cancel');
  await pressButton(staffPhone, 'Yes, cancel meeting');
  await pressButton(staffPhone, 'Publish times');
  await pressButton(staffPhone, 'To');
  await staffPhone.getByRole('radio', { name: '9:00 am' }).click();
  await setOffline(staffPhone, true);
  await captureScreen(staffPhone, 'planning/10-publish-invalid-offline');

  await phone.goto('/schedule');
  await getVisibleText(phone, /^Last updated/).waitFor();
  await captureScreen(phone, 'planning/11-schedule');
  await pressButton(phone, /Acacia Imaging/);
  await captureScreen(phone, 'planning/12-meeting');
  await pressButton(phone, 'Cancel meeting');
  await captureScreen(phone, 'planning/13-meeting-cancel');
  await pressButton(phone, 'Yes, cancel meeting');
  await pressTab(phone, 'Home');
});

test('CPD', async ({ openHome, signInToApi, dataEnvironment: { DATABASE_URL } }) => {
  const api = await signInToApi(TEST_LOGINS.attendee);
  const registration = await api.createRegistration('sydney', { cpdNumber: 'DEN0001234567' });
  const longRegistration = await api.createRegistration('melbourne', { firstName: LONG_NAME });
  const phone = await openHome(TEST_LOGINS.attendee);
  await pressButton(phone, /^My CPD/);
  await captureScreen(phone, 'planning/20-cpd-empty');

  await insertAttendance(DATABASE_URL, registration, 5);
  await insertAttendance(DATABASE_URL, longRegistration, 100);
  await runQuery(
    DATABASE_URL,
    `UPDATE sessions SET title = $1, cpd_category = NULL
     WHERE id = (SELECT id FROM sessions WHERE event_id = $2 AND cpd_hours > 0 ORDER BY starts_at LIMIT 1)`,
    [LONG_TITLE, longRegistration.eventId],
  );
  await phone.reload();
  await captureScreen(phone, 'planning/21-cpd-event');
  await captureCertificate(phone, 'planning/22-certificate');
  await phone.getByRole('tab', { name: 'All events' }).click();
  await captureScreen(phone, 'planning/23-cpd-all-events');
  await captureCertificate(phone, 'planning/24-certificates-all-events');

  const [attendance] = await api.sendRequest<Schemas['Attendance'][]>('GET', '/attendance');
  await phone.goto(`/sessions/${attendance!.sessionId}`);
  await captureScreen(phone, 'planning/25-session-attended');
  await phone.goto('/settings');
  await pressButton(phone, 'Delete account');
  await captureScreen(phone, 'planning/26-deletion-offer');
});
