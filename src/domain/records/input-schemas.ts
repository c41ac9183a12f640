import { z } from 'zod';

import { appendSymbol, type DisplayUnit } from '@/utils/units';

import type { NumberRange } from './measurements';

/** Names the limits in `unit`, rounded inward so that both of them are accepted when typed. */
function getRangeMessage(range: NumberRange, unit: DisplayUnit): string {
  const factor = 10 ** unit.decimalCount;
  const min = Math.ceil(unit.toDisplay(range.min) * factor) / factor;
  const max = Math.floor(unit.toDisplay(range.max) * factor) / factor;
  const noun = unit.decimalCount === 0 ? 'a whole number' : 'a number';
  return `Enter ${noun} from ${min} to ${appendSymbol(String(max), unit)}.`;
}

/** Validates a number field's stored value, with a message in the rider's unit. */
export function createNumberInputSchema(range: NumberRange, unit: DisplayUnit): z.ZodNumber {
  const error = getRangeMessage(range, unit);
  const schema = z.number({ error }).min(range.min, { error }).max(range.max, { error });
  return unit.decimalCount === 0 ? schema.int({ error }) : schema;
}

/** Trims a text field's value, and refuses it past `maxLength` instead of cutting it. */
export function createTextInputSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, { error: `Use at most ${maxLength} characters.` });
}
