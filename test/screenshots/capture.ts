import type { Page } from '@playwright/test';

/** Map tiles and photos signal nothing when they are painted. */
const PAINT_DELAY_MS = 700;

export async function captureScreen(page: Page, colorScheme: 'light' | 'dark') {
  await page.emulateMedia({ colorScheme });
  await page.waitForTimeout(PAINT_DELAY_MS);
  return page.screenshot();
}
