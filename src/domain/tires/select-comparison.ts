import type { Axle } from './axle';
import { findCompound, fitsAxle, type TireCompound } from './tire-catalog';
import type { TireSet } from './tire-set';

export const MIN_COMPARED_COUNT = 2;
export const MAX_COMPARED_COUNT = 4;
const DEFAULT_COMPARED_COUNT = 3;

interface ComparisonCandidates {
  /** The compounds that the comparison was opened for. */
  requestedIds: readonly string[];
  fittedId: string | null;
  rankedSets: readonly TireSet[];
}

/**
 * Returns the ids of the initial columns for `axle`: the requested compounds or else the best
 * set's, then the fitted tire, then the next best sets' up to DEFAULT_COMPARED_COUNT.
 */
export function selectComparedIds(
  axle: Axle,
  { requestedIds, fittedId, rankedSets }: ComparisonCandidates,
  compounds: readonly TireCompound[],
): string[] {
  const isComparable = (compoundId: string | null): compoundId is string => {
    const compound = findCompound(compounds, compoundId);
    return compound !== undefined && fitsAxle(compound, axle);
  };
  const rankedTires = rankedSets.map((set) => set[axle].compound);
  // One compound of each line, so that the default columns show a choice between products.
  const rankedIds = rankedTires
    .filter(
      (tire) => tire === rankedTires.find(({ productLine }) => productLine === tire.productLine),
    )
    .map(({ id }) => id);
  const leadingIds = requestedIds.length > 0 ? requestedIds : rankedIds.slice(0, 1);
  const fittedIds = isComparable(fittedId) ? [fittedId] : [];
  const otherIds = leadingIds.filter((id) => isComparable(id));
  // The fitted tire keeps a column even when the requested compounds would fill all of them.
  const keptIds = otherIds.slice(0, MAX_COMPARED_COUNT);
  if (fittedIds.some((id) => !keptIds.includes(id))) keptIds.splice(MAX_COMPARED_COUNT - 1);
  const requiredIds = new Set([...keptIds, ...fittedIds]);
  const columnCount = Math.max(requiredIds.size, DEFAULT_COMPARED_COUNT);
  return [...new Set([...requiredIds, ...rankedIds])].slice(0, columnCount);
}
