import { PRESSURE_RANGE_PSI } from '@/domain/records/measurements';
import { type DisplayUnit, formatMeasurement } from '@/utils/units';

import {
  classifyRise,
  findReadingFault,
  MIN_NORMAL_RISE_PSI,
  type PressureReadings,
  type ReadingFault,
} from './check-pressure';

// The part of the pressure check's wording that depends on the readings alone, with no target.

export const QUERY_HEADLINE = 'Check that reading';

const HOT_READING_NOTE =
  'A hot tire reads higher, so don’t let air out to get back to your cold figure.';

interface ReadingsDescription {
  severity: 'danger' | 'warning' | 'neutral';
  headline: string;
  detail: string;
}

function describeImplausibleReading(name: string, psi: number, unit: DisplayUnit): string {
  if (Number.isNaN(psi)) return `The ${name} reading isn’t a number.`;
  const reading = formatMeasurement(psi, unit);
  const direction = psi < PRESSURE_RANGE_PSI.min ? 'low' : 'high';
  return `${reading} ${name} is too ${direction} to be real. Check the decimal point, and that your gauge reads in ${unit.symbol}.`;
}

export function describeReadingFault(
  fault: ReadingFault,
  { hotPsi, coldPsi }: PressureReadings,
  unit: DisplayUnit,
): string {
  switch (fault) {
    case 'implausible_hot': {
      return describeImplausibleReading('hot', hotPsi, unit);
    }
    case 'implausible_cold': {
      return describeImplausibleReading('cold', coldPsi ?? Number.NaN, unit);
    }
    case 'hot_below_cold': {
      return 'Hot is lower than cold. Are the two swapped? If not, check the tire for a leak before you ride.';
    }
  }
}

export function describeHighRise(riseText: string): string {
  return `It rose ${riseText} from cold, so it probably started too low.`;
}

export function describeLowRise(unit: DisplayUnit): string {
  return `It rose less than ${formatMeasurement(MIN_NORMAL_RISE_PSI, unit)} from cold, so it may not be getting hot. Build heat by braking and accelerating upright.`;
}

/** Describes the readings of a tire that has no target. It never advises a change of pressure. */
export function describeReadings(
  readings: PressureReadings,
  unit: DisplayUnit,
): ReadingsDescription {
  const fault = findReadingFault(readings);
  if (fault) {
    return {
      severity: 'danger',
      headline: QUERY_HEADLINE,
      detail: describeReadingFault(fault, readings, unit),
    };
  }
  const { hotPsi, coldPsi } = readings;
  if (coldPsi === null) {
    return {
      severity: 'neutral',
      headline: 'Nothing to compare',
      detail: `Add the cold pressure to see how far it rose. ${HOT_READING_NOTE}`,
    };
  }
  const riseText = formatMeasurement(Math.max(hotPsi - coldPsi, 0), unit);
  const rise = classifyRise(readings);
  if (rise === 'high') {
    return { severity: 'warning', headline: 'Let nothing out', detail: describeHighRise(riseText) };
  }
  return rise === 'low'
    ? { severity: 'warning', headline: 'Small rise', detail: describeLowRise(unit) }
    : { severity: 'neutral', headline: `Up ${riseText}`, detail: HOT_READING_NOTE };
}
