import type { JournalTables } from './best-lap';
import { type Session, SESSION_NUMBER_RANGE } from './session';
import type { TrackDay } from './track-day';

/** Compares ISO dates, instants or ids without `localeCompare`, which is slow in Hermes. */
function compareCodeUnits(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

/** Returns `days` oldest first. The id keeps two days of one date in a stable order. */
export function sortDays(days: readonly TrackDay[]): TrackDay[] {
  return [...days].sort(
    (first, second) =>
      compareCodeUnits(first.date, second.date) || compareCodeUnits(first.id, second.id),
  );
}

/** Returns the day's sessions in the order of their numbers. */
export function getDaySessions(tables: JournalTables, dayId: string): Session[] {
  return [...tables.session.getChildren(dayId)].sort(
    (first, second) =>
      first.number - second.number || compareCodeUnits(first.startTime, second.startTime),
  );
}

/** Returns the last session of the bike's latest other day that is not after `day`. */
export function findLastSessionBeforeDay(
  tables: JournalTables,
  day: TrackDay,
): Session | undefined {
  const earlierDays = tables.trackDay
    .getAll()
    .filter(({ id, bikeId, date }) => bikeId === day.bikeId && date <= day.date && id !== day.id);
  const lastDay = sortDays(earlierDays).findLast(
    ({ id }) => tables.session.getChildren(id).length > 0,
  );
  return lastDay && getDaySessions(tables, lastDay.id).at(-1);
}

/** Returns the session before `session` on its day, or else the bike's last one before that day. */
export function findPreviousSession(
  tables: JournalTables,
  day: TrackDay,
  session: Pick<Session, 'id' | 'number'>,
): Session | undefined {
  return (
    getDaySessions(tables, day.id).findLast(
      ({ id, number }) => id !== session.id && number < session.number,
    ) ?? findLastSessionBeforeDay(tables, day)
  );
}

interface SessionInsertion {
  number: number;
  /** The later sessions whose numbers must rise, with their new numbers. */
  renumbered: Pick<Session, 'id' | 'number'>[];
}

/** Numbers a session that starts at `startTime` among `sessions`, which are in number order. */
export function planSessionInsertion(
  sessions: readonly Session[],
  startTime: string,
): SessionInsertion {
  const previousIndex = sessions.findLastIndex((session) => session.startTime <= startTime);
  const getNumber = (offset: number): number =>
    Math.min((sessions[previousIndex]?.number ?? 0) + 1 + offset, SESSION_NUMBER_RANGE.max);
  const renumbered = sessions.slice(previousIndex + 1).flatMap(({ id, number }, index) => {
    const minNumber = getNumber(index + 1);
    return number < minNumber ? [{ id, number: minNumber }] : [];
  });
  return { number: getNumber(0), renumbered };
}
