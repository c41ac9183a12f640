import Fuse from 'fuse.js/basic';

import {
  type CatalogBike,
  type CatalogQuery,
  getYearDistance,
  normalizeBikeName,
  selectGeneration,
} from './catalog-bike';

const MAX_MATCH_COUNT = 4;
/** Allows one wrong character in four. */
const FUZZY_THRESHOLD = 0.25;
const FUSE_OPTIONS = {
  keys: ['fullName'],
  threshold: FUZZY_THRESHOLD,
  ignoreLocation: true,
  includeScore: true,
  shouldSort: false,
};
/** Is longer than every catalog name. Fuse splits a longer pattern and matches each part alone. */
const MAX_QUERY_LENGTH = 32;
const MODEL_YEAR_PATTERN = /\b(?:19|20)\d\d\b/;

interface SearchTerm {
  make: string;
  /** The model's name or one of its aliases. */
  name: string;
  fullName: string;
  generations: CatalogBike[];
}

function createSearchTerms(catalog: readonly CatalogBike[]): SearchTerm[] {
  const generationsByModel = new Map<string, CatalogBike[]>();
  const termsByKey = new Map<string, SearchTerm>();
  for (const bike of catalog) {
    const modelKey = `${bike.make} ${bike.model}`;
    const generations = generationsByModel.get(modelKey) ?? [];
    generations.push(bike);
    generationsByModel.set(modelKey, generations);

    const make = normalizeBikeName(bike.make);
    for (const name of [bike.model, ...bike.aliases].map(normalizeBikeName)) {
      termsByKey.set(`${modelKey} ${name}`, { make, name, fullName: make + name, generations });
    }
  }
  return [...termsByKey.values()];
}

function isExactMatch({ name, fullName }: SearchTerm, pattern: string): boolean {
  return name === pattern || fullName === pattern;
}

function isPrefixMatch({ name, fullName }: SearchTerm, pattern: string): boolean {
  return name.startsWith(pattern) || fullName.startsWith(pattern);
}

/** Returns a fuzzy search that gives one generation per model, the best match first. */
export function createCatalogSearch(
  catalog: readonly CatalogBike[],
): (query: CatalogQuery) => CatalogBike[] {
  const terms = createSearchTerms(catalog);

  return ({ make, model, year }) => {
    const typedMake = normalizeBikeName(make);
    const pattern = normalizeBikeName(model.replace(MODEL_YEAR_PATTERN, '')) || typedMake;
    if (pattern === '' || pattern.length > MAX_QUERY_LENGTH) return [];

    // Fuse is slowest on a long pattern, which only a name of nearly its length can match.
    const minLength = pattern.length * (1 - FUZZY_THRESHOLD);
    const candidates = terms.filter(({ fullName }) => fullName.length >= minLength);
    const results = new Fuse(candidates, FUSE_OPTIONS).search(pattern);
    const hasExactMatch = results.some(({ item: term }) => isExactMatch(term, pattern));
    const matches = results.flatMap(({ item: term, score = 0 }) => {
      // Beside an exact match such as "r6", a name that only contains it ("cbr650r") is noise.
      if (hasExactMatch && !isPrefixMatch(term, pattern)) return [];
      const bike = selectGeneration(term.generations, year);
      if (!bike) return [];
      return [
        {
          bike,
          score: isExactMatch(term, pattern) ? 0 : score,
          isTypedMake: term.make.startsWith(typedMake),
          yearDistance: year === null ? 0 : getYearDistance(bike, year),
        },
      ];
    });
    matches.sort(
      (first, second) =>
        first.score - second.score ||
        Number(second.isTypedMake) - Number(first.isTypedMake) ||
        first.yearDistance - second.yearDistance ||
        second.bike.yearFrom - first.bike.yearFrom,
    );
    return [...new Set(matches.map(({ bike }) => bike))].slice(0, MAX_MATCH_COUNT);
  };
}
