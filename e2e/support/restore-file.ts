import type { Page } from '@playwright/test';

/** Picks a file with `text` in "Restore from a file". Settings must be open. */
export async function restoreFile(page: Page, text: string): Promise<void> {
  const chooserEvent = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Restore from a file' }).click();
  const chooser = await chooserEvent;
  await chooser.setFiles({
    name: 'outlap-journal.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  });
}
