import { expect, test } from '@playwright/test';

import { buildBike, buildSession, buildTrackDay } from '@test/build-records';

import { openApp } from '../support/open-app';

test('logs a day and finds it after a reload', async ({ page }) => {
  await openApp(page, '/journal', { records: { bike: [buildBike()] } });

  await page.getByRole('button', { name: 'Add a track day' }).click();
  await page.getByRole('button', { name: /Choose a track/ }).click();
  await page.getByRole('radio', { name: /Sonoma/ }).click();
  await page.getByRole('button', { name: 'Save track day' }).click();
  await page.getByRole('button', { name: 'Add session' }).click();
  await page.getByRole('textbox', { name: 'Rear cold pressure' }).fill('23');
  await page.getByRole('textbox', { name: 'Lap time' }).fill('152300');
  await page.getByRole('button', { name: 'Add', exact: true }).click();
  await expect(page.getByRole('textbox', { name: 'Lap time' })).toBeFocused();
  await page.keyboard.type('1.50.1');
  await page.getByRole('button', { name: 'Save session' }).click();
  await expect(page.getByRole('button', { name: /Session 1.*2 laps/ })).toBeVisible();
  await page.getByRole('button', { name: 'Back to Journal' }).click();
  await expect(page).toHaveURL('/journal');
  await page.reload();

  await expect(page.getByRole('button', { name: /Sonoma.*1 session.*1:50\.100/ })).toBeVisible();
});

test('loads the sample season on request', async ({ page }) => {
  await page.goto('/?sample-season');

  await expect(page.getByRole('button', { name: /Personal bests.*1:58\.412/ })).toBeVisible({
    timeout: 120_000,
  });
});

for (const timezoneId of ['America/Denver', 'UTC']) {
  test.describe(`on a phone set to ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('keeps a Pacific session on Saturday at 5:20 PM', async ({ page }) => {
      const day = buildTrackDay({ date: '2026-05-09' });
      const session = buildSession({ trackDayId: day.id, startTime: '2026-05-10T00:20:00.000Z' });

      await openApp(page, `/journal/sessions/${session.id}`, {
        records: { trackDay: [day], session: [session] },
      });

      await expect(page.getByText('Sat, May 9 · 5:20 PM')).toBeVisible();
    });
  });
}
