import { clampNumber } from '@/utils/clamp-number';

import type { PlanePoint } from './geometry';

function getSquaredSegmentDistance(point: PlanePoint, from: PlanePoint, to: PlanePoint): number {
  const segmentX = to.x - from.x;
  const segmentY = to.y - from.y;
  const offsetX = point.x - from.x;
  const offsetY = point.y - from.y;
  const squaredLength = segmentX * segmentX + segmentY * segmentY;
  const projection = (offsetX * segmentX + offsetY * segmentY) / (squaredLength || 1);
  const fraction = clampNumber(projection, 0, 1);
  return (offsetX - segmentX * fraction) ** 2 + (offsetY - segmentY * fraction) ** 2;
}

/** Returns a subset of `points` that stays within `tolerance` of them (Ramer–Douglas–Peucker). */
export function simplifyPath(points: readonly PlanePoint[], tolerance: number): PlanePoint[] {
  const first = points[0];
  const last = points.at(-1);
  if (!first || !last || points.length <= 2) return [...points];

  const squaredDistances = points.map((point) => getSquaredSegmentDistance(point, first, last));
  const maxSquaredDistance = Math.max(...squaredDistances);
  if (maxSquaredDistance <= tolerance * tolerance) return [first, last];

  const splitIndex = squaredDistances.indexOf(maxSquaredDistance);
  return [
    ...simplifyPath(points.slice(0, splitIndex + 1), tolerance),
    ...simplifyPath(points.slice(splitIndex), tolerance).slice(1),
  ];
}
