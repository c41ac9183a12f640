import { test } from '@playwright/test';

import { captureScreen } from '../support/capture-screen';
import { openApp } from '../support/open-app';

test('unknown link', async ({ page }) => {
  await openApp(page, '/no-such-page');
  await captureScreen(page, 'navigation/unknown-link');
});
