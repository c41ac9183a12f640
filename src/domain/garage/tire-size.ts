const NUMBER_PATTERN = /\d+(?:[.,]5(?!\d))?/g;
/** The second figure is an aspect ratio, or on some slicks an outer diameter in millimeters. */
const TIRE_SIZE_PATTERN = /^(?:[6-9]\d|[12]\d\d)\/(?:[2-9]\d|100|[5-7]\d\d)-(?:1\d|2[01])(?:\.5)?$/;

/**
 * Reads a metric size as it is typed or molded on a sidewall, such as "180/55 ZR17 (73W)", and
 * returns it in the form "180/55-17". Returns null when `text` holds no such size.
 */
export function parseTireSize(text: string): string | null {
  const [width = '', height = '', rimDiameter = ''] = text.match(NUMBER_PATTERN) ?? [];
  const tireSize = `${width}/${height}-${rimDiameter.replace(',', '.')}`;
  return TIRE_SIZE_PATTERN.test(tireSize) ? tireSize : null;
}
