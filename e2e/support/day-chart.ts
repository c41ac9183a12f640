import type { Locator, Page } from '@playwright/test';

export function getDayChart(page: Page): Locator {
  return page.getByRole('slider', { name: 'Hour of the day' });
}

/** Taps the day chart above the axis label `hourLabel`, such as "8 AM". */
export async function tapChartHour(page: Page, hourLabel: string): Promise<void> {
  await getDayChart(page).getByText(hourLabel, { exact: true }).tap();
}
