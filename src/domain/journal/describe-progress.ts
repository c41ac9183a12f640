import { formatCalendarDate } from '@/domain/tracks/local-time';

import { type BestLap, findFastest } from './best-lap';
import { formatLapGain } from './lap-time';
import type { PersonalBest } from './personal-bests';

const FIRST_TIME_TEXT = 'The time to beat';

/** Returns the pattern that tells `startDate` from `endDate` in the fewest words. */
function getSincePattern(startDate: string, endDate: string): string {
  if (!endDate.startsWith(startDate.slice(0, 'yyyy'.length))) return 'MMMM yyyy';
  return endDate.startsWith(startDate.slice(0, 'yyyy-MM'.length)) ? 'MMMM d' : 'MMMM';
}

/** Compares the best with the first timed day: "6.2 s faster since March". */
export function describeProgress({ dayBests, day, timeMs }: PersonalBest): string {
  const [first] = dayBests;
  if (!first || first.timeMs === timeMs) return FIRST_TIME_TEXT;
  const since = formatCalendarDate(first.day.date, getSincePattern(first.day.date, day.date));
  return `${formatLapGain(first.timeMs - timeMs)} faster since ${since}`;
}

/** Says how far `best` is from the personal best, or by how much it beat the earlier days. */
export function compareWithPersonalBest(best: BestLap, personalBest: PersonalBest): string {
  if (best.session.id !== personalBest.session.id) {
    const gapMs = best.timeMs - personalBest.timeMs;
    return gapMs === 0
      ? 'Equals your personal best'
      : `${formatLapGain(gapMs)} off your personal best`;
  }
  const { dayBests } = personalBest;
  const dayIndex = dayBests.findIndex(({ day }) => day.id === best.day.id);
  const earlierBest = findFastest(dayBests.slice(0, dayIndex));
  return earlierBest
    ? `${formatLapGain(earlierBest.timeMs - best.timeMs)} faster than any day before`
    : FIRST_TIME_TEXT;
}
