import { buildLaps, CIRCLE_GATE } from '@test/build-trace-points';

import { detectLaps } from './detect-laps';
import { findDirection } from './find-direction';

it.each([
  [true, 'cw'],
  [false, 'ccw'],
])('reads a ride with isClockwise=%s as %s', (isClockwise, expected) => {
  const points = buildLaps([60, 60], { isClockwise });

  expect(findDirection(points, detectLaps(points, CIRCLE_GATE))).toBe(expected);
});

it('has no direction without a valid lap', () => {
  expect(findDirection(buildLaps([60]), [])).toBeNull();
});
