import {
  getDistanceM,
  getMetersPerLonDegree,
  interpolate,
  METERS_PER_DEGREE,
  RADIANS_PER_DEGREE,
} from '@/domain/traces/geometry';
import { slicePoints, type TracePoint } from '@/domain/traces/trace-point';
import type { Coordinates, StartFinish } from '@/domain/tracks/track';

import { isGap, type Step } from './find-idle-steps';

/** A line through a position, perpendicular to the direction of travel `headingDeg`. */
export type Gate = StartFinish;

export interface Crossing {
  t: number;
  /** The time is an estimate, because no point was recorded near the line. */
  isInGap: boolean;
}

interface DirectedCrossing extends Crossing {
  isForward: boolean;
  offsetM: number;
}

export const MIN_CROSSING_SPEED_KMH = 20;

const GATE_HALF_WIDTH_M = 25;

/** After a crossing, the next one counts only once the trace has been this far from the line. */
const HYSTERESIS_M = 30;

/** A longer gap can hold most of a lap, so its ends say nothing about the line. */
const MAX_MATCHED_GAP_MS = 30_000;
const MIN_CROSSING_INTERVAL_MS = 10_000;

function intersectGate(points: readonly TracePoint[], gate: Gate): DirectedCrossing[] {
  const { lat: gateLat, lon: gateLon } = gate;
  const sine = Math.sin(gate.headingDeg * RADIANS_PER_DEGREE);
  const cosine = Math.cos(gate.headingDeg * RADIANS_PER_DEGREE);
  const metersPerLonDegree = getMetersPerLonDegree(gateLat);
  const alongPerLonDegree = metersPerLonDegree * sine;
  const alongPerLatDegree = METERS_PER_DEGREE * cosine;
  const getAcrossM = ({ lat, lon }: Coordinates): number =>
    (lon - gateLon) * metersPerLonDegree * cosine - (lat - gateLat) * METERS_PER_DEGREE * sine;

  const crossings: DirectedCrossing[] = [];
  let from: TracePoint | undefined;
  let fromAlongM = 0;
  let hasLeftLine = true;
  for (let index = 0, to = points[0]; to; from = to, to = points[++index]) {
    const toAlongM =
      (to.lon - gateLon) * alongPerLonDegree + (to.lat - gateLat) * alongPerLatDegree;
    const hasChangedSide = fromAlongM < 0 !== toAlongM < 0;
    if (hasChangedSide && hasLeftLine && from) {
      const fraction = fromAlongM / (fromAlongM - toAlongM);
      const offsetM = Math.abs(interpolate(getAcrossM(from), getAcrossM(to), fraction));
      const speedKmh = interpolate(from.speedKmh, to.speedKmh, fraction);
      if (offsetM <= GATE_HALF_WIDTH_M && speedKmh >= MIN_CROSSING_SPEED_KMH) {
        const t = interpolate(from.t, to.t, fraction);
        crossings.push({ t, isInGap: isGap({ from, to }), isForward: fromAlongM < 0, offsetM });
        hasLeftLine = false;
      }
    }
    hasLeftLine ||= Math.abs(toAlongM) > HYSTERESIS_M;
    fromAlongM = toAlongM;
  }
  return crossings;
}

/**
 * Keeps the direction with more crossings. Those near the gate's center weigh more, because a
 * neighboring straight can pass through its edge in the opposite direction on every lap.
 */
function selectMainDirection(crossings: readonly DirectedCrossing[]): DirectedCrossing[] {
  let balance = 0;
  for (const { isForward, offsetM } of crossings) {
    balance += (isForward ? 1 : -1) * (1 - offsetM / (2 * GATE_HALF_WIDTH_M));
  }
  return crossings.filter(({ isForward }) => isForward === balance >= 0);
}

/**
 * Returns the crossing in a gap whose chord misses the gate, as it does when the gap holds a
 * corner. The gap spans the line if it starts on the approach to a known crossing and ends on the
 * exit from one.
 */
function estimateGapCrossing(
  { from, to }: Step,
  points: readonly TracePoint[],
  gate: Gate,
  knownCrossings: readonly Crossing[],
): Crossing[] {
  const gapMs = to.t - from.t;
  const speedKmh = Math.min(from.speedKmh, to.speedKmh);
  if (gapMs > MAX_MATCHED_GAP_MS || speedKmh < MIN_CROSSING_SPEED_KMH) return [];

  const isPassedBetween = (position: Coordinates, startMs: number, endMs: number): boolean =>
    slicePoints(points, startMs, endMs).some(
      (point) => getDistanceM(point, position) <= GATE_HALF_WIDTH_M,
    );
  const isSpanningLine =
    knownCrossings.some(({ t }) => isPassedBetween(from, t - 2 * gapMs, t)) &&
    knownCrossings.some(({ t }) => isPassedBetween(to, t, t + 2 * gapMs));
  if (!isSpanningLine) return [];

  const approachM = getDistanceM(from, gate);
  const t = interpolate(from.t, to.t, approachM / (approachM + getDistanceM(gate, to)));
  const isKnown = knownCrossings.some((known) => Math.abs(known.t - t) < MIN_CROSSING_INTERVAL_MS);
  return isKnown ? [] : [{ t, isInGap: true }];
}

/** Returns the times at which `points`, which are free of outliers, cross `gate`, in order. */
export function findCrossings(
  points: readonly TracePoint[],
  gate: Gate,
  gaps: readonly Step[],
): Crossing[] {
  const knownCrossings = selectMainDirection(intersectGate(points, gate));
  const gapCrossings = gaps.flatMap((gap) =>
    estimateGapCrossing(gap, points, gate, knownCrossings),
  );
  return [...knownCrossings, ...gapCrossings].sort((first, second) => first.t - second.t);
}
