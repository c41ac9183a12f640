import { test } from '@playwright/test';

import { buildBike, buildSession, buildTrackDay } from '@test/build-records';

import { captureScreen } from '../support/capture-screen';
import { openApp } from '../support/open-app';

const R6 = buildBike({
  nickname: 'R6',
  fittedTireFrontId: 'dunlop-kr448-front',
  fittedTireRearId: 'dunlop-kr451-rear',
});
const NINJA_400 = buildBike({
  make: 'Kawasaki',
  model: 'Ninja 400',
  displacementCc: 399,
  frontTireSize: '110/70-17',
  rearTireSize: '150/60-17',
  fittedTireFrontId: 'dunlop-q3-plus',
  fittedTireRearName: 'Dunlop Sportmax GPR-300',
});
const MILD_DAY = { ambientC: 22, measuredTrackC: 37, hasWarmers: true, pace: 'advanced' };

function buildSeed(inputs = {}, bike = R6) {
  return { records: { bike: [bike] }, values: { 'advice-inputs': { ...MILD_DAY, ...inputs } } };
}

const SCREENS = {
  'result-mild': ['/result', buildSeed()],
  'result-cold': ['/result', buildSeed({ ambientC: 8, measuredTrackC: 11, hasWarmers: false })],
  'result-too-hot': ['/result', buildSeed({ ambientC: 42, measuredTrackC: 66, pace: 'race' })],
  'result-wet': ['/result', buildSeed({ isWet: true })],
  'result-small-bike': ['/result', buildSeed({ hasWarmers: false, pace: 'novice' }, NINJA_400)],
  'result-no-bike': ['/result', {}],
  'set-line': ['/tire-set?id=Diablo Superbike', buildSeed({ measuredTrackC: 55 })],
  'set-single': ['/tire-set?id=michelin-power-slick-2', buildSeed()],
  compare: ['/compare', buildSeed()],
  'compare-four': [
    '/compare?ids=michelin-power-performance-hard-rear,pirelli-supercorsa-sp,dunlop-q5',
    buildSeed({ measuredTrackC: 47, hasWarmers: false }),
  ],
};

for (const [name, [url, seed]] of Object.entries(SCREENS)) {
  test(`tires ${name}`, async ({ page }) => {
    await openApp(page, url, seed);
    await captureScreen(page, `tires/${name}`);
  });
}

test('tires compare-picker', async ({ page }) => {
  await openApp(page, '/compare', buildSeed());
  await page.getByRole('button', { name: 'Edit' }).click();
  await page.getByLabel('Search tires').fill('bridgestone');
  await captureScreen(page, 'tires/compare-picker');
});

test('tires sources', async ({ page }) => {
  await openApp(page, '/sources?ids=pirelli-superbike-sc0-rear', buildSeed());
  await captureScreen(page, 'tires/sources');

  await page.getByRole('button', { name: 'How each figure was set' }).click();
  await captureScreen(page, 'tires/sources-figures');
});

test('pressure check', async ({ page }) => {
  await openApp(page, '/pressure-check', buildSeed());
  await captureScreen(page, 'pressure-check/empty');

  await page.getByLabel('Front hot').fill('36');
  await page.getByLabel('Rear hot').fill('28');
  await page.getByLabel('Rear cold').fill('21');
  await captureScreen(page, 'pressure-check/advice');

  await page.getByLabel('Front hot').fill('235');
  await page.getByLabel('Rear cold').fill('19');
  await captureScreen(page, 'pressure-check/query-and-large-rise');
});

test('pressure check without a target', async ({ page }) => {
  await openApp(page, '/pressure-check', buildSeed({}, NINJA_400));
  await page.getByLabel('Front hot').fill('32');
  await captureScreen(page, 'pressure-check/no-target');

  await page.getByRole('button', { name: 'Enter your vendor’s target' }).last().click();
  await page.getByLabel('Front cold target').fill('30');
  await page.getByRole('button', { name: 'Save target' }).click();
  await captureScreen(page, 'pressure-check/vendor-target');
});

test('tire picker', async ({ page }) => {
  await openApp(page, '/pressure-check');
  await page.getByRole('button', { name: 'Rear tire, not set' }).click();
  await page.getByLabel('Search or type a tire').fill('supercorsa');
  await captureScreen(page, 'tires/picker');
});

test('pressure check saved to a session', async ({ page }) => {
  const day = buildTrackDay({ bikeId: R6.id, date: '2026-05-09' });
  const session = buildSession({ trackDayId: day.id, coldPsiFront: 33, coldPsiRear: 19 });
  await page.clock.setFixedTime('2026-05-09T09:25:00-07:00');
  await openApp(page, '/pressure-check', {
    records: { bike: [R6], trackDay: [day], session: [session] },
  });

  await page.getByLabel('Rear hot').fill('24');
  await page.getByRole('button', { name: 'Save to session 1' }).click();
  await captureScreen(page, 'pressure-check/saved');
});
