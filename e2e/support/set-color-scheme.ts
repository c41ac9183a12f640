import { expect, type Page } from '@playwright/test';

import { type ColorScheme, THEME_COLORS } from '@/constants/theme';

const ATTEMPT_TIMEOUT_MS = 3000;

/** Runs in the page. */
function hasBackground(color: string): boolean {
  const { style } = document.createElement('div');
  style.backgroundColor = color;
  return [...document.querySelectorAll('div')].some(
    (element) => getComputedStyle(element).backgroundColor === style.backgroundColor,
  );
}

/** Retries, because the app can miss the browser's change event while a screen is mounting. */
export async function setColorScheme(page: Page, colorScheme: ColorScheme): Promise<void> {
  await expect(async () => {
    await page.emulateMedia({ colorScheme: colorScheme === 'dark' ? 'light' : 'dark' });
    await page.evaluate(() => new Promise(requestAnimationFrame));
    await page.emulateMedia({ colorScheme });
    await page.waitForFunction(hasBackground, THEME_COLORS[colorScheme].surface, {
      timeout: ATTEMPT_TIMEOUT_MS,
    });
  }).toPass();
}
