import { expect, test } from '@playwright/test';

import {
  buildAnalysisRequest,
  buildFindings,
  buildWearAnalysis,
  buildWearPhotos,
} from '@test/build-wear';

import { captureScreen } from '../support/capture-screen';
import { openApp } from '../support/open-app';
import { pressButton } from '../support/press-button';
import { createEmail, submitSignIn } from '../support/sign-in';
import {
  EVEN_WEAR_PHOTO,
  GRAINING_PHOTO,
  pickPhoto,
  WEAR_DAY,
  WEAR_RECORDS,
  WEAR_SESSION,
} from '../support/wear';

const CAPTURE_URL = `/wear-capture?dayId=${WEAR_DAY.id}`;

test('wear guide', async ({ page }) => {
  await openApp(page, '/wear-guide');
  await captureScreen(page, 'wear/guide');
  await page.setViewportSize({ width: 390, height: 4400 });
  await page.screenshot({ path: 'screenshots/wear/guide.whole.png' });
});

test('no session, and a denied camera', async ({ page }) => {
  await openApp(page, CAPTURE_URL, { records: { trackDay: [WEAR_DAY] } });
  await captureScreen(page, 'wear/no-session');

  await page.context().grantPermissions([]);
  await openApp(page, CAPTURE_URL, { records: WEAR_RECORDS });
  await page.getByRole('button', { name: /Front tire/ }).click();
  await page.getByText('The camera is off').waitFor();
  await captureScreen(page, 'wear/denied');
});

test('capture and result', async ({ page, context }) => {
  await context.grantPermissions(['camera']);
  await openApp(page, `/journal/days/${WEAR_DAY.id}`, { records: WEAR_RECORDS });
  await page.getByRole('button', { name: 'Add tire wear photos' }).click();
  await captureScreen(page, 'wear/choose-tire');

  await page.getByRole('button', { name: /Rear tire/ }).click();
  await pickPhoto(page, 'Library', EVEN_WEAR_PHOTO);
  await page.getByText('Step 2 of 3').waitFor();
  await captureScreen(page, 'wear/camera');
  await pickPhoto(page, 'Library', GRAINING_PHOTO);
  await page.getByText('Step 3 of 3').waitFor();
  await pickPhoto(page, 'Library', EVEN_WEAR_PHOTO);
  await page.getByRole('button', { name: 'Analyze' }).waitFor();
  await captureScreen(page, 'wear/review');

  await page.getByRole('button', { name: 'Analyze' }).click();
  await captureScreen(page, 'wear/signed-out');

  await pressButton(page, 'Sign in');
  await submitSignIn(page, createEmail());
  await page.getByText('Try next session').waitFor();
  await captureScreen(page, 'wear/result');

  await page.getByRole('button', { name: 'Not right? Center' }).click();
  await captureScreen(page, 'wear/correction');
  await context.setOffline(true);
  await page.getByRole('button', { name: 'Choose blistering' }).click();
  await page.getByRole('heading', { name: 'Needs connection' }).waitFor();
  await captureScreen(page, 'wear/offline');
  await context.setOffline(false);
  await expect(page.getByText('Stop and see the tire vendor')).toBeVisible({ timeout: 60_000 });
  await captureScreen(page, 'wear/stop');

  await page.goto(`/journal/sessions/${WEAR_SESSION.id}`);
  await page.getByText('Looks like blistering').scrollIntoViewIfNeeded();
  await captureScreen(page, 'wear/session');
});

test('unread photos, and a failed upload', async ({ page }) => {
  const session = { ...WEAR_SESSION, tireRearId: null, hotPsiRear: null };
  const rearPhotos = buildWearPhotos(session.id, 'rear');
  const frontPhotos = buildWearPhotos(session.id, 'front');
  const photoFindings = buildFindings({
    left: {
      condition: null,
      problem: 'blurred',
      evidence: 'The photo is blurred. Hold still and retake it.',
    },
    centre: { condition: null, evidence: 'The surface matches none of the patterns.' },
    right: { condition: 'cold_tear' },
  });
  await openApp(page, `/journal/wear?sessionId=${session.id}&tire=rear`, {
    records: {
      ...WEAR_RECORDS,
      session: [session],
      wearPhoto: [...Object.values(rearPhotos), ...Object.values(frontPhotos)],
      wearAnalysis: [buildWearAnalysis(buildAnalysisRequest(rearPhotos), { photoFindings })],
    },
    values: { 'wear-photo-files': { uploadStates: { [frontPhotos.centre.id]: 'failed' } } },
  });
  await captureScreen(page, 'wear/unread');

  await page.goto(`/journal/wear?sessionId=${session.id}&tire=front`);
  await page.getByText('Upload failed').waitFor();
  await captureScreen(page, 'wear/upload-failed');
});
