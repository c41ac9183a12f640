import { DISPLACEMENT_RANGE_CC } from '@/domain/garage/bike';

import type { DisplacementLimit, RaceBike } from './race-class';

/** Returns the limits for the bike's kind of engine. A missing figure matches every limit. */
export function getEngineLimits(
  limits: readonly DisplacementLimit[],
  bike: RaceBike,
): DisplacementLimit[] {
  return limits.filter(
    (limit) =>
      (bike.cylinders === null || limit.cylinders.includes(bike.cylinders)) &&
      (bike.strokes === null || (limit.strokes ?? bike.strokes) === bike.strokes) &&
      (bike.cooling === null || (limit.cooling ?? bike.cooling) === bike.cooling) &&
      bike.year <= (limit.maxYear ?? Infinity),
  );
}

/** Returns the limits that the bike meets, or could meet once its missing figures are known. */
export function getPossibleLimits(
  limits: readonly DisplacementLimit[],
  bike: RaceBike,
): DisplacementLimit[] {
  const { displacementCc } = bike;
  return getEngineLimits(limits, bike).filter(
    ({ ccMin, ccMax }) =>
      displacementCc === null || (displacementCc >= ccMin && displacementCc <= (ccMax ?? Infinity)),
  );
}

/** Returns how far the bike's displacement is from the largest that `limits` allow its engine. */
export function getLimitDistanceCc(limits: readonly DisplacementLimit[], bike: RaceBike): number {
  const maxima = getEngineLimits(limits, bike).map(
    ({ ccMax }) => ccMax ?? DISPLACEMENT_RANGE_CC.max,
  );
  if (maxima.length === 0) return DISPLACEMENT_RANGE_CC.max;
  return Math.abs(Math.max(...maxima) - (bike.displacementCc ?? 0));
}

type DisplacementRange = Pick<DisplacementLimit, 'ccMin' | 'ccMax'>;

/** Joins the ranges that overlap or adjoin, and returns the result in ascending order. */
export function mergeRanges(ranges: readonly DisplacementRange[]): DisplacementRange[] {
  const mergedRanges: DisplacementRange[] = [];
  for (const { ccMin, ccMax } of [...ranges].sort((first, second) => first.ccMin - second.ccMin)) {
    const previous = mergedRanges.at(-1);
    if (!previous || ccMin > (previous.ccMax ?? Infinity) + 1) {
      mergedRanges.push({ ccMin, ccMax });
    } else if (previous.ccMax !== null) {
      previous.ccMax = ccMax === null ? null : Math.max(previous.ccMax, ccMax);
    }
  }
  return mergedRanges;
}
