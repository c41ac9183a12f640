import { filterByQuery } from '@/utils/filter-by-query';

import type { Axle } from './axle';
import { fitsAxle, type TireCompound } from './tire-catalog';

/** Includes the name without spaces, so that "powercup2" matches as "power cup 2" does. */
function getSearchText({ maker, name, aliases, type }: TireCompound): string {
  return [maker, name, name.replaceAll(' ', ''), ...aliases, type].join(' ');
}

/**
 * Returns the compounds for `axle` that contain every word of `query`, in editorial order. Matching
 * is not fuzzy, because names that differ by one character, such as SC1 and SC2, are other tires.
 */
export function searchCompounds(
  compounds: readonly TireCompound[],
  axle: Axle,
  query: string,
): readonly TireCompound[] {
  const candidates = compounds.filter((compound) => fitsAxle(compound, axle));
  candidates.sort((first, second) => first.displayOrder - second.displayOrder);
  return filterByQuery(candidates, query.replaceAll('-', ' '), getSearchText);
}
