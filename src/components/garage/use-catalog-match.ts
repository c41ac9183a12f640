import { useEffect } from 'react';

import { type BikeForm, setBikeFields } from './use-bike-form';

import { CATALOG_BIKES } from '@/data/bikes';
import { yearInputSchema } from '@/domain/garage/bike-form';
import { findCatalogBike, getCatalogBike } from '@/domain/garage/catalog-bike';
import { getFigureChanges } from '@/domain/garage/catalog-figures';

/** Keeps the form's catalog id and figures in step with its year, make and model. */
export function useCatalogMatch(form: BikeForm): void {
  useEffect(
    () =>
      form.subscribe({
        name: ['year', 'make', 'model'],
        formState: { values: true },
        callback: ({ type }) => {
          // Only typing has the type "change". A selected suggestion sets the figures itself.
          if (type === 'change') updateCatalogMatch(form);
        },
      }),
    [form],
  );
}

function updateCatalogMatch(form: BikeForm): void {
  const values = form.getValues();
  const year = yearInputSchema.safeParse(values.year).data ?? null;
  const nextBike = findCatalogBike(CATALOG_BIKES, { ...values, year });
  const catalogId = nextBike?.id ?? null;
  if (catalogId === values.catalogId) return;

  const previousBike = getCatalogBike(CATALOG_BIKES, values.catalogId);
  setBikeFields(form, { catalogId, ...getFigureChanges(values, previousBike, nextBike) });
}
