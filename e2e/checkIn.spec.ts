import type { Page } from '@playwright/test';

import type { ApiClient, Schemas } from './support/ApiClient';
import { getVisibleText, openEvent, pressButton, setOffline, signInOnPhone } from './support/appActions';
import {
  captureBadgeQrCode,
  enterShortCode,
  SYDNEY_VENUE_CODE,
  SYDNEY_VENUE_POSITION,
} from './support/doorActions';
import { decodeQrCode, FAKE_CAMERA_LAUNCH_OPTIONS, setCameraImage } from './support/fakeCamera';
import { test as baseTest, expect } from './support/fixtures';
import { TEST_LOGINS } from '../dev/seed/testLogins';

interface Attendee {
  api: ApiClient;
  registration: Schemas['Registration'];
  phone: Page;
}

/** Both phones start on Home. */
const test = baseTest.extend<{ attendee: Attendee; staffPhone: Page }>({
  attendee: async ({ signInToApi, openPhone, mailbox }, provide) => {
    const api = await signInToApi('priya@example.com');
    const registration = await api.createRegistration('sydney');
    const phone = await openPhone({
      colorScheme: 'dark',
      permissions: ['geolocation'],
      geolocation: SYDNEY_VENUE_POSITION,
    });
    await signInOnPhone(phone, mailbox, 'priya@example.com');
    await openEvent(phone);
    await provide({ api, registration, phone });
  },
  staffPhone: async ({ openPhone, mailbox }, provide) => {
    const phone = await openPhone({ permissions: ['camera'] });
    await signInOnPhone(phone, mailbox, TEST_LOGINS.kiosk);
    await openEvent(phone);
    await provide(phone);
  },
});

test.use({ launchOptions: FAKE_CAMERA_LAUNCH_OPTIONS });

test('a screenshot of the badge in dark mode decodes to badgeToken', async ({ attendee }) => {
  const screenshot = await captureBadgeQrCode(attendee.phone);

  expect(await decodeQrCode(screenshot)).toBe(attendee.registration.badgeToken);
});

test('an offline kiosk reads a badge through the camera, and uploads the check-in later', async ({
  attendee,
  staffPhone,
}) => {
  await setCameraImage(await captureBadgeQrCode(attendee.phone));
  // The roster is downloaded in the background.
  await staffPhone.waitForFunction(() => JSON.stringify(localStorage).includes('Priya Raman'));
  await setOffline(staffPhone, true);

  await pressButton(staffPhone, /^Kiosk check-in/);
  await expect(staffPhone.getByRole('button', { name: /^Checked in Priya Raman/ })).toBeVisible();
  await setOffline(staffPhone, false);

  await expect
    .poll(() => attendee.api.sendRequest('GET', '/registrations'))
    .toMatchObject([{ status: 'checkedIn' }]);
});

test('a code typed at a room door records attendance', async ({ attendee, staffPhone }) => {
  const sessions = await attendee.api.listContent('sydney', 'sessions');
  const session = sessions.findLast(({ status }) => status === 'scheduled')!;
  await staffPhone.context().clearPermissions();
  await pressButton(staffPhone, /^Kiosk check-in/);
  await pressButton(staffPhone, 'Main entrance. Change door');
  await staffPhone.getByPlaceholder('Search sessions or rooms').fill(session.title);
  await getVisibleText(staffPhone, session.title).click();

  await enterShortCode(staffPhone, attendee.registration.badgeCode);

  await expect(getVisibleText(staffPhone, '1 scanned here')).toBeVisible();
  expect(await attendee.api.sendRequest('GET', '/attendance')).toMatchObject([{ sessionId: session.id }]);
});

test('an attendee checks in by location', async ({ attendee: { phone } }) => {
  await pressButton(phone, /^Check-in/);

  await pressButton(phone, 'Check in');

  await expect(getVisibleText(phone, 'You’re checked in')).toBeVisible();
});

test('an attendee checks in with the typed venue code', async ({ attendee: { phone } }) => {
  await pressButton(phone, /^Check-in/);
  await pressButton(phone, 'Scan the venue code');

  await enterShortCode(phone, SYDNEY_VENUE_CODE);

  await expect(getVisibleText(phone, 'You’re checked in')).toBeVisible();
});
