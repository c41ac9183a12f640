import { buildLaps, buildRide, buildTrace } from '@test/build-trace-points';

import { compareLaps, findDecisiveSection } from './compare-laps';
import { createEmptyTrace } from './trace';

const MARGIN = { laps: 0.1, lapSeconds: 60 };

const buildLap = (lapSeconds, options) => ({
  trace: buildTrace(buildLaps([lapSeconds], options)),
  startMs: 6000,
  timeMs: lapSeconds * 1000,
});

/** Returns the gap at each quarter lap, in hundredths of a second. Adding 0 turns -0 into 0. */
const getQuarterGaps = (samples) =>
  [0, 75, 150, 225, 300].map((index) => Math.round(samples[index].gapMs / 10) + 0);

const slowCornerLap = {
  trace: buildTrace(
    buildRide([
      { laps: 0.6, lapSeconds: 60 },
      { laps: 0.1, lapSeconds: 80 },
      { laps: 0.4, lapSeconds: 60 },
      MARGIN,
    ]),
  ),
  startMs: 6000,
  timeMs: 62_000,
};

it('runs from no gap to the difference in lap time', () => {
  expect(getQuarterGaps(compareLaps(buildLap(62), buildLap(60)))).toEqual([0, 50, 100, 150, 200]);
});

it('gives both speeds by distance', () => {
  expect(compareLaps(buildLap(62), buildLap(60))[150]).toMatchObject({
    distanceM: expect.closeTo(942, -1),
    speedKmh: 109.4,
    referenceSpeedKmh: 113.1,
  });
});

it('shows the loss where it happened', () => {
  expect(getQuarterGaps(compareLaps(slowCornerLap, buildLap(60)))).toEqual([0, 0, 0, 200, 200]);
});

it('aligns a lap that was timed at another gate', () => {
  const reference = { ...buildLap(60), startMs: 1000 };

  expect(getQuarterGaps(compareLaps(slowCornerLap, reference))).toEqual([0, 0, 0, 200, 200]);
});

it.each([
  ['the other direction', buildLap(60, { isClockwise: false })],
  ['another layout', buildLap(60, { radiusM: 450 })],
  ['no points', { ...buildLap(60), trace: createEmptyTrace() }],
])('refuses a lap with %s', (_, reference) => {
  expect(compareLaps(buildLap(60), reference)).toBeNull();
});

it.each([
  [slowCornerLap, buildLap(60), 2000],
  [buildLap(60), slowCornerLap, -2000],
])('finds the section that decided the lap (%#)', (lap, reference, changeMs) => {
  expect(findDecisiveSection(compareLaps(lap, reference))).toMatchObject({
    middleIndex: 165,
    changeMs: expect.closeTo(changeMs, -1),
  });
});
