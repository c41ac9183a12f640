import { PRESSURE_UNITS } from '@/utils/units';
import { buildBike } from '@test/build-records';
import {
  buildCompound,
  buildConditions,
  buildSizeVariant,
  buildVendorTarget,
} from '@test/build-tires';

import { calculatePressures, getTirePressures } from './calculate-pressures';
import { describeMissingPressures, describeTargetScope } from './describe-pressures';

function calculateRear(compoundOverrides, conditionOverrides = {}, vendorTarget) {
  const conditions = buildConditions(conditionOverrides);
  return calculatePressures(buildCompound(compoundOverrides), 'rear', conditions, vendorTarget);
}

it('starts from the compound’s values', () => {
  expect(calculateRear({})).toMatchObject({ coldPsi: 23, hotPsi: 26 });
});

it('adds 1 psi to the cold pressure without warmers, also past the top of its range', () => {
  expect(calculateRear({ coldPsiRearRange: [22, 23] }, { hasWarmers: false })).toMatchObject({
    coldPsi: 24,
    hotPsi: 26,
    hasNoWarmersAllowance: true,
  });
});

it('keeps both pressures below 15 °C ambient', () => {
  expect(calculateRear({}, { ambientC: 5 })).toMatchObject({ coldPsi: 23, hotPsi: 26 });
});

it('gives no pressure on a wet track, not even the vendor’s', () => {
  expect(calculateRear({}, { isWet: true }, buildVendorTarget())).toMatchObject({
    coldPsi: null,
    hotPsi: null,
  });
});

describe('sizes', () => {
  const sizedTire = {
    mainSizes: { front: [], rear: ['190/55-17'] },
    sizeVariants: [
      buildSizeVariant({ size: '140/70-17', bikeClass: 'lightweight', hotPsi: 29 }),
      buildSizeVariant({ size: '180/655-17', bikeClass: 'middleweight', hotPsi: 27 }),
      buildSizeVariant({ axle: 'front', size: '110/70-17', hotPsi: 31 }),
    ],
  };

  it.each([
    [599, '180/55-17', 27, 'Size 180/655 R17'],
    [599, ' 180/55 ZR17', 27, 'Size 180/655 R17'],
    [400, '180/55-17', 27, 'Size 180/655 R17'],
    [650, '140/70-17', 29, 'Size 140/70 R17'],
    [500, '150/60-17', 29, 'Size 140/70 R17, not your 150'],
    [399, undefined, 29, 'Size 140/70 R17'],
    [501, '160/60-17', 26, 'Size 190/55 R17, not your 160'],
    [998, '190/50-17', 26, 'Size 190/55 R17'],
    [null, undefined, 26, 'Size 190/55 R17'],
  ])('gives %s cc on a %s %d psi hot', (displacementCc, rearTireSize, hotPsi, expectedScope) => {
    const pressures = calculateRear(sizedTire, { displacementCc, rearTireSize });

    expect([pressures.hotPsi, describeTargetScope(pressures)]).toEqual([hotPsi, expectedScope]);
  });

  it('accepts any width between a source’s first and last size', () => {
    const mainSizes = { front: [], rear: ['180/60-17', '200/60-17'] };

    expect(describeTargetScope(calculateRear({ mainSizes }, { rearTireSize: '190/55-17' }))).toBe(
      'Sizes 180/60 to 200/60 R17',
    );
  });

  it('names the bike class when the source names no size', () => {
    expect(describeTargetScope(calculateRear({}))).toBe('For 600–1000 cc');
  });
});

describe('unknown pressures', () => {
  it.each([
    ['an unsourced figure', { requiresVendorPressure: true }, {}],
    ['a 500 cc bike with no variant', {}, { displacementCc: 500 }],
    [
      'a small bike whose only variant is for the other axle',
      { sizeVariants: [buildSizeVariant({ axle: 'front' })] },
      { displacementCc: 399 },
    ],
  ])('gives none for %s', (_, compound, conditions) => {
    expect(calculateRear(compound, conditions)).toMatchObject({ coldPsi: null, hotPsi: null });
  });

  it('quotes the generic range for a novice tire', () => {
    const pressures = calculateRear({ requiresVendorPressure: true, minPace: 'novice' });

    expect(describeMissingPressures(pressures, PRESSURE_UNITS.psi)).toBe(
      'No reliable pressure is known for this tire. Ask your tire vendor. A generic street-tire start is 30–32 psi (AMA Pro Racing; hot or cold isn’t stated).',
    );
  });

  it('gives no generic range for an unlisted tire, which may be a slick', () => {
    const pressures = calculatePressures(undefined, 'rear', buildConditions({ hasWarmers: false }));

    expect(pressures.hasGenericRange).toBe(false);
  });

  it('quotes no generic range for a race tire', () => {
    const pressures = calculateRear({ minPace: 'advanced' }, { displacementCc: 399 });

    expect(describeMissingPressures(pressures, PRESSURE_UNITS.psi)).toBe(
      'No pressure is known for this tire in small-bike sizes. Ask your tire vendor.',
    );
  });
});

describe('the target range', () => {
  it('is the source’s', () => {
    expect(calculateRear({ hotPsiRearRange: [25, 28] })).toMatchObject({
      hotRange: { min: 25, max: 28 },
      isToleranceRange: false,
    });
  });

  it('is the target ±1 psi when the source gives none', () => {
    expect(calculateRear({})).toMatchObject({
      hotRange: { min: 25, max: 27 },
      isToleranceRange: true,
    });
  });
});

describe('the minimum cold pressure', () => {
  it.each([
    ['the maker’s cold figure', { isColdPsiMinimum: true }, 23],
    ['the bottom of the cold range', { coldPsiRearRange: [22, 26] }, 22],
    ['the starting pressure minus 2', {}, 21],
  ])('is %s, with or without warmers', (_, compound, expectedPsi) => {
    expect(calculateRear(compound).minColdPsi).toBe(expectedPsi);
    expect(calculateRear(compound, { hasWarmers: false }).minColdPsi).toBe(expectedPsi);
  });

  it.each([
    [{}, 25, 23],
    [{}, null, null],
    [{ isColdPsiMinimum: true }, 24, 23],
    [{ isColdPsiMinimum: true }, null, 23],
    [{ isColdPsiMinimum: true }, 22, 22],
  ])('of %j under a vendor’s cold %s is %s', (compound, coldPsi, expectedPsi) => {
    expect(calculateRear(compound, {}, buildVendorTarget({ coldPsi })).minColdPsi).toBe(
      expectedPsi,
    );
  });
});

describe('getTirePressures', () => {
  const bike = buildBike({
    vendorTargets: [
      buildVendorTarget({ hotPsi: 28, coldPsi: 25 }),
      buildVendorTarget({ tireId: null, tireName: 'Alpha 14', hotPsi: 30, coldPsi: null }),
    ],
  });

  function getPressures(tire, axle = 'rear') {
    const setup = { tire: { compoundId: null, name: '', ...tire }, axle, bike };
    const compounds = [buildCompound(), buildCompound({ id: 'other-tire' })];
    return getTirePressures({ ...setup, hasWarmers: false, isWet: false }, compounds);
  }

  it('overrides the catalog with the vendor’s target, and adds nothing to it', () => {
    expect(getPressures({ compoundId: 'test-tire' })).toMatchObject({ hotPsi: 28, coldPsi: 25 });
  });

  it('finds the target of a typed tire in any case', () => {
    expect(getPressures({ name: 'ALPHA 14' })).toMatchObject({ hotPsi: 30, coldPsi: null });
  });

  it('never carries a target to another tire or axle', () => {
    expect(getPressures({ compoundId: 'other-tire' }).kind).toBe('catalog');
    expect(getPressures({ compoundId: 'test-tire' }, 'front').kind).toBe('catalog');
  });

  it('has no pressures for a typed tire without a target', () => {
    expect(getPressures({ name: 'Road 6' })).toMatchObject({ kind: 'missing', cause: 'unlisted' });
  });
});
