import { buildRide, buildTrace, removeFixes } from '@test/build-trace-points';

// 300 m of radius in 40 s a lap is 47.1 m/s, and so 0.755 g.
const STAGES = [{ laps: 1, lapSeconds: 40 }];

it.each([25, 1])('derives a steady right turn at %i Hz, also across north', (rateHz) => {
  const trace = buildTrace(buildRide(STAGES, { rateHz }));

  expect(new Set(trace.gLat)).toEqual(new Set([0.75]));
  expect(new Set(trace.leanDeg)).toEqual(new Set([37]));
});

it('gives a left turn a negative lean', () => {
  expect(buildTrace(buildRide(STAGES, { isClockwise: false })).leanDeg[50]).toBe(-37);
});

it('derives braking from the change in speed', () => {
  const fixes = buildRide(STAGES).map((fix) => ({ ...fix, speedKmh: 200 - 0.035_316 * fix.t }));

  expect(buildTrace(fixes.slice(0, 30)).gLong[15]).toBe(-1);
});

it('ignores the heading of a parked bike', () => {
  const fixes = buildRide([{ parkSeconds: 2 }]).map((fix) => ({
    ...fix,
    speedKmh: 4,
    headingDeg: fix.t % 360,
  }));

  expect(new Set(buildTrace(fixes).leanDeg)).toEqual(new Set([0]));
});

it('does not smooth across a gap', () => {
  const trace = buildTrace(removeFixes(buildRide(STAGES), 5000, 35_000));

  expect(new Set(trace.leanDeg)).toEqual(new Set([37]));
});

it('counts time from the first fix', () => {
  expect(buildTrace(buildRide(STAGES).slice(100, 103)).t).toEqual([0, 100, 200]);
});
