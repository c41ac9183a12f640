import { buildLapList, buildSession, buildTrackDay } from '@test/build-records';
import { buildTables } from '@test/build-tables';

import { compareWithPersonalBest, describeProgress } from './describe-progress';
import {
  calculatePersonalBests,
  findBestAtTrack,
  findNewBest,
  findPersonalBest,
} from './personal-bests';

const SCOPE = { trackId: 'chuckwalla', bikeId: 'r6', direction: 'cw' };

/** Builds one day with one session for each entry. */
function buildJournal(...entries) {
  const trackDay = entries.map(([date, , overrides]) =>
    buildTrackDay({ ...SCOPE, date, ...overrides }),
  );
  const session = trackDay.map(({ id }) => buildSession({ trackDayId: id }));
  const lapList = session.map(({ id }, index) => buildLapList(id, entries[index][1]));
  return buildTables({ trackDay, session, lapList });
}

it('takes the fastest lap of any day', () => {
  const tables = buildJournal(['2026-03-07', [112_300, 110_100]], ['2026-04-04', [111_000]]);

  expect(findPersonalBest(tables, SCOPE)).toMatchObject({
    timeMs: 110_100,
    day: { date: '2026-03-07' },
  });
});

it.each([{ trackId: 'sonoma' }, { bikeId: 'sv650' }, { direction: 'ccw' }])(
  'keeps a separate best for %j, most recently ridden first',
  (overrides) => {
    const tables = buildJournal(['2026-03-07', [110_100]], ['2026-04-04', [115_000], overrides]);

    expect(calculatePersonalBests(tables).map(({ timeMs }) => timeMs)).toEqual([115_000, 110_100]);
  },
);

it('gives a tie to the earlier day', () => {
  const tables = buildJournal(['2026-04-04', [110_100]], ['2026-03-07', [110_100]]);

  expect(findPersonalBest(tables, SCOPE).day.date).toBe('2026-03-07');
});

it('ignores a deleted day and a day with no laps', () => {
  const tables = buildJournal(['2026-03-07', [110_100], { deleted: true }], ['2026-04-04', []]);

  expect(calculatePersonalBests(tables)).toEqual([]);
});

it('finds the best at a track in the direction last ridden', () => {
  const tables = buildJournal(
    ['2026-03-07', [110_100]],
    ['2026-04-04', [115_000], { direction: 'ccw' }],
  );

  expect(findBestAtTrack(tables, 'chuckwalla', 'r6').timeMs).toBe(115_000);
});

describe('findNewBest', () => {
  const tables = buildJournal(['2026-03-07', [110_100]]);

  it('reports the time that was beaten', () => {
    expect(findNewBest(tables, SCOPE, { timeMs: 112_300 })).toMatchObject({
      timeMs: 110_100,
      previousTimeMs: 112_300,
    });
  });

  it.each([{ timeMs: 110_100 }, undefined])(
    'reports nothing when the previous best is %j',
    (previousBest) => {
      expect(findNewBest(tables, SCOPE, previousBest)).toBeUndefined();
    },
  );
});

it.each([
  ['2026-03-07', '6.2 s faster since March'],
  ['2026-05-02', '6.2 s faster since May 2'],
  ['2025-05-02', '6.2 s faster since May 2025'],
  ['2026-06-01', 'The time to beat'],
])('describes the progress against a slower day on %s', (date, expected) => {
  const tables = buildJournal([date, [124_615]], ['2026-05-09', [118_412]]);

  expect(describeProgress(findPersonalBest(tables, SCOPE))).toBe(expected);
});

it.each([
  [0, '4.0 s off your personal best'],
  [2, '1.5 s faster than any day before'],
  [3, 'Equals your personal best'],
])('compares the best of day index %d with the personal best', (dayIndex, expected) => {
  const personalBest = findPersonalBest(
    buildJournal(
      ['2026-03-01', [114_000]],
      ['2026-03-02', [111_500]],
      ['2026-03-03', [110_000]],
      ['2026-03-04', [110_000]],
    ),
    SCOPE,
  );

  expect(compareWithPersonalBest(personalBest.dayBests[dayIndex], personalBest)).toBe(expected);
});
