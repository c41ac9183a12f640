import { type Page, test } from '@playwright/test';

import { captureScreen } from '../support/capture-screen';
import { tapChartHour } from '../support/day-chart';
import { openApp } from '../support/open-app';
import { openWithForecast } from '../support/open-with-forecast';

async function scrollToSection(page: Page): Promise<void> {
  await page
    .getByRole('heading', { name: 'Through the day' })
    .evaluate((heading) => heading.scrollIntoView());
}

const DATES_BY_DAY = {
  mild: null,
  wet: '2027-05-10',
  hot: '2027-05-11',
  'wet-morning': '2027-05-13',
};

for (const [day, date] of Object.entries(DATES_BY_DAY)) {
  test(`${day} day`, async ({ page }) => {
    await openWithForecast(page, '/result', { date });
    await scrollToSection(page);
    await captureScreen(page, `through-the-day/${day}`);
  });
}

test('one hour of a cold morning', async ({ page }) => {
  await openWithForecast(page, '/result', { date: '2027-05-14' });
  await tapChartHour(page, '8 AM');
  await scrollToSection(page);
  await captureScreen(page, 'through-the-day/hour');
});

test('no forecast', async ({ page }) => {
  await openApp(page, '/result');
  await scrollToSection(page);
  await captureScreen(page, 'through-the-day/no-forecast');
});
