import { CYLINDER_COUNTS, getCylinderNoun } from '@/domain/garage/engine';
import { capitalizeText } from '@/utils/capitalize-text';
import { formatList } from '@/utils/format-list';

import { getEngineLimits, mergeRanges } from './displacement-limits';
import { isFigureLimited } from './missing-figures';
import type { DisplacementLimit, RaceBike } from './race-class';

const STROKE_ADJECTIVES = { 2: 'two-stroke', 4: 'four-stroke' };

/** Returns "up to 640 cc", "451–600 cc", "from 751 cc" or "of any size". */
function formatRange({ ccMin, ccMax }: Pick<DisplacementLimit, 'ccMin' | 'ccMax'>): string {
  if (ccMax === null) return ccMin === 0 ? 'of any size' : `from ${ccMin} cc`;
  return ccMin === 0 ? `up to ${ccMax} cc` : `${ccMin}–${ccMax} cc`;
}

/** Returns the plural noun for engines with one of `cylinderCounts`: "singles and twins". */
function formatCylinders(cylinderCounts: readonly number[]): string {
  if (cylinderCounts.length === CYLINDER_COUNTS.length) return 'engines';
  const minCount = Math.min(...cylinderCounts);
  const isOpenEnded = cylinderCounts.length === CYLINDER_COUNTS.length - minCount + 1;
  if (isOpenEnded && cylinderCounts.length > 1) return `engines with ${minCount}+ cylinders`;
  const nouns = cylinderCounts.map(getCylinderNoun);
  return formatList(nouns.map((noun) => (noun.endsWith('x') ? `${noun}es` : `${noun}s`)));
}

function formatEngineKind({
  cylinders,
  strokes,
  cooling,
}: Pick<DisplacementLimit, 'cylinders' | 'strokes' | 'cooling'>): string {
  const words = [
    cooling && `${cooling}-cooled`,
    strokes && STROKE_ADJECTIVES[strokes],
    formatCylinders(cylinders),
  ];
  return words.filter(Boolean).join(' ');
}

/** Describes one row of a class's limits, for any bike. */
export function describeLimit(limit: DisplacementLimit): { engine: string; range: string } {
  const engineKind = formatEngineKind(limit);
  const engine = engineKind === 'engines' ? 'Any engine' : capitalizeText(engineKind);
  return {
    engine: limit.maxYear === undefined ? engine : `${engine}, ${limit.maxYear} or older`,
    range: capitalizeText(formatRange(limit).replace(/^of /, '')),
  };
}

/** Describes the sizes that `limits` allow the bike's kind of engine: "Triples up to 675 cc". */
export function describeEngineLimits(limits: readonly DisplacementLimit[], bike: RaceBike): string {
  const engineLimits = getEngineLimits(limits, bike);
  const isLimitedBy = (figure: 'displacementCc' | 'cylinders'): boolean =>
    engineLimits.some((limit) => isFigureLimited(limit, figure));
  if (!isLimitedBy('displacementCc') && !isLimitedBy('cylinders')) return 'No displacement limit';

  const hasAirCooledLimit = engineLimits.some(({ cooling }) => cooling === 'air');
  const engineKind = formatEngineKind({
    cylinders: bike.cylinders === null ? CYLINDER_COUNTS : [bike.cylinders],
    strokes: bike.strokes === 2 ? 2 : undefined,
    cooling: bike.cooling === 'air' && hasAirCooledLimit ? 'air' : undefined,
  });
  const ranges = mergeRanges(engineLimits).map(formatRange);
  return capitalizeText(`${engineKind} ${ranges.join(' or ')}`);
}

/** Explains why the bike meets none of `limits`. */
export function describeLimitFailure(limits: readonly DisplacementLimit[], bike: RaceBike): string {
  if (getEngineLimits(limits, bike).length > 0) {
    return `${describeEngineLimits(limits, bike)}. Yours is ${String(bike.displacementCc)} cc.`;
  }

  const cylinders = bike.cylinders === null ? CYLINDER_COUNTS : [bike.cylinders];
  const [olderLimit] = getEngineLimits(limits, { ...bike, year: 0 });
  if (olderLimit) {
    const engineKind = capitalizeText(formatCylinders(cylinders));
    return `${engineKind} must be ${String(olderLimit.maxYear)} or older. Yours is a ${bike.year}.`;
  }

  const hasLimitWithout = (figures: Partial<RaceBike>): boolean =>
    getEngineLimits(limits, { ...bike, year: 0, ...figures }).length > 0;
  if (bike.cooling !== null && hasLimitWithout({ cooling: null })) {
    return `Not open to ${formatEngineKind({ cylinders, cooling: bike.cooling })}.`;
  }
  if (bike.strokes !== null && hasLimitWithout({ cooling: null, strokes: null })) {
    return `Not open to ${formatEngineKind({ cylinders, strokes: bike.strokes })}.`;
  }
  return `Not open to ${formatCylinders(cylinders)}.`;
}
