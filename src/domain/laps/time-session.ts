import { getDistanceM } from '@/domain/traces/geometry';
import { downsamplePoints, slicePoints, type TracePoint } from '@/domain/traces/trace-point';
import type { Track } from '@/domain/tracks/track';
import { MS_PER_HOUR } from '@/utils/time-units';

import { countValidLaps, type DetectedLap, splitIntoLaps } from './detect-laps';
import { inferGate } from './infer-gate';

export type GatedTrack = Pick<Track, 'id' | 'outlineLengthKm' | 'startFinish'>;

interface SessionTiming {
  /** The track whose gate timed the laps, or null when the gate was inferred or there is no lap. */
  trackId: string | null;
  laps: DetectedLap[];
}

const PROXIMITY_INTERVAL_MS = 60_000;
const MAX_GATE_DISTANCE_M = 5000;

function getLapLengthKm(points: readonly TracePoint[], { startMs, timeMs }: DetectedLap): number {
  const lapPoints = slicePoints(points, startMs, startMs + timeMs);
  const speedSumKmh = lapPoints.reduce((sum, point) => sum + point.speedKmh, 0);
  return ((speedSumKmh / lapPoints.length) * timeMs) / MS_PER_HOUR;
}

/**
 * Times the laps of `points`, which are free of outliers, with the gate of the day's track, else
 * with that of another track that they lap, else with an inferred gate. Layouts of one venue can
 * share a straight, so among other tracks the one whose length matches the lap is chosen.
 */
export function timeSession(
  points: readonly TracePoint[],
  tracks: readonly GatedTrack[],
  dayTrackId: string,
): SessionTiming {
  const samples = downsamplePoints(points, PROXIMITY_INTERVAL_MS);
  const matches = tracks
    .flatMap(({ id, startFinish, outlineLengthKm }) => {
      if (!startFinish) return [];
      const isNear = samples.some(
        (point) => getDistanceM(startFinish, point) < MAX_GATE_DISTANCE_M,
      );
      const laps = isNear ? splitIntoLaps(points, startFinish) : [];
      const middleLap = laps.filter((lap) => lap.valid)[countValidLaps(laps) >> 1];
      if (!middleLap) return [];
      const lengthErrorKm = Math.abs(getLapLengthKm(points, middleLap) - (outlineLengthKm ?? 0));
      return [{ trackId: id, laps, lengthErrorKm }];
    })
    .sort((first, second) => first.lengthErrorKm - second.lengthErrorKm);

  const match = matches.find(({ trackId }) => trackId === dayTrackId) ?? matches[0];
  if (match) return { trackId: match.trackId, laps: match.laps };

  const gate = inferGate(points);
  return { trackId: null, laps: gate ? splitIntoLaps(points, gate) : [] };
}
