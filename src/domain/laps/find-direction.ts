import { createProjection } from '@/domain/traces/geometry';
import { slicePoints, type TracePoint } from '@/domain/traces/trace-point';
import type { Direction } from '@/domain/tracks/custom-track';

import type { DetectedLap } from './detect-laps';

/** Returns the direction of the first valid lap from the sign of its area, or null without one. */
export function findDirection(
  points: readonly TracePoint[],
  laps: readonly DetectedLap[],
): Direction | null {
  const lap = laps.find(({ valid }) => valid);
  const lapPoints = lap ? slicePoints(points, lap.startMs, lap.startMs + lap.timeMs) : [];
  const [origin] = lapPoints;
  if (!origin) return null;

  const project = createProjection(origin);
  let from = project(origin);
  let signedArea = 0;
  for (const point of lapPoints) {
    const to = project(point);
    signedArea += (from.x * to.y - to.x * from.y) / 2;
    from = to;
  }
  return signedArea > 0 ? 'ccw' : 'cw';
}
