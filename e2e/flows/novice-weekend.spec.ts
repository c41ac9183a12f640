import { expect, test } from '@playwright/test';

import { SIMULATOR_STORAGE_KEY } from '@dev/racebox/simulator-settings';
import { buildWeatherResponse } from '@test/build-forecast';

import { openApp } from '../support/open-app';
import { pressButton } from '../support/press-button';
import { signIn } from '../support/sign-in';
import { EVEN_WEAR_PHOTO, GRAINING_PHOTO, pickPhoto } from '../support/wear';

const EVE_DATE = '2026-05-08';
const DAY_DATE = '2026-05-09';
/** The air warms from 41 °F at 8 AM by 3 °C an hour. */
const WEATHER = buildWeatherResponse({
  date: EVE_DATE,
  getHour: (hour) => ({ ambientC: Math.min(Math.max(5 + 3 * (hour - 8), 5), 20) }),
});
/** Holds recordings from 9:20, 10:20 and 11:20 AM. */
const LAP_TIMER = { date: DAY_DATE, sessionCount: 3, recordsPerSecond: 40_000 };

const setTime = (page, time, date = DAY_DATE) =>
  page.clock.setSystemTime(`${date}T${time}:00-07:00`);
const openTab = (page, name) => page.getByRole('tab', { name }).click();
const fillField = (page, name, text) => page.getByRole('textbox', { name }).last().fill(text);
const expectText = (page, text) =>
  expect(page.getByText(text).filter({ visible: true }).last()).toBeVisible();

async function planDay(page) {
  await pressButton(page, /Add a bike/);
  await page.getByLabel('Year', { exact: true }).fill('2021');
  await page.getByLabel('Model', { exact: true }).fill('ninja 400');
  await pressButton(page, /^Kawasaki Ninja 400/);
  await pressButton(page, 'Save bike');
  await pressButton(page, 'Choose a track');
  await page.getByRole('radio', { name: /Thunderhill East/ }).click();
  await pressButton(page, /change day/);
  await page.getByRole('radio', { name: /Tomorrow/ }).click();
  await pressButton(page, 'Fetch weather');
  await expectText(page, /Noon forecast/);

  await pressButton(page, 'Pick my tires');
  await expectText(page, /Stock tires are enough/);
  await pressButton(page, 'Front tire, not set');
  await fillField(page, 'Search or type a tire', 'Dunlop GPR-300');
  await pressButton(page, /^Use “Dunlop GPR-300”/);
  await pressButton(page, 'Rear tire, not set');
  await pressButton(page, /^Same as the front/);
  await pressButton(page, 'Back to Tires');
}

async function startDay(page) {
  await pressButton(page, 'Fetch weather');
  await expectText(page, /forecast on your phone still applies/);
  await expect(page.getByRole('textbox', { name: 'Air temperature' })).toHaveValue('41');

  await pressButton(page, 'Pick my tires');
  await pressButton(page, 'Use my tires for today’s session');
  await pressButton(page, 'Save and add session');
  await fillField(page, 'Front cold pressure', '30');
  await fillField(page, 'Rear cold pressure', '30');
  await pressButton(page, 'Save session');
  await expectText(page, 'Session 1 is in your journal');
  await pressButton(page, 'Back to Tires');
}

async function enterHotPressures(page, frontPsi, rearPsi) {
  await fillField(page, 'Front hot', frontPsi);
  await fillField(page, 'Rear hot', rearPsi);
}

async function checkTwoSessions(page) {
  await setTime(page, '09:40');
  await pressButton(page, 'Check pressure');
  await enterHotPressures(page, '31', '33');
  await expectText(page, 'Small rise');
  await pressButton(page, 'Save to session 1');

  await setTime(page, '10:40');
  await enterHotPressures(page, '33', '34');
  await expectText(page, 'Up 4 psi');
  await pressButton(page, 'Log as a new session');
  await pressButton(page, 'Save session');
}

async function chooseTire(page, axleLabel, name) {
  await pressButton(page, new RegExp(`^${axleLabel} tire`));
  await fillField(page, 'Search or type a tire', name);
  await page.getByRole('radio', { name }).click();
}

async function changeTires(page) {
  await openTab(page, 'Journal');
  await pressButton(page, /Thunderhill East/);
  await pressButton(page, 'Add session');
  await chooseTire(page, 'Front', 'R11 Soft');
  await expectText(page, 'The front tire needs warmers');
  await chooseTire(page, 'Front', 'Supercorsa SC3');
  await pressButton(page, /^Rear tire/);
  await pressButton(page, /^Same as the front/);
  await pressButton(page, /^Front: 30 psi cold/);
  await pressButton(page, /^Rear: 26 psi cold/);
  await pressButton(page, 'Save session');

  await setTime(page, '11:40');
  await openTab(page, 'Tires');
  await enterHotPressures(page, '32', '28');
  await expect(page.getByRole('heading', { name: 'Keep it there' })).toHaveCount(2);
  await pressButton(page, 'Save to session 3');
}

async function photographRearTire(page) {
  await openTab(page, 'Journal');
  await pressButton(page, 'Add tire wear photos');
  await pressButton(page, /^Rear tire/);
  for (const [index, path] of [GRAINING_PHOTO, EVEN_WEAR_PHOTO, GRAINING_PHOTO].entries()) {
    await expectText(page, `Step ${index + 1} of 3`);
    await pickPhoto(page, 'Library', path);
  }
  await pressButton(page, 'Analyze');
  await expectText(page, 'Sign in to analyze');
  await pressButton(page, 'Back to May 9');
}

async function importLaps(page) {
  await pressButton(page, 'Import from device');
  await pressButton(page, /^RaceBox Mini/);
  await page.getByRole('button', { name: 'Import 3 sessions' }).click({ timeout: 60_000 });
  await expect(page.getByRole('button', { name: /^Session \d.*8 laps/ })).toHaveCount(3);
}

async function openRearWear(page) {
  await pressButton(page, /^Session 3/);
  await page.getByRole('button', { name: /Looks like graining/ }).click({ timeout: 60_000 });
}

async function tryEngineWork(page) {
  await openTab(page, 'Classes');
  await pressButton(page, /What if/);
  await page.getByRole('checkbox', { name: 'Engine internals' }).click();
  await expectText(page, /^WMRRA: .*Lightweight Supersport/);
}

test.use({ permissions: ['camera'] });

test('a novice on a Ninja 400 without warmers rides a weekend', async ({ page, browser }) => {
  await page.route('**/weather?*', (route) => route.fulfill({ json: WEATHER }), { times: 1 });
  await setTime(page, '21:00', EVE_DATE);
  await openApp(page, '/', { values: { [SIMULATOR_STORAGE_KEY]: LAP_TIMER } });
  await planDay(page);

  await setTime(page, '08:30');
  await page.reload();
  await expectText(page, /^Today, May 9/);
  await page.context().setOffline(true);
  await startDay(page);
  await checkTwoSessions(page);
  await setTime(page, '11:10');
  await changeTires(page);
  await photographRearTire(page);
  await importLaps(page);

  await page.context().setOffline(false);
  const email = await signIn(page);
  await openTab(page, 'Journal');
  await openRearWear(page);
  await expectText(page, /rests on the forecast for its hour: about 84°F/);

  const secondPage = await browser.newPage();
  await openApp(secondPage, '/');
  await signIn(secondPage, email);
  await openTab(secondPage, 'Journal');
  await pressButton(secondPage, /Ninja 400 · 3 sessions/);
  await openRearWear(secondPage);
  await expectText(secondPage, 'Try a better-suited compound');
  await tryEngineWork(secondPage);
  await secondPage.close();
});
