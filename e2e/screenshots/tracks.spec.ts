import { test } from '@playwright/test';

import { buildCustomTrack } from '@test/build-records';

import { captureScreen } from '../support/capture-screen';
import { openApp } from '../support/open-app';

test('track picker and a new custom track', async ({ page }) => {
  await openApp(page, '/');
  await page.getByRole('button', { name: 'Choose a track' }).click();
  await captureScreen(page, 'tracks/picker');

  await page.getByRole('textbox', { name: 'Search tracks' }).fill('Mid-Ohio');
  await captureScreen(page, 'tracks/no-match');

  await page.getByRole('button', { name: 'Add a custom track' }).click();
  await page.getByRole('textbox', { name: 'Coordinates' }).fill('Lexington');
  await page.getByRole('button', { name: 'Save track' }).click();
  await captureScreen(page, 'tracks/editor');

  await page.getByRole('button', { name: /Time zone/ }).click();
  await captureScreen(page, 'tracks/time-zone');
});

test('deleting a custom track', async ({ page }) => {
  await openApp(page, '/', { records: { customTrack: [buildCustomTrack()] } });
  await page.getByRole('button', { name: 'Choose a track' }).click();
  await captureScreen(page, 'tracks/custom');

  await page.getByRole('button', { name: 'Edit or delete Airfield Circuit' }).click();
  await page.getByRole('button', { name: 'Delete track' }).click();
  await captureScreen(page, 'tracks/delete');
});
