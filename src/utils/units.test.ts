import {
  formatDegreeDifference,
  formatDegrees,
  formatMeasurement,
  formatRange,
  formatValue,
  PRESSURE_UNITS,
  SPEED_UNITS,
  TEMPERATURE_UNITS,
} from './units';

const { bar, psi } = PRESSURE_UNITS;
const { fahrenheit } = TEMPERATURE_UNITS;

it('reads a pressure typed in bar back as typed', () => {
  expect(formatValue(bar.toStored(2.15), bar)).toBe('2.15');
});

it('reads a temperature typed in Fahrenheit back as typed', () => {
  expect(formatValue(fahrenheit.toStored(72.5), fahrenheit)).toBe('72.5');
});

it('converts psi to bar', () => {
  expect(formatMeasurement(23.5, bar)).toBe('1.62 bar');
});

it('converts km/h to whole mph', () => {
  expect(formatMeasurement(227, SPEED_UNITS.mi)).toBe('141 mph');
});

it('attaches a degree symbol to its number', () => {
  expect(formatMeasurement(25, fahrenheit)).toBe('77°F');
});

it('names the unit of a range once', () => {
  expect(formatRange(23, 26, psi)).toBe('23–26 psi');
});

it('shows a temperature that rounds to zero without a sign', () => {
  expect(formatDegrees(-0.2, TEMPERATURE_UNITS.celsius)).toBe('0°');
});

it('converts a temperature difference without the Fahrenheit offset', () => {
  expect(formatDegreeDifference(5, fahrenheit)).toBe('9°');
});
