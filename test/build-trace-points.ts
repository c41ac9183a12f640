import type { Gate } from '@/domain/laps/find-crossings';
import { extendTrace } from '@/domain/traces/derive-motion';
import {
  getMetersPerLonDegree,
  METERS_PER_DEGREE,
  RADIANS_PER_DEGREE,
} from '@/domain/traces/geometry';
import { createEmptyTrace, type Trace } from '@/domain/traces/trace';
import { type GpsFix, KMH_PER_METER_PER_SECOND } from '@/domain/traces/trace-point';
import type { Coordinates } from '@/domain/tracks/track';

/** The westernmost point of a circular circuit, which heads north there when ridden clockwise. */
export const CIRCLE_GATE: Gate = { lat: 45, lon: 10, headingDeg: 0 };

/** Ride `laps` at the pace of `lapSeconds`, or stand still for `parkSeconds`. */
type RideStage = { laps: number; lapSeconds: number } | { parkSeconds: number };

interface RideOptions {
  rateHz?: number;
  radiusM?: number;
  isClockwise?: boolean;
  /** The starting position, in laps after the gate. */
  startLaps?: number;
}

export function offsetPosition(eastM: number, northM: number): Coordinates {
  return {
    lat: CIRCLE_GATE.lat + northM / METERS_PER_DEGREE,
    lon: CIRCLE_GATE.lon + eastM / getMetersPerLonDegree(CIRCLE_GATE.lat),
  };
}

/** Builds a recording of the circular circuit that starts at `t` = 0. */
export function buildRide(
  stages: readonly RideStage[],
  { rateHz = 10, radiusM = 300, isClockwise = true, startLaps = -0.1 }: RideOptions = {},
): GpsFix[] {
  const direction = isClockwise ? 1 : -1;
  const fixes: GpsFix[] = [];
  let stageStart = { seconds: 0, laps: startLaps };
  for (const stage of stages) {
    const lapsPerSecond = 'laps' in stage ? 1 / stage.lapSeconds : 0;
    const durationSeconds = 'laps' in stage ? stage.laps * stage.lapSeconds : stage.parkSeconds;
    while (fixes.length / rateHz < stageStart.seconds + durationSeconds) {
      const seconds = fixes.length / rateHz;
      const laps = stageStart.laps + (seconds - stageStart.seconds) * lapsPerSecond;
      const angle = 2 * Math.PI * laps * direction;
      const headingDeg = angle / RADIANS_PER_DEGREE + (isClockwise ? 0 : 180);
      fixes.push({
        t: Math.round(seconds * 1000),
        ...offsetPosition(radiusM * (1 - Math.cos(angle)), radiusM * Math.sin(angle)),
        speedKmh: 2 * Math.PI * radiusM * lapsPerSecond * KMH_PER_METER_PER_SECOND,
        headingDeg: ((headingDeg % 360) + 360) % 360,
      });
    }
    stageStart = {
      seconds: stageStart.seconds + durationSeconds,
      laps: stageStart.laps + durationSeconds * lapsPerSecond,
    };
  }
  return fixes;
}

/** Builds whole laps of the given times, after 6 s of approach and before 6 s of exit. */
export function buildLaps(lapTimesSeconds: readonly number[], options?: RideOptions): GpsFix[] {
  const margin = { laps: 0.1, lapSeconds: 60 };
  const laps = lapTimesSeconds.map((lapSeconds) => ({ laps: 1, lapSeconds }));
  return buildRide([margin, ...laps, margin], options);
}

export function removeFixes(fixes: readonly GpsFix[], fromMs: number, toMs: number): GpsFix[] {
  return fixes.filter(({ t }) => t <= fromMs || t >= toMs);
}

export function buildTrace(fixes: readonly GpsFix[]): Trace {
  const trace = createEmptyTrace();
  extendTrace(trace, fixes, fixes.length);
  return trace;
}
