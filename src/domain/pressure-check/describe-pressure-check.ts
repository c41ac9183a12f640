import { type PressureTarget, TARGET_TOLERANCE_PSI } from '@/domain/tires/calculate-pressures';
import { describeTargetScope, HOT_REFERENCE_TEXTS } from '@/domain/tires/describe-pressures';
import { type DisplayUnit, formatMeasurement, formatRange } from '@/utils/units';

import {
  MAX_ADJUSTMENT_PSI,
  type PressureAdvice,
  type PressureCheck,
  type PressureReadings,
} from './check-pressure';
import {
  describeHighRise,
  describeLowRise,
  describeReadingFault,
  QUERY_HEADLINE,
} from './describe-readings';

interface PressureCheckTexts {
  headline: string;
  detail: string;
  /** How to set the tire before the next session. It is null for a query. */
  nextStart: string | null;
}

type PsiFormatter = (psi: number) => string;

function describeTargetDistance(hotPsi: number, target: PressureTarget, unit: DisplayUnit): string {
  const distance = formatMeasurement(Math.abs(hotPsi - target.hotPsi), unit);
  const isLow = hotPsi < target.hotPsi;
  return `That is ${distance} ${isLow ? 'under' : 'over'} the ${formatMeasurement(target.hotPsi, unit)} target. Check that it’s the right tire and axle, and measure again.${isLow ? ' If it holds, look for a leak.' : ''}`;
}

function getHeadline(
  { action, amountPsi, position, isRiseHigh }: PressureAdvice,
  format: PsiFormatter,
): string {
  if (action === 'add') return `Add ${format(amountPsi)}`;
  if (action === 'let_out') return `Let out ${format(amountPsi)}`;
  return isRiseHigh || position === 'above' ? 'Let nothing out' : 'Keep it there';
}

function describeLimit(
  advice: PressureAdvice,
  { hotPsi, coldPsi }: PressureReadings,
  { hotRange }: PressureTarget,
  format: PsiFormatter,
): string | null {
  if (advice.isRiseHigh && coldPsi !== null) {
    return `${describeHighRise(format(hotPsi - coldPsi))} Recheck after the next session.`;
  }
  if (advice.isLimitedByMinimum) {
    const amount = advice.action === 'keep' ? 'Letting air out' : 'Any more';
    return `${amount} would leave it under its lowest cold pressure. If it stays high, ask your tire vendor.`;
  }
  const gapPsi = Math.max(hotRange.min - hotPsi, hotPsi - hotRange.max);
  return gapPsi > MAX_ADJUSTMENT_PSI
    ? `Change at most ${format(MAX_ADJUSTMENT_PSI)} at a time, and recheck after the next session.`
    : null;
}

/** Without a cold reading, the next start is given relative to today's. */
function describeRelativeStart(
  { action, amountPsi }: PressureAdvice,
  { minColdPsi }: PressureTarget,
  format: PsiFormatter,
): string {
  if (action === 'keep') return 'Next time, use the same cold pressure.';
  const start = `Next time, start ${format(amountPsi)} ${action === 'add' ? 'higher' : 'lower'}`;
  if (minColdPsi === null) return `${start}.`;
  return action === 'add'
    ? `${start}, and at ${format(minColdPsi)} cold or more.`
    : `${start}, but never below ${format(minColdPsi)} cold. If you started there today, leave the air in.`;
}

function describeNextStart(
  advice: PressureAdvice,
  { coldPsi }: PressureReadings,
  target: PressureTarget,
  format: PsiFormatter,
): string {
  if (coldPsi === null) return describeRelativeStart(advice, target, format);
  if (advice.nextColdPsi === null) return 'Next time, measure it cold again before you go out.';
  const start = `Next time, start at ${format(advice.nextColdPsi)} cold.`;
  return advice.isStartBelowMinimum ? `${start} Today’s start was under the minimum.` : start;
}

export function formatHotRange({ hotRange }: PressureTarget, unit: DisplayUnit): string {
  return formatRange(hotRange.min, hotRange.max, unit);
}

/** Says where the target range comes from, and whether its width is the app's own tolerance. */
export function describeTargetOrigin(target: PressureTarget, unit: DisplayUnit): string {
  const isCatalog = target.kind === 'catalog';
  const tolerance = formatMeasurement(TARGET_TOLERANCE_PSI, unit);
  const sentences = [
    isCatalog && `Target: ${target.basis.hotPressure.summary}.`,
    `${describeTargetScope(target)}.`,
    target.isToleranceRange && `The ±${tolerance} is Outlap’s tolerance.`,
    isCatalog &&
      target.hotReference === 'off_warmers' &&
      `Hot means ${HOT_REFERENCE_TEXTS.off_warmers}`,
  ];
  return sentences.filter(Boolean).join(' ');
}

export function describePressureCheck(
  check: PressureCheck,
  readings: PressureReadings,
  target: PressureTarget,
  unit: DisplayUnit,
): PressureCheckTexts {
  if (check.action === 'query') {
    const detail =
      check.cause === 'far_from_target'
        ? describeTargetDistance(readings.hotPsi, target, unit)
        : describeReadingFault(check.cause, readings, unit);
    return { headline: QUERY_HEADLINE, detail, nextStart: null };
  }
  const format: PsiFormatter = (psi) => formatMeasurement(psi, unit);
  const position = `${format(readings.hotPsi)} is ${check.position} the ${formatHotRange(target, unit)} target range.`;
  const limit = describeLimit(check, readings, target, format);
  return {
    headline: getHeadline(check, format),
    detail: [position, limit, check.isRiseLow && describeLowRise(unit)].filter(Boolean).join(' '),
    nextStart: describeNextStart(check, readings, target, format),
  };
}
