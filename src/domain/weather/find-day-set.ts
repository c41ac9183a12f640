import type { AdviceOptions } from '@/domain/tires/advise-compound';
import { rankTireSets } from '@/domain/tires/rank-tire-sets';
import type { RidingConditions } from '@/domain/tires/riding-conditions';
import { fitsAxle, type TireCompound } from '@/domain/tires/tire-catalog';
import { groupCompoundsBySet, type TireSet } from '@/domain/tires/tire-set';
import { getVerdict, getWorseVerdict, lacksWarmers, type Verdict } from '@/domain/tires/verdict';

import { getHourConditions } from './day-advice';
import type { RidingHour } from './riding-hours';

interface CompoundPair {
  front: TireCompound;
  rear: TireCompound;
}

interface Coverage {
  recommendedHourCount: number;
  marginalHourCount: number;
}

export interface DaySet extends Coverage {
  set: TireSet;
}

function getPairVerdict({ front, rear }: CompoundPair, conditions: RidingConditions): Verdict {
  return getWorseVerdict(getVerdict(front, conditions), getVerdict(rear, conditions));
}

function getSetPair(set: TireSet): CompoundPair {
  return { front: set.front.compound, rear: set.rear.compound };
}

/** Returns the verdict of the front and rear compounds of `set` under other conditions. */
export function getSetVerdict(set: TireSet, conditions: RidingConditions): Verdict {
  return getPairVerdict(getSetPair(set), conditions);
}

function getCoverage(pair: CompoundPair, hourlyConditions: readonly RidingConditions[]): Coverage {
  const verdicts = hourlyConditions.map((conditions) => getPairVerdict(pair, conditions));
  return {
    recommendedHourCount: verdicts.filter((verdict) => verdict === 'recommended').length,
    marginalHourCount: verdicts.filter((verdict) => verdict === 'marginal').length,
  };
}

/** Is negative when `first` covers more of the day than `second`. */
function compareCoverage(first: Coverage, second: Coverage): number {
  return (
    second.recommendedHourCount - first.recommendedHourCount ||
    second.marginalHourCount - first.marginalHourCount
  );
}

function findBestPair(
  line: readonly TireCompound[],
  hourlyConditions: readonly RidingConditions[],
): (CompoundPair & Coverage)[] {
  const rears = line.filter((compound) => fitsAxle(compound, 'rear'));
  const pairs = line
    .filter((compound) => fitsAxle(compound, 'front'))
    .flatMap((front) =>
      rears.map((rear) => ({ front, rear, ...getCoverage({ front, rear }, hourlyConditions) })),
    );
  pairs.sort(compareCoverage);
  return pairs.slice(0, 1);
}

/**
 * Returns the one front and rear that are recommended for the most hours, then marginal for the
 * most, or null when no pair is either. A tie goes to `preferredSet`, then to the usual ranking.
 */
export function findDaySet(
  preferredSet: TireSet | null,
  hours: readonly RidingHour[],
  conditions: RidingConditions,
  compounds: readonly TireCompound[],
  options?: AdviceOptions,
): DaySet | null {
  const hourlyConditions = hours.map((hour) => getHourConditions(conditions, hour));
  const usableCompounds = compounds.filter((compound) => !lacksWarmers(compound, conditions));
  const pairs = groupCompoundsBySet(usableCompounds, conditions.tireType).flatMap((line) =>
    findBestPair(line, hourlyConditions),
  );
  pairs.sort(compareCoverage);
  const [bestPair] = pairs;
  if (!bestPair) return null;
  const { recommendedHourCount, marginalHourCount } = bestPair;
  if (recommendedHourCount + marginalHourCount === 0) return null;

  const preferredCoverage = preferredSet && getCoverage(getSetPair(preferredSet), hourlyConditions);
  if (preferredCoverage && compareCoverage(preferredCoverage, bestPair) === 0) {
    return { set: preferredSet, recommendedHourCount, marginalHourCount };
  }
  const tiedCompounds = pairs
    .filter((pair) => compareCoverage(pair, bestPair) === 0)
    .flatMap(({ front, rear }) => [front, rear]);
  const [set] = rankTireSets(conditions, tiedCompounds, options);
  return set ? { set, recommendedHourCount, marginalHourCount } : null;
}
