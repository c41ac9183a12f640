import { isInRange, PRESSURE_RANGE_PSI } from '@/domain/records/measurements';
import type { PressureTarget } from '@/domain/tires/calculate-pressures';

export const MAX_ADJUSTMENT_PSI = 2;
export const MIN_NORMAL_RISE_PSI = 2;
const MAX_NORMAL_RISE_PSI = 8;
export const MAX_TARGET_DISTANCE_PSI = 5;
/** The smallest change that a paddock gauge can set. Adjustments are multiples of it. */
const GAUGE_STEP_PSI = 0.5;
/** Exceeds the rounding of a figure shown in bar (0.005 bar), so that typing it back matches it. */
const READING_TOLERANCE_PSI = 0.08;

export interface PressureReadings {
  hotPsi: number;
  /** The cold pressure that the session started from, if known. */
  coldPsi: number | null;
}

/** A reason to distrust readings that needs no target. */
export type ReadingFault = 'implausible_hot' | 'implausible_cold' | 'hot_below_cold';

interface PressureQuery {
  action: 'query';
  cause: ReadingFault | 'far_from_target';
}

export interface PressureAdvice {
  action: 'keep' | 'add' | 'let_out';
  /** The amount to add or let out. It is 0 for `keep`. */
  amountPsi: number;
  position: 'below' | 'inside' | 'above';
  /** True after a rise above MAX_NORMAL_RISE_PSI, when no air is let out. */
  isRiseHigh: boolean;
  /** True after a rise below MIN_NORMAL_RISE_PSI that ended below the target's `hotRange`. */
  isRiseLow: boolean;
  /** True when the minimum cold pressure reduced the amount to let out, possibly to 0. */
  isLimitedByMinimum: boolean;
  isStartBelowMinimum: boolean;
  /** The next cold pressure. It is null without a cold reading, or for a high rise from a normal one. */
  nextColdPsi: number | null;
}

export type PressureCheck = PressureQuery | PressureAdvice;

function isPlausible(psi: number): boolean {
  return isInRange(psi, PRESSURE_RANGE_PSI);
}

function getMinColdPsi({ minColdPsi }: PressureTarget): number {
  return Math.max(minColdPsi ?? 0, PRESSURE_RANGE_PSI.min);
}

function exceedsLimit(psi: number, limitPsi: number): boolean {
  return psi > limitPsi + READING_TOLERANCE_PSI;
}

export function findReadingFault({ hotPsi, coldPsi }: PressureReadings): ReadingFault | null {
  if (!isPlausible(hotPsi)) return 'implausible_hot';
  if (coldPsi !== null && !isPlausible(coldPsi)) return 'implausible_cold';
  return coldPsi !== null && exceedsLimit(coldPsi, hotPsi) ? 'hot_below_cold' : null;
}

function findQueryCause(
  readings: PressureReadings,
  target: PressureTarget,
): PressureQuery['cause'] | null {
  const isFar = exceedsLimit(Math.abs(readings.hotPsi - target.hotPsi), MAX_TARGET_DISTANCE_PSI);
  return findReadingFault(readings) ?? (isFar ? 'far_from_target' : null);
}

/** Classifies the rise from cold to hot. Returns null without a cold reading. */
export function classifyRise({
  hotPsi,
  coldPsi,
}: PressureReadings): 'low' | 'normal' | 'high' | null {
  if (coldPsi === null) return null;
  if (exceedsLimit(MIN_NORMAL_RISE_PSI, hotPsi - coldPsi)) return 'low';
  return exceedsLimit(hotPsi - coldPsi, MAX_NORMAL_RISE_PSI) ? 'high' : 'normal';
}

function getPosition(hotPsi: number, { hotRange }: PressureTarget): PressureAdvice['position'] {
  if (exceedsLimit(hotRange.min, hotPsi)) return 'below';
  return exceedsLimit(hotPsi, hotRange.max) ? 'above' : 'inside';
}

/** Returns the adjustment that closes `gapPsi`, in whole gauge steps and within the limit. */
function getAdjustmentPsi(gapPsi: number): number {
  const stepCount = Math.ceil((gapPsi - READING_TOLERANCE_PSI) / GAUGE_STEP_PSI);
  return Math.min(stepCount * GAUGE_STEP_PSI, MAX_ADJUSTMENT_PSI);
}

/** Returns how much can be let out before the cold pressure would fall below its minimum. */
function getMaxReleasePsi(coldPsi: number | null, minColdPsi: number): number {
  if (coldPsi === null) return MAX_ADJUSTMENT_PSI;
  const stepCount = Math.floor((coldPsi - minColdPsi + READING_TOLERANCE_PSI) / GAUGE_STEP_PSI);
  return Math.max(stepCount, 0) * GAUGE_STEP_PSI;
}

/** After a high rise, returns a start that is nearer the target's own, or null if none is higher. */
function getRaisedStartPsi(coldPsi: number, target: PressureTarget): number | null {
  const nearerPsi = Math.min(target.coldPsi ?? coldPsi, coldPsi + MAX_ADJUSTMENT_PSI);
  const startPsi = Math.max(nearerPsi, getMinColdPsi(target));
  return exceedsLimit(startPsi, coldPsi) ? startPsi : null;
}

function getNextColdPsi(
  coldPsi: number | null,
  changePsi: number,
  isRiseHigh: boolean,
  target: PressureTarget,
): number | null {
  if (coldPsi === null) return null;
  if (isRiseHigh && changePsi === 0) return getRaisedStartPsi(coldPsi, target);
  return Math.max(coldPsi + changePsi, getMinColdPsi(target));
}

/** Says whether to keep, add or let out air, or queries readings that cannot be trusted. */
export function checkPressure(readings: PressureReadings, target: PressureTarget): PressureCheck {
  const cause = findQueryCause(readings, target);
  if (cause) return { action: 'query', cause };

  const { hotPsi, coldPsi } = readings;
  const minColdPsi = getMinColdPsi(target);
  const position = getPosition(hotPsi, target);
  const rise = classifyRise(readings);
  const isRiseHigh = rise === 'high';

  const addedPsi = position === 'below' ? getAdjustmentPsi(target.hotRange.min - hotPsi) : 0;
  const excessPsi =
    position === 'above' && !isRiseHigh ? getAdjustmentPsi(hotPsi - target.hotRange.max) : 0;
  const releasedPsi = Math.min(excessPsi, getMaxReleasePsi(coldPsi, minColdPsi));
  const releaseAction = releasedPsi > 0 ? 'let_out' : 'keep';

  return {
    action: addedPsi > 0 ? 'add' : releaseAction,
    amountPsi: addedPsi + releasedPsi,
    position,
    isRiseHigh,
    isRiseLow: rise === 'low' && position === 'below',
    isLimitedByMinimum: releasedPsi < excessPsi,
    isStartBelowMinimum: coldPsi !== null && exceedsLimit(minColdPsi, coldPsi),
    nextColdPsi: getNextColdPsi(coldPsi, addedPsi - releasedPsi, isRiseHigh, target),
  };
}
