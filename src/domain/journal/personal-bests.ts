import { groupByKey } from '@/utils/group-by-key';

import { type BestLap, findFastest, getSessionBests, type JournalTables } from './best-lap';
import { getDaySessions, sortDays } from './journal-order';
import type { TrackDay } from './track-day';

export type PersonalBestScope = Pick<TrackDay, 'trackId' | 'bikeId' | 'direction'>;

export interface PersonalBest extends BestLap {
  /** The best lap of each day in the same scope, oldest first. */
  dayBests: BestLap[];
}

/** A personal best is kept for each track, bike and direction. */
export function getScopeKey({ trackId, bikeId, direction }: PersonalBestScope): string {
  return `${trackId}/${bikeId}/${direction}`;
}

export function findDayBest(tables: JournalTables, day: TrackDay): BestLap | undefined {
  return findFastest(getSessionBests(tables, day, getDaySessions(tables, day.id)));
}

/** Returns the personal bests over `days`, the most recently ridden scope first. */
export function calculatePersonalBests(
  tables: JournalTables,
  days = tables.trackDay.getAll(),
): PersonalBest[] {
  const newestFirst = sortDays(days)
    .toReversed()
    .flatMap((day) => findDayBest(tables, day) ?? []);

  return groupByKey(newestFirst, ({ day }) => getScopeKey(day)).flatMap((dayBests) => {
    dayBests.reverse();
    const fastest = findFastest(dayBests);
    return fastest ? [{ ...fastest, dayBests }] : [];
  });
}

export function findPersonalBest(
  tables: JournalTables,
  scope: PersonalBestScope,
): PersonalBest | undefined {
  const scopeKey = getScopeKey(scope);
  const days = tables.trackDay.getAll().filter((day) => getScopeKey(day) === scopeKey);
  return calculatePersonalBests(tables, days)[0];
}

export interface NewBest extends BestLap {
  previousTimeMs: number;
}

/** Returns the personal best if it now beats `previousBest`. A first time has nothing to beat. */
export function findNewBest(
  tables: JournalTables,
  scope: PersonalBestScope,
  previousBest: BestLap | undefined,
): NewBest | undefined {
  if (!previousBest) return undefined;
  const best = findPersonalBest(tables, scope);
  if (!best || best.timeMs >= previousBest.timeMs) return undefined;
  return { ...best, previousTimeMs: previousBest.timeMs };
}

/** Returns the bike's best at the track, in the direction that it was last ridden there. */
export function findBestAtTrack(
  tables: JournalTables,
  trackId: string,
  bikeId: string,
): PersonalBest | undefined {
  const days = tables.trackDay
    .getAll()
    .filter((day) => day.trackId === trackId && day.bikeId === bikeId);
  return calculatePersonalBests(tables, days)[0];
}
