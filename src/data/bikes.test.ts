import { z } from 'zod';

import { bikeSchema } from '@/domain/garage/bike';
import { findCatalogBike } from '@/domain/garage/catalog-bike';
import { parseTireSize } from '@/domain/garage/tire-size';

import { CATALOG_BIKES } from './bikes';

const { catalogId, make, model, year, displacementCc, cylinders, strokes, cooling } =
  bikeSchema.shape;
const tireSizeSchema = z.string().refine((size) => parseTireSize(size) === size);

const catalogBikeSchema = z
  .strictObject({
    id: catalogId.unwrap(),
    make,
    model,
    aliases: z.array(z.string().min(1)),
    yearFrom: year,
    yearTo: year.nullable(),
    displacementCc: displacementCc.unwrap(),
    cylinders: cylinders.unwrap(),
    strokes: strokes.unwrap(),
    cooling: cooling.unwrap(),
    frontTireSize: tireSizeSchema,
    rearTireSize: tireSizeSchema,
  })
  .refine((bike) => bike.yearFrom <= (bike.yearTo ?? Infinity));

it('holds only figures that a bike record accepts', () => {
  expect(z.array(catalogBikeSchema).safeParse(CATALOG_BIKES).error).toBeUndefined();
});

it('has unique ids', () => {
  expect(new Set(CATALOG_BIKES.map((bike) => bike.id)).size).toBe(CATALOG_BIKES.length);
});

it('has no overlapping generations', () => {
  const shadowedBikes = CATALOG_BIKES.filter((bike) =>
    [bike.yearFrom, bike.yearTo].some(
      (modelYear) => findCatalogBike(CATALOG_BIKES, { ...bike, year: modelYear }) !== bike,
    ),
  );

  expect(shadowedBikes).toEqual([]);
});
