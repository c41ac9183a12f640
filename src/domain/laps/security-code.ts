import { z } from 'zod';

const MAX_SECURITY_CODE = 2 ** 32 - 1;

/** Reads a lap timer's security code, which is an unsigned 32-bit number, as a rider types it. */
export const securityCodeSchema = z
  .string()
  .transform((text) => text.replaceAll(/[\s-]/g, ''))
  .refine((text) => /^\d+$/.test(text), { error: 'Enter the code, using digits only.' })
  .transform(Number)
  .refine((code) => code <= MAX_SECURITY_CODE, { error: 'That code is too long.' });
