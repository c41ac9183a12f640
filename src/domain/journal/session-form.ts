import { z } from 'zod';

import { createNumberInputSchema, createTextInputSchema } from '@/domain/records/input-schemas';
import { PRESSURE_RANGE_PSI, TRACK_RANGE_C } from '@/domain/records/measurements';
import { MAX_NOTES_LENGTH } from '@/domain/records/record-fields';
import type { RecordInput } from '@/domain/records/record-kinds';
import { createPlainUnit, type Units } from '@/utils/units';

import { parseLapEntry } from './lap-entry';
import { type Lap, lapSchema } from './lap-list';
import {
  SESSION_NUMBER_RANGE,
  sessionSchema,
  type Suspension,
  SUSPENSION_UNITS,
  SUSPENSION_VALUE_RANGE,
} from './session';
import {
  DAY_PERIODS,
  formatStartTime,
  getStartTime,
  parseTimeOfDay,
  type ZonedDate,
} from './session-time';
import { mapSuspension, type SuspensionKey, type SuspensionUnit } from './suspension';

export const SESSION_NUMBER_UNIT = createPlainUnit('');
/** Two decimals hold a quarter turn. */
export const SUSPENSION_VALUE_UNIT = createPlainUnit('', 2);

const PRELOAD_KEYS = new Set<SuspensionKey>(['fPreload', 'rPreload']);

type SessionInput = RecordInput<'session'>;

/** The stored fields that the form holds as they are. */
const plainFieldsSchema = sessionSchema.pick({
  tireFrontId: true,
  tireFrontName: true,
  tireRearId: true,
  tireRearName: true,
  hasWarmers: true,
  pace: true,
});

type PlainFields = z.infer<typeof plainFieldsSchema>;

export interface SessionFormValues
  extends
    PlainFields,
    Pick<
      SessionInput,
      | 'number'
      | 'coldPsiFront'
      | 'coldPsiRear'
      | 'hotPsiFront'
      | 'hotPsiRear'
      | 'trackC'
      | 'changes'
      | 'notes'
    > {
  timeText: string;
  dayPeriod: (typeof DAY_PERIODS)[number];
  suspension: Record<SuspensionKey, { value: number | null; unit: SuspensionUnit }>;
  laps: Lap[];
  /** Lap times that are typed and not yet added. Saving adds them. */
  lapText: string;
}

export function createSessionFormSchema(
  units: Units,
): z.ZodType<SessionFormValues, SessionFormValues> {
  const psiSchema = createNumberInputSchema(PRESSURE_RANGE_PSI, units.pressure).nullable();
  const settingSchema = z.object({
    value: createNumberInputSchema(SUSPENSION_VALUE_RANGE, SUSPENSION_VALUE_UNIT).nullable(),
    unit: z.enum(SUSPENSION_UNITS),
  });
  return plainFieldsSchema
    .extend({
      number: createNumberInputSchema(SESSION_NUMBER_RANGE, SESSION_NUMBER_UNIT),
      timeText: z.string().refine((text) => parseTimeOfDay(text, 'AM') !== null, {
        error: 'Enter a time like 9:20 or 920.',
      }),
      dayPeriod: z.enum(DAY_PERIODS),
      coldPsiFront: psiSchema,
      coldPsiRear: psiSchema,
      hotPsiFront: psiSchema,
      hotPsiRear: psiSchema,
      trackC: createNumberInputSchema(TRACK_RANGE_C, units.temperature).nullable(),
      suspension: z.object(mapSuspension(() => settingSchema)),
      changes: createTextInputSchema(MAX_NOTES_LENGTH),
      notes: createTextInputSchema(MAX_NOTES_LENGTH),
      laps: z.array(lapSchema),
      lapText: z.string(),
    })
    .superRefine(({ laps, lapText }, context) => {
      const { error } = parseLapEntry(lapText, laps.length);
      if (error) context.addIssue({ code: 'custom', path: ['lapText'], message: error });
    });
}

export function getSessionFormValues(
  session: SessionInput,
  laps: readonly Lap[],
  timeZone: string,
): SessionFormValues {
  const [timeText = '', dayPeriod] = formatStartTime(session.startTime, timeZone).split(' ');
  const { number, coldPsiFront, coldPsiRear, hotPsiFront, hotPsiRear, trackC, changes, notes } =
    session;
  return {
    ...plainFieldsSchema.parse(session),
    number,
    timeText,
    dayPeriod: dayPeriod === 'PM' ? 'PM' : 'AM',
    coldPsiFront,
    coldPsiRear,
    hotPsiFront,
    hotPsiRear,
    trackC,
    suspension: mapSuspension(
      (key) =>
        session.suspension[key] ?? {
          value: null,
          unit: PRELOAD_KEYS.has(key) ? 'turns' : 'clicks',
        },
    ),
    changes,
    notes,
    laps: [...laps],
    lapText: '',
  };
}

/** Leaves out each setting that is blank or not a number. */
export function getSuspension(settings: SessionFormValues['suspension']): Suspension {
  return mapSuspension((key) => {
    const { value, unit } = settings[key];
    return value === null || Number.isNaN(value) ? null : { value, unit };
  });
}

/** Returns the stored fields of `values`, which must be valid. The laps are a separate record. */
export function getSessionFields(values: SessionFormValues, day: ZonedDate): Partial<SessionInput> {
  const minuteOfDay = parseTimeOfDay(values.timeText, values.dayPeriod) ?? 0;
  // Parsing drops the fields that only the form has.
  return sessionSchema.partial().parse({
    ...values,
    startTime: getStartTime(day, minuteOfDay),
    suspension: getSuspension(values.suspension),
  });
}
