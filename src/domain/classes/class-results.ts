import { checkEligibility, type Eligibility, type EligibilityStatus } from './check-eligibility';
import { getLimitDistanceCc } from './displacement-limits';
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

const STATUS_ORDER: Record<EligibilityStatus, number> = {
  eligible: 0,
  unconfirmed: 1,
  ineligible: 2,
};

/**
 * Checks every class, and sorts by status. Within a status, the limit nearest to the bike's
 * displacement comes first: it is the most competitive class, or the nearest miss.
 */
export function checkClasses(bike: RaceBike, classes: readonly RaceClass[]): ClassResult[] {
  return classes
    .map((raceClass) => ({
      result: { raceClass, ...checkEligibility(bike, raceClass) },
      distanceCc: getLimitDistanceCc(raceClass.displacementLimits, bike),
    }))
    .sort(
      (first, second) =>
        STATUS_ORDER[first.result.status] - STATUS_ORDER[second.result.status] ||
        first.distanceCc - second.distanceCc,
    )
    .map(({ result }) => result);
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
