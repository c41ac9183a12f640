import type { Axle } from './axle';
import { fitsAxle, type TireCompound } from './tire-catalog';

function normalizeText(text: string): string {
  return text.toLowerCase().replaceAll(/[^\p{L}\d]/gu, '');
}

/**
 * Returns the compounds for `axle` that contain every word of `query`, in editorial order. Case,
 * spaces and punctuation are ignored. Matching is not fuzzy, because SC1 and SC2 are different tires.
 */
export function searchCompounds(
  compounds: readonly TireCompound[],
  axle: Axle,
  query: string,
): TireCompound[] {
  const words = query.split(/\s+/).map(normalizeText);
  const matches = compounds.filter((compound) => {
    const { maker, name, aliases, type } = compound;
    const text = normalizeText([maker, name, ...aliases, type].join(' '));
    return fitsAxle(compound, axle) && words.every((word) => text.includes(word));
  });
  matches.sort((first, second) => first.displayOrder - second.displayOrder);
  return matches;
}
