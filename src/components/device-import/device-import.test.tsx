import { act, screen } from '@testing-library/react-native';

import { saveRecording } from '@/services/traces/save-recording';
import { createSimulatedTransport } from '@dev/racebox/simulated-transport';
import { buildRecording } from '@test/build-recording';
import { buildBike, buildLapList, buildSession, buildTrackDay } from '@test/build-records';
import { buildSignedInPhone } from '@test/build-signed-in-phone';
import { loadSignedInPhone } from '@test/load-phone';
import { advanceTime, renderApp, restartApp } from '@test/render-app';
import { pressControl, typeText } from '@test/user-actions';

const bike = buildBike();
const day = buildTrackDay({ bikeId: bike.id });
const DAY_URL = `/journal/days/${day.id}`;

async function pressAndWait(name, durationMs = 1000) {
  await pressControl(name);
  await advanceTime(durationMs);
}

function openDay(settings = {}, records = {}) {
  const bluetooth = createSimulatedTransport(() => ({
    date: day.date,
    recordsPerSecond: 100_000,
    ...settings,
  }));
  return renderApp(DAY_URL, {
    records: { bike: [bike], trackDay: [day], ...records },
    services: { bluetooth },
  });
}

async function downloadMemory(buttonName = 'Import from device') {
  await pressAndWait(buttonName);
  await pressAndWait(/^RaceBox Mini/);
}

describe('import', () => {
  it('imports a session with 8 laps and a trace', async () => {
    await openDay();

    await downloadMemory();
    await pressAndWait('Import 1 session');
    await pressAndWait(/^Session 1/);

    expect(screen.getAllByRole('button', { name: /^Lap \d/ })).toHaveLength(8);
    expect(screen.getByRole('img', { name: /^Trace of lap 5/ })).toBeOnTheScreen();
  });

  it('skips a session that was imported before a restart', async () => {
    const services = await openDay();
    await downloadMemory();
    await pressAndWait('Import 1 session');
    await restartApp(DAY_URL, services);

    await downloadMemory();

    expect(screen.getByText('Already in your journal, so it’s skipped.')).toBeOnTheScreen();
    await pressAndWait('Done');
    expect(screen.getAllByRole('button', { name: /^Session \d/ })).toHaveLength(1);
  });

  it('adds the missing trace of a session that was imported before', async () => {
    const services = await openDay();
    await downloadMemory();
    await pressAndWait('Import 1 session');
    await services.files.deleteAllFiles();
    await services.storage.removeKeys(['trace-files']);
    await restartApp(DAY_URL, services);

    await downloadMemory();
    await pressAndWait('Add 1 trace');
    await pressAndWait('Done');
    await pressAndWait(/^Session 1/);

    expect(screen.getByRole('img', { name: /^Trace of lap 5/ })).toBeOnTheScreen();
  });

  it('names another track and leaves its session unselected', async () => {
    await openDay({ trackId: 'sonoma' });

    await downloadMemory();

    expect(screen.getByText('From another track')).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: /Sonoma/ })).not.toBeChecked();
  });

  it('holds back laps ridden the other way until the day’s direction is changed', async () => {
    const trackId = 'chuckwalla';
    await openDay({ trackId }, { trackDay: [{ ...day, trackId, direction: 'ccw' }] });
    await downloadMemory();
    expect(screen.getByRole('checkbox', { name: /Chuckwalla/ })).not.toBeChecked();

    await pressAndWait('Change the day to clockwise');

    expect(screen.getByRole('checkbox', { name: /Chuckwalla/ })).toBeChecked();
  });

  it('numbers an imported session before one that was ridden later', async () => {
    const session = buildSession({ trackDayId: day.id, startTime: '2026-05-09T23:00:00.000Z' });
    await openDay({}, { session: [session] });

    await downloadMemory();
    await pressAndWait('Import 1 session');

    expect(screen.getByRole('button', { name: /^Session 1.*8 laps/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Session 2.*4:00 PM/ })).toBeOnTheScreen();
  });

  it('attaches a recording to a logged session after a warning about its typed laps', async () => {
    const session = buildSession({ trackDayId: day.id, notes: 'Windy' });
    await openDay({}, { session: [session], lapList: [buildLapList(session.id, [61_000])] });
    await pressAndWait(/^Session 1/);

    await downloadMemory('Attach a recording');
    expect(screen.getByText('This replaces the 1 lap that you typed.')).toBeOnTheScreen();
    await pressAndWait('Attach to Session 1');

    expect(screen.getAllByRole('button', { name: /^Lap \d/ })).toHaveLength(8);
    expect(screen.getByText('Windy')).toBeOnTheScreen();
  });

  it('celebrates an imported personal best', async () => {
    const session = buildSession({ trackDayId: day.id });
    await openDay({}, { session: [session], lapList: [buildLapList(session.id, [200_000])] });

    await downloadMemory();
    await pressAndWait('Import 1 session');

    expect(screen.getByRole('heading', { name: 'New personal best' })).toBeOnTheScreen();
  });

  it('keeps the list after a failed save', async () => {
    const services = await openDay();
    services.files.writeText = () => Promise.reject(new Error('ENOSPC'));

    await downloadMemory();
    await pressAndWait('Import 1 session');

    expect(screen.getByText('Couldn’t save')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Import 1 session' })).toBeEnabled();
  });

  it('asks before closing during a download', async () => {
    await openDay({ recordsPerSecond: 600 });
    await downloadMemory();

    await pressAndWait('Close', 0);

    expect(screen.getByText('Leave without importing?')).toBeOnTheScreen();
  });
});

describe('problems', () => {
  it.each([
    ['bluetoothOff', 'Bluetooth is off.'],
    ['locationPermissionDenied', 'Allow location'],
    ['notFound', 'No lap timer found'],
  ])('explains a scan with the fault %s', async (fault, text) => {
    await openDay({ fault });

    await pressAndWait('Import from device', 15_000);

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it.each([
    ['plainMini', 'This RaceBox doesn’t store sessions'],
    ['empty', 'No sessions on it yet'],
    ['silent', 'The lap timer isn’t answering'],
  ])('explains a device with the fault %s', async (fault, text) => {
    await openDay({ fault });

    await downloadMemory();
    await advanceTime(10_000);

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('opens the phone’s settings when permission is denied', async () => {
    const services = await openDay({ fault: 'permissionDenied' });

    await pressAndWait('Import from device');
    await pressAndWait('Open Settings');

    expect(services.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it('offers Retry after a disconnect', async () => {
    await openDay({ fault: 'disconnecting' });
    await downloadMemory();
    expect(screen.getByText('Connection lost')).toBeOnTheScreen();

    await pressAndWait('Retry');

    expect(screen.getByText('1 session found')).toBeOnTheScreen();
  });

  it('asks for the security code until it is right', async () => {
    await openDay({ fault: 'locked' });
    await downloadMemory();

    await typeText('Security code', '1111');
    await pressAndWait('Unlock');
    expect(screen.getByText(/^That code didn’t work/)).toBeOnTheScreen();
    await typeText('Security code', '123 456');
    await pressAndWait('Unlock');

    expect(screen.getByText('1 session found')).toBeOnTheScreen();
  });
});

/** Opens the first of two synced sessions. The second holds the personal best, 0:59.000. */
async function openSyncedSession({ isOnline }) {
  const phone = await loadSignedInPhone();
  await phone.journal.save('trackDay', day);
  for (const built of [buildRecording(), buildRecording('2026-05-09T17:20:00.000Z', [59])]) {
    const ridingStyle = { hasWarmers: true, pace: 'race' };
    await saveRecording({ ...phone.services, ...phone }, { ...built, dayId: day.id, ridingStyle });
  }
  await phone.sync.syncNow();
  const { services, connection } = await buildSignedInPhone(phone.server);
  await renderApp(DAY_URL, { services });
  await advanceTime(1000);
  await act(() => connection.setOnline(isOnline));
  await pressAndWait(/^Session 1/);
  return connection;
}

describe('a trace from another phone', () => {
  it('needs a connection, and loads when it returns', async () => {
    const connection = await openSyncedSession({ isOnline: false });
    expect(screen.getByText('Needs connection')).toBeOnTheScreen();

    await act(() => connection.setOnline(true));
    await advanceTime(1000);

    expect(screen.getByRole('img', { name: /^Trace of lap 2/ })).toBeOnTheScreen();
  });

  it('shows the selected lap', async () => {
    await openSyncedSession({ isOnline: true });

    await pressAndWait(/^Lap 3/);

    expect(screen.getByRole('img', { name: /^Trace of lap 3/ })).toBeOnTheScreen();
  });

  it('compares against the personal best, then against a chosen lap', async () => {
    await openSyncedSession({ isOnline: true });

    await pressAndWait('Compare two laps');
    expect(screen.getByText('Lap 2 was 1.0 s slower')).toBeOnTheScreen();
    await pressAndWait('Compare with: Your best, 0:59.000');
    await pressControl(/^Lap 1 · 1:02/, 'radio');

    expect(screen.getByText('Lap 2 was 2.0 s faster')).toBeOnTheScreen();
    expect(screen.getByRole('adjustable', { name: 'Position on the lap' })).toBeOnTheScreen();
  });
});
