import { z } from 'zod';

import { type NumberRange, psiSchema } from '@/domain/records/measurements';
import {
  instantSchema,
  nameSchema,
  notesSchema,
  recordFieldsSchema,
  referenceIdSchema,
} from '@/domain/records/record-fields';
import { AXLES } from '@/domain/tires/axle';

import { MODS } from './mods';

export const BIKE_COLORS = [
  'blue',
  'red',
  'green',
  'orange',
  'yellow',
  'purple',
  'white',
  'black',
] as const;
export const COOLING_TYPES = ['liquid', 'air'] as const;

export const MODEL_YEAR_RANGE: NumberRange = { min: 1900, max: 2100 };
export const DISPLACEMENT_RANGE_CC: NumberRange = { min: 49, max: 2500 };
const CYLINDER_RANGE: NumberRange = { min: 1, max: 6 };
export const MAX_VENDOR_TARGET_COUNT = 40;

const displacementSchema = z.int().min(DISPLACEMENT_RANGE_CC.min).max(DISPLACEMENT_RANGE_CC.max);

/** A tire vendor's pressures. They name the tire because a target never carries over to another. */
const vendorTargetSchema = z.object({
  axle: z.enum(AXLES),
  tireId: referenceIdSchema.nullable(),
  tireName: nameSchema,
  hotPsi: psiSchema,
  coldPsi: psiSchema.nullable(),
});

export const bikeSchema = recordFieldsSchema.extend({
  createdAt: instantSchema,
  nickname: nameSchema,
  year: z.int().min(MODEL_YEAR_RANGE.min).max(MODEL_YEAR_RANGE.max),
  make: nameSchema.min(1),
  model: nameSchema.min(1),
  color: z.enum(BIKE_COLORS),
  catalogId: referenceIdSchema.nullable(),
  /** The displacement as built. It differs from stock only with the `displacement_change` mod. */
  displacementCc: displacementSchema.nullable(),
  stockDisplacementCc: displacementSchema.nullable(),
  cylinders: z.int().min(CYLINDER_RANGE.min).max(CYLINDER_RANGE.max).nullable(),
  strokes: z.literal([2, 4]).nullable(),
  cooling: z.enum(COOLING_TYPES).nullable(),
  mods: z.array(z.enum(MODS)).max(MODS.length),
  /** In the form `120/70-17`. */
  frontTireSize: nameSchema.nullable(),
  rearTireSize: nameSchema.nullable(),
  /** A catalog tire has an id and an empty name; a typed tire has a name and a null id. */
  fittedTireFrontId: referenceIdSchema.nullable(),
  fittedTireFrontName: nameSchema,
  fittedTireRearId: referenceIdSchema.nullable(),
  fittedTireRearName: nameSchema,
  vendorTargets: z.array(vendorTargetSchema).max(MAX_VENDOR_TARGET_COUNT),
  notes: notesSchema,
});

/** The fields that the rider enters, which is all that a bike outside the garage has. */
export const bikeDetailsSchema = bikeSchema.omit({
  id: true,
  createdAt: true,
  updatedAt: true,
  deleted: true,
  vendorTargets: true,
});

export type Bike = z.infer<typeof bikeSchema>;
export type BikeDetails = z.infer<typeof bikeDetailsSchema>;
export type BikeColor = Bike['color'];
export type VendorTarget = z.infer<typeof vendorTargetSchema>;

/** Returns the year, make and model, such as "2021 Yamaha YZF-R6". */
export function getBikeFullName(bike: Pick<Bike, 'year' | 'make' | 'model'>): string {
  return `${bike.year} ${bike.make} ${bike.model}`;
}

/** Returns the nickname or the model, marked when the bike has left the garage. */
export function getBikeShortName(bike: Pick<Bike, 'nickname' | 'model' | 'deleted'>): string {
  const name = bike.nickname || bike.model;
  return bike.deleted ? `${name} (removed)` : name;
}
