import { expect, test } from '@playwright/test';

import { buildBike } from '@test/build-records';

import { openApp } from '../support/open-app';

test('goes from first launch through adding a bike to Sources, offline', async ({ page }) => {
  await openApp(page, '/');
  await page.context().setOffline(true);

  await page.getByRole('button', { name: /Add a bike/ }).click();
  await page.getByLabel('Year', { exact: true }).fill('2021');
  await page.getByLabel('Model', { exact: true }).fill('r6');
  await page
    .getByRole('button', { name: /Yamaha YZF-R6/ })
    .first()
    .click();
  await page.getByRole('button', { name: 'Rear tire, not set' }).click();
  await page.getByLabel('Search or type a tire').fill('r11 medium');
  await page.getByRole('radio', { name: /Bridgestone R11 Medium/ }).click();
  await page.getByRole('button', { name: 'Save bike' }).click();

  await page.getByRole('textbox', { name: 'Air temperature' }).fill('72');
  await page.getByRole('textbox', { name: 'Track temperature' }).fill('99');
  await page.getByRole('radio', { name: 'Advanced' }).click();
  await page.getByRole('radio', { name: 'Yes' }).click();
  await page.getByRole('button', { name: 'Pick my tires' }).click();

  await expect(page.getByRole('heading', { name: 'Diablo Superbike' })).toBeVisible();
  await expect(
    page.getByText('Rear: Bridgestone R11 Medium').filter({ visible: true }),
  ).toBeVisible();
  await expect(page.getByText('Size 180/55 R17', { exact: true }).first()).toBeVisible();

  await page.getByRole('button', { name: /sources for Diablo Superbike/ }).click();

  await expect(page.getByRole('heading', { name: 'Diablo Superbike SC2 front' })).toBeVisible();
  await expect(
    page.getByRole('link', { name: /Third-party copy of Pirelli/ }).first(),
  ).toBeVisible();
});

test('fits four compared tires on a 320-point phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await openApp(page, '/compare?ids=michelin-power-performance-hard-rear,dunlop-q4,dunlop-q5', {
    records: { bike: [buildBike({ fittedTireRearId: 'pirelli-supercorsa-sp' })] },
  });

  await expect(page.getByText('Supercorsa SP', { exact: true })).toBeInViewport({ ratio: 1 });
  await expect(page.getByText('Power Performance Hard', { exact: true })).toBeInViewport({
    ratio: 1,
  });
});
