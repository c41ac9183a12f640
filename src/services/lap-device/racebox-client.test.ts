import {
  concatenateBytes,
  encodeDownloadStart,
  encodeRecord,
  encodeReply,
  encodeStateChange,
} from '@dev/racebox/encode-replies';
import { connectToReplay } from '@dev/racebox/replay-transport';
import { buildLaps, CIRCLE_GATE } from '@test/build-trace-points';

const START_MS = Date.parse('2026-05-09T16:00:00.000Z');
const ACK = encodeReply(0x23, true);
const [START, PAUSE, STOP] = ['recording', 'paused', 'stopped'].map(encodeStateChange);

/** Returns the 132 records of a two-lap stint. */
const encodeStint = (startSeconds) =>
  buildLaps([60, 60], { rateHz: 1 }).map((fix) =>
    encodeRecord({ ...fix, t: START_MS + startSeconds * 1000 + fix.t }),
  );

async function downloadFrames(frames, announcedCount = 1000) {
  const stream = concatenateBytes([encodeDownloadStart(announcedCount), ...frames.flat()]);
  const client = await connectToReplay(stream);
  const listing = client.listSessions({
    tracks: [{ id: 'circle', startFinish: CIRCLE_GATE, outlineLengthKm: 1.9 }],
    dayTrackId: 'circle',
    onProgress: jest.fn(),
  });
  await jest.runAllTimersAsync();
  return { client, ...(await listing) };
}

beforeEach(() => jest.useFakeTimers());

it('lists a session with its identity, duration and laps', async () => {
  const { sessions } = await downloadFrames([START, encodeStint(0), STOP, ACK]);

  expect(sessions).toMatchObject([
    {
      id: '0000000001/2026-05-09T16:00:00.000Z',
      durationMs: 131_000,
      trackId: 'circle',
      laps: [{ timeMs: 60_000 }, { timeMs: 60_000 }],
    },
  ]);
});

it.each([
  ['a stop marker', [STOP, START], 2],
  ['a start marker after a power loss', [START], 2],
  ['a pause', [PAUSE], 1],
  ['a pause and a start marker', [PAUSE, START], 1],
])('counts the sessions with %s between two stints', async (_, markers, sessionCount) => {
  const { sessions } = await downloadFrames([encodeStint(0), markers, encodeStint(200), ACK]);

  expect(sessions).toHaveLength(sessionCount);
});

it('keeps the whole session and drops the partial one when the device goes silent', async () => {
  const listing = await downloadFrames([encodeStint(0), STOP, START, encodeStint(200)]);

  expect(listing).toMatchObject({ interruption: 'timeout', sessions: [{ durationMs: 131_000 }] });
});

it('completes without the final ACK when every announced record has arrived', async () => {
  const listing = await downloadFrames([encodeStint(0)], 132);

  expect(listing).toMatchObject({ interruption: null, sessions: [{ durationMs: 131_000 }] });
});

it('does not take the ACK of another command for the end of the download', async () => {
  const { sessions } = await downloadFrames([encodeReply(0x30, true), encodeStint(0), ACK]);

  expect(sessions).toHaveLength(1);
});

it('reports a refused download', async () => {
  expect(await downloadFrames([encodeReply(0x23, false)])).toMatchObject({
    interruption: 'refused',
  });
});

it('counts a corrupt record and times the laps without it', async () => {
  const records = encodeStint(0);
  records[30][40] ^= 0xff;

  expect(await downloadFrames([records, ACK])).toMatchObject({
    corruptFrameCount: 1,
    sessions: [{ laps: [{ valid: true }, { valid: true }] }],
  });
});

it('leaves a point at 0,0 out of the imported trace', async () => {
  const nullIsland = encodeRecord({
    t: START_MS + 30_500,
    lat: 0,
    lon: 0,
    speedKmh: 99,
    headingDeg: 0,
  });
  const { client, sessions } = await downloadFrames([
    encodeStint(0).toSpliced(31, 0, nullIsland),
    ACK,
  ]);
  const onProgress = jest.fn();

  const trace = client.importSession(sessions[0].id, onProgress);
  await jest.runAllTimersAsync();

  await expect(trace).resolves.toHaveProperty('lat.length', 132);
  expect(onProgress).toHaveBeenLastCalledWith(1);
});
