import { MS_PER_SECOND } from '@/utils/time-units';
import { roundToDecimals } from '@/utils/units';

import { getTurnDeg, RADIANS_PER_DEGREE } from './geometry';
import type { Trace } from './trace';
import { type GpsFix, KMH_PER_METER_PER_SECOND, MAX_SAMPLE_INTERVAL_MS } from './trace-point';

const GRAVITY_MPS2 = 9.81;
const SMOOTHING_WINDOW_MS = 500;

/** The receiver's heading is noise below this speed. */
const MIN_HEADING_SPEED_KMH = 10;

/**
 * Returns the furthest fix in `direction` that is within half a smoothing window of `fix`, which
 * is at `index`. At a low rate that is the adjacent fix, unless a gap separates them.
 */
function findWindowEdge(
  fixes: readonly GpsFix[],
  fix: GpsFix,
  index: number,
  direction: 1 | -1,
): GpsFix {
  let edge = fix;
  let maxIntervalMs = MAX_SAMPLE_INTERVAL_MS;
  for (let nextIndex = index + direction; ; nextIndex += direction) {
    const next = fixes[nextIndex];
    if (!next || (next.t - fix.t) * direction > maxIntervalMs) return edge;
    edge = next;
    maxIntervalMs = SMOOTHING_WINDOW_MS / 2;
  }
}

/**
 * Appends the fixes from the trace's length up to `endIndex` to `trace`, with lean and g. These
 * come from the change in heading and speed, because an accelerometer leans with the motorcycle.
 */
export function extendTrace(trace: Trace, fixes: readonly GpsFix[], endIndex: number): void {
  const startMs = fixes[0]?.t ?? 0;
  for (let index = trace.t.length; index < endIndex; index++) {
    const fix = fixes[index];
    if (!fix) return;
    const from = findWindowEdge(fixes, fix, index, -1);
    const to = findWindowEdge(fixes, fix, index, 1);
    const windowsPerSecond = from === to ? 0 : MS_PER_SECOND / (to.t - from.t);
    const gPerKmh = windowsPerSecond / KMH_PER_METER_PER_SECOND / GRAVITY_MPS2;
    const hasHeading = Math.min(from.speedKmh, to.speedKmh) >= MIN_HEADING_SPEED_KMH;
    const turnDeg = hasHeading ? getTurnDeg(from.headingDeg, to.headingDeg) : 0;
    const gLat = fix.speedKmh * turnDeg * RADIANS_PER_DEGREE * gPerKmh;

    trace.t.push(fix.t - startMs);
    trace.lat.push(roundToDecimals(fix.lat, 7));
    trace.lon.push(roundToDecimals(fix.lon, 7));
    trace.speedKmh.push(roundToDecimals(fix.speedKmh, 1));
    trace.leanDeg.push(roundToDecimals(Math.atan(gLat) / RADIANS_PER_DEGREE, 1));
    trace.gLong.push(roundToDecimals((to.speedKmh - from.speedKmh) * gPerKmh, 2));
    trace.gLat.push(roundToDecimals(gLat, 2));
  }
}
