import type { Coordinates } from '@/domain/tracks/track';
import { clampNumber } from '@/utils/clamp-number';

import { createProjection, interpolate, type PlanePoint } from './geometry';
import { getTracePoints, type Trace, type TraceSpan } from './trace';
import { findLowerBound } from './trace-point';

interface TracedLap extends TraceSpan {
  trace: Trace;
}

/** Both laps at one position on the circuit. */
export interface ComparisonSample extends Coordinates {
  distanceM: number;
  speedKmh: number;
  referenceSpeedKmh: number;
  /** How far the lap is behind the reference lap here. It is negative when the lap is ahead. */
  gapMs: number;
}

interface PathPoint extends Coordinates, PlanePoint {
  t: number;
  speedKmh: number;
  distanceM: number;
}

/** A lap's points, with times and distances from its start. */
interface LapPath {
  points: PathPoint[];
  lengthM: number;
  timeMs: number;
}

const STEP_COUNT = 300;
const SECTION_COUNT = 10;

/** Riding lines differ in length, so equal fractions of two laps can be this far apart. */
const MAX_DRIFT_M = 60;
const TANGENT_LENGTH_M = 5;

/** Laps that are further apart than this for much of their length follow different courses. */
const MAX_LINE_SEPARATION_M = 40;
const MAX_SEPARATED_FRACTION = 0.25;

/** Laps whose starts are further apart than this along the track were timed at different gates. */
const MAX_START_OFFSET_M = 5;

function interpolatePath(
  points: readonly PathPoint[],
  key: 't' | 'distanceM',
  value: number,
): PathPoint {
  const lowerBound = findLowerBound(points, value, (point) => point[key]);
  const index = clampNumber(lowerBound, 1, points.length - 1);
  // `buildLapPath` guarantees two points, so both indexes exist.
  const [from, to] = points.slice(index - 1, index + 1) as [PathPoint, PathPoint];
  const fraction = (value - from[key]) / (to[key] - from[key] || 1);
  return {
    t: interpolate(from.t, to.t, fraction),
    lat: interpolate(from.lat, to.lat, fraction),
    lon: interpolate(from.lon, to.lon, fraction),
    x: interpolate(from.x, to.x, fraction),
    y: interpolate(from.y, to.y, fraction),
    speedKmh: interpolate(from.speedKmh, to.speedKmh, fraction),
    distanceM: interpolate(from.distanceM, to.distanceM, fraction),
  };
}

function buildLapPath(lap: TracedLap, origin: Coordinates): LapPath | null {
  const project = createProjection(origin);
  const points: PathPoint[] = [];
  let previous: PathPoint | undefined;
  for (const point of getTracePoints(lap.trace, lap)) {
    const { t, lat, lon, speedKmh } = point;
    const { x, y } = project(point);
    const distanceM = previous
      ? previous.distanceM + Math.hypot(x - previous.x, y - previous.y)
      : 0;
    previous = { t: t - lap.startMs, lat, lon, x, y, speedKmh, distanceM };
    points.push(previous);
  }
  if (points.length < 2) return null;
  const startM = interpolatePath(points, 't', 0).distanceM;
  for (const point of points) point.distanceM -= startM;
  const lengthM = interpolatePath(points, 't', lap.timeMs).distanceM;
  return lengthM > 0 ? { points, lengthM, timeMs: lap.timeMs } : null;
}

/** Treats the lap as a closed loop, so `distanceM` may lie before its start or past its end. */
function getLoopPoint({ points, lengthM, timeMs }: LapPath, distanceM: number): PathPoint {
  const loopCount = Math.floor(distanceM / lengthM);
  const point = interpolatePath(points, 'distanceM', distanceM - loopCount * lengthM);
  return { ...point, t: point.t + loopCount * timeMs };
}

/** Returns the distance along `path`, near `estimateM`, at which it is level with `target`. */
function projectOntoPath(path: LapPath, target: PlanePoint, estimateM: number): number {
  const from = getLoopPoint(path, estimateM - TANGENT_LENGTH_M / 2);
  const to = getLoopPoint(path, estimateM + TANGENT_LENGTH_M / 2);
  const dotProduct =
    (target.x - (from.x + to.x) / 2) * (to.x - from.x) +
    (target.y - (from.y + to.y) / 2) * (to.y - from.y);
  return estimateM + dotProduct / TANGENT_LENGTH_M;
}

function getSeparationM(first: PlanePoint, second: PlanePoint): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

/** Returns the distance along `path` at which it passes `start`, or 0 when it starts there too. */
function findStartOffsetM(path: LapPath, start: PlanePoint): number {
  const separationsM = path.points.map((point) => getSeparationM(point, start));
  const nearest = path.points[separationsM.indexOf(Math.min(...separationsM))];
  const offsetM = projectOntoPath(path, start, nearest?.distanceM ?? 0);
  return Math.min(offsetM, path.lengthM - offsetM) <= MAX_START_OFFSET_M ? 0 : offsetM;
}

/**
 * Samples both laps at equal steps of distance along `lap`. The reference lap is matched by
 * position, so a wider line or another start line does not shift the gap. Returns null when the
 * laps do not follow the same course.
 */
export function compareLaps(lap: TracedLap, referenceLap: TracedLap): ComparisonSample[] | null {
  const origin = { lat: lap.trace.lat[0] ?? 0, lon: lap.trace.lon[0] ?? 0 };
  const path = buildLapPath(lap, origin);
  const referencePath = buildLapPath(referenceLap, origin);
  if (!path || !referencePath) return null;

  const startOffsetM = findStartOffsetM(referencePath, getLoopPoint(path, 0));
  const referenceStartMs = getLoopPoint(referencePath, startOffsetM).t;
  let driftM = 0;
  let separatedCount = 0;
  const samples = Array.from({ length: STEP_COUNT + 1 }, (_, stepIndex): ComparisonSample => {
    const fraction = stepIndex / STEP_COUNT;
    const point = interpolatePath(path.points, 'distanceM', fraction * path.lengthM);
    const proportionalM = startOffsetM + fraction * referencePath.lengthM;
    const projectedM = projectOntoPath(referencePath, point, proportionalM + driftM);
    const maxDriftM = stepIndex % STEP_COUNT === 0 ? 0 : MAX_DRIFT_M;
    driftM = clampNumber(projectedM - proportionalM, -maxDriftM, maxDriftM);
    const reference = getLoopPoint(referencePath, proportionalM + driftM);
    if (getSeparationM(point, reference) > MAX_LINE_SEPARATION_M) separatedCount++;
    return {
      lat: point.lat,
      lon: point.lon,
      distanceM: point.distanceM,
      speedKmh: point.speedKmh,
      referenceSpeedKmh: reference.speedKmh,
      gapMs: Math.round(point.t - (reference.t - referenceStartMs)),
    };
  });
  return separatedCount > STEP_COUNT * MAX_SEPARATED_FRACTION ? null : samples;
}

export interface GapChange {
  fromM: number;
  toM: number;
  middleIndex: number;
  /** Is positive where the lap loses time to the reference lap. */
  changeMs: number;
}

/** Returns the tenth of the lap in which the gap moves furthest toward its final value. */
export function findDecisiveSection(samples: readonly ComparisonSample[]): GapChange {
  const sectionLength = Math.round(samples.length / SECTION_COUNT);
  const direction = (samples.at(-1)?.gapMs ?? 0) < 0 ? -1 : 1;
  let decisive: GapChange = { fromM: 0, toM: 0, middleIndex: 0, changeMs: 0 };
  for (const [index, from] of samples.entries()) {
    const to = samples[index + sectionLength];
    if (!to || (to.gapMs - from.gapMs) * direction <= decisive.changeMs * direction) continue;
    decisive = {
      fromM: from.distanceM,
      toM: to.distanceM,
      middleIndex: index + (sectionLength >> 1),
      changeMs: to.gapMs - from.gapMs,
    };
  }
  return decisive;
}
