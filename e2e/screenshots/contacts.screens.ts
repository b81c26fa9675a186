import type { Page } from '@playwright/test';

import { captureScreen, LONG_NAME, LONG_TITLE } from './captureScreen';
import { TEST_LOGINS } from '../../dev/seed/testLogins';
import type { ApiClient, Schemas } from '../support/ApiClient';
import {
  getField,
  getVisibleText,
  openEvent,
  pressButton,
  pressTab,
  setOffline,
  signInOnPhone,
} from '../support/appActions';
import { test as baseTest } from '../support/fixtures';

const PEOPLE = {
  liam: { firstName: 'Liam', lastName: 'Walsh', jobRole: 'hygienist', company: 'Bayside Smiles' },
  hanh: { firstName: 'Hanh', lastName: 'Nguyen', jobRole: 'technician', company: 'Coral Ortho Lab' },
  siobhan: { firstName: 'Siobhan', lastName: 'O’Neill', jobRole: 'dentist', company: 'Hunter Dental' },
  long: { firstName: LONG_NAME, lastName: 'Smith', jobRole: 'practiceManager', company: LONG_NAME },
} as const;

type Badges = Record<keyof typeof PEOPLE, Schemas['Registration']>;

const test = baseTest.extend<{ badges: Badges; openHome: (email: string) => Promise<Page> }>({
  badges: async ({ signInToApi }, provide) => {
    const entries = Object.entries(PEOPLE).map(async ([key, details]) => {
      const api = await signInToApi(`${key}@example.com`);
      return [key, await api.createRegistration('sydney', details)];
    });
    await provide(Object.fromEntries(await Promise.all(entries)));
  },
  openHome: ({ openPhone, mailbox }, provide) =>
    provide(async (email) => {
      const phone = await openPhone();
      await signInOnPhone(phone, mailbox, email);
      await openEvent(phone);
      return phone;
    }),
});

function postScan(api: ApiClient, { eventId, badgeToken }: Schemas['Registration'], details = {}) {
  return api.sendRequest('POST', '/connections', { eventId, badgeIdentifier: badgeToken, ...details });
}

async function postSampleScans(api: ApiClient, badges: Badges) {
  const yesterday = new Date(Date.now() - 24 * 60 * 60_000);
  await postScan(api, badges.long, { note: LONG_TITLE, leadRating: 'cold', occurredAt: yesterday });
  await postScan(api, badges.siobhan);
  await postScan(api, badges.hanh, { note: 'Comparing intraoral scanners for two labs', leadRating: 'hot' });
}

async function enterCode(phone: Page, code: string) {
  await pressButton(phone, 'Enter code instead');
  await getField(phone, '8-character code').fill(code);
  await pressButton(phone, 'Use this code');
}

async function disconnectPhone(phone: Page) {
  await setOffline(phone, true);
  const toast = getVisibleText(phone, 'You’re offline. Cuspid keeps working.');
  await toast.waitFor();
  await toast.waitFor({ state: 'hidden' });
}

test('connections', async ({ badges, openHome, signInToApi }) => {
  const api = await signInToApi(TEST_LOGINS.attendee);
  const phone = await openHome(TEST_LOGINS.attendee);
  await pressButton(phone, /^Connections/);
  await captureScreen(phone, 'connections/01-empty');
  await pressButton(phone, 'Scan a badge');
  await captureScreen(phone, 'connections/02-scan-not-registered');
  await api.createRegistration('sydney');
  await postSampleScans(api, badges);
  await phone.goto('/');
  await pressButton(phone, /^Connections/);
  await pressButton(phone, 'Scan a badge');
  await enterCode(phone, badges.siobhan.badgeCode);
  await captureScreen(phone, 'connections/03-scan-saved');
  await pressButton(phone, 'Scan next');
  await enterCode(phone, badges.long.badgeCode);
  await captureScreen(phone, 'connections/04-scan-long');
  await pressButton(phone, 'Scan next');
  await enterCode(phone, 'ZZZZ9999');
  await captureScreen(phone, 'connections/05-scan-unknown');
  await pressButton(phone, 'Scan next');
  await disconnectPhone(phone);
  await enterCode(phone, 'ZZZZ9999');
  await getField(phone, 'Note').fill('Runs a study club in Perth');
  await captureScreen(phone, 'connections/06-scan-pending');
  await pressButton(phone, 'Done');
  await captureScreen(phone, 'connections/07-list-offline');
  await pressButton(phone, /^Code ZZZZ9999/);
  await captureScreen(phone, 'connections/08-pending');
  await setOffline(phone, false);
  await getVisibleText(phone, 'Not saved').waitFor();
  await captureScreen(phone, 'connections/09-rejected');
  await phone.goBack();
  await captureScreen(phone, 'connections/10-list-rejected');
  await pressButton(phone, /^Wilhelmina/);
  await captureScreen(phone, 'connections/11-detail-long');
  await phone.goBack();
  await getField(phone, 'Search people or notes').fill('xyz');
  await captureScreen(phone, 'connections/12-no-results');
  await pressButton(phone, 'Show everyone');
  await pressButton(phone, /^Hanh/);
  await captureScreen(phone, 'connections/13-detail');
  await pressButton(phone, 'Edit note');
  await captureScreen(phone, 'connections/14-edit-note');
  await pressButton(phone, 'Save note');
  await pressButton(phone, 'Delete');
  await captureScreen(phone, 'connections/15-delete');
});

test('contact requests and leads', async ({ badges, openHome, signInToApi }) => {
  const attendeeApi = await signInToApi(TEST_LOGINS.attendee);
  const staffApi = await signInToApi(TEST_LOGINS.exhibitor);
  const phone = await openHome(TEST_LOGINS.exhibitor);
  await pressButton(phone, /^Leads/);
  await captureScreen(phone, 'leads/01-empty');

  const attendee = await openHome(TEST_LOGINS.attendee);
  await pressTab(attendee, 'Exhibitors');
  await pressButton(attendee, /^Acacia Imaging/);
  await pressButton(attendee, 'Request contact');
  await captureScreen(attendee, 'leads/02-request-not-registered');
  await attendeeApi.createRegistration('sydney');
  await attendee.reload();
  await pressButton(attendee, 'Request contact');
  await captureScreen(attendee, 'leads/03-request');
  await disconnectPhone(attendee);
  await pressButton(attendee, 'Share my details');
  await captureScreen(attendee, 'leads/04-request-pending');
  await setOffline(attendee, false);
  await captureScreen(attendee, 'leads/05-requested');
  await attendee.goto('/leads');
  await captureScreen(attendee, 'leads/06-staff-only');

  await postSampleScans(staffApi, badges);
  await postScan(await signInToApi(TEST_LOGINS.secondExhibitor), badges.hanh, {
    note: 'Send a quote by Friday',
  });
  await phone.goto('/');
  await phone.getByRole('button', { name: /^Leads/ }).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'leads/07-home');
  await pressButton(phone, /^Leads/);
  await captureScreen(phone, 'leads/08-list');
  await pressButton(phone, /^Hanh/);
  await captureScreen(phone, 'leads/09-detail');
  await phone.goBack();
  await disconnectPhone(phone);
  await pressButton(phone, 'Scan a badge');
  await enterCode(phone, badges.liam.badgeCode);
  await phone.getByRole('radio', { name: 'Warm' }).click();
  await captureScreen(phone, 'leads/10-scan');
  await pressButton(phone, 'Done');
  await captureScreen(phone, 'leads/11-list-offline');
});
