import type { RaceClass } from './race-class';

/** Returns whether the class's rule was seen in the rulebook of its season. */
export function isRuleConfirmed({ rulebookYear, season }: RaceClass): boolean {
  return rulebookYear === season;
}

export function getRulebookLabel(raceClass: RaceClass): string {
  if (raceClass.rulebookYear === null) return 'Estimate';
  return isRuleConfirmed(raceClass)
    ? `${raceClass.rulebookYear} rulebook`
    : `Older rulebook, ${raceClass.rulebookYear}`;
}

/** Names every basis among an organization's `classes`: "Older rulebook, 2014 · Estimate". */
export function getCombinedRulebookLabel(classes: readonly RaceClass[]): string {
  const newestFirst = [...classes].sort(
    (first, second) => (second.rulebookYear ?? 0) - (first.rulebookYear ?? 0),
  );
  return [...new Set(newestFirst.map(getRulebookLabel))].join(' · ');
}
