import { test } from '@playwright/test';

import { buildCatalogBike } from '@test/build-catalog-bike';
import { buildTrackDay } from '@test/build-records';

import { captureScreen } from '../support/capture-screen';
import { openApp } from '../support/open-app';
import { pressButton } from '../support/press-button';

const R6 = buildCatalogBike('yamaha-yzf-r6', {
  year: 2019,
  mods: ['exhaust', 'suspension', 'bodywork'],
  createdAt: '2026-06-01T00:00:00.000Z',
});
const SV650 = buildCatalogBike('suzuki-sv650', {
  nickname: 'The endurance bike we share',
  year: 2005,
  color: 'red',
  displacementCc: 677,
  mods: ['displacement_change'],
  fittedTireRearName: 'Take-off slick',
});

test('empty garage and new bike', async ({ page }) => {
  await openApp(page, '/garage');
  await captureScreen(page, 'garage/empty');

  await pressButton(page, 'Add a bike');
  await page.getByRole('button', { name: 'Save bike' }).click();
  await page.getByLabel('Model').fill('ninja');
  await captureScreen(page, 'garage/new-bike');
});

test('garage, delete question and editor', async ({ page }) => {
  await openApp(page, '/garage', {
    records: { bike: [R6, SV650], trackDay: [buildTrackDay({ bikeId: R6.id })] },
  });
  await captureScreen(page, 'garage/list');

  await page.getByRole('button', { name: 'Delete YZF-R6' }).click();
  await captureScreen(page, 'garage/delete');

  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: /^Edit The endurance/ }).click();
  await captureScreen(page, 'garage/edit-bike');
});
