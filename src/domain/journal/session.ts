import { z } from 'zod';

import { type NumberRange, psiSchema, trackCSchema } from '@/domain/records/measurements';
import {
  instantSchema,
  nameSchema,
  notesSchema,
  recordFieldsSchema,
  referenceIdSchema,
} from '@/domain/records/record-fields';
import { PACES } from '@/domain/tires/pace';

export const SUSPENSION_UNITS = ['clicks', 'turns'] as const;

export const SESSION_NUMBER_RANGE: NumberRange = { min: 1, max: 999 };
export const SUSPENSION_VALUE_RANGE: NumberRange = { min: 0, max: 99 };

export const MAX_TRACE_OUTLINE_LENGTH = 2000;
/** One polyline. Malformed path data throws in react-native-svg's native code and ends the app. */
const TRACE_OUTLINE_PATTERN = /^(?:[ML]-?\d+(?:\.\d+)? -?\d+(?:\.\d+)?)+$/;

const suspensionSettingSchema = z
  .object({
    value: z.number().min(SUSPENSION_VALUE_RANGE.min).max(SUSPENSION_VALUE_RANGE.max),
    unit: z.enum(SUSPENSION_UNITS),
  })
  .nullable();

export const sessionSchema = recordFieldsSchema.extend({
  trackDayId: z.uuid(),
  number: z.int().min(SESSION_NUMBER_RANGE.min).max(SESSION_NUMBER_RANGE.max),
  startTime: instantSchema,
  /** A catalog tire has an id and an empty name; a typed tire has a name and a null id. */
  tireFrontId: referenceIdSchema.nullable(),
  tireFrontName: nameSchema,
  tireRearId: referenceIdSchema.nullable(),
  tireRearName: nameSchema,
  coldPsiFront: psiSchema.nullable(),
  coldPsiRear: psiSchema.nullable(),
  hotPsiFront: psiSchema.nullable(),
  hotPsiRear: psiSchema.nullable(),
  hasWarmers: z.boolean(),
  pace: z.enum(PACES),
  /** Overrides the track day's `trackC` when it is not null. */
  trackC: trackCSchema.nullable(),
  suspension: z.object({
    fPreload: suspensionSettingSchema,
    fComp: suspensionSettingSchema,
    fReb: suspensionSettingSchema,
    rPreload: suspensionSettingSchema,
    rComp: suspensionSettingSchema,
    rReb: suspensionSettingSchema,
  }),
  changes: notesSchema,
  notes: notesSchema,
  source: z.enum(['manual', 'device']),
  /** Together with `recordingStartTime`, identifies an imported recording. */
  deviceSerial: nameSchema.nullable(),
  recordingStartTime: instantSchema.nullable(),
  /** SVG path data of one lap in a 100 × 100 box. It is null when the session has no trace file. */
  traceOutline: z
    .string()
    .max(MAX_TRACE_OUTLINE_LENGTH)
    .startsWith('M')
    .regex(TRACE_OUTLINE_PATTERN)
    .nullable(),
});

export type Session = z.infer<typeof sessionSchema>;
export type Suspension = Session['suspension'];
