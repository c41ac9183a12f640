import { PRESET_TRACKS } from '@/data/tracks';
import { DISTANCE_UNITS } from '@/utils/units';
import { buildCustomTrack, buildSession, buildTrackDay } from '@test/build-records';

import { describeTrack } from './describe-track';
import { getTrackOutlines } from './get-track-outlines';
import { searchTracks } from './search-tracks';
import { convertCustomTrack, getTrackName } from './track';

const buildTrack = (overrides) => convertCustomTrack(buildCustomTrack(overrides));
const findPreset = (id) => PRESET_TRACKS.find((track) => track.id === id);

it.each([
  ['Mugello', 'MUG'],
  ['Barber Motorsports Park Main', 'BMP'],
  ['road  America', 'RA'],
])('abbreviates %s as %s', (name, expected) => {
  expect(buildTrack({ name }).code).toBe(expected);
});

it.each([
  [buildTrack(), 'Airfield Circuit'],
  [buildTrack({ deleted: true }), 'Airfield Circuit (removed)'],
  [undefined, 'Unknown track'],
])('names a track for history (%#)', (track, expected) => {
  expect(getTrackName(track)).toBe(expected);
});

describe('describeTrack', () => {
  it("gives the figures in the rider's unit", () => {
    expect(describeTrack(findPreset('sonoma'), DISTANCE_UNITS.mi)).toBe(
      '2.22 mi · 12 turns · Clockwise',
    );
  });

  it('marks estimated figures', () => {
    expect(describeTrack(findPreset('pueblo'), DISTANCE_UNITS.km)).toBe(
      '3.54 km · 10 turns (est.) · Clockwise (est.)',
    );
  });

  it('says when a track also runs in reverse', () => {
    expect(describeTrack(findPreset('chuckwalla'), DISTANCE_UNITS.km)).toBe(
      '4.31 km · 17 turns · Clockwise or reversed',
    );
  });

  it("uses a day's direction, and omits unknown figures", () => {
    expect(
      describeTrack(buildTrack({ lengthKm: null, turns: null }), DISTANCE_UNITS.km, 'ccw'),
    ).toBe('Counterclockwise');
  });
});

it.each([
  ['  THUNDER west ', ['Thunderhill West']],
  ['weathertech', ['Laguna Seca']],
  ['Colorado', ['High Plains', 'Pueblo']],
  ['sónoma, ca', ['Sonoma']],
  ['mugello', []],
])('searches the presets for "%s"', (query, expected) => {
  expect(searchTracks(PRESET_TRACKS, query).map((track) => track.name)).toEqual(expected);
});

it("takes a track's outline from its latest session with a trace", () => {
  const day = buildTrackDay({ trackId: 'sonoma' });
  const sessions = [
    { startTime: '2026-05-09T18:00:00.000Z', traceOutline: 'M2 2' },
    { startTime: '2026-05-09T17:00:00.000Z', traceOutline: 'M1 1' },
    { startTime: '2026-05-09T19:00:00.000Z', traceOutline: null },
  ].map((fields) => buildSession({ trackDayId: day.id, ...fields }));

  expect(getTrackOutlines(sessions, new Map([[day.id, day]]))).toEqual(
    new Map([['sonoma', 'M2 2']]),
  );
});
