import { buildLaps, offsetPosition, removeFixes } from '@test/build-trace-points';

import { removeOutliers } from './remove-outliers';

const points = buildLaps([60]);
const moveRange = (startIndex, endIndex, getPosition) =>
  points.map((point, index) =>
    index >= startIndex && index < endIndex ? { ...point, ...getPosition(point) } : point,
  );

it('keeps a clean trace with a gap whole', () => {
  const pointsWithGap = removeFixes(points, 20_000, 40_000);

  expect(removeOutliers(pointsWithGap)).toEqual(pointsWithGap);
});

it('removes a wrong position that lasts 10 s before the first good fix', () => {
  const faultyPoints = moveRange(0, 100, () => offsetPosition(50_000, 0));

  expect(removeOutliers(faultyPoints)).toEqual(points.slice(100));
});

it('removes 0,0 even when it is most of the trace', () => {
  expect(removeOutliers(moveRange(0, 600, () => ({ lat: 0, lon: 0 })))).toEqual(points.slice(600));
});

it('keeps both sides of a lasting correction of 55 m', () => {
  const correctedPoints = moveRange(200, points.length, ({ lat }) => ({ lat: lat + 0.0005 }));

  expect(removeOutliers(correctedPoints)).toEqual(correctedPoints);
});

it('keeps one of two points with the same time', () => {
  expect(removeOutliers(points.flatMap((point) => [point, point]))).toEqual(points);
});
