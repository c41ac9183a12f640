import type { Bike } from './bike';

/** One generation of a model. The generations of a model share `make` and `model`. */
export interface CatalogBike {
  id: string;
  make: string;
  model: string;
  aliases: readonly string[];
  yearFrom: number;
  /** Is null while the generation is still sold. */
  yearTo: number | null;
  displacementCc: number;
  cylinders: number;
  strokes: NonNullable<Bike['strokes']>;
  cooling: NonNullable<Bike['cooling']>;
  frontTireSize: string;
  rearTireSize: string;
}

export interface CatalogQuery {
  make: string;
  model: string;
  year: number | null;
}

/** Reduces a name to lower-case letters and digits, so that "ZX-6R" equals "zx 6r". */
export function normalizeBikeName(name: string): string {
  return name
    .normalize('NFD')
    .toLowerCase()
    .replaceAll(/[^a-z\d]/g, '');
}

/** Returns how many years `year` is outside the generation's model years, or 0 inside them. */
export function getYearDistance(bike: CatalogBike, year: number): number {
  return Math.max(bike.yearFrom - year, year - (bike.yearTo ?? year), 0);
}

/** Returns the generation nearest to `year`, or the newest one when `year` is null. */
export function selectGeneration(
  generations: readonly CatalogBike[],
  year: number | null,
): CatalogBike | undefined {
  const getDistance = (bike: CatalogBike): number =>
    year === null ? -bike.yearFrom : getYearDistance(bike, year);
  return [...generations].sort((first, second) => getDistance(first) - getDistance(second))[0];
}

/** Returns the generation of the model that `make` and `model` name exactly. */
export function findCatalogBike(
  catalog: readonly CatalogBike[],
  { make, model, year }: CatalogQuery,
): CatalogBike | undefined {
  const fullName = normalizeBikeName(make + model);
  const generations = catalog.filter(
    (bike) => normalizeBikeName(bike.make + bike.model) === fullName,
  );
  return selectGeneration(generations, year);
}

/** Returns the generation's model years: "2003–2006", "2013 on". */
export function formatModelYears({ yearFrom, yearTo }: CatalogBike): string {
  if (yearTo === null) return `${yearFrom} on`;
  return yearFrom === yearTo ? String(yearFrom) : `${yearFrom}–${yearTo}`;
}

export function getCatalogBike(
  catalog: readonly CatalogBike[],
  catalogId: string | null,
): CatalogBike | undefined {
  return catalog.find((bike) => bike.id === catalogId);
}

/** Returns the make and model of each of `catalogIds`, naming a model's generations once. */
export function getModelNames(
  catalog: readonly CatalogBike[],
  catalogIds: readonly string[],
): string[] {
  const bikes = catalog.filter((bike) => catalogIds.includes(bike.id));
  return [...new Set(bikes.map((bike) => `${bike.make} ${bike.model}`))];
}
