import { PRESET_TRACKS } from '@/data/tracks';
import { convertCustomTrack } from '@/domain/tracks/track';
import { buildRecording } from '@test/build-recording';
import { buildCustomTrack, buildLapList, buildSession, buildTrackDay } from '@test/build-records';
import { buildTables } from '@test/build-tables';

import { isPreselected, planImport } from './plan-import';

const day = buildTrackDay({ date: '2026-05-09' });
const dayTrack = PRESET_TRACKS.find(({ id }) => id === day.trackId);
const { recording } = buildRecording('2026-05-09T16:20:00.000Z');

function planRecordings(recordings, records = {}, track = dayTrack) {
  const tables = buildTables({ trackDay: [day], ...records });
  return planImport(tables, recordings, { day, track, timeZone: 'America/Los_Angeles' });
}

it.each([
  ['this day and track', {}, true],
  [
    'that evening, which is the next day in UTC',
    { recordingStartTime: '2026-05-10T01:00:00.000Z' },
    true,
  ],
  ['another day', { recordingStartTime: '2026-05-08T16:20:00.000Z' }, false],
  ['another preset', { trackId: 'sonoma' }, false],
  ['an unknown track far away', { trackId: null }, false],
  ['a ride without laps', { laps: [] }, false],
])('decides whether to preselect a recording from %s', (_, overrides, expected) => {
  expect(planRecordings([{ ...recording, ...overrides }]).map(isPreselected)).toEqual([expected]);
});

it.each([[{ lat: null, lon: null }], [{ lat: 45.01, lon: 10 }]])(
  'matches an inferred gate to a custom track at %j',
  (coordinates) => {
    const track = convertCustomTrack(buildCustomTrack(coordinates));

    expect(planRecordings([{ ...recording, trackId: null }], {}, track)[0].isSameTrack).toBe(true);
  },
);

it.each([
  [false, true],
  [true, false],
])('with its session deleted=%s marks a recording as imported=%s', (deleted, isImported) => {
  const { deviceSerial, recordingStartTime } = recording;
  const session = [buildSession({ deviceSerial, recordingStartTime, deleted })];

  expect(planRecordings([recording], { session })[0].isImported).toBe(isImported);
});

describe('a session that was logged by hand', () => {
  const laterRecording = buildRecording('2026-05-09T16:40:00.000Z').recording;
  const getMatches = (records) =>
    planRecordings([laterRecording, recording], records).map((each) => each.loggedSession?.number);

  it('is matched to the nearest recording only', () => {
    const session = buildSession({ trackDayId: day.id, startTime: '2026-05-09T16:35:00.000Z' });

    expect(getMatches({ session: [session] })).toEqual([undefined, 1]);
  });

  it.each([
    ['an hour before the first recording', '2026-05-09T15:20:00.000Z', [1, undefined]],
    ['more than 90 minutes before it', '2026-05-09T14:49:00.000Z', [undefined, undefined]],
    ['more than 15 minutes after the last', '2026-05-09T17:00:00.000Z', [undefined, undefined]],
  ])('decides the match when it was logged %s', (_, startTime, expected) => {
    const session = buildSession({ trackDayId: day.id, startTime });

    expect(getMatches({ session: [session] })).toEqual(expected);
  });

  it('is not matched when it has typed laps', () => {
    const session = buildSession({ trackDayId: day.id, startTime: '2026-05-09T16:20:00.000Z' });
    const lapList = [buildLapList(session.id, [61_000])];

    expect(getMatches({ session: [session], lapList })).toEqual([undefined, undefined]);
  });
});
