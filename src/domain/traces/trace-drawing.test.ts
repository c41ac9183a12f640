import { buildLaps, buildTrace, offsetPosition, removeFixes } from '@test/build-trace-points';

import { removeOutliers } from './remove-outliers';
import { getTracePoints } from './trace';
import { buildTraceDrawing, buildTraceOutline } from './trace-drawing';

const BOX = { width: 300, height: 200, padding: 10 };

const drawFixes = (fixes) => buildTraceDrawing(getTracePoints(buildTrace(fixes)), BOX);

function getBounds(path) {
  const pairs = path.split(/[ML]/).flatMap((pair) => (pair ? [pair.split(' ').map(Number)] : []));
  const [xs, ys] = [0, 1].map((axis) => pairs.map((pair) => Math.round(pair[axis])));
  return [Math.min(...xs), Math.min(...ys), Math.max(...xs), Math.max(...ys)];
}

it('draws a circle as a centered circle, although a degree of longitude is shorter', () => {
  expect(getBounds(drawFixes(buildLaps([60])).speedPaths.join(''))).toEqual([60, 10, 240, 190]);
});

it('turns a tall circuit without mirroring it', () => {
  const corners = [offsetPosition(0, 0), offsetPosition(0, 560), offsetPosition(100, 560)];
  const points = corners.map((corner, index) => ({
    ...corner,
    t: index * 1000,
    speedKmh: 99,
    leanDeg: 0,
  }));

  expect(buildTraceDrawing(points, BOX).speedPaths[0]).toBe('M10 75L290 75L290 125');
});

it('puts the slowest and the fastest stretch in the first and the last band', () => {
  const { speedPaths } = drawFixes(buildLaps([120]));

  expect(speedPaths.map((path) => path.split('M').length - 1)).toEqual([1, 0, 0, 2]);
});

it('reports the speed range and the largest lean to either side', () => {
  const fixes = buildLaps([60], { isClockwise: false });

  expect(drawFixes(fixes).extremes).toEqual({
    minSpeedKmh: 113.1,
    topSpeedKmh: 113.1,
    maxLeanDeg: 18.5,
  });
});

it('leaves a gap open instead of cutting the corner', () => {
  const [path] = drawFixes(removeFixes(buildLaps([60]), 20_000, 28_000)).speedPaths;

  expect(path.match(/M/g)).toHaveLength(2);
});

it('keeps its scale when a point was at 0,0', () => {
  const fixes = buildLaps([60]);
  const faultyFixes = fixes.with(100, { ...fixes[100], lat: 0, lon: 0 });

  expect(getBounds(buildTraceOutline(removeOutliers(faultyFixes)))).toEqual([0, 0, 100, 100]);
});

it('simplifies the outline of a whole session to fit its record', () => {
  const fixes = buildLaps(Array.from({ length: 20 }, () => 60));

  expect(buildTraceOutline(getTracePoints(buildTrace(fixes))).length).toBeLessThanOrEqual(2000);
});
