import type { RaceClass } from './race-class';

/** Returns the newest model year that the class admits in its season, or Infinity. */
function getMaxModelYear({ maxYear, minAgeYears, season }: RaceClass): number {
  return Math.min(maxYear ?? Infinity, minAgeYears === null ? Infinity : season - minAgeYears);
}

/** Returns "Model year 2007 or older", or null for a class with no year rule. */
export function describeYearRule(raceClass: RaceClass): string | null {
  const { minYear } = raceClass;
  const maxYear = getMaxModelYear(raceClass);
  if (maxYear === Infinity) return minYear === null ? null : `Model year ${minYear} or newer`;
  return minYear === null ? `Model year ${maxYear} or older` : `Model years ${minYear}–${maxYear}`;
}

export function isYearAllowed(year: number, raceClass: RaceClass): boolean {
  return year >= (raceClass.minYear ?? 0) && year <= getMaxModelYear(raceClass);
}
