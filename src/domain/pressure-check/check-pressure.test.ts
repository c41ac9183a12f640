import { calculatePressures } from '@/domain/tires/calculate-pressures';
import { PRESSURE_UNITS } from '@/utils/units';
import { buildCompound, buildConditions, buildVendorTarget } from '@test/build-tires';

import { checkPressure } from './check-pressure';
import { describePressureCheck, describeTargetOrigin } from './describe-pressure-check';

const { psi, bar } = PRESSURE_UNITS;

function buildTarget(compoundOverrides, vendorTarget) {
  return calculatePressures(
    buildCompound(compoundOverrides),
    'rear',
    buildConditions(),
    vendorTarget,
  );
}

/** Starts at 23 cold, with a minimum of 21, and aims for 26 hot in a range of 25 to 27. */
const TARGET = buildTarget({});

function describeReadings(hotPsi, coldPsi, target = TARGET) {
  const readings = { hotPsi, coldPsi };
  return describePressureCheck(checkPressure(readings, target), readings, target, psi);
}

it.each([
  [25, 23, 'keep', 0, 23],
  [27, 23, 'keep', 0, 23],
  [24.5, 22, 'add', 0.5, 22.5],
  [24.2, 22, 'add', 1, 23],
  [22, 21, 'add', 2, 23],
  [28, 24, 'let_out', 1, 23],
  [31, 26, 'let_out', 2, 24],
  [29, null, 'let_out', 2, null],
])('answers %d hot from %s cold with %s %d', (hotPsi, coldPsi, action, amountPsi, nextColdPsi) => {
  expect(checkPressure({ hotPsi, coldPsi }, TARGET)).toMatchObject({
    action,
    amountPsi,
    nextColdPsi,
  });
});

it('accepts the end of the range as it is shown in bar', () => {
  expect(checkPressure({ hotPsi: bar.toStored(1.72), coldPsi: null }, TARGET).action).toBe('keep');
});

describe('the minimum cold pressure', () => {
  it('limits what is let out', () => {
    expect(describeReadings(29, 22)).toEqual({
      headline: 'Let out 1 psi',
      detail:
        '29 psi is above the 25–27 psi target range. Any more would leave it under its lowest cold pressure. If it stays high, ask your tire vendor.',
      nextStart: 'Next time, start at 21 psi cold.',
    });
  });

  it('lets nothing out of a Michelin that started at its minimum', () => {
    expect(describeReadings(28, 23, buildTarget({ isColdPsiMinimum: true }))).toMatchObject({
      headline: 'Let nothing out',
      nextStart: 'Next time, start at 23 psi cold.',
    });
  });

  it('raises a start that was below it', () => {
    expect(describeReadings(26, 20).nextStart).toBe(
      'Next time, start at 21 psi cold. Today’s start was under the minimum.',
    );
  });
});

describe('without a cold reading', () => {
  it.each([
    [26, 'Next time, use the same cold pressure.'],
    [24, 'Next time, start 1 psi higher, and at 21 psi cold or more.'],
    [
      28,
      'Next time, start 1 psi lower, but never below 21 psi cold. If you started there today, leave the air in.',
    ],
  ])('gives the next start after %d hot relative to today’s', (hotPsi, expectedText) => {
    expect(describeReadings(hotPsi, null).nextStart).toBe(expectedText);
  });

  it('names no minimum when the vendor gave no cold pressure', () => {
    const target = buildTarget({}, buildVendorTarget({ hotPsi: 28, coldPsi: null }));

    expect(describeReadings(30, null, target).nextStart).toBe('Next time, start 1 psi lower.');
  });
});

describe('the rise from cold', () => {
  it('allows letting air out at exactly 8 psi', () => {
    expect(checkPressure({ hotPsi: 30, coldPsi: 22 }, TARGET).action).toBe('let_out');
  });

  it('lets nothing out above 8 psi, and raises the next start', () => {
    expect(describeReadings(30.5, 22)).toEqual({
      headline: 'Let nothing out',
      detail:
        '30.5 psi is above the 25–27 psi target range. It rose 8.5 psi from cold, so it probably started too low. Recheck after the next session.',
      nextStart: 'Next time, start at 23 psi cold.',
    });
  });

  it('never repeats a start that it calls too low', () => {
    const target = buildTarget({ hotPsiRear: 29 });

    expect(describeReadings(32, 23, target).nextStart).toBe(
      'Next time, measure it cold again before you go out.',
    );
  });

  it('still adds air below the range', () => {
    expect(checkPressure({ hotPsi: 24, coldPsi: 15 }, TARGET)).toMatchObject({
      action: 'add',
      isRiseHigh: true,
    });
  });
});

describe('queries', () => {
  it.each([
    [235, null, '235 psi hot is too high to be real.'],
    [2.1, null, '2.1 psi hot is too low to be real.'],
    [26, 2.1, '2.1 psi cold is too low to be real.'],
    [Number.NaN, null, 'The hot reading isn’t a number.'],
    [25, 26, 'Hot is lower than cold.'],
    [31.5, null, 'That is 5.5 psi over the 26 psi target.'],
    [20.5, null, 'That is 5.5 psi under the 26 psi target.'],
  ])('queries %d hot from %s cold', (hotPsi, coldPsi, expectedText) => {
    expect(describeReadings(hotPsi, coldPsi)).toEqual({
      headline: 'Check that reading',
      detail: expect.stringContaining(expectedText),
      nextStart: null,
    });
  });

  it.each([
    [21, 'add'],
    [31, 'let_out'],
  ])('advises at %d, exactly 5 psi from the target', (hotPsi, expectedAction) => {
    expect(checkPressure({ hotPsi, coldPsi: null }, TARGET).action).toBe(expectedAction);
  });
});

it('says when one step does not reach the range', () => {
  expect(describeReadings(22, null).detail).toContain('Change at most 2 psi at a time');
});

it.each([
  [TARGET, 'Target: a test chart. For 600–1000 cc. The ±1 psi is Outlap’s tolerance.'],
  [buildTarget({ hotPsiRearRange: [25, 28] }), 'Target: a test chart. For 600–1000 cc.'],
  [buildTarget({}, buildVendorTarget()), 'Your vendor’s target. The ±1 psi is Outlap’s tolerance.'],
])('labels the origin of target %#', (target, expectedText) => {
  expect(describeTargetOrigin(target, psi)).toBe(expectedText);
});

it.each([
  [24.5, 23, true],
  [25, 23, false],
  [25, 24, false],
  [24.5, null, false],
])(
  'for %d hot from %s cold, warns that the tire may not be getting hot: %s',
  (hotPsi, coldPsi, expected) => {
    expect(describeReadings(hotPsi, coldPsi).detail.includes('may not be getting hot')).toBe(
      expected,
    );
  },
);
