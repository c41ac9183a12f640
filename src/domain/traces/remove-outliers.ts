import { MS_PER_SECOND } from '@/utils/time-units';

import { getDistanceM, METERS_PER_DEGREE } from './geometry';
import { KMH_PER_METER_PER_SECOND, MAX_SAMPLE_INTERVAL_MS, type TracePoint } from './trace-point';

const POSITION_NOISE_M = 12;
const MAX_ACCELERATION_MPS2 = 15;

/** A jump that is this short and lasts this long is the receiver correcting its position. */
const MAX_CORRECTION_M = 500;
const MIN_CORRECTION_DURATION_MS = 3000;

/** Consecutive points without a gap, each of which is reachable from the one before it. */
interface Run<Point> {
  first: Point;
  last: Point;
  points: Point[];
}

/** Returns how far a vehicle can travel between the two points' times, given their speeds. */
function getMaxDistanceM(from: TracePoint, to: TracePoint): number {
  const seconds = (to.t - from.t) / MS_PER_SECOND;
  const speedKmh = Math.max(from.speedKmh, to.speedKmh);
  const maxSpeedMps = speedKmh / KMH_PER_METER_PER_SECOND + MAX_ACCELERATION_MPS2 * seconds;
  return POSITION_NOISE_M + maxSpeedMps * seconds;
}

function isUsable({ t, lat, lon, speedKmh }: TracePoint): boolean {
  // Receivers report 0,0 when they have no position.
  return (lat !== 0 || lon !== 0) && Number.isFinite(t + lat + lon + speedKmh);
}

/** Returns the run that starts with `first`, which is at `startIndex`. */
function readRun<Point extends TracePoint>(
  points: readonly Point[],
  first: Point,
  startIndex: number,
): Run<Point> {
  // Nearly every step is within the noise, which is checked in degrees, without a projection.
  const maxSquaredDegrees = (POSITION_NOISE_M / METERS_PER_DEGREE) ** 2;
  let last = first;
  let endIndex = startIndex + 1;
  for (let point = points[endIndex]; point && point.t > last.t; point = points[++endIndex]) {
    const latStep = point.lat - last.lat;
    const lonStep = point.lon - last.lon;
    const isReachable =
      (latStep * latStep + lonStep * lonStep <= maxSquaredDegrees && point.speedKmh >= 0) ||
      (isUsable(point) && getDistanceM(last, point) <= getMaxDistanceM(last, point));
    if (!isReachable || point.t - last.t > MAX_SAMPLE_INTERVAL_MS) break;
    last = point;
  }
  return { first, last, points: points.slice(startIndex, endIndex) };
}

function splitIntoRuns<Point extends TracePoint>(points: readonly Point[]): Run<Point>[] {
  const runs: Run<Point>[] = [];
  let index = 0;
  for (let first = points[0]; first; first = points[index]) {
    const isRepeat = first.t === runs.at(-1)?.last.t;
    const run = isUsable(first) && !isRepeat ? readRun(points, first, index) : undefined;
    if (run) runs.push(run);
    index += run?.points.length ?? 1;
  }
  return runs;
}

/** Tells whether `run` overlaps a longer neighbor in time, as a wrong timestamp makes it. */
function isOutOfOrder(
  run: Run<TracePoint>,
  previous?: Run<TracePoint>,
  next?: Run<TracePoint>,
): boolean {
  const { length } = run.points;
  return (
    (previous !== undefined && previous.last.t >= run.first.t && previous.points.length > length) ||
    (next !== undefined && next.first.t <= run.last.t && next.points.length > length)
  );
}

/** Tells whether `run` belongs to the trace, when joining it makes `from` and `to` consecutive. */
function canJoinRun(run: Run<TracePoint>, from: TracePoint, to: TracePoint): boolean {
  if (to.t <= from.t) return false;
  const isLasting = run.last.t - run.first.t >= MIN_CORRECTION_DURATION_MS;
  return getDistanceM(from, to) <= getMaxDistanceM(from, to) + (isLasting ? MAX_CORRECTION_M : 0);
}

/**
 * Returns `points` without those that have no position, are out of order or lie where the vehicle
 * could not have been. The longest run is trusted and extended in both directions, so an outlier
 * at either end is removed too.
 */
export function removeOutliers<Point extends TracePoint>(points: readonly Point[]): Point[] {
  const runs = splitIntoRuns(points).filter(
    (run, index, allRuns) => !isOutOfOrder(run, allRuns[index - 1], allRuns[index + 1]),
  );
  let longestRun = runs[0];
  if (!longestRun) return [];
  for (const run of runs) if (run.points.length > longestRun.points.length) longestRun = run;
  if (runs.length === 1) return longestRun.points;

  const longestIndex = runs.indexOf(longestRun);
  const keptRuns = new Set([longestRun]);
  let { first, last } = longestRun;
  for (const run of runs.slice(longestIndex + 1)) {
    if (!canJoinRun(run, last, run.first)) continue;
    keptRuns.add(run);
    last = run.last;
  }
  for (let index = longestIndex - 1; index >= 0; index--) {
    const run = runs[index];
    if (!run || !canJoinRun(run, run.last, first)) continue;
    keptRuns.add(run);
    first = run.first;
  }
  return runs.flatMap((run) => (keptRuns.has(run) ? run.points : []));
}
