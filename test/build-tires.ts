import type { VendorTarget } from '@/domain/garage/bike';
import type { RidingConditions } from '@/domain/tires/riding-conditions';
import type { FigureBasis, SizeVariant, TireCompound } from '@/domain/tires/tire-catalog';

export function buildBasis(overrides: Partial<FigureBasis> = {}): FigureBasis {
  return {
    kind: 'published',
    summary: 'a test chart',
    note: 'The chart gives this figure.',
    sourceIds: ['sendit-tables'],
    isSecondarySource: true,
    estimatedFields: [],
    contextSourceIds: [],
    ...overrides,
  };
}

/** Builds a novice DOT tire for both axles, with a 20–50 °C window. Its id is also its line. */
export function buildCompound(overrides: Partial<TireCompound> = {}): TireCompound {
  const id = overrides.id ?? 'test-tire';
  const basis = buildBasis();
  return {
    id,
    maker: 'Testmaker',
    name: id,
    shortName: id,
    compoundLabel: null,
    aliases: [],
    productLine: id,
    displayOrder: 1,
    isExcludedFromSets: false,
    type: 'DOT',
    position: 'both',
    softness: 'medium',
    minPace: 'novice',
    minTrackC: 20,
    maxTrackC: 50,
    warmersRequired: false,
    warmerC: null,
    warmerMinutes: null,
    coldPsiFront: 31,
    coldPsiFrontRange: null,
    coldPsiRear: 23,
    coldPsiRearRange: null,
    hotPsiFront: 34,
    hotPsiFrontRange: null,
    hotPsiRear: 26,
    hotPsiRearRange: null,
    hotPressureReference: 'off_track',
    requiresVendorPressure: false,
    isColdPsiMinimum: false,
    mainSizes: { front: [], rear: [] },
    sizeVariants: [],
    durabilityRating: 3,
    note: null,
    basis: {
      window: basis,
      coldPressure: basis,
      hotPressure: basis,
      warmers: basis,
      durability: basis,
    },
    sourceIds: basis.sourceIds,
    ...overrides,
  };
}

export function buildSizeVariant(overrides: Partial<SizeVariant> = {}): SizeVariant {
  return {
    axle: 'rear',
    size: '140/70-17',
    bikeClass: 'lightweight',
    coldPsi: 26,
    coldPsiRange: null,
    hotPsi: 29,
    hotPsiRange: null,
    basis: { coldPressure: buildBasis(), hotPressure: buildBasis() },
    ...overrides,
  };
}

/** Builds a mild, dry day for an advanced rider with warmers on a 600. */
export function buildConditions(overrides: Partial<RidingConditions> = {}): RidingConditions {
  return {
    ambientC: 22,
    trackC: 35,
    hasWarmers: true,
    isWet: false,
    pace: 'advanced',
    tireType: 'both',
    displacementCc: 599,
    ...overrides,
  };
}

export function buildVendorTarget(overrides: Partial<VendorTarget> = {}): VendorTarget {
  return { axle: 'rear', tireId: 'test-tire', tireName: '', hotPsi: 28, coldPsi: 25, ...overrides };
}
