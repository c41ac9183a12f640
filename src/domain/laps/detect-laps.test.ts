import * as fc from 'fast-check';

import {
  buildLaps,
  buildRide,
  CIRCLE_GATE,
  offsetPosition,
  removeFixes,
} from '@test/build-trace-points';

import { detectLaps } from './detect-laps';

const MARGIN = { laps: 0.1, lapSeconds: 60 };

const getValidity = (points) => detectLaps(points, CIRCLE_GATE).map((lap) => lap.valid);
const getValidTimes = (points) =>
  detectLaps(points, CIRCLE_GATE).flatMap((lap) => (lap.valid ? [lap.timeMs] : []));

describe('crossings', () => {
  it('returns each lap with its start, time and validity', () => {
    expect(detectLaps(buildLaps([62, 60]), CIRCLE_GATE)).toEqual([
      { startMs: expect.closeTo(6000), timeMs: 62_000, valid: true },
      { startMs: expect.closeTo(68_000), timeMs: 60_000, valid: true },
    ]);
  });

  it('interpolates between points that are a second apart', () => {
    const points = buildRide([{ laps: 2.2, lapSeconds: 60.37 }], { rateHz: 1 });

    expect(getValidTimes(points)).toEqual([60_370, 60_370]);
  });

  it('times a circuit that is run against the gate’s heading', () => {
    expect(getValidTimes(buildLaps([62, 60], { isClockwise: false }))).toEqual([62_000, 60_000]);
  });

  it.each([
    [24, 2],
    [26, 0],
  ])('with the gate %i m to the side finds %i laps', (eastM, lapCount) => {
    const gate = { ...CIRCLE_GATE, ...offsetPosition(eastM, 0) };

    expect(detectLaps(buildLaps([60, 60]), gate)).toHaveLength(lapCount);
  });

  it('ignores a straight that passes through the gate in the opposite direction', () => {
    const points = buildLaps([60, 60]).map((point) => ({
      ...point,
      lon: CIRCLE_GATE.lon + (point.lon - CIRCLE_GATE.lon) / 30,
    }));

    expect(detectLaps(points, CIRCLE_GATE).map((lap) => Math.round(lap.startMs))).toEqual([
      6000, 66_000,
    ]);
  });

  it.each([
    [19, 0],
    [20, 1],
  ])('at %i km/h finds %i laps', (speedKmh, lapCount) => {
    const points = buildLaps([300]).map((point) => ({ ...point, speedKmh }));

    expect(detectLaps(points, CIRCLE_GATE)).toHaveLength(lapCount);
  });

  it.each([[[]], [buildLaps([]).slice(0, 1)], [buildLaps([])]])(
    'finds no lap without two crossings (%#)',
    (points) => {
      expect(detectLaps(points, CIRCLE_GATE)).toEqual([]);
    },
  );
});

describe('stops', () => {
  const noise = fc.sample(fc.integer({ min: -300, max: 300 }), { seed: 1, numRuns: 9001 });

  it.each([1, 40])(
    'finds no lap in 3 minutes parked on the line, reporting %i km/h',
    (speedKmh) => {
      const points = Array.from({ length: 4500 }, (_, index) => ({
        t: index * 40,
        ...offsetPosition(noise[2 * index] / 100, noise[2 * index + 1] / 100),
        speedKmh,
      }));

      expect(detectLaps(points, CIRCLE_GATE)).toEqual([]);
    },
  );

  const pitStopRide = buildRide([
    { laps: 4, lapSeconds: 60 },
    { parkSeconds: 240 },
    { laps: 3.2, lapSeconds: 60 },
  ]);

  it.each([
    ['recorded', pitStopRide],
    ['unrecorded', pitStopRide.filter((point) => point.speedKmh > 0)],
  ])('keeps six laps around a %s pit stop of 4 minutes', (_, points) => {
    expect(getValidity(points)).toEqual([true, true, true, false, true, true, true]);
    expect(getValidTimes(points)).toEqual([60_000, 60_000, 60_000, 60_000, 60_000, 60_000]);
  });

  it.each([
    [9.5, true],
    [10, false],
  ])('marks a lap with a stop of %f s as valid=%s', (parkSeconds, valid) => {
    const half = { laps: 0.5, lapSeconds: 60 };

    expect(getValidity(buildRide([MARGIN, half, { parkSeconds }, half, MARGIN]))).toEqual([valid]);
  });

  it.each([
    [29, 200],
    [601, 700],
  ])('marks a lap of %i s as not valid', (lapSeconds, radiusM) => {
    expect(getValidity(buildLaps([lapSeconds], { radiusM }))).toEqual([false]);
  });
});

describe('gaps', () => {
  it.each([300, 80])(
    'strikes only the two laps beside an 8 s gap across the line, in a %i m curve',
    (radiusM) => {
      const points = removeFixes(buildLaps([31, 31, 31, 31], { radiusM }), 64_000, 72_000);

      expect(getValidity(points)).toEqual([true, false, false, true]);
      expect(getValidTimes(points)).toEqual([31_000, 31_000]);
    },
  );

  it('never merges or splits laps, wherever an 8 s gap falls', () => {
    const points = buildLaps([40, 40, 40, 40], { radiusM: 200 });

    for (let startMs = 47_050; startMs < 116_000; startMs += 700) {
      const laps = detectLaps(removeFixes(points, startMs, startMs + 8000), CIRCLE_GATE);

      expect(laps).toHaveLength(4);
      expect(laps.filter((lap) => lap.valid && lap.timeMs !== 40_000)).toEqual([]);
    }
  });

  it('accepts a crossing in a gap of 3 s', () => {
    expect(getValidity(removeFixes(buildLaps([60, 60]), 64_500, 67_500))).toEqual([true, true]);
  });

  it.each([
    [9000, true],
    [10_000, false],
  ])('marks a lap with %i ms unrecorded as valid=%s', (gapMs, valid) => {
    expect(getValidity(removeFixes(buildLaps([60]), 20_000, 20_000 + gapMs))).toEqual([valid]);
  });
});

describe('outliers', () => {
  const points = buildLaps([60, 60, 60]);

  it.each([
    ['0,0', { lat: 0, lon: 0 }],
    ['another continent', { lat: -33, lon: 151 }],
    ['just past the line', offsetPosition(0, 40)],
    ['no latitude', { lat: Number.NaN }],
    ['no speed', { speedKmh: Number.NaN }],
    ['an earlier time', { t: 5 }],
    ['a later time', { t: 9e9 }],
  ])('keeps every lap with one point at %s', (_, fault) => {
    for (const faultIndex of [0, 300, 655, 660, 1500, points.length - 1]) {
      const faultyPoints = points.with(faultIndex, { ...points[faultIndex], ...fault });

      expect(getValidTimes(faultyPoints)).toEqual([60_000, 60_000, 60_000]);
    }
  });
});
