import { type DisplayUnit, formatMeasurement } from '@/utils/units';

import type { TirePressures } from './calculate-pressures';
import type { TireCompound } from './tire-catalog';

/** Returns "80°C for 50 min", or null when no setting is known. */
export function formatWarmerSetting(
  { warmerC, warmerMinutes }: TireCompound,
  unit: DisplayUnit,
): string | null {
  if (warmerC === null || warmerMinutes === null) return null;
  return `${formatMeasurement(warmerC, unit, 0)} for ${warmerMinutes} min`;
}

interface WarmedTire {
  compound: TireCompound;
  pressures: TirePressures;
}

/** Returns the basis in parentheses, or nothing when the card already names it for the pressures. */
function formatBasis({ compound, pressures }: WarmedTire): string {
  const { summary, estimatedFields } = compound.basis.warmers;
  if (estimatedFields.length > 0) return ` (${summary}, partly estimated)`;
  const isShared = pressures.kind === 'catalog' && pressures.basis.hotPressure.summary === summary;
  return isShared ? '' : ` (${summary})`;
}

/** Says whether the tire needs warmers, and how to set them. */
export function describeWarmerUse(
  tire: WarmedTire,
  hasWarmers: boolean,
  unit: DisplayUnit,
): string {
  const setting = formatWarmerSetting(tire.compound, unit);
  const basis = formatBasis(tire);
  if (tire.compound.warmersRequired) return `${setting ?? 'required'}${basis}.`;
  if (!hasWarmers) return `not needed${basis}.`;
  return setting === null
    ? `optional${basis}. No setting is known.`
    : `optional, ${setting}${basis}.`;
}
