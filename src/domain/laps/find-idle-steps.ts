import { MAX_SAMPLE_INTERVAL_MS, type TracePoint } from '@/domain/traces/trace-point';

/** Two consecutive points. */
export interface Step {
  from: TracePoint;
  to: TracePoint;
}

const STATIONARY_SPEED_KMH = 5;

export function isGap({ from, to }: Step): boolean {
  return to.t - from.t > MAX_SAMPLE_INTERVAL_MS;
}

/** Returns the steps that `points` spend stationary or unrecorded. */
export function findIdleSteps(points: readonly TracePoint[]): Step[] {
  const steps: Step[] = [];
  let from = points[0];
  for (let index = 1, to = points[1]; from && to; from = to, to = points[++index]) {
    if (to.speedKmh < STATIONARY_SPEED_KMH || to.t - from.t > MAX_SAMPLE_INTERVAL_MS) {
      steps.push({ from, to });
    }
  }
  return steps;
}
