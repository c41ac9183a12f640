import { buildLaps, buildTrace } from '@test/build-trace-points';

import { createEmptyTrace, getTracePoints, traceSchema } from './trace';

const trace = buildTrace(buildLaps([60], { rateHz: 1 }));

it('returns a span’s points with one on each side', () => {
  const points = getTracePoints(trace, { startMs: 1500, timeMs: 2000 });

  expect(points.map((point) => point.t)).toEqual([1000, 2000, 3000, 4000]);
});

it('thins a long trace and keeps its ends', () => {
  const points = getTracePoints(buildTrace(buildLaps([588])));

  expect([points.length, points[0].t, points.at(-1).t]).toEqual([4001, 0, 599_900]);
});

it('returns no points for an empty trace', () => {
  expect(getTracePoints(createEmptyTrace())).toEqual([]);
});

it.each([
  ['columns of different lengths', { lat: [45] }],
  ['a null', { t: trace.t.with(3, null) }],
  ['a later version', { version: 2 }],
])('refuses a file with %s', (_, overrides) => {
  expect(traceSchema.safeParse({ ...trace, ...overrides }).success).toBe(false);
});
