import { isLapTimeInRange } from '@/domain/journal/lap-time';
import { removeOutliers } from '@/domain/traces/remove-outliers';
import { findLowerBound, type TracePoint } from '@/domain/traces/trace-point';

import { type Crossing, findCrossings, type Gate } from './find-crossings';
import { findIdleSteps, isGap, type Step } from './find-idle-steps';

export interface DetectedLap {
  /** The time `t` of the crossing that starts the lap. */
  startMs: number;
  timeMs: number;
  valid: boolean;
}

const MAX_IDLE_MS = 10_000;

function getIdleMs(idleSteps: readonly Step[], start: Crossing, end: Crossing): number {
  const findIndex = (timeMs: number): number => findLowerBound(idleSteps, timeMs, ({ to }) => to.t);
  return idleSteps
    .slice(findIndex(start.t), findIndex(end.t))
    .reduce((sum, { from, to }) => sum + to.t - from.t, 0);
}

function createLap(idleSteps: readonly Step[], start: Crossing, end: Crossing): DetectedLap {
  const timeMs = Math.round(end.t - start.t);
  const valid =
    !start.isInGap &&
    !end.isInGap &&
    isLapTimeInRange(timeMs) &&
    getIdleMs(idleSteps, start, end) < MAX_IDLE_MS;
  return { startMs: start.t, timeMs, valid };
}

/** Does the work of `detectLaps` for `points` that are already free of outliers. */
export function splitIntoLaps(points: readonly TracePoint[], gate: Gate): DetectedLap[] {
  const idleSteps = findIdleSteps(points);
  const crossings = findCrossings(points, gate, idleSteps.filter(isGap));
  return crossings.flatMap((start, index) => {
    const end = crossings[index + 1];
    return end ? [createLap(idleSteps, start, end)] : [];
  });
}

/**
 * Returns the laps between consecutive crossings of `gate`, in either direction of running.
 * `points` are in time order. The out lap and the in lap are incomplete, so they are not returned.
 */
export function detectLaps(points: readonly TracePoint[], gate: Gate): DetectedLap[] {
  return splitIntoLaps(removeOutliers(points), gate);
}

export function countValidLaps(laps: readonly DetectedLap[]): number {
  return laps.filter((lap) => lap.valid).length;
}
