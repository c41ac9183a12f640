import {
  getMetersPerLonDegree,
  getTurnDeg,
  interpolate,
  METERS_PER_DEGREE,
} from '@/domain/traces/geometry';
import { type GpsFix, KMH_PER_METER_PER_SECOND } from '@/domain/traces/trace-point';
import type { Track } from '@/domain/tracks/track';

import { buildCircuit } from './circuit';

interface SessionOptions {
  track: Pick<Track, 'startFinish' | 'outlineLengthKm' | 'direction'>;
  startMs: number;
  lapCount?: number;
  /** Each later session of a day is a little faster, and in different corners. */
  sessionIndex?: number;
}

const SAMPLE_INTERVAL_MS = 40;

/** The share of a lap that is ridden before the first crossing and after the last. */
const PARTIAL_LAP_FRACTION = 0.25;

/** Each lap's share of the limit: the rider warms up, sets a best lap and then tires. */
const LAP_PACES = [0.905, 0.93, 0.946, 0.938, 0.957, 0.951, 0.924, 0.942];

function getLapPace(lapIndex: number): number {
  return LAP_PACES.at(lapIndex % LAP_PACES.length) ?? 1;
}

/** Returns the share of the limit at `lapPosition`, which counts laps from the first crossing. */
function getPace(lapPosition: number, lapCount: number, phase: number): number {
  const lapIndex = Math.floor(lapPosition);
  const blend = Math.min((lapPosition - lapIndex) * 10, 1);
  const lapPace = interpolate(getLapPace(lapIndex - 1), getLapPace(lapIndex), blend);
  // The periods do not divide a lap, so each lap gains and loses in different corners.
  const variation =
    0.022 * Math.sin(lapPosition * 15.1 + phase) + 0.014 * Math.sin(lapPosition * 37.7);
  const pitFraction = Math.max(-lapPosition, lapPosition - lapCount, 0) / PARTIAL_LAP_FRACTION;
  return (lapPace + variation) * (1 - 0.7 * pitFraction ** 2);
}

/** Generates a 25 Hz recording of an invented circuit that runs through the track's gate. */
export function generateSession({
  track,
  startMs,
  lapCount = 8,
  sessionIndex = 0,
}: SessionOptions): GpsFix[] {
  const { startFinish: gate, outlineLengthKm, direction } = track;
  if (!gate || outlineLengthKm === null) throw new TypeError('track must be a preset.');
  const circuit = buildCircuit(outlineLengthKm * 1000, gate.headingDeg, direction === 'cw');
  const metersPerLonDegree = getMetersPerLonDegree(gate.lat);

  const fixes: GpsFix[] = [];
  let lapPosition = -PARTIAL_LAP_FRACTION;
  while (lapPosition < lapCount + PARTIAL_LAP_FRACTION) {
    const pointPosition = (lapPosition - Math.floor(lapPosition)) * circuit.length;
    const fraction = pointPosition % 1;
    const from = circuit[Math.floor(pointPosition)];
    const to = circuit[Math.ceil(pointPosition) % circuit.length];
    if (!from || !to) break;
    const speedMps =
      interpolate(from.speedMps, to.speedMps, fraction) *
      getPace(lapPosition, lapCount, 2 * sessionIndex) *
      (1 + sessionIndex / 100);
    const turnDeg = getTurnDeg(from.headingDeg, to.headingDeg);
    fixes.push({
      t: startMs + fixes.length * SAMPLE_INTERVAL_MS,
      lat: gate.lat + interpolate(from.y, to.y, fraction) / METERS_PER_DEGREE,
      lon: gate.lon + interpolate(from.x, to.x, fraction) / metersPerLonDegree,
      speedKmh: speedMps * KMH_PER_METER_PER_SECOND,
      headingDeg: (from.headingDeg + turnDeg * fraction + 360) % 360,
    });
    lapPosition += (speedMps * SAMPLE_INTERVAL_MS) / 1000 / from.stepM / circuit.length;
  }
  return fixes;
}
