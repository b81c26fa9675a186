import type { Page } from '@playwright/test';

import {
  getField,
  getVisibleText,
  openEvent,
  pressButton,
  pressTab,
  signInOnPhone,
} from './support/appActions';
import { expect, test as baseTest } from './support/fixtures';
import { TEST_LOGINS } from '../dev/seed/testLogins';

const test = baseTest.extend<{ attendee: { phone: Page; userId: string } }>({
  attendee: async ({ signInToApi, openPhone, mailbox }, provide) => {
    const api = await signInToApi(TEST_LOGINS.attendee);
    const { userId } = await api.createRegistration('sydney');
    const [session] = await api.listContent('sydney', 'sessions');
    const [exhibitor] = await api.listContent('sydney', 'exhibitors');
    await api.sendRequest('PUT', `/schedule/${session!.id}`);
    await api.sendRequest('PUT', '/votes', { exhibitorId: exhibitor!.id });
    const phone = await openPhone();
    await signInOnPhone(phone, mailbox, TEST_LOGINS.attendee);
    await openEvent(phone);
    await provide({ phone, userId });
  },
});

async function deleteAccount(phone: Page) {
  await pressButton(phone, 'Settings');
  await pressButton(phone, 'Delete account');
  await pressButton(phone, 'Yes, delete my account');
  await getField(phone, 'Email').waitFor();
}

test('signing in after deletion shows no registration', async ({ attendee: { phone }, mailbox }) => {
  await deleteAccount(phone);

  await signInOnPhone(phone, mailbox, TEST_LOGINS.attendee);
  await openEvent(phone);
  await pressTab(phone, 'Badge');

  await expect(getVisibleText(phone, 'Register for this event')).toBeVisible();
});

test('deletion leaves nothing of the user in storage', async ({ attendee: { phone, userId } }) => {
  const readStorage = () => phone.evaluate<string>('JSON.stringify(localStorage)');
  expect(await readStorage()).toContain(userId);

  await deleteAccount(phone);

  await expect.poll(readStorage).not.toContain(userId);
  expect(await readStorage()).not.toContain(TEST_LOGINS.attendee);
});
