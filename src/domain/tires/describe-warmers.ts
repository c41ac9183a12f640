import type { TireCompound } from './tire-catalog';

import { type DisplayUnit, formatMeasurement } from '@/utils/units';

/** Returns "80°C for 50 min", or null when no setting is known. */
export function formatWarmerSetting(
  { warmerC, warmerMinutes }: TireCompound,
  unit: DisplayUnit,
): string | null {
  if (warmerC === null || warmerMinutes === null) return null;
  return `${formatMeasurement(warmerC, unit, 0)} for ${warmerMinutes} min`;
}

/** Says whether the compound needs warmers and how to set them, with the basis. */
export function describeWarmerUse(
  compound: TireCompound,
  hasWarmers: boolean,
  unit: DisplayUnit,
): string {
  const setting = formatWarmerSetting(compound, unit);
  const { summary, estimatedFields } = compound.basis.warmers;
  const basis = estimatedFields.length > 0 ? `${summary}, partly estimated` : summary;
  if (compound.warmersRequired) return `${setting ?? 'required'} (${basis}).`;
  if (!hasWarmers) return `not needed (${basis}).`;
  return setting === null
    ? `optional (${basis}). No setting is known.`
    : `optional, ${setting} (${basis}).`;
}
