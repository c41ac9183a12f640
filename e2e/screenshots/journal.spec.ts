import { test } from '@playwright/test';

import { buildSampleSeason } from '@dev/sample-season/build-sample-season';
import { buildBike, buildCustomTrack, buildSession, buildTrackDay } from '@test/build-records';

import { captureScreen } from '../support/capture-screen';
import { openApp } from '../support/open-app';
import { pressButton } from '../support/press-button';

const records = buildSampleSeason('2026-05-09');
const day = records.trackDay.at(-1);
const bestSession = records.session.find(
  ({ trackDayId, number }) => trackDayId === day.id && number === 3,
);

test('empty journal', async ({ page }) => {
  await openApp(page, '/journal');
  await captureScreen(page, 'journal/empty');
  await pressButton(page, 'Add a track day');
  await pressButton(page, 'Save track day');
  await captureScreen(page, 'journal/day-editor-errors');
});

test('no personal bests', async ({ page }) => {
  await openApp(page, '/journal/bests');
  await captureScreen(page, 'journal/bests-empty');
});

test('season', async ({ page }) => {
  await openApp(page, '/journal', { records });
  await captureScreen(page, 'journal/list');
  await pressButton(page, /Personal bests/);
  await captureScreen(page, 'journal/bests');
});

test('track day', async ({ page }) => {
  await openApp(page, `/journal/days/${day.id}`, { records });
  await captureScreen(page, 'journal/day');
  await pressButton(page, 'Delete track day');
  await captureScreen(page, 'journal/day-delete');
});

test('day editor', async ({ page }) => {
  await openApp(page, `/day-editor?dayId=${records.trackDay[2].id}`, { records });
  await captureScreen(page, 'journal/day-editor');
  await pressButton(page, /^Date/);
  await captureScreen(page, 'journal/calendar');
});

test('session detail', async ({ page }) => {
  await openApp(page, `/journal/sessions/${bestSession.id}`, { records });
  await pressButton(page, /^Lap 6,/);
  await pressButton(page, 'Strike lap');
  await page
    .getByRole('button', { name: /^Lap 1,/ })
    .evaluate((row) => row.scrollIntoView({ block: 'end' }));
  await captureScreen(page, 'journal/session');
});

test('session editor', async ({ page }) => {
  await openApp(page, `/session-editor?dayId=${day.id}`, { records });
  await captureScreen(page, 'journal/session-editor-new');
  await page.getByRole('textbox', { name: 'Rear hot pressure' }).fill('29.5');
  await page.getByRole('textbox', { name: 'Lap time' }).fill('2:01.3 157904 1.59.2');
  await pressButton(page, 'Add');
  await page.getByRole('textbox', { name: 'Lap time' }).fill('12.5');
  await pressButton(page, 'Add');
  await captureScreen(page, 'journal/session-editor-laps');
  await page.getByRole('textbox', { name: 'Lap time' }).fill('');
  await pressButton(page, 'Save session');
  await page.getByText('New personal best').waitFor();
  await captureScreen(page, 'journal/new-best');
});

test('tire result with history', async ({ page }) => {
  const inputs = {
    trackId: 'thunderhill-east',
    measuredTrackC: 35,
    hasWarmers: true,
    pace: 'advanced',
  };
  await openApp(page, '/result', { records, values: { 'advice-inputs': inputs } });
  await page
    .getByText('Your best session')
    .evaluate((band) => band.scrollIntoView({ block: 'center' }));
  await captureScreen(page, 'journal/last-time-here');
  await pressButton(page, 'Fit these for today’s session');
  await captureScreen(page, 'journal/day-editor-from-advice');
});

test('long names and nothing logged', async ({ page }) => {
  const bike = buildBike({ nickname: 'The endurance bike with the big tank', deleted: true });
  const track = buildCustomTrack({ name: 'Inland Empire Regional Airport Perimeter Circuit' });
  const blank = { bikeId: bike.id, trackId: track.id, ambientC: null, trackC: null };
  const emptyDay = buildTrackDay(blank);
  const untimedDay = buildTrackDay({ ...blank, date: '2026-05-10' });
  const session = buildSession({ trackDayId: untimedDay.id });
  await openApp(page, '/journal', {
    records: {
      bike: [bike],
      customTrack: [track],
      trackDay: [emptyDay, untimedDay],
      session: [session],
    },
  });
  await captureScreen(page, 'journal/list-untimed');
  await pressButton(page, /May 9/);
  await captureScreen(page, 'journal/day-empty');
  await openApp(page, `/journal/sessions/${session.id}`);
  await captureScreen(page, 'journal/session-empty');
});
