import { expect, test } from '@playwright/test';

import { openApp } from '../support/open-app';

test("a forecast from the server gives tomorrow's advice by the hour, with no signal", async ({
  page,
}) => {
  await openApp(page, '/');
  await page.getByRole('button', { name: 'Choose a track' }).click();
  await page.getByRole('radio', { name: /Sonoma/ }).click();
  await page.getByRole('button', { name: /change day/ }).click();
  await page.getByRole('radio', { name: /Tomorrow/ }).click();

  await page.getByRole('button', { name: 'Fetch weather' }).click();
  await expect(page.getByRole('textbox', { name: 'Air temperature' })).toHaveValue('57');
  await expect(page.getByRole('textbox', { name: 'Track temperature' })).toHaveValue('84');

  await page.route('**/weather?*', (route) => route.abort());
  await page.reload();
  await page.getByRole('button', { name: 'Fetch weather' }).click();
  await expect(page.getByText('Needs connection')).toBeVisible();

  await page.getByRole('button', { name: 'Pick my tires' }).click();
  await page.getByRole('button', { name: /^8 AM/ }).click();
  await expect(page.getByText('Air 42° · track about 51°')).toBeVisible();
});
