import { z } from 'zod';

export const CODE_DIGIT_COUNT = 6;
export const INVALID_EMAIL_MESSAGE = 'Enter an address like you@example.com.';

const MAX_EMAIL_LENGTH = 254;
/** Rejects only typing errors. The server validates the address. */
const EMAIL_PATTERN = /^[^@]+@[^@.,]+(?:\.[^@.,]+)+$/;
const CODE_IN_TEXT_PATTERN = /\b\d{3}[\s-]?\d{3}\b/;

/** Removes the spaces and capitals that a phone's keyboard adds. */
export const emailInputSchema = z
  .string()
  .overwrite((text) => text.replaceAll(/\s/g, '').toLowerCase())
  .max(MAX_EMAIL_LENGTH, { error: INVALID_EMAIL_MESSAGE, abort: true })
  .regex(EMAIL_PATTERN, { error: INVALID_EMAIL_MESSAGE });

/** Returns the digits of a typed code, or of the code in a pasted sentence. */
export function extractCodeDigits(text: string): string {
  const codeText = CODE_IN_TEXT_PATTERN.exec(text)?.[0] ?? text;
  return codeText.replaceAll(/\D/g, '').slice(0, CODE_DIGIT_COUNT);
}
