import { checkEligibility, type Eligibility } from './check-eligibility';
import { getMaxDisplacementCc } from './displacement-limits';
import type { RaceBike, RaceClass } from './race-class';
import { isRuleConfirmed } from './rulebook-basis';

export interface ClassResult extends Eligibility {
  raceClass: RaceClass;
}

export interface ResultCounts {
  /** Eligible by a rulebook of the current season. */
  confirmedCount: number;
  /** Eligible by an older rulebook or an estimate. */
  likelyCount: number;
  unconfirmedCount: number;
}

/** Checks every class. The tightest limit comes first, since the bike is most competitive there. */
export function checkClasses(bike: RaceBike, classes: readonly RaceClass[]): ClassResult[] {
  return classes
    .map((raceClass) => ({
      raceClass,
      maxCc: getMaxDisplacementCc(raceClass.displacementLimits, bike),
    }))
    .sort((first, second) => first.maxCc - second.maxCc)
    .map(({ raceClass }) => ({ raceClass, ...checkEligibility(bike, raceClass) }));
}

export function countResults(results: readonly ClassResult[]): ResultCounts {
  const eligibleResults = results.filter(({ status }) => status === 'eligible');
  const confirmedCount = eligibleResults.filter(({ raceClass }) =>
    isRuleConfirmed(raceClass),
  ).length;
  return {
    confirmedCount,
    likelyCount: eligibleResults.length - confirmedCount,
    unconfirmedCount: results.filter(({ status }) => status === 'unconfirmed').length,
  };
}

/** Leads with the confirmed count, or with the likely count when no class is confirmed. */
export function describeCounts({ confirmedCount, likelyCount, unconfirmedCount }: ResultCounts): {
  count: number;
  noun: string;
  detail: string;
} {
  const isOnlyLikely = confirmedCount === 0 && likelyCount > 0;
  const count = isOnlyLikely ? likelyCount : confirmedCount;
  const details = [
    isOnlyLikely && 'None confirmed',
    !isOnlyLikely && likelyCount > 0 && `${likelyCount} more likely`,
    unconfirmedCount > 0 && `${unconfirmedCount} to ask about`,
  ];
  return {
    count,
    noun: `${isOnlyLikely ? 'likely' : 'confirmed'} ${count === 1 ? 'class' : 'classes'}`,
    detail: details.filter(Boolean).join(', '),
  };
}
