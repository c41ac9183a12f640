import { test } from '@playwright/test';

import { buildBike, buildCustomTrack } from '@test/build-records';

import { captureScreen } from '../support/capture-screen';
import { openApp } from '../support/open-app';
import { openWithForecast } from '../support/open-with-forecast';

test('first launch', async ({ page }) => {
  await openApp(page, '/');
  await captureScreen(page, 'tire-selector/first-launch');
});

const DATES_BY_SKY = {
  clear: null,
  wet: '2027-05-10',
  hot: '2027-05-11',
  overcast: '2027-05-12',
  cold: '2027-05-14',
};

for (const [sky, date] of Object.entries(DATES_BY_SKY)) {
  test(`${sky} sky`, async ({ page }) => {
    await openWithForecast(page, '/', { date });
    await captureScreen(page, `tire-selector/sky-${sky}`);
  });
}

test('riding day', async ({ page }) => {
  await openWithForecast(page, '/');
  await page.getByRole('button', { name: /change day/ }).click();
  await captureScreen(page, 'tire-selector/riding-day');
});

test('reading from an earlier day', async ({ page }) => {
  await openWithForecast(page, '/', {
    measuredTrackC: 45,
    measuredScope: { trackId: 'thunderhill-east', date: '2027-05-07' },
  });
  await captureScreen(page, 'tire-selector/earlier-reading');
});

test('long names, no connection and an invalid temperature', async ({ page }) => {
  const track = buildCustomTrack({
    name: 'Autodromo Internazionale del Mugello',
    lat: 44,
    lon: 11.37,
  });
  const bike = buildBike({
    nickname: 'The expensive one',
    make: 'Ducati',
    model: 'Panigale V4 SP2 Anniversario',
  });
  await page.route('**/weather?*', (route) => route.abort());
  await openApp(page, '/', {
    records: { bike: [bike], customTrack: [track] },
    values: { 'advice-inputs': { trackId: track.id, measuredTrackC: 40 } },
  });
  await page.getByRole('button', { name: 'Fetch weather' }).click();
  await page.getByText('Needs connection').waitFor();
  await page.getByRole('textbox', { name: 'Air temperature' }).fill('720');
  await captureScreen(page, 'tire-selector/offline');
});

test('location denied', async ({ page, context }) => {
  await context.grantPermissions([]);
  await openApp(page, '/');
  await page.getByRole('button', { name: 'Fetch weather' }).click();
  await page.getByText('Location access is off').waitFor();
  await captureScreen(page, 'tire-selector/location-denied');
});
