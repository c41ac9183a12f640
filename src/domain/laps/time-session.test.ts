import { buildLaps, buildRide, CIRCLE_GATE, offsetPosition } from '@test/build-trace-points';

import { timeSession } from './time-session';

const points = buildLaps([60, 60, 60]);
const shortLayout = { id: 'short', startFinish: CIRCLE_GATE, outlineLengthKm: 1.9 };
const longLayout = { id: 'long', startFinish: CIRCLE_GATE, outlineLengthKm: 3.5 };
const neighbor = {
  id: 'neighbor',
  startFinish: { ...CIRCLE_GATE, ...offsetPosition(-500, 0) },
  outlineLengthKm: 1.9,
};
const customTrack = { id: 'custom', startFinish: null, outlineLengthKm: null };

it('uses the gate of the day’s track first', () => {
  expect(timeSession(points, [shortLayout, longLayout], 'long').trackId).toBe('long');
});

it('uses another track’s gate when the trace does not cross the day’s', () => {
  expect(timeSession(points, [neighbor, shortLayout], 'neighbor').trackId).toBe('short');
});

it('tells layouts that share a gate apart by their length', () => {
  expect(timeSession(points, [longLayout, shortLayout], 'custom').trackId).toBe('short');
});

it('infers a gate when no track matches', () => {
  const ride = buildRide([{ laps: 3.5, lapSeconds: 60 }]);

  const { trackId, laps } = timeSession(ride, [neighbor, customTrack], 'custom');

  expect(trackId).toBeNull();
  expect(laps.map((lap) => lap.timeMs)).toEqual([60_000, 60_000, 60_000]);
});

it('infers the gate on the circuit when the road to it was faster', () => {
  const road = Array.from({ length: 600 }, (_, index) => ({
    t: (index - 600) * 100,
    ...offsetPosition(0, (index - 600) * 5),
    speedKmh: 180,
  }));
  const ride = [...road, ...buildRide([{ laps: 3.9, lapSeconds: 60 }], { startLaps: 0 })];

  expect(timeSession(ride, [], 'custom').laps).toHaveLength(3);
});

it('finds no laps on a ride that never returns', () => {
  const ride = buildRide([{ laps: 0.8, lapSeconds: 200 }]);

  expect(timeSession(ride, [shortLayout], 'short')).toEqual({ trackId: null, laps: [] });
});
