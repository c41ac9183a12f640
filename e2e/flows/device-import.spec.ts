import { expect, test } from '@playwright/test';

import {
  IMPORT_DAY,
  IMPORT_DAY_URL,
  importAndOpenSession,
  openImportDay,
  startDownload,
} from '../support/lap-timer';
import { openApp } from '../support/open-app';
import { signIn } from '../support/sign-in';

test('imports an 8-lap session with its trace, and skips it the second time', async ({ page }) => {
  await openImportDay(page);

  await importAndOpenSession(page);
  await page.reload();

  await expect(page.getByRole('img', { name: /^Trace of lap 5/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Lap \d/ })).toHaveCount(8);

  await page.goto(IMPORT_DAY_URL);
  await startDownload(page);
  await expect(page.getByText('Already in your journal, so it’s skipped.')).toBeVisible();
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByRole('button', { name: /^Session \d/ })).toHaveCount(1);
});

test('moves the marker with a drag across the charts, without redrawing them', async ({ page }) => {
  await openImportDay(page);
  await importAndOpenSession(page);
  await page.getByRole('button', { name: 'Compare two laps' }).click();
  const charts = page.getByRole('img', { name: /^Speed and time gap/ });
  await charts.hover({ position: { x: 60, y: 80 } });
  const marker = page.getByTestId('trace-marker');
  const markerStyle = await marker.getAttribute('style');
  const mutations = await charts.evaluateHandle((element) => {
    const records = [];
    const observer = new MutationObserver((batch) => records.push(...batch));
    observer.observe(element, { subtree: true, attributes: true, childList: true });
    return records;
  });
  const { y } = await charts.boundingBox();

  await page.mouse.down();
  await page.mouse.move(370, y + 80, { steps: 20 });
  await page.mouse.up();

  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuenow', '300');
  await expect(marker).not.toHaveAttribute('style', markerStyle);
  expect(await mutations.evaluate((records) => records.length)).toBe(0);
});

test('shows the trace on a second phone, which skips the recording', async ({ page, browser }) => {
  await openImportDay(page);
  await importAndOpenSession(page);
  const sessionUrl = page.url();
  const email = await signIn(page);
  const secondContext = await browser.newContext();
  const secondPage = await secondContext.newPage();
  await openApp(secondPage, '/', {
    values: { 'racebox-simulator': { date: IMPORT_DAY.date, recordsPerSecond: 40_000 } },
  });

  await signIn(secondPage, email);
  await secondPage.goto(sessionUrl);

  await expect(secondPage.getByRole('img', { name: /^Trace of lap 5/ })).toBeVisible();
  await secondPage.goto(IMPORT_DAY_URL);
  await startDownload(secondPage);
  await expect(secondPage.getByText('Already in your journal, so it’s skipped.')).toBeVisible();
  await secondContext.close();
});
