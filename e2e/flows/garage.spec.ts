import { expect, test } from '@playwright/test';

import { buildBike } from '@test/build-records';

import { openApp } from '../support/open-app';

test('adds a bike from the catalog and keeps it after a reload', async ({ page }) => {
  await openApp(page, '/garage');

  await page.getByRole('button', { name: 'Add a bike' }).click();
  await page.getByLabel('Model').fill('zx6r');
  await page.getByRole('button', { name: /Kawasaki Ninja ZX-6R 636/ }).click();
  await page.getByLabel('Year').pressSequentially('2009');
  await page.getByRole('button', { name: 'Save bike' }).click();
  await expect(page.getByRole('heading', { name: 'New bike' })).toBeHidden();
  await page.reload();

  await expect(page.getByText('2009 Kawasaki Ninja ZX-6R')).toBeVisible();
  await expect(page.getByText('599 cc four')).toBeVisible();
});

test('asks before an edited form is discarded', async ({ page }) => {
  await openApp(page, '/garage');
  await page.getByRole('button', { name: 'Add a bike' }).click();
  await page.getByLabel('Nickname').fill('Blue');

  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await expect(page.getByLabel('Nickname')).toHaveValue('Blue');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: 'Discard' }).click();

  await expect(page.getByLabel('Nickname')).toBeHidden();
  await expect(page.getByText('Your garage is empty')).toBeVisible();
});

test('keeps the form after a failed write and saves it on the next try', async ({ page }) => {
  await openApp(page, '/garage', { records: { bike: [buildBike()] } });
  await page.getByRole('button', { name: 'Edit YZF-R6' }).click();
  await page.getByLabel('Nickname').fill('Blue');
  await page.evaluate(() => {
    const { setItem } = Storage.prototype;
    Storage.prototype.setItem = () => {
      Storage.prototype.setItem = setItem;
      throw new Error('Storage quota exceeded.');
    };
  });

  await page.getByRole('button', { name: 'Save bike' }).click();
  await expect(page.getByText('Couldn’t save')).toBeVisible();
  await page.getByRole('button', { name: 'Save bike' }).click();

  await expect(page.getByRole('button', { name: 'Edit Blue' })).toBeVisible();
});

test('deletes a bike after a swipe and a confirmation', async ({ page }) => {
  await openApp(page, '/garage', { records: { bike: [buildBike()] } });
  await expect(page.getByText('2021 Yamaha YZF-R6')).toBeVisible();
  const devTools = await page.context().newCDPSession(page);

  for (const [index, x] of [340, 300, 260, 220, 180, 140].entries()) {
    const type = index === 0 ? 'touchStart' : 'touchMove';
    await devTools.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x, y: 220 }] });
  }
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await page.getByRole('button', { name: 'Delete bike' }).click();

  await expect(page.getByText('Your garage is empty')).toBeVisible();
});
