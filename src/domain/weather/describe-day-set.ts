import type { TireSet } from '@/domain/tires/tire-set';
import { formatCount } from '@/utils/format-count';

import type { DaySet } from './find-day-set';

/** Names a set with the compounds that it uses: "Pirelli Diablo Superbike SC1/SC2". */
export function getSetPairName({ maker, name, front, rear }: TireSet): string {
  const labels = new Set([front.compound.compoundLabel, rear.compound.compoundLabel]);
  // The name of a set whose one compound serves both axles already includes that compound.
  const compounds = front.compound.position === 'both' ? '' : [...labels].filter(Boolean).join('/');
  return `${maker} ${name} ${compounds}`.trim();
}

/** Returns "Recommended for 8 of 10 hours, marginal for 2". */
export function describeCoverage(
  { recommendedHourCount, marginalHourCount }: DaySet,
  hourCount: number,
): string {
  const describeShare = (count: number): string =>
    count === hourCount ? 'all day' : `for ${count} of ${formatCount(hourCount, 'hour')}`;
  if (recommendedHourCount === 0) return `Only marginal, ${describeShare(marginalHourCount)}`;
  const recommended = `Recommended ${describeShare(recommendedHourCount)}`;
  return marginalHourCount === 0
    ? recommended
    : `${recommended}, marginal for ${marginalHourCount}`;
}
