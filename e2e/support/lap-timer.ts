import type { Page } from '@playwright/test';

import { SIMULATOR_STORAGE_KEY, type SimulatorSettings } from '@dev/racebox/simulator-settings';
import { buildBike, buildTrackDay } from '@test/build-records';
import type { Seed } from '@test/seed';

import { openApp } from './open-app';

const bike = buildBike();

export const IMPORT_DAY = buildTrackDay({ bikeId: bike.id });
export const IMPORT_DAY_URL = `/journal/days/${IMPORT_DAY.id}`;

/** Opens a track day with the simulated RaceBox holding sessions of that date. */
export async function openImportDay(
  page: Page,
  settings: Partial<SimulatorSettings> = {},
  records: Seed['records'] = {},
): Promise<void> {
  await openApp(page, IMPORT_DAY_URL, {
    records: { bike: [bike], trackDay: [IMPORT_DAY], ...records },
    values: {
      [SIMULATOR_STORAGE_KEY]: { date: IMPORT_DAY.date, recordsPerSecond: 40_000, ...settings },
    },
  });
}

export async function startDownload(page: Page, buttonName = 'Import from device'): Promise<void> {
  await page.getByRole('button', { name: buttonName }).click();
  await page.getByRole('button', { name: /^RaceBox Mini/ }).click();
}

/** Imports the preselected sessions into the open day, and opens the first. */
export async function importAndOpenSession(page: Page): Promise<void> {
  await startDownload(page);
  await page.getByRole('button', { name: /^Import \d session/ }).click({ timeout: 60_000 });
  await page.getByRole('button', { name: /^Session 1/ }).click();
  await page.getByRole('img', { name: /^Trace of lap/ }).waitFor();
}
