import { z } from 'zod';

import { createNumberInputSchema, createTextInputSchema } from '@/domain/records/input-schemas';
import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from '@/domain/records/record-fields';
import { createPlainUnit } from '@/utils/units';

import { type BikeDetails, bikeSchema, DISPLACEMENT_RANGE_CC, MODEL_YEAR_RANGE } from './bike';
import type { Mod } from './mods';
import { parseTireSize } from './tire-size';

export const DISPLACEMENT_UNIT = createPlainUnit('cc');
export const YEAR_UNIT = createPlainUnit('');

const YEAR_ERROR = { error: 'Enter a year like 2021.' };

export const yearInputSchema = z
  .int(YEAR_ERROR)
  .min(MODEL_YEAR_RANGE.min, YEAR_ERROR)
  .max(MODEL_YEAR_RANGE.max, YEAR_ERROR);

export const displacementInputSchema = createNumberInputSchema(
  DISPLACEMENT_RANGE_CC,
  DISPLACEMENT_UNIT,
).nullable();

const tireSizeInputSchema = z
  .string()
  .refine((text) => text.trim() === '' || parseTireSize(text) !== null, {
    error: 'Enter a size like 180/55-17.',
  })
  .transform(parseTireSize);

export function getDisplacementAsBuilt(values: {
  mods: readonly Mod[];
  stockDisplacementCc: number | null;
  builtDisplacementCc: number | null;
}): number | null {
  return values.mods.includes('displacement_change')
    ? values.builtDisplacementCc
    : values.stockDisplacementCc;
}

/** Validates the form, and gives the fields of a bike that the rider edits. */
export const bikeFormSchema = bikeSchema
  .pick({
    color: true,
    catalogId: true,
    cylinders: true,
    strokes: true,
    cooling: true,
    mods: true,
    fittedTireFrontId: true,
    fittedTireFrontName: true,
    fittedTireRearId: true,
    fittedTireRearName: true,
  })
  .extend({
    year: yearInputSchema.nullable().pipe(yearInputSchema),
    make: createTextInputSchema(MAX_NAME_LENGTH).min(1, { error: 'Enter the make.' }),
    model: createTextInputSchema(MAX_NAME_LENGTH).min(1, { error: 'Enter the model.' }),
    nickname: createTextInputSchema(MAX_NAME_LENGTH),
    stockDisplacementCc: displacementInputSchema,
    builtDisplacementCc: displacementInputSchema,
    frontTireSize: tireSizeInputSchema,
    rearTireSize: tireSizeInputSchema,
    notes: createTextInputSchema(MAX_NOTES_LENGTH),
  })
  .transform(({ builtDisplacementCc, ...fields }) => ({
    ...fields,
    displacementCc: getDisplacementAsBuilt({ ...fields, builtDisplacementCc }),
  }));

export type BikeFormValues = z.input<typeof bikeFormSchema>;

const EMPTY_FORM_VALUES: BikeFormValues = {
  year: null,
  make: '',
  model: '',
  nickname: '',
  color: 'blue',
  catalogId: null,
  stockDisplacementCc: null,
  builtDisplacementCc: null,
  cylinders: null,
  strokes: null,
  cooling: null,
  mods: [],
  frontTireSize: '',
  rearTireSize: '',
  fittedTireFrontId: null,
  fittedTireFrontName: '',
  fittedTireRearId: null,
  fittedTireRearName: '',
  notes: '',
};

/** Returns the form's initial values for `bike`, or for a new bike when it is undefined. */
export function getBikeFormValues(bike: BikeDetails | undefined): BikeFormValues {
  if (!bike) return EMPTY_FORM_VALUES;
  return {
    ...bike,
    builtDisplacementCc: bike.mods.includes('displacement_change') ? bike.displacementCc : null,
    frontTireSize: bike.frontTireSize ?? '',
    rearTireSize: bike.rearTireSize ?? '',
  };
}
