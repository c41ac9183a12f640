import { CATALOG_BIKES } from '@/data/bikes';
import type { Bike } from '@/domain/garage/bike';
import { getCatalogBike } from '@/domain/garage/catalog-bike';
import { getCatalogFigures } from '@/domain/garage/catalog-figures';

import { buildBike } from './build-records';

/** Builds a stock bike from the catalog, of its generation's first model year. */
export function buildCatalogBike(catalogId: string, overrides: Partial<Bike> = {}): Bike {
  const catalogBike = getCatalogBike(CATALOG_BIKES, catalogId);
  if (!catalogBike) throw new Error(`catalogId "${catalogId}" is not in the catalog.`);
  const { make, model, yearFrom, displacementCc } = catalogBike;
  return buildBike({
    ...getCatalogFigures(catalogBike),
    catalogId,
    make,
    model,
    year: yearFrom,
    displacementCc,
    ...overrides,
  });
}
