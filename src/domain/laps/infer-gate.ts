import { getBearingDeg } from '@/domain/traces/geometry';
import { downsamplePoints, type TracePoint } from '@/domain/traces/trace-point';

import { countValidLaps, splitIntoLaps } from './detect-laps';
import { type Gate, MIN_CROSSING_SPEED_KMH } from './find-crossings';

const CANDIDATE_COUNT = 6;
const SAMPLE_INTERVAL_MS = 500;

interface Candidate extends Gate {
  speedKmh: number;
}

function findFastestGate(points: readonly TracePoint[]): Candidate | undefined {
  let fastest: Candidate | undefined;
  for (const [index, point] of points.entries()) {
    const next = points[index + 1];
    if (!next || point.speedKmh <= (fastest?.speedKmh ?? MIN_CROSSING_SPEED_KMH)) continue;
    const { lat, lon, speedKmh } = point;
    fastest = { lat, lon, speedKmh, headingDeg: getBearingDeg(point, next) };
  }
  return fastest;
}

/**
 * Returns a gate at the end of a fast straight, where the line varies least and the timing is most
 * precise, or null when `points` hold no lap. Each part of the trace proposes its fastest point,
 * since the fastest of all may lie on the road to the track.
 */
export function inferGate(points: readonly TracePoint[]): Gate | null {
  const samples = downsamplePoints(points, SAMPLE_INTERVAL_MS);
  const partLength = Math.ceil(samples.length / CANDIDATE_COUNT);
  const [best] = Array.from({ length: CANDIDATE_COUNT }, (_, index) => index * partLength)
    .flatMap((start) => findFastestGate(samples.slice(start, start + partLength)) ?? [])
    .map((gate) => ({ gate, lapCount: countValidLaps(splitIntoLaps(samples, gate)) }))
    .sort(
      (first, second) =>
        second.lapCount - first.lapCount || second.gate.speedKmh - first.gate.speedKmh,
    );
  return best && best.lapCount > 0 ? best.gate : null;
}
