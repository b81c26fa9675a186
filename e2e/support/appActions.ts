import type { Locator, Page } from '@playwright/test';

import type { Mailbox } from './Mailbox';

/** Screens below the top of the stack stay in the page, hidden. */
export function getVisibleText(phone: Page, text: string | RegExp): Locator {
  return phone
    .getByText(text, { exact: true })
    .filter({ visible: true })
    .and(phone.locator(':not([aria-hidden="true"] *)'));
}

export function pressButton(phone: Page, name: string | RegExp): Promise<void> {
  return phone.getByRole('button', { name, exact: true }).click();
}

export function pressTab(phone: Page, title: string): Promise<void> {
  return phone.getByTestId(`tab-${title}`).click();
}

export function getField(phone: Page, label: string): Locator {
  return phone.getByRole('textbox', { name: label, exact: true });
}

export async function signInOnPhone(phone: Page, mailbox: Mailbox, email: string): Promise<void> {
  await getField(phone, 'Email').fill(email);
  await pressButton(phone, 'Email me a code');
  await getField(phone, 'Six-digit code').fill(await mailbox.waitForCode(email));
  await phone.waitForURL('/events');
}

export async function openEvent(phone: Page, eventName = 'Sydney Dental Expo'): Promise<void> {
  await getVisibleText(phone, eventName).click();
  await phone.getByTestId('tab-Home').waitFor();
}

export async function fillRegistrationForm(
  phone: Page,
  { firstName = 'Priya', lastName = 'Raman', company = 'Swan River Dental' } = {},
): Promise<void> {
  await getField(phone, 'First name').fill(firstName);
  await getField(phone, 'Last name').fill(lastName);
  await pressButton(phone, 'Job role');
  await phone.getByRole('radio', { name: 'Dentist' }).click();
  await pressButton(phone, 'State');
  await phone.getByRole('radio', { name: 'Western Australia' }).click();
  await getField(phone, 'Practice or company').fill(company);
  await getField(phone, 'Mobile').fill('0491 570 156');
}

export async function setOffline(phone: Page, isOffline: boolean): Promise<void> {
  await phone.context().setOffline(isOffline);
  // NetInfo listens to this event, which Chromium's network emulation does not always fire.
  await phone.evaluate('navigator.connection.dispatchEvent(new Event("change"))');
}
