import type { Page } from '@playwright/test';

/** Presses the button named exactly `name`. Of several, it is the last: the one in the top sheet. */
export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).last().click();
}
