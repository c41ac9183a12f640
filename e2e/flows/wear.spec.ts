import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expect, test } from '@playwright/test';

import { findChromium } from '../../scripts/find-chromium.mts';
import { openApp } from '../support/open-app';
import { signIn } from '../support/sign-in';
import {
  EVEN_WEAR_PHOTO,
  GRAINING_PHOTO,
  pickPhoto,
  WEAR_RECORDS,
  WEAR_SESSION,
} from '../support/wear';

const SESSION_URL = `/journal/sessions/${WEAR_SESSION.id}`;

test.use({
  permissions: ['camera'],
  launchOptions: [
    async ({ browserName }, use) => {
      // Chromium plays a JPEG as its camera's picture if the file is named as a motion JPEG.
      const directory = mkdtempSync(path.join(tmpdir(), `outlap-${browserName}-`));
      const videoPath = path.join(directory, 'tire.mjpeg');
      copyFileSync(GRAINING_PHOTO, videoPath);
      await use({
        executablePath: findChromium(),
        args: [
          '--use-fake-device-for-media-stream',
          `--use-file-for-fake-video-capture=${videoPath}`,
        ],
      });
      rmSync(directory, { recursive: true });
    },
    { scope: 'worker' },
  ],
});

test('goes from the camera to a saved result that a second phone shows', async ({
  page,
  browser,
}) => {
  await openApp(page, SESSION_URL, { records: WEAR_RECORDS });
  const email = await signIn(page);
  await page.goto(SESSION_URL);

  await page.getByRole('button', { name: /Rear tire/ }).click();
  await pickPhoto(page, 'Library', EVEN_WEAR_PHOTO);
  await page.getByText('Step 2 of 3').waitFor();
  await page.getByRole('button', { name: 'Take photo' }).click();
  await page.getByText('Step 3 of 3').waitFor();
  await pickPhoto(page, 'Library', EVEN_WEAR_PHOTO);
  await page.getByRole('button', { name: 'Analyze' }).click();

  await expect(page.getByLabel('Center: Looks like Graining')).toBeVisible({ timeout: 60_000 });
  await expect(page.getByLabel('Left edge: Looks like Even wear')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Let a little air out' })).toBeVisible();

  await page.getByRole('button', { name: 'Back to Session' }).click();
  await page.reload();
  await expect(page.getByText('Looks like graining')).toBeVisible();

  const otherContext = await browser.newContext();
  const otherPage = await otherContext.newPage();
  await openApp(otherPage, '/');
  await signIn(otherPage, email);
  await otherPage.goto(SESSION_URL);
  await otherPage.getByRole('button', { name: /Looks like graining/ }).click();
  await expect(otherPage.getByAltText('Center photo')).toHaveJSProperty('naturalWidth', 600);
  await otherContext.close();
});
