import { expect, test } from '@playwright/test';

import { getDayChart, tapChartHour } from '../support/day-chart';
import { openApp } from '../support/open-app';
import { openWithForecast } from '../support/open-with-forecast';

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
  await tapChartHour(page, '8 AM');
  await expect(page.getByText('Air 42° · track about 51°')).toBeVisible();
});

test('a drag across the day chart selects the hour where it ends', async ({ page }) => {
  await openWithForecast(page, '/result', { date: null });
  const chart = getDayChart(page);

  await chart.getByText('8 AM').dragTo(chart.getByText('2 PM'), { steps: 10 });

  await expect(page.getByRole('heading', { name: '2 PM' })).toBeVisible();
});
