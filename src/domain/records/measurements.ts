import { z } from 'zod';

export interface NumberRange {
  min: number;
  max: number;
}

export const AMBIENT_RANGE_C: NumberRange = { min: -10, max: 50 };
export const TRACK_RANGE_C: NumberRange = { min: -10, max: 70 };
export const PRESSURE_RANGE_PSI: NumberRange = { min: 10, max: 60 };

export const ambientCSchema = z.number().min(AMBIENT_RANGE_C.min).max(AMBIENT_RANGE_C.max);
export const trackCSchema = z.number().min(TRACK_RANGE_C.min).max(TRACK_RANGE_C.max);
export const psiSchema = z.number().min(PRESSURE_RANGE_PSI.min).max(PRESSURE_RANGE_PSI.max);

/** Both limits are inside the range, and NaN is outside it. */
export function isInRange(value: number, { min, max }: NumberRange): boolean {
  return value >= min && value <= max;
}
