import { test } from '@playwright/test';

import { DEV_NAMESPACE } from '@dev/namespace';
import { buildLapList, buildSession } from '@test/build-records';

import { captureScreen } from '../support/capture-screen';
import {
  IMPORT_DAY,
  IMPORT_DAY_URL,
  importAndOpenSession,
  openImportDay,
  startDownload,
} from '../support/lap-timer';

const loggedSession = buildSession({
  trackDayId: IMPORT_DAY.id,
  startTime: '2026-05-09T17:15:00.000Z',
});

test('scan and download', async ({ page }) => {
  await openImportDay(page, { recordsPerSecond: 600 });
  await page.getByRole('button', { name: 'Import from device' }).click();
  await page.getByText(/^Serial/).waitFor();
  await captureScreen(page, 'device-import/scan');
  await page.getByText(/^Serial/).click();
  await page.getByText('About 35 s left').waitFor();
  await captureScreen(page, 'device-import/download');
});

test('session list', async ({ page }) => {
  await openImportDay(page, { sessionCount: 3 }, { session: [loggedSession] });
  await startDownload(page);
  await page.getByText('3 sessions found').waitFor();
  await captureScreen(page, 'device-import/sessions');
});

test('interrupted download from another track', async ({ page }) => {
  await openImportDay(page, { sessionCount: 2, fault: 'disconnecting', trackId: 'sonoma' });
  await startDownload(page);
  await page.getByRole('checkbox').click();
  await captureScreen(page, 'device-import/interrupted');
});

test('missing trace', async ({ page }) => {
  await openImportDay(page);
  await importAndOpenSession(page);
  await page.evaluate((key) => localStorage.removeItem(key), `${DEV_NAMESPACE}/trace-files`);
  await page.reload();
  await page.getByText('This trace isn’t on this phone').waitFor();
  await captureScreen(page, 'device-import/trace-missing');
  await page.goto(IMPORT_DAY_URL);
  await startDownload(page);
  await page.getByRole('button', { name: 'Add 1 trace' }).waitFor();
  await captureScreen(page, 'device-import/trace-refill');
  await page.getByRole('button', { name: 'Add 1 trace' }).click();
  await page.getByText('Added 1 trace').waitFor();
});

test('attach, then duplicate', async ({ page }) => {
  const lapList = [buildLapList(loggedSession.id, [101_000, 102_000])];
  await openImportDay(page, { sessionCount: 2 }, { session: [loggedSession], lapList });
  await page.getByRole('button', { name: /^Session 1/ }).click();
  await startDownload(page, 'Attach a recording');
  await page.getByText('2 sessions found').waitFor();
  await captureScreen(page, 'device-import/attach');
  await page.getByRole('button', { name: 'Attach to Session 1' }).click();
  await page.getByRole('img', { name: /^Trace of lap/ }).waitFor();
  await page.getByRole('button', { name: 'Back to May 9' }).click();
  await startDownload(page);
  await page.getByText('Imported', { exact: true }).waitFor();
  await captureScreen(page, 'device-import/duplicate');
});

for (const [fault, title] of [
  ['bluetoothOff', 'Turn on Bluetooth'],
  ['permissionDenied', 'Allow Bluetooth'],
  ['notFound', 'No lap timer found'],
]) {
  test(`scan fault ${fault}`, async ({ page }) => {
    await openImportDay(page, { fault });
    await page.getByRole('button', { name: 'Import from device' }).click();
    await page.getByRole('heading', { name: title }).waitFor({ timeout: 30_000 });
    await captureScreen(page, `device-import/${fault}`);
  });
}

for (const [fault, title] of [
  ['locked', 'Its memory is locked'],
  ['empty', 'No sessions on it yet'],
  ['plainMini', 'This RaceBox doesn’t store sessions'],
  ['silent', 'The lap timer isn’t answering'],
  ['disconnecting', 'Connection lost'],
]) {
  test(`device fault ${fault}`, async ({ page }) => {
    await openImportDay(page, { fault });
    await startDownload(page);
    await page.getByRole('heading', { name: title }).waitFor();
    await captureScreen(page, `device-import/${fault}`);
  });
}

test('trace and comparison', async ({ page }) => {
  await openImportDay(page, { sessionCount: 2 });
  await importAndOpenSession(page);
  await page.getByText('Imported 2 sessions').waitFor({ state: 'hidden' });
  await captureScreen(page, 'traces/session');
  await page.getByRole('button', { name: 'Compare two laps' }).click();
  await page.getByRole('slider').waitFor();
  await captureScreen(page, 'traces/compare');
  await page.getByRole('button', { name: /^Compare with/ }).click();
  await page.getByRole('radio', { name: /^Lap 1/ }).click({ trial: true });
  await captureScreen(page, 'traces/lap-picker');
  await page.getByRole('radio', { name: /^Lap 6/ }).click();
  await captureScreen(page, 'traces/compare-in-session');

  await page.evaluate(() => caches.delete('outlap-dev'));
  await page.goBack();
  await page.reload();
  await page.getByText('This trace isn’t on this phone').waitFor();
  await captureScreen(page, 'traces/not-downloaded');
});

test('laps ridden the other way', async ({ page }) => {
  const trackId = 'chuckwalla';
  await openImportDay(page, { trackId }, { trackDay: [{ ...IMPORT_DAY, trackId }] });
  await startDownload(page);
  await page.getByText('You rode clockwise').waitFor({ timeout: 60_000 });
  await captureScreen(page, 'device-import/other-direction');
});
