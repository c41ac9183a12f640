import type { Coordinates } from '@/domain/tracks/track';

export interface TracePoint extends Coordinates {
  /** Milliseconds, from any origin that all points of the trace share. */
  t: number;
  speedKmh: number;
}

/** A point as a receiver reports it. `t` is Unix time. */
export interface GpsFix extends TracePoint {
  /** The direction of motion, clockwise from true north. */
  headingDeg: number;
}

/** Two consecutive points that are further apart than this have a gap between them. */
export const MAX_SAMPLE_INTERVAL_MS = 3000;

export const KMH_PER_METER_PER_SECOND = 3.6;

/** Returns the index of the first of the ascending `items` whose key is at least `key`. */
export function findLowerBound<Item>(
  items: readonly Item[],
  key: number,
  getKey: (item: Item) => number,
): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (getKey(items[middle] as Item) < key) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Returns the points with `startMs <= t < endMs`. */
export function slicePoints<Point extends TracePoint>(
  points: readonly Point[],
  startMs: number,
  endMs: number,
): Point[] {
  const getTime = (point: Point): number => point.t;
  return points.slice(
    findLowerBound(points, startMs, getTime),
    findLowerBound(points, endMs, getTime),
  );
}

/** Returns points that are at least `intervalMs` apart, starting with the first. */
export function downsamplePoints<Point extends TracePoint>(
  points: readonly Point[],
  intervalMs: number,
): Point[] {
  const samples: Point[] = [];
  let nextMs = Number.NEGATIVE_INFINITY;
  for (const point of points) {
    if (point.t < nextMs) continue;
    samples.push(point);
    nextMs = point.t + intervalMs;
  }
  return samples;
}
