import { findBestLap, getSessionLaps, type JournalTables } from '@/domain/journal/best-lap';
import { findPersonalBest } from '@/domain/journal/personal-bests';
import type { Session } from '@/domain/journal/session';
import type { TrackDay } from '@/domain/journal/track-day';

import type { TraceSpan } from './trace';

/** A lap that can be compared, because it is valid and has a trace. */
export interface LapChoice extends TraceSpan {
  id: string;
  lapNumber: number;
  day: TrackDay;
  session: Session;
  isPersonalBest: boolean;
}

export interface LapPair {
  lap: LapChoice;
  reference: LapChoice;
}

/** Returns the session's comparable laps, then the personal best if another session holds it. */
export function listLapChoices(
  tables: JournalTables,
  day: TrackDay,
  session: Session,
): LapChoice[] {
  const best = findPersonalBest(tables, day);
  const bestLap = best && findBestLap(getSessionLaps(tables, best.session.id));
  const getChoices = (source: Pick<LapChoice, 'day' | 'session'>): LapChoice[] =>
    getSessionLaps(tables, source.session.id).flatMap(
      ({ id, timeMs, valid, traceStartMs: startMs }, index) => {
        if (!valid || startMs === null || source.session.traceOutline === null) return [];
        const isPersonalBest = id === bestLap?.id;
        return [
          {
            day: source.day,
            session: source.session,
            id,
            startMs,
            timeMs,
            lapNumber: index + 1,
            isPersonalBest,
          },
        ];
      },
    );

  const choices = getChoices({ day, session });
  if (!best || best.session.id === session.id || choices.length === 0) return choices;
  return [...choices, ...getChoices(best).filter((choice) => choice.isPersonalBest)];
}

/**
 * Returns the chosen laps, or null when there are not two. By default the lap is the session's
 * best, and the reference is the fastest other lap, the session's own unless `lap` is its best.
 */
export function selectLapPair(
  choices: readonly LapChoice[],
  lapId: string | undefined,
  referenceId: string | undefined,
): LapPair | null {
  const fastestFirst = [...choices].sort((first, second) => first.timeMs - second.timeMs);
  const ownLaps = fastestFirst.filter(({ session }) => session === choices[0]?.session);
  const lap = ownLaps.find(({ id }) => id === lapId) ?? ownLaps[0];
  const others = fastestFirst.filter((choice) => choice !== lap);
  const reference =
    others.find(({ id }) => id === referenceId) ?? (lap === ownLaps[0] ? others[0] : ownLaps[0]);
  return lap && reference ? { lap, reference } : null;
}
