import { type DisplayUnit, formatMeasurement, formatRange } from '@/utils/units';

import { type Axle, AXLE_LABELS } from './axle';
import {
  type CatalogPressures,
  type MissingPressures,
  NO_WARMERS_ALLOWANCE_PSI,
  type PressureTarget,
  type TirePressures,
} from './calculate-pressures';
import { GENERIC_START } from './guidance';
import { isColdDay, type RidingConditions } from './riding-conditions';
import type { TireCompound } from './tire-catalog';

export interface AxlePressures {
  axle: Axle;
  pressures: TirePressures;
}

const MISSING_PRESSURE_CAUSES: Record<MissingPressures['cause'], string> = {
  wet: 'Outlap has no pressures for a wet track.',
  unsourced: 'No reliable pressure is known for this tire.',
  small_bike: 'No pressure is known for this tire in small-bike sizes.',
  unlisted: 'Outlap has no figures for this tire.',
};

export const HOT_REFERENCE_TEXTS: Record<TireCompound['hotPressureReference'], string> = {
  off_track: 'straight off the track.',
  off_warmers: 'off the warmers. Off the track it can read a little higher.',
  unspecified: 'off the track, as a rule. This source doesn’t say.',
};

/** Returns one text when the axles agree, and otherwise each axle's text after its name. */
export function joinAxleTexts<Tire extends { axle: Axle }>(
  tires: readonly Tire[],
  getText: (tire: Tire) => string | null,
): string | null {
  const texts = tires.map(getText);
  if (new Set(texts).size === 1) return texts[0] ?? null;
  const lines = tires.flatMap(({ axle }, index) =>
    texts[index] ? [`${AXLE_LABELS[axle]}: ${texts[index]}`] : [],
  );
  return lines.join('\n') || null;
}

export function describeMissingCause(pressures: TirePressures): string | null {
  return pressures.kind === 'missing' ? MISSING_PRESSURE_CAUSES[pressures.cause] : null;
}

/** Returns the cause and the next step in one text, or null when the pressures are known. */
export function describeMissingPressures(
  pressures: TirePressures,
  unit: DisplayUnit,
): string | null {
  if (pressures.kind !== 'missing') return null;
  const text = `${MISSING_PRESSURE_CAUSES[pressures.cause]} Ask your tire vendor.`;
  if (!pressures.hasGenericRange) return text;
  const { minPsi, maxPsi, sourceName } = GENERIC_START;
  return `${text} A generic street-tire start is ${formatRange(minPsi, maxPsi, unit)} (${sourceName}; hot or cold isn’t stated).`;
}

/** Completes the sentence "Hot means …". */
export function describeHotReference(pressures: TirePressures): string | null {
  return pressures.kind === 'catalog' ? HOT_REFERENCE_TEXTS[pressures.hotReference] : null;
}

function describeSize({ sizes, mismatchedWidth }: CatalogPressures): string {
  if (sizes.length === 0) return 'For 600–1000 cc';
  // "180/60-17 to 200/60-17" becomes "180/60 to 200/60 R17", as on a sidewall.
  const sizeText = sizes
    .join(' to ')
    .replace(/-\d+ to/, ' to')
    .replace('-', ' R');
  const text = `${sizes.length > 1 ? 'Sizes' : 'Size'} ${sizeText}`;
  return mismatchedWidth === null ? text : `${text}, not your ${mismatchedWidth}`;
}

/** Names the size that the figures are for, or says that they are the vendor's. */
export function describeTargetScope(target: PressureTarget): string {
  return target.kind === 'vendor' ? 'Your vendor’s target' : describeSize(target);
}

/** Returns where a catalog tire's figures come from, as a phrase of a few words. */
export function describePressureBasis(pressures: TirePressures): string | null {
  if (pressures.kind !== 'catalog') return null;
  const { hotPressure, coldPressure } = pressures.basis;
  if (hotPressure.summary === coldPressure.summary) return `from ${hotPressure.summary}`;
  return `hot: ${hotPressure.summary}; cold: ${coldPressure.summary}`;
}

/** Completes the sentence "Cold includes …", or returns null when nothing was added. */
export function describeNoWarmersAllowance(
  tires: readonly AxlePressures[],
  unit: DisplayUnit,
): string | null {
  const hasAllowance = tires.some(
    ({ pressures }) => pressures.kind === 'catalog' && pressures.hasNoWarmersAllowance,
  );
  if (!hasAllowance) return null;
  const allowance = formatMeasurement(NO_WARMERS_ALLOWANCE_PSI, unit);
  const hasVendorTarget = tires.some(({ pressures }) => pressures.kind === 'vendor');
  const exception = hasVendorTarget ? ', except in your vendor’s target' : '';
  return `${allowance} extra for no warmers${exception}. That is Outlap’s rule.`;
}

/** Returns the note for a cold, dry day, or null on any other. */
export function describeColdDay(conditions: RidingConditions): string | null {
  if (!isColdDay(conditions) || conditions.isWet) return null;
  return 'Hot targets stay the same, so don’t let air out for the cold. Take the first two laps gently, and recheck as the day warms.';
}
