import { expect, type Page } from '@playwright/test';

import type { Mailbox } from './Mailbox';
import { TEST_LOGINS } from '../../dev/seed/testLogins';

const PAGE_LINKS = 'a[href^="/admin"]:not([href*="/export/"], [href*="/templates/"])';
export const UUID_PATTERN = /[0-9a-f-]{36}/g;

export function clickLink(page: Page, name: string) {
  return page.getByRole('link', { name, exact: true }).click();
}

/** Waits for the page's script, which opens the dialogs. */
export async function clickButton(page: Page, name: string) {
  const button = page.getByRole('button', { name, exact: true });
  await button.waitFor();
  await page.waitForLoadState();
  await button.click();
}

export async function fillFields(page: Page, valuesByLabel: Record<string, string>) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await page.getByLabel(label, { exact: true }).fill(value);
  }
}

export async function requestCode(page: Page, email: string) {
  await fillFields(page, { Email: email });
  await clickButton(page, 'Email me a code');
  await expect(page.getByLabel('Six-digit code')).toBeVisible();
}

export async function signInAsOrganiser(page: Page, mailbox: Mailbox) {
  await page.goto('/admin');
  await requestCode(page, TEST_LOGINS.organiser);
  await fillFields(page, { 'Six-digit code': await mailbox.waitForCode(TEST_LOGINS.organiser) });
  await clickButton(page, 'Sign in');
}

export async function previewFile(page: Page, listName: string, content: string) {
  await page.getByRole('banner').getByRole('link', { name: listName }).click();
  await clickLink(page, 'Import');
  const file = { name: 'list.csv', mimeType: 'text/csv', buffer: Buffer.from(content) };
  await page.getByLabel('Spreadsheet').setInputFiles(file);
  await clickButton(page, 'Preview changes');
  await page.waitForURL('**/import/*');
}

/** Opens one page of each route that links lead to from the current page. Returns the number of routes. */
export async function visitLinkedPages(page: Page, checkPage: () => Promise<void>) {
  const urlsByRoute = new Map([['start', page.url()]]);
  for (const url of urlsByRoute.values()) {
    await page.goto(url);
    await checkPage();
    const links = page.locator(PAGE_LINKS);
    for (const path of await links.evaluateAll((anchors: HTMLAnchorElement[]) =>
      anchors.map((anchor) => anchor.pathname),
    )) {
      const route = path.replace(UUID_PATTERN, '{id}');
      urlsByRoute.set(route, urlsByRoute.get(route) ?? path);
    }
  }
  return urlsByRoute.size;
}
