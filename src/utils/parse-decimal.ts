const DECIMAL_PATTERN = /^[+-]?(?:\d+(?:\.\d*)?|\.\d+)$/;

/**
 * Reads a number as riders type it, with spaces, a decimal comma, a typographic minus or a degree
 * sign. Returns null for blank `text`, and NaN for `text` that is not a number.
 */
export function parseDecimal(text: string): number | null {
  const normalizedText = text.trim().replace(/\s?°$/, '').replace(',', '.').replace(/^[−–]/, '-');
  if (normalizedText === '') return null;
  return DECIMAL_PATTERN.test(normalizedText) ? Number(normalizedText) : Number.NaN;
}
