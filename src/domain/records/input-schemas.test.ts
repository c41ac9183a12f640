import { PRESSURE_UNITS, createPlainUnit, TEMPERATURE_UNITS } from '@/utils/units';

import { createNumberInputSchema, createTextInputSchema } from './input-schemas';
import { AMBIENT_RANGE_C, PRESSURE_RANGE_PSI } from './measurements';

const getMessage = (schema, value) => schema.safeParse(value).error?.issues[0].message;

it("names the range in the rider's unit", () => {
  const schema = createNumberInputSchema(AMBIENT_RANGE_C, TEMPERATURE_UNITS.fahrenheit);

  expect(getMessage(schema, 51)).toBe('Enter a number from 14 to 122°F.');
});

it('rounds the named limits inward', () => {
  const schema = createNumberInputSchema(PRESSURE_RANGE_PSI, PRESSURE_UNITS.bar);

  expect(getMessage(schema, Number.NaN)).toBe('Enter a number from 0.69 to 4.13 bar.');
});

it('refuses a fraction for a unit without decimals', () => {
  const schema = createNumberInputSchema({ min: 1, max: 6 }, createPlainUnit(''));

  expect(getMessage(schema, 2.5)).toBe('Enter a whole number from 1 to 6.');
});

it('trims text', () => {
  expect(createTextInputSchema(6).parse(' Yamaha ')).toBe('Yamaha');
});

it('refuses text past the maximum length', () => {
  expect(getMessage(createTextInputSchema(3), 'Yamaha')).toBe('Use at most 3 characters.');
});
