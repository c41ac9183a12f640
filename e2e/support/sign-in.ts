import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { API_URL } from './addresses';

/** Returns an address with no account, since all tests of a run share one database. */
export function createEmail(): string {
  return `rider-${randomUUID().slice(0, 6)}@example.com`;
}

/** Returns the code that the dev server last mailed to `email`. */
export async function getSignInCode(email: string): Promise<string> {
  const response = await fetch(`${API_URL}/dev/sign-in-code?${new URLSearchParams({ email })}`);
  const { code } = (await response.json()) as { code: string };
  return code;
}

/** Fills the sign-in screen, which must be open. */
export async function submitSignIn(page: Page, email: string): Promise<void> {
  await page.getByLabel('Email address').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  const codeField = page.getByLabel('6-digit code');
  await codeField.waitFor();
  await codeField.fill(await getSignInCode(email));
}

/** Signs in from the Settings tab of the open app, and stays there after the first sync. */
export async function signIn(page: Page, email = createEmail()): Promise<string> {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Sign in' }).click();
  await submitSignIn(page, email);
  await expect(page.getByText('All synced')).toBeVisible();
  return email;
}
