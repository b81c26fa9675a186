import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import {
  getField,
  getVisibleText,
  openEvent,
  pressButton,
  pressTab,
  setOffline,
  signInOnPhone,
} from './support/appActions';
import { expect, test } from './support/fixtures';
import { TEST_LOGINS } from '../dev/seed/testLogins';
import { parseCsv } from '../test/parseCsv';

const CSV_TIME = expect.stringMatching(/^\d{4}-\d\d-\d\d \d\d:\d\d$/);

async function enterBadgeCode(phone: Page, badgeCode: string) {
  await pressButton(phone, 'Scan a badge');
  await pressButton(phone, 'Enter code instead');
  await getField(phone, '8-character code').fill(badgeCode);
  await pressButton(phone, 'Use this code');
}

/** The seeded event ends tomorrow, so no time on its last day has passed. */
function selectLastDay(phone: Page) {
  return phone
    .getByRole('tab', { name: /^\w{3} \d+$/ })
    .last()
    .click();
}

async function exportCsv(phone: Page) {
  const [download] = await Promise.all([
    phone.waitForEvent('download'),
    pressButton(phone, 'Export all as CSV'),
  ]);
  return parseCsv(await readFile(await download.path(), 'utf8'));
}

test('a request, a scan and a booking give two representatives one lead to export', async ({
  openPhone,
  mailbox,
  signInToApi,
}) => {
  test.slow();
  async function openHome(email: string) {
    const phone = await openPhone();
    await signInOnPhone(phone, mailbox, email);
    await openEvent(phone);
    return phone;
  }
  const { badgeCode } = await (await signInToApi(TEST_LOGINS.attendee)).createRegistration('sydney');
  const attendee = await openHome(TEST_LOGINS.attendee);
  const representative = await openHome(TEST_LOGINS.exhibitor);
  const teammate = await openHome(TEST_LOGINS.secondExhibitor);

  await test.step('the attendee requests contact', async () => {
    await pressTab(attendee, 'Exhibitors');
    await pressButton(attendee, /^Acacia Imaging/);
    await pressButton(attendee, 'Request contact');
    await pressButton(attendee, 'Share my details');
    await expect(getVisibleText(attendee, 'They have your details.')).toBeVisible();
  });

  await test.step('a representative scans the badge offline, then reconnects', async () => {
    await pressButton(representative, /^Leads/);
    await expect(getVisibleText(representative, 'Priya Raman')).toBeVisible();
    await setOffline(representative, true);
    await enterBadgeCode(representative, badgeCode);
    await representative.getByRole('radio', { name: 'Hot' }).click();
    await getField(representative, 'Note').fill('Needs two sensors');
    await pressButton(representative, 'Done');
    await expect(getVisibleText(representative, 'Pending')).toBeVisible();
    await setOffline(representative, false);
    await expect(getVisibleText(representative, 'Pending')).toBeHidden();
  });

  await test.step('the teammate publishes meeting times, and the attendee books one', async () => {
    await pressButton(teammate, /^Meetings/);
    await pressButton(teammate, 'Publish times');
    await selectLastDay(teammate);
    await pressButton(teammate, 'Publish');
    await expect(getVisibleText(teammate, /^Your free times/)).toBeVisible();
    await pressButton(attendee, 'Book meeting');
    await pressButton(attendee, /^10:00 am/);
    await pressButton(attendee, 'Confirm booking');
    await expect(getVisibleText(attendee, 'Booked and added to My Schedule')).toBeVisible();
  });

  await test.step('the teammate reads the first note and adds a second', async () => {
    await teammate.goto('/leads');
    await pressButton(teammate, /^Priya Raman/);
    await expect(getVisibleText(teammate, 'Needs two sensors')).toBeVisible();
    await pressButton(teammate, 'Add a note');
    await getField(teammate, 'Note').fill('Bring the quote');
    await pressButton(teammate, 'Save note');
    await expect(getField(teammate, 'Note')).toBeHidden();
    await teammate.goBack();
  });

  expect(await exportCsv(teammate)).toEqual([
    {
      Name: 'Priya Raman',
      Company: 'Swan River Dental',
      'Job role': 'Dentist',
      Email: TEST_LOGINS.attendee,
      Rating: 'Hot',
      Source: 'Requested contact; Scanned; Booked a meeting',
      'Scanned (Sydney time)': CSV_TIME,
      'Requested contact (Sydney time)': CSV_TIME,
      'Booked a meeting (Sydney time)': CSV_TIME,
      Notes: `${TEST_LOGINS.secondExhibitor}: Bring the quote\n${TEST_LOGINS.exhibitor}: Needs two sensors`,
      Status: '',
    },
  ]);
});
