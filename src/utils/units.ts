/** Converts between the stored unit (°C, psi, km, km/h) and the unit that the rider sees. */
export interface DisplayUnit {
  symbol: string;
  /** The number of decimals that a typed value keeps. */
  decimalCount: number;
  /** The size of one stepper press, in this unit. */
  step: number;
  toDisplay: (storedValue: number) => number;
  toStored: (displayValue: number) => number;
}

const PSI_PER_BAR = 14.5038;
const KM_PER_MILE = 1.609_344;

function createScaledUnit(
  symbol: string,
  storedPerUnit: number,
  decimalCount: number,
  step: number,
): DisplayUnit {
  return {
    symbol,
    decimalCount,
    step,
    toDisplay: (storedValue) => storedValue / storedPerUnit,
    toStored: (displayValue) => displayValue * storedPerUnit,
  };
}

/** Creates the unit of a value that is shown as it is stored, such as a year or a displacement. */
export function createPlainUnit(symbol: string, decimalCount = 0): DisplayUnit {
  return createScaledUnit(symbol, 1, decimalCount, 1);
}

export const TEMPERATURE_UNITS = {
  celsius: createPlainUnit('°C', 1),
  fahrenheit: {
    symbol: '°F',
    decimalCount: 1,
    step: 1,
    toDisplay: (celsius) => (celsius * 9) / 5 + 32,
    toStored: (fahrenheit) => ((fahrenheit - 32) * 5) / 9,
  },
} satisfies Record<string, DisplayUnit>;

export const PRESSURE_UNITS = {
  psi: createScaledUnit('psi', 1, 1, 0.5),
  bar: createScaledUnit('bar', PSI_PER_BAR, 2, 0.05),
};

export const DISTANCE_UNITS = {
  km: createScaledUnit('km', 1, 3, 0.1),
  mi: createScaledUnit('mi', KM_PER_MILE, 3, 0.1),
};

export const SPEED_UNITS = {
  km: createScaledUnit('km/h', 1, 0, 1),
  mi: createScaledUnit('mph', KM_PER_MILE, 0, 1),
};

export interface Units {
  temperature: DisplayUnit;
  pressure: DisplayUnit;
  distance: DisplayUnit;
  speed: DisplayUnit;
}

/** The units in which values are stored. */
export const STORED_UNITS: Units = {
  temperature: TEMPERATURE_UNITS.celsius,
  pressure: PRESSURE_UNITS.psi,
  distance: DISTANCE_UNITS.km,
  speed: SPEED_UNITS.km,
};

export function roundToDecimals(value: number, decimalCount: number): number {
  const factor = 10 ** decimalCount;
  return Math.round(value * factor) / factor;
}

/** Returns the number alone, without trailing zeros: "23.5". */
export function formatValue(
  storedValue: number,
  unit: DisplayUnit,
  decimalCount = unit.decimalCount,
): string {
  return String(roundToDecimals(unit.toDisplay(storedValue), decimalCount));
}

/** Returns the number and its unit: "23.5 psi", "72°F". */
export function formatMeasurement(
  storedValue: number,
  unit: DisplayUnit,
  decimalCount = unit.decimalCount,
): string {
  return appendSymbol(formatValue(storedValue, unit, decimalCount), unit);
}

/** Returns a range and its unit: "23–26 psi". */
export function formatRange(
  min: number,
  max: number,
  unit: DisplayUnit,
  decimalCount = unit.decimalCount,
): string {
  return `${formatValue(min, unit, decimalCount)}–${formatMeasurement(max, unit, decimalCount)}`;
}

/** Returns a temperature with a bare degree sign, in whole degrees by default: "99°". */
export function formatDegrees(celsius: number, unit: DisplayUnit, decimalCount = 0): string {
  return `${formatValue(celsius, unit, decimalCount)}°`;
}

/** Returns the size of a temperature difference in whole degrees: 5 °C is "9°" in Fahrenheit. */
export function formatDegreeDifference(differenceC: number, unit: DisplayUnit): string {
  return `${Math.round(Math.abs(unit.toDisplay(differenceC) - unit.toDisplay(0)))}°`;
}

export function appendSymbol(valueText: string, unit: DisplayUnit): string {
  const isAttached = unit.symbol === '' || unit.symbol.startsWith('°');
  return isAttached ? `${valueText}${unit.symbol}` : `${valueText} ${unit.symbol}`;
}
