import {
  type CatalogPressures,
  type MissingPressures,
  NO_WARMERS_ALLOWANCE_PSI,
  type TirePressures,
} from './calculate-pressures';
import { isColdDay, type RidingConditions } from './riding-conditions';
import type { TireCompound } from './tire-catalog';

import type { NumberRange } from '@/domain/records/measurements';
import { type DisplayUnit, formatMeasurement, formatRange } from '@/utils/units';

/** The generic street-tire start that the `genericRange` guidance cites. */
const GENERIC_START_RANGE_PSI: NumberRange = { min: 30, max: 32 };

const MISSING_PRESSURE_TEXTS: Record<MissingPressures['cause'], string> = {
  wet: 'Outlap has no pressures for a wet track. Ask your tire vendor.',
  unsourced: 'No reliable pressure is published for this tire. Ask your tire vendor.',
  small_bike: 'No pressure is known for this tire on a small bike. Ask your tire vendor.',
  unlisted: 'Outlap has no figures for this tire. Ask your tire vendor.',
};

const HOT_REFERENCE_TEXTS: Record<TireCompound['hotPressureReference'], string> = {
  off_track: 'Hot means straight off the track.',
  off_warmers: 'Hot means off the warmers. Off the track it can read a little higher.',
  unspecified: 'Read hot straight off the track. That is usual, though the source doesn’t say.',
};

export function describeMissingPressures(pressures: MissingPressures, unit: DisplayUnit): string {
  const text = MISSING_PRESSURE_TEXTS[pressures.cause];
  if (!pressures.hasGenericRange) return text;
  const range = formatRange(GENERIC_START_RANGE_PSI.min, GENERIC_START_RANGE_PSI.max, unit);
  return `${text} A generic start for street tires is ${range} (AMA Pro Racing tech tips).`;
}

export function describeHotReference({ hotReference }: CatalogPressures): string {
  return HOT_REFERENCE_TEXTS[hotReference];
}

/** Names the size that the figures are for: "For 190/55, not your 180". */
export function describeSize({ sizes, mismatchedWidth }: CatalogPressures): string {
  if (sizes.length === 0) return 'For 600–1000 cc sizes';
  const text = `For ${sizes.join(' to ')}`;
  return mismatchedWidth === null ? text : `${text}, not your ${mismatchedWidth}`;
}

/** Returns where the figures come from, in a few words. */
export function describePressureBasis(pressures: TirePressures): string | null {
  if (pressures.kind === 'missing') return null;
  if (pressures.kind === 'vendor') return 'Your vendor’s target';
  const { hotPressure, coldPressure } = pressures.basis;
  return hotPressure.summary === coldPressure.summary
    ? hotPressure.summary
    : `Hot: ${hotPressure.summary}. Cold: ${coldPressure.summary}`;
}

export function describeNoWarmersAllowance(unit: DisplayUnit): string {
  const allowance = formatMeasurement(NO_WARMERS_ALLOWANCE_PSI, unit);
  return `Cold includes ${allowance} extra for riding without warmers. That is Outlap’s rule.`;
}

/** Returns the note for a cold, dry day, or null on any other. */
export function describeColdDay(conditions: RidingConditions): string | null {
  if (!isColdDay(conditions) || conditions.isWet) return null;
  return 'Cold air doesn’t change the hot targets, so don’t let air out for it. Take the first two laps gently, and recheck as the day warms.';
}
