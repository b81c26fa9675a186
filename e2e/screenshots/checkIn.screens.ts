import type { Page } from '@playwright/test';

import { captureScreen, LONG_NAME, LONG_TITLE } from './captureScreen';
import { runQuery } from '../../dev/scripts/lib/database';
import { TEST_LOGINS } from '../../dev/seed/testLogins';
import {
  getField,
  getVisibleText,
  openEvent,
  pressButton,
  pressTab,
  setOffline,
  signInOnPhone,
} from '../support/appActions';
import { captureBadgeQrCode, enterShortCode, SYDNEY_VENUE_CODE } from '../support/doorActions';
import { FAKE_CAMERA_LAUNCH_OPTIONS, setCameraImage } from '../support/fakeCamera';
import { test } from '../support/fixtures';
import type { Mailbox } from '../support/Mailbox';

test.use({ launchOptions: FAKE_CAMERA_LAUNCH_OPTIONS });

/** The camera sees a blank frame. */
async function openKiosk(phone: Page, mailbox: Mailbox): Promise<void> {
  await phone.clock.install();
  await phone.reload();
  await setCameraImage(Buffer.alloc(0));
  await signInOnPhone(phone, mailbox, TEST_LOGINS.kiosk);
  await openEvent(phone);
  await pressButton(phone, /^Kiosk check-in/);
}

/** Pauses the page's clock, because a verdict clears after a few seconds. */
async function captureVerdict(phone: Page, code: string, name: string): Promise<void> {
  await enterShortCode(phone, code);
  await getField(phone, '8-character code').waitFor({ state: 'detached' });
  await phone.clock.pauseAt((await phone.evaluate(() => Date.now())) + 1000);
  await captureScreen(phone, name);
  await phone.clock.resume();
}

test('self check-in', async ({ openPhone, mailbox, signInToApi }) => {
  const api = await signInToApi('priya@example.com');
  await api.createRegistration('sydney');
  await api.createRegistration('melbourne');
  const phone = await openPhone({
    permissions: ['geolocation'],
    geolocation: { latitude: -33.8568, longitude: 151.2153 },
  });
  await signInOnPhone(phone, mailbox, 'priya@example.com');
  await openEvent(phone, 'Melbourne Dental Expo');
  await pressButton(phone, /^Check-in/);
  await captureScreen(phone, 'check-in/01-not-open');
  await phone.goto('/');
  await setCameraImage(await captureBadgeQrCode(phone));
  await pressTab(phone, 'Home');
  await pressButton(phone, /^Check-in/);
  await captureScreen(phone, 'check-in/02-options');
  await pressButton(phone, 'Check in');
  await captureScreen(phone, 'check-in/03-too-far');
  await pressButton(phone, 'Scan the venue code');
  await captureScreen(phone, 'check-in/04-camera-permission');
  await phone.goBack();
  await phone.context().clearPermissions();
  await phone.context().grantPermissions(['camera']);
  await pressButton(phone, 'Check in');
  await captureScreen(phone, 'check-in/05-location-denied');
  await pressButton(phone, 'Scan the venue code');
  await getVisibleText(phone, /^That QR code isn’t/).waitFor();
  await captureScreen(phone, 'check-in/06-wrong-qr-code');
  await setOffline(phone, true);
  await pressButton(phone, 'Enter code instead');
  await getField(phone, '8-character code').fill('SYDU');
  await captureScreen(phone, 'check-in/07-code-entry');
  await getField(phone, '8-character code').fill(SYDNEY_VENUE_CODE);
  await pressButton(phone, 'Use this code');
  await captureScreen(phone, 'check-in/08-pending');
  await setOffline(phone, false);
  await getVisibleText(phone, 'You’re checked in').waitFor();
  await captureScreen(phone, 'check-in/09-confirmed');
});

test('kiosk', async ({ openPhone, mailbox, signInToApi, dataEnvironment }) => {
  const api = await signInToApi('priya@example.com');
  const priya = await api.createRegistration('sydney');
  const longNameApi = await signInToApi('wilhelmina@example.com');
  const wilhelmina = await longNameApi.createRegistration('sydney', {
    firstName: LONG_NAME,
    company: LONG_NAME,
  });
  await (await signInToApi('liam@example.com')).createRegistration('sydney', { firstName: 'Liam' });
  await runQuery(dataEnvironment.DATABASE_URL, "UPDATE sessions SET title = $1 WHERE room = 'Business Hub'", [
    LONG_TITLE,
  ]);
  const phone = await openPhone({ permissions: ['camera'] });
  await openKiosk(phone, mailbox);
  await captureScreen(phone, 'kiosk/01-ready');
  await captureVerdict(phone, priya.badgeCode, 'kiosk/02-green');
  await enterShortCode(phone, wilhelmina.badgeCode);
  await captureVerdict(phone, wilhelmina.badgeCode, 'kiosk/03-repeat-long-name');
  await captureVerdict(phone, 'AAAA2222', 'kiosk/04-red');
  await setOffline(phone, true);
  await pressButton(phone, 'Find by name');
  await captureScreen(phone, 'kiosk/05-search-empty');
  await getField(phone, 'Name, practice or company').fill('raman');
  await captureScreen(phone, 'kiosk/06-search');
  await phone.goBack();
  await captureVerdict(phone, 'AAAA2222', 'kiosk/07-amber');
  await enterShortCode(phone, 'BBBB3333');
  await setOffline(phone, false);
  await pressButton(phone, 'Review 2 rejected');
  await captureScreen(phone, 'kiosk/08-rejected');
  await phone.goBack();
  await pressButton(phone, 'Main entrance. Change door');
  await captureScreen(phone, 'kiosk/09-doors');
  await getField(phone, 'Search sessions or rooms').fill(LONG_TITLE);
  await getVisibleText(phone, LONG_TITLE).first().click();
  await captureScreen(phone, 'kiosk/10-room-door');
  await runQuery(dataEnvironment.DATABASE_URL, 'DELETE FROM staff_roles');
  await phone.reload();
  await getVisibleText(phone, 'For check-in staff').waitFor();
  await captureScreen(phone, 'kiosk/11-role-revoked');
});

test('kiosk session prompt', async ({ openPhone, mailbox, signInToApi }) => {
  const sessions = await (await signInToApi('priya@example.com')).listContent('sydney', 'sessions');
  const session = sessions.find(({ startsAt }) => Date.parse(startsAt) > Date.now())!;
  const phone = await openPhone({ permissions: ['camera'] });
  await openKiosk(phone, mailbox);
  await pressButton(phone, 'Main entrance. Change door');
  await getVisibleText(phone, session.title).first().click();
  await phone.clock.fastForward(Date.parse(session.endsAt) - 10 * 60_000 - Date.now());
  await captureScreen(phone, 'kiosk/12-session-prompt');
});
