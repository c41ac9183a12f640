import type { Page } from '@playwright/test';

import { DEV_NAMESPACE } from '@dev/namespace';
import { getSeedEntries, type Seed } from '@test/seed';

const PHONE_INSETS = { top: 47, bottom: 34 };

/** Opens `url` with a phone's safe areas. `seed` is stored once, so a reload keeps later edits. */
export async function openApp(page: Page, url: string, seed: Seed = {}): Promise<void> {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: PHONE_INSETS });
  await page.goto('/status');
  await page.evaluate(
    (entries) => {
      for (const [key, value] of entries) localStorage.setItem(key, value);
    },
    getSeedEntries(seed).map(([key, value]) => [`${DEV_NAMESPACE}/${key}`, value] as const),
  );
  await page.goto(url);
  await page.getByRole('heading').first().waitFor({ timeout: 120_000 });
}
