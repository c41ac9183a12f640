import { expect, test } from '@playwright/test';

import { createServerConnection } from '@/adapters/server-connection';
import { buildSampleSeason } from '@dev/sample-season/build-sample-season';
import { buildBike } from '@test/build-records';
import { ContractClient } from '@test/contract/contract-client';

import { API_URL } from '../support/addresses';
import { captureScreen } from '../support/capture-screen';
import { openApp } from '../support/open-app';
import { pressButton } from '../support/press-button';
import { restoreFile } from '../support/restore-file';
import { createEmail, getSignInCode, signIn, submitSignIn } from '../support/sign-in';

const LONG_EMAIL = 'number-forty-six.trackdays@club-racing.example.com';

const openWithSeason = (page) =>
  openApp(page, '/settings', { records: buildSampleSeason('2026-05-09') });
const restoreBike = (page) =>
  restoreFile(
    page,
    JSON.stringify({ format: 'outlap-journal', version: 1, records: { bike: [buildBike()] } }),
  );

test('without an account', async ({ page }) => {
  await openWithSeason(page);
  await captureScreen(page, 'settings/no-account');

  await pressButton(page, 'Erase this phone’s data');
  await captureScreen(page, 'settings/erase');
  await pressButton(page, 'Cancel');

  await pressButton(page, /^About Outlap/);
  await captureScreen(page, 'settings/about');
});

test('restore', async ({ page }) => {
  await openApp(page, '/settings', { values: { 'records/bike/damaged': {} } });
  await restoreFile(page, '{"format": "outlap-journal", "version": 2}');
  await page.getByText('Nothing was restored').scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings/restore-refused');

  await restoreBike(page);
  await page.getByText('Journal restored').scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings/restored');
});

test('sign-in', async ({ page }) => {
  await openApp(page, '/sign-in');
  await captureScreen(page, 'account/email');

  await page.getByLabel('Email address').fill(LONG_EMAIL);
  await page.context().setOffline(true);
  await pressButton(page, 'Send code');
  await expect(page.getByText('Needs connection')).toBeVisible();
  await captureScreen(page, 'account/email-offline');

  await page.context().setOffline(false);
  await pressButton(page, 'Send code');
  const codeField = page.getByLabel('6-digit code');
  await codeField.fill('4096');
  await captureScreen(page, 'account/code');

  const wrongCode = (await getSignInCode(LONG_EMAIL)) === '000000' ? '111111' : '000000';
  const enterWrongCode = async () => {
    await codeField.fill(wrongCode);
    await expect(codeField).toHaveValue('');
  };
  await enterWrongCode();
  await captureScreen(page, 'account/code-wrong');

  for (let attempt = 0; attempt < 5; attempt++) await enterWrongCode();
  await captureScreen(page, 'account/code-expired');
});

test('signed in', async ({ page }) => {
  await openWithSeason(page);
  await signIn(page);
  await captureScreen(page, 'account/synced');

  await pressButton(page, 'Delete account and data');
  await captureScreen(page, 'account/delete');
  await pressButton(page, 'Cancel');

  await page.route('**/sync', (route) => route.fulfill({ status: 503, json: {} }));
  await pressButton(page, 'Sync now');
  await expect(page.getByText('Sync failed')).toBeVisible();
  await captureScreen(page, 'account/sync-failed');

  // The later route takes precedence. Removing the earlier one first would let a retry succeed.
  await page.route('**/{sync,auth/refresh}', (route) =>
    route.fulfill({ status: 401, json: { code: 'unauthorized' } }),
  );
  await expect(page.getByText('Sign in again', { exact: true })).toBeVisible({ timeout: 60_000 });
  await captureScreen(page, 'account/expired');
});

test('pending changes', async ({ page }) => {
  await openWithSeason(page);
  await signIn(page);
  await page.context().setOffline(true);
  await restoreBike(page);
  await page.getByText('Needs connection').scrollIntoViewIfNeeded();
  await expect(page.getByText('1 change pending sync')).toBeVisible();
  await captureScreen(page, 'account/offline');

  await pressButton(page, 'Sign out');
  await captureScreen(page, 'account/sign-out');

  await pressButton(page, 'Sign out anyway');
  await page.context().setOffline(false);
  await captureScreen(page, 'account/signed-out');

  await pressButton(page, 'Sign in');
  await submitSignIn(page, createEmail());
  await expect(page.getByText('Different account')).toBeVisible();
  await captureScreen(page, 'account/switch');
});

test('account deleted from another phone', async ({ page }) => {
  await openWithSeason(page);
  const email = await signIn(page);
  const client = new ContractClient(createServerConnection(API_URL), getSignInCode);
  const { accessToken } = await client.signIn(email);
  await client.request('delete', '/account', { accessToken });

  await pressButton(page, 'Sync now');
  await pressButton(page, 'Sign in');
  await submitSignIn(page, email);
  await expect(page.getByText('Bring your journal along?')).toBeVisible();
  await expect(page.getByText('Sign in again in Settings')).toBeHidden();
  await captureScreen(page, 'account/move');
});
