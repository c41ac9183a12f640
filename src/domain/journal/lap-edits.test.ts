import { buildLapList } from '@test/build-records';

import { findBestLap } from './best-lap';
import { appendTypedLaps, toggleLap } from './lap-edits';

const { laps } = buildLapList('session', [112_300, 110_100, 48_000]);

it('makes the next fastest lap the best when the best is struck', () => {
  expect(findBestLap(toggleLap(laps, laps[2].id)).timeMs).toBe(110_100);
});

it('restores a struck lap', () => {
  expect(findBestLap(toggleLap(toggleLap(laps, laps[2].id), laps[2].id)).timeMs).toBe(48_000);
});

it('does not restore a recorded lap outside the limits', () => {
  const pitLap = { id: 'pit', timeMs: 700_000, valid: false, traceStartMs: 0 };

  expect(toggleLap([pitLap], 'pit')[0].valid).toBe(false);
});

it('appends typed laps as valid', () => {
  expect(appendTypedLaps(laps, [111_000], () => 'new')[3]).toEqual({
    id: 'new',
    timeMs: 111_000,
    valid: true,
    traceStartMs: null,
  });
});
