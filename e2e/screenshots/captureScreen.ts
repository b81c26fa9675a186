import type { Page } from '@playwright/test';

const PHONE_VIEWPORTS = [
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
export async function captureScreen(page: Page, name: string, viewports = PHONE_VIEWPORTS): Promise<void> {
  for (const viewport of viewports) {
    await page.setViewportSize(viewport);
    // React Native Web misses a colour scheme change that arrives while it is rendering.
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.screenshot({ path: `screenshots/${name}.${colorScheme}.${viewport.width}.png` });
    }
  }
}
