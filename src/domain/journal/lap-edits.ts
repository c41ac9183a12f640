import type { Lap } from './lap-list';
import { isLapTimeInRange } from './lap-time';

export function appendTypedLaps(
  laps: readonly Lap[],
  timesMs: readonly number[],
  createId: () => string,
): Lap[] {
  const typedLaps = timesMs.map((timeMs) => ({
    id: createId(),
    timeMs,
    valid: true,
    traceStartMs: null,
  }));
  return [...laps, ...typedLaps];
}

/** A recorded lap outside the time limits, such as one with a pit stop, cannot be restored. */
export function canToggleLap(lap: Lap): boolean {
  return lap.valid || isLapTimeInRange(lap.timeMs);
}

/** Strikes the lap when it is valid, and restores it otherwise. */
export function toggleLap(laps: readonly Lap[], lapId: string): Lap[] {
  return laps.map((lap) =>
    lap.id === lapId && canToggleLap(lap) ? { ...lap, valid: !lap.valid } : lap,
  );
}
