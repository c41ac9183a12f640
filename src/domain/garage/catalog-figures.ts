import type { BikeFormValues } from './bike-form';
import type { CatalogBike } from './catalog-bike';

const FIGURE_NAMES = [
  'stockDisplacementCc',
  'cylinders',
  'strokes',
  'cooling',
  'frontTireSize',
  'rearTireSize',
] as const;

export type CatalogFigures = Pick<BikeFormValues, (typeof FIGURE_NAMES)[number]>;

/** Returns the form values that the catalog supplies, which are blank for an unlisted bike. */
export function getCatalogFigures(bike: CatalogBike | undefined): CatalogFigures {
  return {
    stockDisplacementCc: bike?.displacementCc ?? null,
    cylinders: bike?.cylinders ?? null,
    strokes: bike?.strokes ?? null,
    cooling: bike?.cooling ?? null,
    frontTireSize: bike?.frontTireSize ?? '',
    rearTireSize: bike?.rearTireSize ?? '',
  };
}

/**
 * Returns the figures that change when the form's catalog match goes from `previousBike` to
 * `nextBike`. A figure that the rider entered or corrected is not among them.
 */
export function getFigureChanges(
  values: CatalogFigures,
  previousBike: CatalogBike | undefined,
  nextBike: CatalogBike | undefined,
): Partial<CatalogFigures> {
  const previousFigures = getCatalogFigures(previousBike);
  const nextFigures = getCatalogFigures(nextBike);
  const uneditedNames = FIGURE_NAMES.filter((name) => values[name] === previousFigures[name]);
  return Object.fromEntries(uneditedNames.map((name) => [name, nextFigures[name]]));
}
