import { screen } from '@testing-library/react-native';

import { buildBike, buildLapList, buildSession, buildTrackDay } from '@test/build-records';
import { renderApp } from '@test/render-app';
import { pressControl, typeText } from '@test/user-actions';

const bike = buildBike();
const day = buildTrackDay({ bikeId: bike.id });
const session = buildSession({
  trackDayId: day.id,
  startTime: '2026-05-09T16:20:31.250Z',
  tireRearId: 'pirelli-superbike-sc1-rear',
  coldPsiRear: 23,
  hotPsiRear: 25,
  suspension: { ...buildSession().suspension, rReb: { value: 12, unit: 'clicks' } },
});
const records = {
  bike: [bike],
  trackDay: [day],
  session: [session],
  lapList: [buildLapList(session.id, [112_300])],
};

/** Opens an editor over a detail screen, and returns a spy on the storage writes that follow. */
async function openEditor(url, buttonName) {
  const { storage } = await renderApp(url, { records });
  await pressControl(buttonName);
  return jest.spyOn(storage, 'setEntries');
}

const openNewSession = () => openEditor(`/journal/days/${day.id}`, 'Add session');
const openSavedSession = () => openEditor(`/journal/sessions/${session.id}`, 'Edit');

function getWrittenRecords(writeSpy) {
  return writeSpy.mock.calls.flatMap(([entries]) => entries).map(([, value]) => JSON.parse(value));
}

it('starts from the previous session, without its hot pressure', async () => {
  await openNewSession();

  expect(screen.getByRole('heading', { name: 'Session 2' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Start time')).toHaveDisplayValue('10:20');
  expect(screen.getByLabelText('Rear cold pressure')).toHaveDisplayValue('23');
  expect(screen.getByLabelText('Rear rebound')).toHaveDisplayValue('12');
  expect(screen.getByLabelText('Rear hot pressure')).toHaveDisplayValue('');
});

it('drops the carried pressure when the tire changes', async () => {
  await openNewSession();

  await pressControl(/^Rear tire/);
  await pressControl(/Superbike SC2/, 'radio');

  expect(screen.getByLabelText('Rear cold pressure')).toHaveDisplayValue('');
});

it('lists a changed setting as it is typed', async () => {
  await openNewSession();

  await typeText('Rear rebound', '10');

  expect(screen.getByText('12 → 10 clicks')).toBeOnTheScreen();
});

it('stores the unit with a suspension value', async () => {
  const writeSpy = await openNewSession();

  await typeText('Rear rebound', '1,25');
  await pressControl('Rear rebound in clicks. Switch to turns');
  await pressControl('Save session');

  expect(getWrittenRecords(writeSpy)[0].record.suspension.rReb).toEqual({
    value: 1.25,
    unit: 'turns',
  });
});

it('saves added laps and the lap still in the field', async () => {
  const writeSpy = await openNewSession();

  await typeText('Lap time', '1:55.3 1.54.2');
  await pressControl('Add');
  await typeText('Lap time', '153100');
  await pressControl('Save session');

  expect(getWrittenRecords(writeSpy)[0].record.laps.map(({ timeMs }) => timeMs)).toEqual([
    115_300, 114_200, 113_100,
  ]);
});

it.each(['Add', 'Save session'])(
  'refuses a 12-second lap on %s and keeps the text',
  async (buttonName) => {
    await openNewSession();

    await typeText('Lap time', '12.5');
    await pressControl(buttonName);

    expect(screen.getByText(/A lap takes from 30 seconds to 10 minutes/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Lap time')).toHaveDisplayValue('12.5');
  },
);

it('celebrates a new personal best', async () => {
  await openNewSession();

  await typeText('Lap time', '1:50.1');
  await pressControl('Save session');

  expect(screen.getByRole('heading', { name: 'New personal best' })).toBeOnTheScreen();
  expect(screen.getByText('2.2 s faster than your 1:52.300')).toBeOnTheScreen();
});

it('writes only the note when only the note changed', async () => {
  const writeSpy = await openSavedSession();

  await typeText('Notes', 'Good drive');
  await pressControl('Save session');

  expect(getWrittenRecords(writeSpy).map(({ record }) => record)).toEqual([
    { ...session, notes: 'Good drive', updatedAt: expect.any(String) },
  ]);
});

it('writes only the lap list when only a lap changed', async () => {
  const writeSpy = await openSavedSession();

  await pressControl('Strike lap 1');
  await pressControl('Save session');

  expect(getWrittenRecords(writeSpy).map(({ kind }) => kind)).toEqual(['lapList']);
});

it('stores a typed start time in the track’s time zone', async () => {
  const writeSpy = await openSavedSession();

  await typeText('Start time', '1720');
  await pressControl('Save session');

  expect(getWrittenRecords(writeSpy)[0].record.startTime).toBe('2026-05-10T00:20:00.000Z');
});

it('shows a failed write and keeps the form for another try', async () => {
  const writeSpy = await openNewSession();
  writeSpy.mockRejectedValueOnce(new Error('Disk is full.'));
  await typeText('Lap time', '1:55.3');

  await pressControl('Save session');

  expect(screen.getByText('Couldn’t save')).toBeOnTheScreen();
  expect(screen.getByLabelText('Lap time')).toHaveDisplayValue('1:55.3');

  await pressControl('Save session');

  expect(screen.getByRole('button', { name: /Session 2.*1 lap.*1:55\.300/ })).toBeOnTheScreen();
});

it('asks before a typed lap is discarded', async () => {
  await openNewSession();
  await typeText('Lap time', '1:55.3');

  await pressControl('Cancel');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
