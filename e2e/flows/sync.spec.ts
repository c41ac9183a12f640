import { readFile } from 'node:fs/promises';

import { expect, test } from '@playwright/test';

import { createServerConnection } from '@/adapters/server-connection';
import { buildSampleSeason } from '@dev/sample-season/build-sample-season';
import { buildBike } from '@test/build-records';
import { ContractClient } from '@test/contract/contract-client';

import { API_URL } from '../support/addresses';
import { openApp } from '../support/open-app';
import { pressButton } from '../support/press-button';
import { restoreFile } from '../support/restore-file';
import { getSignInCode, signIn } from '../support/sign-in';

const openTab = (page, name) => page.getByRole('tab', { name }).click();

async function openSecondPhone(browser) {
  const context = await browser.newContext();
  const page = await context.newPage();
  await openApp(page, '/settings');
  return page;
}

async function exportJournal(page) {
  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export journal' }).click();
  const download = await downloadEvent;
  return readFile(await download.path(), 'utf8');
}

/** Returns the records of an export by kind and id, since a file lists them in no fixed order. */
function indexRecords({ records }) {
  return Object.fromEntries(
    Object.entries(records).flatMap(([kind, list]) =>
      list.map((record) => [`${kind}/${record.id}`, record]),
    ),
  );
}

test('an edit and a deletion cross over between two phones', async ({ page, browser }) => {
  const bikes = [buildBike({ nickname: 'Blue' }), buildBike({ nickname: 'Spare' })];
  await openApp(page, '/settings', { records: { bike: bikes } });
  const email = await signIn(page);
  const second = await openSecondPhone(browser);
  await signIn(second, email);
  await openTab(page, 'Garage');
  await openTab(second, 'Garage');

  await pressButton(page, 'Edit Blue');
  await page.getByLabel('Nickname').fill('Race bike');
  await pressButton(page, 'Save bike');
  await expect(second.getByRole('button', { name: 'Edit Race bike' })).toBeVisible();

  await pressButton(second, 'Delete Spare');
  await pressButton(second, 'Delete bike');
  await expect(page.getByRole('button', { name: 'Edit Spare' })).toBeHidden();
  await expect(page.getByRole('button', { name: 'Edit Race bike' })).toBeVisible();
  await second.context().close();
});

test('an edit made offline syncs when the connection returns', async ({ page }) => {
  await openApp(page, '/settings', { records: { bike: [buildBike({ nickname: 'Blue' })] } });
  await signIn(page);
  await page.context().setOffline(true);
  await openTab(page, 'Garage');
  await pressButton(page, 'Edit Blue');
  await page.getByLabel('Nickname').fill('Race bike');
  await pressButton(page, 'Save bike');
  await openTab(page, 'Settings');
  await expect(page.getByText('1 change pending sync')).toBeVisible();

  await page.context().setOffline(false);

  await expect(page.getByText('All synced')).toBeVisible();
});

test('a journal moves to another phone by file, with no account', async ({ page, browser }) => {
  await openApp(page, '/settings', { records: buildSampleSeason('2026-05-09') });
  const text = await exportJournal(page);
  const second = await openSecondPhone(browser);

  await restoreFile(second, text);

  await expect(second.getByText('Journal restored')).toBeVisible();
  const secondText = await exportJournal(second);
  expect(indexRecords(JSON.parse(secondText))).toEqual(indexRecords(JSON.parse(text)));
  await second.context().close();
});

test('the phone’s export matches the server’s', async ({ page }) => {
  await openApp(page, '/settings', { records: buildSampleSeason('2026-05-09') });
  const email = await signIn(page);
  const client = new ContractClient(createServerConnection(API_URL), getSignInCode);
  const { accessToken } = await client.signIn(email);

  const phoneFile = JSON.parse(await exportJournal(page));
  const serverFile = await client.request('get', '/export', { accessToken });

  expect(Object.keys(phoneFile)).toEqual(Object.keys(serverFile));
  expect(indexRecords(phoneFile)).toEqual(indexRecords(serverFile));
});

test('deleting the account empties this phone and signs out the other', async ({
  page,
  browser,
}) => {
  await openApp(page, '/settings', { records: { bike: [buildBike()] } });
  const email = await signIn(page);
  const second = await openSecondPhone(browser);
  await signIn(second, email);

  await pressButton(page, 'Delete account and data');
  await pressButton(page, 'Delete everything');

  await expect(page.getByText('Back up your journal')).toBeVisible();
  await expect(second.getByRole('heading', { name: 'Sign in again' })).toBeVisible();
  await openTab(page, 'Garage');
  await expect(page.getByText('Your garage is empty')).toBeVisible();
  await second.context().close();
});
