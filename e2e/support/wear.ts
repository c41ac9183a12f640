import type { Page } from '@playwright/test';

import { buildBike, buildSession, buildTrackDay } from '@test/build-records';

export const GRAINING_PHOTO = 'e2e/fixtures/tire-graining.jpg';
export const EVEN_WEAR_PHOTO = 'e2e/fixtures/tire-even-wear.jpg';

const bike = buildBike();
export const WEAR_DAY = buildTrackDay({ bikeId: bike.id });
/** The rear tire came in above its hot target. */
export const WEAR_SESSION = buildSession({
  trackDayId: WEAR_DAY.id,
  tireRearId: 'pirelli-superbike-sc1-rear',
  hotPsiRear: 29,
});
export const WEAR_RECORDS = { bike: [bike], trackDay: [WEAR_DAY], session: [WEAR_SESSION] };

/** Answers the system's photo picker, which `buttonName` opens, with the file at `path`. */
export async function pickPhoto(page: Page, buttonName: string, path: string): Promise<void> {
  const fileChooserPromise = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  const fileChooser = await fileChooserPromise;
  await fileChooser.setFiles(path);
}
