import { screen } from '@testing-library/react-native';

import { buildBike, buildLapList, buildSession, buildTrackDay } from '@test/build-records';
import { renderApp } from '@test/render-app';
import { pressControl, typeText } from '@test/user-actions';

const bike = buildBike();
const day = buildTrackDay({ bikeId: bike.id, date: '2026-05-09' });
const setup = { trackDayId: day.id, tireRearId: 'pirelli-superbike-sc1-rear', coldPsiRear: 24 };
const bestSession = buildSession({ ...setup, hotPsiRear: 29.3, trackC: 41 });
const laterSession = buildSession({ ...setup, number: 2, hotPsiRear: 25 });
const records = {
  bike: [bike],
  trackDay: [day],
  session: [bestSession, laterSession],
  lapList: [buildLapList(bestSession.id, [110_100]), buildLapList(laterSession.id, [112_300])],
};
const values = {
  'advice-inputs': {
    trackId: 'thunderhill-east',
    ambientC: 22,
    measuredTrackC: 37,
    hasWarmers: true,
    pace: 'advanced',
  },
};

it('answers a logged hot pressure', async () => {
  await renderApp(`/journal/sessions/${bestSession.id}`, { records });

  expect(screen.getByRole('heading', { name: /^Let out/ })).toBeOnTheScreen();
});

it('answers a hot pressure as it is typed', async () => {
  await renderApp(`/session-editor?dayId=${day.id}`, { records });

  await typeText('Rear hot pressure', '29,5');

  expect(screen.getByText(/^Rear: Let out/)).toBeOnTheScreen();
});

it('shows the best session here beside the advice', async () => {
  await renderApp('/result', { records, values });

  expect(screen.getByRole('heading', { name: 'Last time here' })).toBeOnTheScreen();
  expect(screen.getByText('29.3')).toBeOnTheScreen();
  expect(screen.getByText('41° track · 22° air · Warmers')).toBeOnTheScreen();
});

it('opens the best session above its day', async () => {
  await renderApp('/result', { records, values });

  await pressControl(/Session 1 · May 9, 2026/);
  await pressControl('Back to May 9');

  expect(screen.getByRole('heading', { name: 'Sat, May 9' })).toBeOnTheScreen();
});

it('starts today’s day and session from the advice', async () => {
  await renderApp('/result', { records, values });

  await pressControl('Use for today’s session');

  expect(screen.getByLabelText('Track temperature')).toHaveDisplayValue('37');

  await pressControl('Save and add session');

  expect(screen.getByRole('heading', { name: 'Session 1' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Rear cold pressure')).toHaveDisplayValue('23');
});

it('adds the advised session to today’s day when there is one', async () => {
  await renderApp('/result', { records, values });
  await pressControl('Use for today’s session');
  await pressControl('Save and add session');
  await pressControl('Save session');

  await pressControl('Use for today’s session');

  expect(screen.getByRole('heading', { name: 'Session 2' })).toBeOnTheScreen();
});
