import type { Axle } from './axle';
import type { BikeSizes } from './riding-conditions';
import type { SizeVariant, TireCompound } from './tire-catalog';

const MAX_LIGHTWEIGHT_CC = 500;

/** A compound's published pressures for one axle and size. */
export interface SizePressures extends Omit<SizeVariant, 'axle' | 'size' | 'bikeClass'> {
  /** The size, or the first and last size, that the source names. It is empty if it names none. */
  sizes: string[];
}

export function isLightweight({ displacementCc }: BikeSizes): boolean {
  return displacementCc !== null && displacementCc <= MAX_LIGHTWEIGHT_CC;
}

/** Returns the section width in millimeters: 180 for "180/55 ZR17". */
export function parseSectionWidth(size: string | null | undefined): number | null {
  const match = /^\D*(\d{2,3})/.exec(size ?? '');
  return match ? Number(match[1]) : null;
}

export function getFittedWidth(bike: BikeSizes, axle: Axle): number | null {
  return parseSectionWidth(axle === 'front' ? bike.frontTireSize : bike.rearTireSize);
}

function findSizeVariant(
  compound: TireCompound,
  axle: Axle,
  bike: BikeSizes,
): SizeVariant | undefined {
  const variants = compound.sizeVariants.filter((variant) => variant.axle === axle);
  const fittedWidth = getFittedWidth(bike, axle);
  const widthVariant = variants.find((variant) => parseSectionWidth(variant.size) === fittedWidth);
  if (widthVariant || !isLightweight(bike)) return widthVariant;
  return variants.find((variant) => variant.bikeClass === 'lightweight');
}

function getMainPressures(compound: TireCompound, axle: Axle): SizePressures | null {
  const isFront = axle === 'front';
  const coldPsi = isFront ? compound.coldPsiFront : compound.coldPsiRear;
  const hotPsi = isFront ? compound.hotPsiFront : compound.hotPsiRear;
  if (coldPsi === null || hotPsi === null) return null;
  return {
    coldPsi,
    hotPsi,
    coldPsiRange: isFront ? compound.coldPsiFrontRange : compound.coldPsiRearRange,
    hotPsiRange: isFront ? compound.hotPsiFrontRange : compound.hotPsiRearRange,
    sizes: compound.mainSizes[axle],
    basis: compound.basis,
  };
}

/** Returns the pressures for the bike's size, or null when the catalog has none to recommend. */
export function findSizePressures(
  compound: TireCompound,
  axle: Axle,
  bike: BikeSizes,
): SizePressures | null {
  if (compound.requiresVendorPressure) return null;
  const variant = findSizeVariant(compound, axle, bike);
  if (variant) return { ...variant, sizes: [variant.size] };
  return isLightweight(bike) ? null : getMainPressures(compound, axle);
}
