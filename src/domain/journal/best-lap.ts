import type { RecordTables } from '@/domain/records/record-table';

import type { Lap } from './lap-list';
import type { Session } from './session';
import type { TrackDay } from './track-day';

export type JournalTables = Pick<RecordTables, 'trackDay' | 'session' | 'lapList'>;

export interface BestLap {
  day: TrackDay;
  session: Session;
  timeMs: number;
}

/** Returns the fastest valid lap. The earlier lap wins a tie. */
export function findBestLap<TimedLap extends Pick<Lap, 'timeMs' | 'valid'>>(
  laps: readonly TimedLap[],
): TimedLap | undefined {
  let bestLap: TimedLap | undefined;
  for (const lap of laps) {
    if (lap.valid && (!bestLap || lap.timeMs < bestLap.timeMs)) bestLap = lap;
  }
  return bestLap;
}

export function getSessionLaps(tables: JournalTables, sessionId: string): readonly Lap[] {
  return tables.lapList.get(sessionId)?.laps ?? [];
}

/** Returns the best lap of each of `sessions` that has a valid lap, in the same order. */
export function getSessionBests(
  tables: JournalTables,
  day: TrackDay,
  sessions: readonly Session[],
): BestLap[] {
  const bests: BestLap[] = [];
  for (const session of sessions) {
    const lap = findBestLap(getSessionLaps(tables, session.id));
    if (lap) bests.push({ day, session, timeMs: lap.timeMs });
  }
  return bests;
}

/** Returns the fastest of `bests`. The earlier one wins a tie. */
export function findFastest(bests: readonly BestLap[]): BestLap | undefined {
  let fastest: BestLap | undefined;
  for (const best of bests) {
    if (!fastest || best.timeMs < fastest.timeMs) fastest = best;
  }
  return fastest;
}
