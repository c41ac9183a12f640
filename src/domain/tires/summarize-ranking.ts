import { type DisplayUnit, formatDegrees } from '@/utils/units';

import { isEquallySuitable } from './rank-tire-sets';
import type { RidingConditions } from './riding-conditions';
import type { TireSet } from './tire-set';

const MAX_NAMED_SET_COUNT = 4;

interface RankingRow {
  set: TireSet;
  /** The title of the section that this row starts, or null inside a section. */
  heading: string | null;
}

interface RankingSummary {
  /** The best set, or null when none is recommended. A set that lacks warmers never is. */
  topSet: TireSet | null;
  /** Names the sets that suit as well as `topSet`, or is null when there are none. */
  equalSetNames: string | null;
  /** Every set but `topSet`, in order. */
  rows: RankingRow[];
}

function listSetNames(sets: readonly TireSet[]): string | null {
  const names = sets.slice(0, MAX_NAMED_SET_COUNT).map(({ name }) => name);
  const remainingCount = sets.length - names.length;
  if (remainingCount > 0) return `${names.join(', ')} and ${remainingCount} more below`;
  return names.join(', ') || null;
}

/** Splits ranked `sets` into the top card and the sections of the list below it. */
export function summarizeRanking(
  sets: readonly TireSet[],
  conditions: RidingConditions,
): RankingSummary {
  const topSet = sets[0]?.verdict === 'recommended' ? sets[0] : null;
  const otherSets = topSet ? sets.slice(1) : sets;
  const equalSets = otherSets.filter((set) => topSet && isEquallySuitable(set, topSet, conditions));

  const getSectionTitle = (set: TireSet): string => {
    if (equalSets.includes(set)) return 'Just as suitable';
    if (set.verdict === 'recommended') return 'Also recommended';
    return set.verdict === 'marginal' ? 'With care' : 'Not for these conditions';
  };
  const titles = otherSets.map(getSectionTitle);
  const rows = otherSets.map((set, index) => ({
    set,
    heading: titles[index] === titles[index - 1] ? null : getSectionTitle(set),
  }));
  return { topSet, equalSetNames: listSetNames(equalSets), rows };
}

/** Returns the conditions as a screen title: "99° track · warmers". */
export function describeConditions(
  { trackC, isWet, hasWarmers }: RidingConditions,
  unit: DisplayUnit,
): string {
  const track = `${formatDegrees(trackC, unit)} track`;
  if (isWet) return `${track} · wet`;
  return `${track} · ${hasWarmers ? 'warmers' : 'no warmers'}`;
}
