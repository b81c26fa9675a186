import type { Route } from '@playwright/test';

import { captureScreen, LONG_NAME, LONG_TITLE } from './captureScreen';
import {
  fillRegistrationForm,
  getField,
  openEvent,
  pressButton,
  pressTab,
  setOffline,
  signInOnPhone,
} from '../support/appActions';
import { test } from '../support/programChanges';

test('sign-in, registration and planning', async ({ openPhone, mailbox, signInToApi }) => {
  const api = await signInToApi('other@example.com');
  const sessions = await api.listContent('sydney', 'sessions');
  const phone = await openPhone();
  await phone.clock.setSystemTime(Date.parse(sessions[0]!.startsAt) + 5 * 60_000);
  await phone.reload();
  await getField(phone, 'Email').fill('attendee@example.com');
  await captureScreen(phone, 'main/01-welcome');
  await pressButton(phone, 'Email me a code');
  await getField(phone, 'Six-digit code').fill('123');
  await captureScreen(phone, 'main/02-code');
  await getField(phone, 'Six-digit code').fill(await mailbox.waitForCode('attendee@example.com'));
  await captureScreen(phone, 'main/03-events');
  await openEvent(phone);
  await captureScreen(phone, 'main/04-home-not-registered');
  await pressTab(phone, 'Schedule');
  await captureScreen(phone, 'main/05-schedule-empty');
  await pressTab(phone, 'Badge');
  await captureScreen(phone, 'main/06-badge-not-registered');
  await pressButton(phone, 'Register');
  await pressButton(phone, 'Get my badge');
  await captureScreen(phone, 'main/07-registration-errors');
  await pressButton(phone, 'Job role');
  await captureScreen(phone, 'main/08-registration-options');
  await phone.getByRole('radio', { name: 'Dentist' }).click();
  await fillRegistrationForm(phone);
  await pressButton(phone, 'Get my badge');
  await captureScreen(phone, 'main/09-badge');
  await pressTab(phone, 'Program');
  for (const { title } of sessions.slice(0, 4)) await pressButton(phone, `Add ${title} to My Schedule`);
  await captureScreen(phone, 'main/10-program');
  await pressTab(phone, 'Schedule');
  await captureScreen(phone, 'main/11-schedule');
  await phone.getByRole('button', { name: sessions[2]!.title }).click();
  await captureScreen(phone, 'main/12-session');
  await phone.goto('/');
  await pressTab(phone, 'Home');
  await captureScreen(phone, 'main/13-home');
  await pressTab(phone, 'Program');
  await setOffline(phone, true);
  await getField(phone, 'Search the program').fill('zzz');
  await captureScreen(phone, 'main/14-program-offline-no-results');
  await pressTab(phone, 'Home');
  await pressButton(phone, 'Settings');
  await captureScreen(phone, 'main/15-settings');
  await pressButton(phone, 'Cancel registration');
  await captureScreen(phone, 'main/16-cancel-registration');
});

test('loading and failed requests', async ({ openPhone, mailbox }) => {
  const phone = await openPhone();
  const stalledRoutes: Route[] = [];
  await phone.route('**/events/*/sessions', (route) => void stalledRoutes.push(route));
  await signInOnPhone(phone, mailbox, 'attendee@example.com');
  await openEvent(phone);
  await pressTab(phone, 'Program');
  await captureScreen(phone, 'main/17-program-loading');
  await phone.route('**/events/*/sessions', (route) => route.abort());
  await Promise.all(stalledRoutes.map((route) => route.abort()));
  await captureScreen(phone, 'main/18-program-error');
  await phone.goto('/events/past');
  await captureScreen(phone, 'main/19-past-events');
  await phone.goto('/unknown');
  await captureScreen(phone, 'main/20-not-found');
});

test('long content, on a phone in Perth', async ({
  openPhone,
  mailbox,
  signInToApi,
  importSessionChange,
}) => {
  const api = await signInToApi('attendee@example.com');
  const [session] = await api.listContent('melbourne', 'sessions');
  await api.createRegistration('melbourne', {
    firstName: LONG_NAME,
    lastName: LONG_NAME,
    company: LONG_NAME,
  });
  await importSessionChange(session!.title, { title: LONG_TITLE, room: LONG_NAME });
  const phone = await openPhone({ timezoneId: 'Australia/Perth' });
  await signInOnPhone(phone, mailbox, 'attendee@example.com');
  await openEvent(phone, 'Melbourne Dental Expo');
  await pressTab(phone, 'Program');
  await pressButton(phone, `Add ${LONG_TITLE} to My Schedule`);
  for (const tab of ['Home', 'Program', 'Badge', 'Schedule']) {
    await pressTab(phone, tab);
    await captureScreen(phone, `main/21-long-${tab.toLowerCase()}`);
  }
  await phone.getByRole('button', { name: LONG_TITLE }).click();
  await captureScreen(phone, 'main/22-long-session');
});
