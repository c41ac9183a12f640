import type { Bike, VendorTarget } from '@/domain/garage/bike';
import type { NumberRange } from '@/domain/records/measurements';

import type { Axle } from './axle';
import type { BikeSizes, RidingConditions, VendorTargets } from './riding-conditions';
import {
  findSizePressures,
  getFittedWidth,
  isLightweight,
  parseSectionWidth,
  type SizePressures,
} from './size-pressures';
import { findCompound, type PressureBasis, type TireCompound } from './tire-catalog';
import type { TireSelection } from './tire-selection';
import { findVendorTarget } from './vendor-targets';

export const NO_WARMERS_ALLOWANCE_PSI = 1;
export const TARGET_TOLERANCE_PSI = 1;
const MAX_COLD_REDUCTION_PSI = 2;

interface TargetFields {
  hotPsi: number;
  hotRange: NumberRange;
  /** True when no source gives a range, and `hotRange` is `hotPsi` ± TARGET_TOLERANCE_PSI. */
  isToleranceRange: boolean;
  /** The lowest cold pressure that advice may lead to. */
  minColdPsi: number | null;
}

export interface CatalogPressures extends TargetFields {
  kind: 'catalog';
  coldPsi: number;
  /** True when `coldPsi` includes NO_WARMERS_ALLOWANCE_PSI. */
  hasNoWarmersAllowance: boolean;
  hotReference: TireCompound['hotPressureReference'];
  sizes: string[];
  /** The bike's section width, when it is outside `sizes`. */
  mismatchedWidth: number | null;
  basis: PressureBasis;
}

interface VendorPressures extends TargetFields {
  kind: 'vendor';
  coldPsi: number | null;
}

export interface MissingPressures {
  kind: 'missing';
  cause: 'wet' | 'unsourced' | 'small_bike' | 'unlisted';
  coldPsi: null;
  hotPsi: null;
  /** True when the generic street-tire starting range applies. */
  hasGenericRange: boolean;
}

export type PressureTarget = CatalogPressures | VendorPressures;
export type TirePressures = PressureTarget | MissingPressures;

type PressureConditions = BikeSizes & Pick<RidingConditions, 'hasWarmers' | 'isWet'>;

function createMissingPressures(
  cause: MissingPressures['cause'],
  hasGenericRange = false,
): MissingPressures {
  return { kind: 'missing', cause, coldPsi: null, hotPsi: null, hasGenericRange };
}

function getToleranceRange(hotPsi: number): NumberRange {
  return { min: hotPsi - TARGET_TOLERANCE_PSI, max: hotPsi + TARGET_TOLERANCE_PSI };
}

function isWidthInSizes(width: number, sizes: readonly string[]): boolean {
  const minWidth = parseSectionWidth(sizes[0]) ?? width;
  const maxWidth = parseSectionWidth(sizes.at(-1)) ?? width;
  return width >= minWidth && width <= maxWidth;
}

function createCatalogPressures(
  compound: TireCompound,
  { coldPsi, coldPsiRange, hotPsi, hotPsiRange, sizes, basis }: SizePressures,
  fittedWidth: number | null,
  hasWarmers: boolean,
): CatalogPressures {
  return {
    kind: 'catalog',
    coldPsi: hasWarmers ? coldPsi : coldPsi + NO_WARMERS_ALLOWANCE_PSI,
    hasNoWarmersAllowance: !hasWarmers,
    hotPsi,
    hotRange: hotPsiRange
      ? { min: hotPsiRange[0], max: hotPsiRange[1] }
      : getToleranceRange(hotPsi),
    isToleranceRange: hotPsiRange === null,
    minColdPsi: compound.isColdPsiMinimum
      ? coldPsi
      : (coldPsiRange?.[0] ?? coldPsi - MAX_COLD_REDUCTION_PSI),
    hotReference: compound.hotPressureReference,
    sizes,
    mismatchedWidth:
      fittedWidth === null || isWidthInSizes(fittedWidth, sizes) ? null : fittedWidth,
    basis,
  };
}

/** The maker's cold minimum still holds under a vendor's target, unless that target is lower. */
function getVendorMinColdPsi(
  { hotPsi, coldPsi }: VendorTarget,
  makerMinColdPsi: number | undefined,
): number | null {
  if (makerMinColdPsi !== undefined) {
    return Math.min(makerMinColdPsi, coldPsi ?? hotPsi - MAX_COLD_REDUCTION_PSI);
  }
  return coldPsi === null ? null : coldPsi - MAX_COLD_REDUCTION_PSI;
}

function createVendorPressures(
  vendorTarget: VendorTarget,
  makerMinColdPsi: number | undefined,
): VendorPressures {
  return {
    kind: 'vendor',
    coldPsi: vendorTarget.coldPsi,
    hotPsi: vendorTarget.hotPsi,
    hotRange: getToleranceRange(vendorTarget.hotPsi),
    isToleranceRange: true,
    minColdPsi: getVendorMinColdPsi(vendorTarget, makerMinColdPsi),
  };
}

/** Returns the pressures of `compound`, which is undefined for a tire outside the catalog. */
export function calculatePressures(
  compound: TireCompound | undefined,
  axle: Axle,
  conditions: PressureConditions,
  vendorTarget?: VendorTarget,
): TirePressures {
  if (conditions.isWet) return createMissingPressures('wet');

  const sizePressures = compound && findSizePressures(compound, axle, conditions);
  if (vendorTarget) {
    const makerMinColdPsi = compound?.isColdPsiMinimum ? sizePressures?.coldPsi : undefined;
    return createVendorPressures(vendorTarget, makerMinColdPsi);
  }
  if (!compound) return createMissingPressures('unlisted');
  if (!sizePressures) {
    const cause = isLightweight(conditions) ? 'small_bike' : 'unsourced';
    return createMissingPressures(cause, compound.minPace === 'novice');
  }
  const fittedWidth = getFittedWidth(conditions, axle);
  return createCatalogPressures(compound, sizePressures, fittedWidth, conditions.hasWarmers);
}

export interface TireSetup {
  tire: TireSelection;
  axle: Axle;
  bike: Bike | null | undefined;
  hasWarmers: boolean;
  isWet: boolean;
}

/** Returns the pressures of a catalog or typed tire, by the bike's sizes and vendor targets. */
export function getTirePressures(
  { tire, axle, bike, hasWarmers, isWet }: TireSetup,
  compounds: readonly TireCompound[],
): TirePressures {
  const vendorTargets: VendorTargets = bike?.vendorTargets ?? [];
  return calculatePressures(
    findCompound(compounds, tire.compoundId),
    axle,
    { displacementCc: null, ...bike, hasWarmers, isWet },
    findVendorTarget(vendorTargets, axle, tire),
  );
}
