import { PRESET_TRACKS } from '@/data/tracks';
import { createSimulatedTransport } from '@dev/racebox/simulated-transport';
import { buildServices } from '@test/build-services';

import { DownloadFlow } from './download-flow';
import { LapDeviceError } from './lap-device-error';
import { RaceBoxClient } from './racebox-client';

async function startScan(settings = {}) {
  const transport = createSimulatedTransport(() => ({ recordsPerSecond: 50_000, ...settings }));
  const services = buildServices();
  const flow = new DownloadFlow(new RaceBoxClient(transport), services, {
    tracks: PRESET_TRACKS,
    dayTrackId: 'thunderhill-east',
  });
  void flow.scan();
  await jest.advanceTimersByTimeAsync(2000);
  const [device] = flow.state.getState().devices ?? [];
  return { flow, device, transport, ...services, getState: flow.state.getState };
}

async function startDownload(settings) {
  const context = await startScan(settings);
  void context.flow.connect(context.device);
  await jest.advanceTimersByTimeAsync(2000);
  return context;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

it('lists a device once, however often it advertises', async () => {
  const { getState } = await startScan();

  expect(getState().devices).toMatchObject([{ model: 'RaceBox Mini S', serial: '2231400187' }]);
});

it('ends a scan after 15 s', async () => {
  const { getState } = await startScan({ fault: 'notFound' });

  await jest.advanceTimersByTimeAsync(12_999);
  expect(getState().isFinished).toBe(false);
  await jest.advanceTimersByTimeAsync(1);
  expect(getState()).toEqual({ step: 'scanning', devices: [], isFinished: true });
});

it('downloads 8 laps with only the status and download commands', async () => {
  const { getState, transport } = await startDownload();

  expect(getState().listing.sessions[0].laps).toHaveLength(8);
  expect(transport.commandIds).toEqual([0x22, 0x23]);
});

it('keeps the screen awake for the download and no longer', async () => {
  const { setScreenAwake } = await startDownload();

  expect(setScreenAwake.mock.calls).toEqual([[true], [false]]);
});

it('estimates the remaining time from the transfer rate', async () => {
  const { getState } = await startDownload({ recordsPerSecond: 600 });
  const { progress } = getState();

  expect(Math.round(progress.remainingMs / 5000) * 5).toBe(40);
});

it('tells the device about a cancel, and does not report it as a failure', async () => {
  const { flow, getState, transport, crashReporter } = await startDownload({
    recordsPerSecond: 600,
  });

  flow.lapDevice.cancel();
  await jest.advanceTimersByTimeAsync(0);

  expect(getState().listing).toMatchObject({ interruption: 'canceled', sessions: [] });
  expect(transport.commandIds).toEqual([0x22, 0x23, 0x23]);
  expect(crashReporter.reportError).not.toHaveBeenCalled();
});

it('leaves no connection or timer behind when it stops', async () => {
  const { flow } = await startDownload({ recordsPerSecond: 600 });

  flow.stop();
  await jest.advanceTimersByTimeAsync(0);

  expect(jest.getTimerCount()).toBe(0);
});

it('keeps whole sessions after a disconnect, and gets the rest on retry', async () => {
  const { flow, getState, crashReporter } = await startDownload({
    fault: 'disconnecting',
    sessionCount: 2,
  });
  expect(getState().listing.sessions).toHaveLength(1);
  expect(crashReporter.reportError).toHaveBeenCalledWith(
    'import.disconnected',
    expect.any(LapDeviceError),
  );

  void flow.retry();
  await jest.advanceTimersByTimeAsync(2000);

  expect(getState().listing.sessions).toHaveLength(2);
});

it('times out on a device that sends only live data', async () => {
  const { getState } = await startDownload({ fault: 'silent' });

  await jest.advanceTimersByTimeAsync(8000);

  expect(getState()).toEqual({ step: 'failed', failure: 'timeout' });
});

it('sends a wrong code once, and downloads after the right one', async () => {
  const { flow, device, getState, transport } = await startDownload({ fault: 'locked' });

  await flow.unlock(device, 1111);
  expect(getState().attempt).toBe('rejected');
  void flow.unlock(device, 123_456);
  await jest.advanceTimersByTimeAsync(2000);

  expect(getState().step).toBe('listed');
  expect(transport.commandIds).toEqual([0x22, 0x30, 0x30, 0x23]);
});

it('sends nothing to a plain Mini', async () => {
  const { getState, transport } = await startDownload({ fault: 'plainMini' });

  expect(getState()).toEqual({ step: 'failed', failure: 'noMemory' });
  expect(transport.commandIds).toEqual([]);
});

it('holds back a session that is still being recorded', async () => {
  const { getState } = await startDownload({ fault: 'stillRecording', date: '2026-05-09' });
  const { listing } = getState();

  expect([listing.sessions.length, listing.hasOpenSession]).toEqual([1, true]);
});

it('reports a failed connection', async () => {
  const { flow, device, getState, transport } = await startScan();
  transport.connect = () => Promise.reject(new Error('GATT 133'));

  await flow.connect(device);

  expect(getState()).toEqual({ step: 'failed', failure: 'connectionFailed' });
});
