import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { SIZES } from '@/constants/theme';

import { enlargeText } from './enlarge-text';
import { setColorScheme } from './set-color-scheme';

const OUTPUT_DIRECTORY = 'screenshots';
const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 640 };
const MAX_HEIGHT = 2400;
const LAYOUT_DELAY_MS = 250;
const IDLE_TIMEOUT_MS = 5000;
const TARGET_SELECTOR = ['button', 'link', 'radio', 'checkbox', 'switch', 'slider', 'tab']
  .map((role) => `[role="${role}"]`)
  .join(',');

/**
 * Saves the current screen as `screenshots/<name>.<variant>.png` and fails on an accessibility
 * violation or a small touch target. The light variant shows what fits a phone, and the others the
 * whole scrolling content.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const saveImage = async (variant: string): Promise<void> => {
    await waitForLayout(page);
    await page.screenshot({
      path: `${OUTPUT_DIRECTORY}/${name}.${variant}.png`,
      animations: 'disabled',
    });
  };

  await saveImage('light');
  await expectAccessible(page);

  await setColorScheme(page, 'dark');
  await fitViewportToContent(page, PHONE);
  await saveImage('dark');
  await expectAccessible(page);
  await setColorScheme(page, 'light');

  await fitViewportToContent(page, SMALL_PHONE);
  await saveImage('narrow');
  await expectFullSizeTargets(page);

  await fitViewportToContent(page, PHONE);
  const restoreText = await enlargeText(page);
  await fitViewportToContent(page, PHONE);
  await saveImage('large-text');
  await restoreText();
  await page.setViewportSize(PHONE);
}

/** The page is idle only once its deferred content has mounted. */
async function waitForLayout(page: Page): Promise<void> {
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await page.evaluate(
    (timeout) => new Promise((resolve) => requestIdleCallback(resolve, { timeout })),
    IDLE_TIMEOUT_MS,
  );
}

async function fitViewportToContent(page: Page, phone: typeof PHONE): Promise<void> {
  await page.setViewportSize(phone);
  await waitForLayout(page);
  const hiddenHeight = await page.evaluate(() => {
    const centerElement = document.elementFromPoint(innerWidth / 2, innerHeight / 2);
    for (let element = centerElement; element; element = element.parentElement) {
      if (getComputedStyle(element).overflowY === 'auto')
        return element.scrollHeight - element.clientHeight;
    }
    return 0;
  });
  await page.setViewportSize({
    ...phone,
    height: Math.min(phone.height + hiddenHeight, MAX_HEIGHT),
  });
}

async function expectAccessible(page: Page): Promise<void> {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    // These rules concern the preview's HTML page and its keyboard, which a phone does not have.
    .disableRules(['document-title', 'scrollable-region-focusable'])
    // react-native-web takes the dialog role from a modal that another one covers.
    .exclude('[aria-modal]:not([role])')
    .setLegacyMode()
    .analyze();
  const summaries = violations.map(
    ({ id, nodes }) =>
      `${id}: ${nodes
        .map((node) => node.html)
        .join(' ')
        .slice(0, 400)}`,
  );
  expect.soft(summaries).toEqual([]);
}

async function expectFullSizeTargets(page: Page): Promise<void> {
  const smallTargets = await page
    .locator(TARGET_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (targets: HTMLElement[], minSize) =>
        targets
          .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
          .map((target) => target.ariaLabel ?? target.textContent),
      SIZES.touchTarget,
    );
  expect.soft(smallTargets).toEqual([]);
}
