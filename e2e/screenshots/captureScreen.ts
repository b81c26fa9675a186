import type { Page } from '@playwright/test';

const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 430, height: 880 },
];
const COLOR_SCHEMES = ['dark', 'light'] as const;
/** Layout and sheet animations emit no event when they end. */
const ANIMATION_DURATION_MS = 500;

export const LONG_NAME = 'Wilhelmina-Josephine Featherstonehaugh-Cholmondeley Nguyễn A';
export const LONG_TITLE =
  'Interdisciplinary management of the severely worn dentition in medically compromised older adults: from first consultation to ten-year recall and care';

/** Writes screenshots/NAME.SCHEME.WIDTH.png for each colour scheme and width. */
export async function captureScreen(phone: Page, name: string): Promise<void> {
  for (const viewport of VIEWPORTS) {
    await phone.setViewportSize(viewport);
    for (const colorScheme of COLOR_SCHEMES) {
      await phone.emulateMedia({ colorScheme });
      await phone.waitForTimeout(ANIMATION_DURATION_MS);
      await phone.screenshot({ path: `screenshots/${name}.${colorScheme}.${viewport.width}.png` });
    }
  }
}
