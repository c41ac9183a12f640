import { screen } from '@testing-library/react-native';

import { buildBike, buildLapList, buildSession, buildTrackDay } from '@test/build-records';
import { renderApp, restartApp } from '@test/render-app';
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

it('names the minimum when air is let out with no cold pressure logged', async () => {
  await renderApp(`/session-editor?dayId=${day.id}`, { records });

  await typeText('Rear cold pressure', '');
  await typeText('Rear hot pressure', '29');

  expect(screen.getByText(/never below 23 psi cold/)).toBeOnTheScreen();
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

it('starts a session on the fitted tires, at their own cold pressure', async () => {
  const fittedBike = { ...bike, fittedTireRearId: 'michelin-power-cup-2' };
  await renderApp('/result', { records: { bike: [fittedBike] }, values });

  await pressControl('Use my tires for today’s session');
  await pressControl('Save and add session');

  expect(screen.getByRole('button', { name: 'Rear tire, Michelin Power Cup 2' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Rear cold pressure')).toHaveDisplayValue('22');
});

it('takes the bike’s tires on the result, and fills both axles from a tire made for both', async () => {
  await renderApp('/result', { records: { bike: [bike] }, values });

  await pressControl('Front tire, not set');
  await typeText('Search or type a tire', 'power cup');
  await pressControl(/Michelin Power Cup 2/, 'radio');

  expect(screen.getByText('On your YZF-R6')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Rear tire, not set' })).not.toBeOnTheScreen();
});

it('offers the cold pressure that was advised after the previous session', async () => {
  await renderApp(`/session-editor?dayId=${day.id}`, {
    records: { ...records, session: [bestSession] },
  });

  await pressControl(/Rear: 23 psi cold/);

  expect(screen.getByLabelText('Rear cold pressure')).toHaveDisplayValue('23');
});

it('offers a new tire’s starting pressure', async () => {
  await renderApp(`/session-editor?dayId=${day.id}`, { records });
  await pressControl(/^Rear tire/);
  await typeText('Search or type a tire', 'power cup');
  await pressControl(/Michelin Power Cup 2/, 'radio');

  await pressControl(/Rear: 22 psi cold/);

  expect(screen.getByLabelText('Rear cold pressure')).toHaveDisplayValue('22');
});

it('warns when a session’s tire needs warmers and has none', async () => {
  await renderApp(`/session-editor?dayId=${day.id}`, {
    records: { ...records, session: [buildSession({ ...setup, hasWarmers: false })] },
  });

  expect(screen.getByText('The rear tire needs warmers')).toBeOnTheScreen();
});

it('starts a session with the track temperature measured for its day', async () => {
  const measuredScope = { trackId: day.trackId, date: day.date };
  await renderApp(`/session-editor?dayId=${day.id}`, {
    records,
    values: { 'advice-inputs': { measuredTrackC: 44, measuredScope } },
  });

  expect(screen.getByLabelText('Track temp')).toHaveDisplayValue('44');
});

describe('on the day itself', () => {
  const fittedBike = { ...bike, fittedTireRearId: setup.tireRearId };
  const renderCheck = (session) =>
    renderApp('/pressure-check', {
      records: { bike: [fittedBike], trackDay: [day], session },
      values,
    });

  beforeEach(() => {
    jest.useFakeTimers({ now: Date.parse('2026-05-09T11:00:00-07:00') });
  });

  it('checks against the session’s cold pressure, and saves the reading to it', async () => {
    const session = buildSession(setup);
    const services = await renderCheck([session]);

    await typeText('Rear hot', '29');
    await pressControl('Save to session 1');

    expect(screen.getByText('Saved to session 1.')).toBeOnTheScreen();
    expect(screen.getByText('Next time, start at 23 psi cold.')).toBeOnTheScreen();
    await restartApp(`/journal/sessions/${session.id}`, services);
    expect(screen.getByText('Next time, start at 23 psi cold.')).toBeOnTheScreen();
  });

  it('starts the next check from the cold pressure that the saved one advised', async () => {
    await renderCheck([buildSession(setup)]);
    await typeText('Rear hot', '29');
    await pressControl('Save to session 1');

    await typeText('Rear hot', '27');
    await pressControl('Log as a new session');

    expect(screen.getByRole('heading', { name: 'Session 2' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Rear cold pressure')).toHaveDisplayValue('23');
    expect(screen.getByLabelText('Rear hot pressure')).toHaveDisplayValue('27');
  });

  it('keeps the logged cold pressure of a tire with no target', async () => {
    const session = buildSession({
      ...setup,
      tireRearId: null,
      tireRearName: 'GPR-300',
      hotPsiRear: 28,
    });
    await renderApp('/pressure-check', {
      records: {
        bike: [{ ...bike, fittedTireRearName: 'GPR-300' }],
        trackDay: [day],
        session: [session],
      },
      values,
    });

    expect(screen.getByLabelText('Rear cold')).toHaveDisplayValue('24');
  });

  it('starts a later session on the fitted tires from the last cold pressure', async () => {
    const session = buildSession({ ...setup, coldPsiRear: 25, hotPsiRear: 27 });
    await renderApp('/result', {
      records: { bike: [fittedBike], trackDay: [day], session: [session] },
      values,
    });

    await pressControl('Use my tires for today’s session');

    expect(screen.getByLabelText('Rear cold pressure')).toHaveDisplayValue('25');
  });

  it('does not check saved readings against a tire that is chosen afterward', async () => {
    await renderCheck([buildSession(setup)]);
    await typeText('Rear hot', '29');
    await pressControl('Save to session 1');

    await pressControl(/^Rear tire/);
    await typeText('Search or type a tire', 'power cup');
    await pressControl(/Michelin Power Cup 2/, 'radio');

    expect(screen.getByLabelText('Rear hot')).toHaveDisplayValue('');
  });

  it('checks the new tire after a change in a session', async () => {
    const services = await renderCheck([bestSession]);
    await restartApp(`/session-editor?dayId=${day.id}`, services);
    await pressControl(/^Rear tire/);
    await typeText('Search or type a tire', 'power cup');
    await pressControl(/Michelin Power Cup 2/, 'radio');
    expect(screen.getByText('Saving also updates the tires on your YZF-R6.')).toBeOnTheScreen();
    await pressControl('Save session');

    await restartApp('/pressure-check', services);

    expect(screen.getByText('Aim for 23.7–25.7 psi')).toBeOnTheScreen();
  });
});
