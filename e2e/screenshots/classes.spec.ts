import { test } from '@playwright/test';

import { buildCatalogBike } from '@test/build-catalog-bike';

import { captureScreen } from '../support/capture-screen';
import { openApp } from '../support/open-app';

const R6 = buildCatalogBike('yamaha-yzf-r6', { year: 2019, mods: ['exhaust', 'wheels'] });
const BORED_SV650 = buildCatalogBike('suzuki-sv650', {
  year: 2005,
  color: 'red',
  displacementCc: 720,
  mods: ['displacement_change', 'wheels'],
});

test('no bike, then an unlisted one', async ({ page }) => {
  await openApp(page, '/classes');
  await captureScreen(page, 'classes/empty');

  await page.getByRole('button', { name: 'Check a bike' }).click();
  await page.getByLabel('Year').fill('2007');
  await page.getByLabel('Make').fill('Yamaha');
  await page.getByLabel('Model').fill('FZ6');
  await page.getByRole('textbox', { name: 'Displacement' }).fill('600');
  await captureScreen(page, 'classes/ad-hoc-bike');

  await page.getByRole('button', { name: 'Find classes' }).click();
  await page.getByRole('radio', { name: 'New Mexico' }).click();
  await captureScreen(page, 'classes/missing-figures');
});

test('results, class and what if', async ({ page }) => {
  await openApp(page, '/classes', { records: { bike: [R6] } });
  await captureScreen(page, 'classes/all-states');

  await page.getByRole('radio', { name: 'Washington' }).click();
  await page.getByRole('button', { name: /you can’t enter/ }).click();
  await captureScreen(page, 'classes/washington');

  await page.getByRole('button', { name: /^600 Supersport/ }).click();
  await page.getByRole('button', { name: /^Limits/ }).click();
  await captureScreen(page, 'classes/class');

  await page.getByRole('button', { name: 'Back to Classes' }).click();
  await page.getByRole('button', { name: 'What if' }).click();
  await page.getByRole('checkbox', { name: 'Aftermarket wheels' }).click();
  await page.getByRole('checkbox', { name: 'Forced induction' }).click();
  await captureScreen(page, 'classes/what-if');
});

test('two limiting mods under older rules, and the bike picker', async ({ page }) => {
  await openApp(page, '/classes', {
    records: { bike: [BORED_SV650] },
    values: { 'class-finder': { state: 'CA' } },
  });
  await page.getByRole('button', { name: /^Displacement change/ }).click();
  await captureScreen(page, 'classes/california');

  await page.getByRole('button', { name: 'Change bike' }).click();
  await captureScreen(page, 'classes/bike-picker');
});
