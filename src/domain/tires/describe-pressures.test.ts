import { PRESSURE_UNITS, TEMPERATURE_UNITS } from '@/utils/units';
import { buildBasis, buildCompound, buildConditions } from '@test/build-tires';

import { calculatePressures } from './calculate-pressures';
import {
  describeColdDay,
  describeHotReference,
  describeNoWarmersAllowance,
  describePressureBasis,
  joinAxleTexts,
} from './describe-pressures';
import { describeWarmerUse } from './describe-warmers';

function calculateRear(compoundOverrides, conditionOverrides) {
  const conditions = buildConditions(conditionOverrides);
  return calculatePressures(buildCompound(compoundOverrides), 'rear', conditions);
}

function describeWarmers(compoundOverrides, conditionOverrides) {
  const compound = buildCompound(compoundOverrides);
  const tire = { compound, pressures: calculateRear(compoundOverrides, conditionOverrides) };
  return describeWarmerUse(tire, conditionOverrides.hasWarmers, TEMPERATURE_UNITS.fahrenheit);
}

it.each([
  ['same', 'same', 'same'],
  ['one', 'two', 'Front: one\nRear: two'],
  [null, 'two', 'Rear: two'],
  [null, null, null],
])('joins the axle texts %s and %s', (frontText, rearText, expectedText) => {
  const tires = [
    { axle: 'front', text: frontText },
    { axle: 'rear', text: rearText },
  ];

  expect(joinAxleTexts(tires, ({ text }) => text)).toBe(expectedText);
});

it('names a shared basis once', () => {
  expect(describePressureBasis(calculateRear({}))).toBe('from a test chart');
});

it('names the cold and hot bases when they differ', () => {
  const basis = { ...buildCompound().basis, hotPressure: buildBasis({ summary: 'a rider' }) };

  expect(describePressureBasis(calculateRear({ basis }))).toBe('hot: a rider; cold: a test chart');
});

it('says when hot means off the warmers', () => {
  expect(describeHotReference(calculateRear({ hotPressureReference: 'off_warmers' }))).toMatch(
    /^off the warmers/,
  );
});

it('labels the no-warmers allowance as the app’s rule, in the rider’s unit', () => {
  const tires = [{ axle: 'rear', pressures: calculateRear({}, { hasWarmers: false }) }];

  expect(describeNoWarmersAllowance(tires, PRESSURE_UNITS.bar)).toBe(
    '0.07 bar extra for no warmers. That is Outlap’s rule.',
  );
});

describe('describeColdDay', () => {
  it('has a note below 15 °C', () => {
    expect(describeColdDay(buildConditions({ ambientC: 14.9 }))).toMatch(
      /^Hot targets stay the same/,
    );
  });

  it('has none at 15 °C', () => {
    expect(describeColdDay(buildConditions({ ambientC: 15 }))).toBeNull();
  });

  it('has none in the wet, which has no targets', () => {
    expect(describeColdDay(buildConditions({ ambientC: 5, isWet: true }))).toBeNull();
  });
});

describe('describeWarmerUse', () => {
  const setting = { warmerC: 80, warmerMinutes: 50 };

  it.each([
    [{ ...setting, warmersRequired: true }, true, '176°F for 50 min.'],
    [setting, true, 'optional, 176°F for 50 min.'],
    [{}, true, 'optional. No setting is known.'],
    [setting, false, 'not needed.'],
  ])('describes %j with warmers %s', (compound, hasWarmers, expectedText) => {
    expect(describeWarmers(compound, { hasWarmers })).toBe(expectedText);
  });

  it.each([
    [{ summary: 'a rider' }, 'not needed (a rider).'],
    [{ estimatedFields: ['warmerC'] }, 'not needed (a test chart, partly estimated).'],
  ])('names the basis %j, which the pressures do not share', (overrides, expectedText) => {
    const basis = { ...buildCompound().basis, warmers: buildBasis(overrides) };

    expect(describeWarmers({ basis }, { hasWarmers: false })).toBe(expectedText);
  });
});
