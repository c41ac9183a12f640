import { CATALOG_BIKES } from '@/data/bikes';
import { yearInputSchema } from '@/domain/garage/bike-form';
import { findCatalogBike, getCatalogBike } from '@/domain/garage/catalog-bike';
import { getFigureChanges } from '@/domain/garage/catalog-figures';

import { type BikeForm, setBikeFields } from './use-bike-form';

/** Sets the form's catalog id and unedited figures from its year, make and model. */
export function updateCatalogMatch(form: BikeForm): void {
  const values = form.getValues();
  const year = yearInputSchema.safeParse(values.year).data ?? null;
  const nextBike = findCatalogBike(CATALOG_BIKES, { ...values, year });
  const catalogId = nextBike?.id ?? null;
  if (catalogId === values.catalogId) return;

  const previousBike = getCatalogBike(CATALOG_BIKES, values.catalogId);
  setBikeFields(form, { catalogId, ...getFigureChanges(values, previousBike, nextBike) });
}
