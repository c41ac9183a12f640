import { z } from 'zod';

import type { NumberRange } from '@/domain/records/measurements';
import { nameSchema, recordFieldsSchema } from '@/domain/records/record-fields';

export const DIRECTIONS = ['cw', 'ccw'] as const;

export const TRACK_LENGTH_RANGE_KM: NumberRange = { min: 0.1, max: 100 };
export const TURN_COUNT_RANGE: NumberRange = { min: 1, max: 300 };

export const customTrackSchema = recordFieldsSchema.extend({
  name: nameSchema.min(1),
  configuration: nameSchema,
  lengthKm: z.number().min(TRACK_LENGTH_RANGE_KM.min).max(TRACK_LENGTH_RANGE_KM.max).nullable(),
  turns: z.int().min(TURN_COUNT_RANGE.min).max(TURN_COUNT_RANGE.max).nullable(),
  direction: z.enum(DIRECTIONS),
  runsBothDirections: z.boolean(),
  lat: z.number().min(-90).max(90).nullable(),
  lon: z.number().min(-180).max(180).nullable(),
  /** An IANA time zone name. */
  timeZone: nameSchema.min(1),
});

export type CustomTrack = z.infer<typeof customTrackSchema>;
export type Direction = (typeof DIRECTIONS)[number];
