import type { Page } from '@playwright/test';

import { getField, pressButton, pressTab } from './appActions';

export const SYDNEY_VENUE_CODE = 'SYD48K2M';
export const SYDNEY_VENUE_POSITION = { latitude: -33.8752, longitude: 151.1994 };

export async function captureBadgeQrCode(phone: Page): Promise<Buffer> {
  await pressTab(phone, 'Badge');
  return phone.getByRole('img', { name: 'Badge QR code' }).screenshot();
}

export async function enterShortCode(phone: Page, code: string): Promise<void> {
  await pressButton(phone, 'Enter code instead');
  await getField(phone, '8-character code').fill(code);
  await pressButton(phone, 'Use this code');
}
