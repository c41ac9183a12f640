import * as fc from 'fast-check';

import { TIRE_CATALOG } from '@/data/tires';
import { calculatePressures } from '@/domain/tires/calculate-pressures';
import { getCompoundAxles } from '@/domain/tires/tire-catalog';
import { formatValue, PRESSURE_UNITS, roundToDecimals } from '@/utils/units';

import { checkPressure } from './check-pressure';

const RUN_OPTIONS = { seed: 1, numRuns: 100 };
const TOLERANCE_PSI = 0.1;

function listTargets(compound, axle) {
  const sizes = [null, ...compound.sizeVariants.map(({ size }) => size)];
  return sizes.flatMap((size) =>
    [true, false].map((hasWarmers) => {
      const bike = { displacementCc: 599, frontTireSize: size, rearTireSize: size };
      return calculatePressures(compound, axle, { ...bike, hasWarmers, isWet: false });
    }),
  );
}

/** Every compound, axle and size that has pressures, with and without warmers. */
const TARGETS = TIRE_CATALOG.compounds
  .flatMap((compound) => getCompoundAxles(compound).flatMap((axle) => listTargets(compound, axle)))
  .filter(({ kind }) => kind === 'catalog');

const buildTenths = (min, max) =>
  fc.integer({ min: min * 10, max: max * 10 }).map((tenths) => tenths / 10);

/** Builds the property that `isSatisfied` holds on every target, for readings near enough to it to get advice. */
function buildProperty(isSatisfied) {
  return fc.property(buildTenths(-5, 5), buildTenths(0, 11), (offsetPsi, risePsi) =>
    TARGETS.every((target) => {
      const hotPsi = target.hotPsi + offsetPsi;
      const readings = { hotPsi, coldPsi: hotPsi - risePsi };
      const check = checkPressure(readings, target);
      return check.action === 'query' || isSatisfied(check, readings, target);
    }),
  );
}

function getChangePsi({ action, amountPsi }) {
  return action === 'let_out' ? -amountPsi : amountPsi;
}

it('has targets to check', () => {
  expect(TARGETS.length).toBeGreaterThan(TIRE_CATALOG.compounds.length);
});

it.each(['psi', 'bar'])('never warns a rider who follows the pressures shown in %s', (unitName) => {
  const unit = PRESSURE_UNITS[unitName];
  const typeShownValue = (psi) => unit.toStored(Number(formatValue(psi, unit)));

  const warnings = TARGETS.flatMap((target) =>
    [target.hotPsi, target.hotRange.min, target.hotRange.max]
      .filter((hotPsi) => hotPsi >= target.coldPsi)
      .map((hotPsi) => ({
        hotPsi: typeShownValue(hotPsi),
        coldPsi: typeShownValue(target.coldPsi),
      }))
      .map((readings) => checkPressure(readings, target))
      .filter(
        (check) =>
          check.position !== 'inside' ||
          check.isRiseHigh ||
          check.isRiseLow ||
          check.isStartBelowMinimum,
      ),
  );

  expect(warnings).toEqual([]);
});

it('moves only toward the range, by at most 2 psi, and never past it', () => {
  const property = buildProperty((check, { hotPsi }, { hotRange }) => {
    const newHotPsi = hotPsi + getChangePsi(check);
    const isTowardRange =
      newHotPsi >= Math.min(hotPsi, hotRange.min) && newHotPsi <= Math.max(hotPsi, hotRange.max);
    return check.amountPsi <= 2 && isTowardRange;
  });

  expect(() => fc.assert(property, RUN_OPTIONS)).not.toThrow();
});

it('never lets air out after a rise above 8 psi', () => {
  const property = buildProperty(
    ({ action }, { hotPsi, coldPsi }) =>
      roundToDecimals(hotPsi - coldPsi, 1) <= 8 || action !== 'let_out',
  );

  expect(() => fc.assert(property, RUN_OPTIONS)).not.toThrow();
});

it('never gives a next start below the minimum', () => {
  const property = buildProperty(
    ({ nextColdPsi }, _, { minColdPsi }) => nextColdPsi === null || nextColdPsi >= minColdPsi,
  );

  expect(() => fc.assert(property, RUN_OPTIONS)).not.toThrow();
});

it('moves the next start the same way as the air', () => {
  const property = buildProperty((check, { coldPsi }) => {
    if (check.nextColdPsi === null) return check.isRiseHigh;
    const startChangePsi = check.nextColdPsi - coldPsi;
    return check.action === 'let_out'
      ? Math.abs(startChangePsi + check.amountPsi) < TOLERANCE_PSI
      : startChangePsi > check.amountPsi - TOLERANCE_PSI;
  });

  expect(() => fc.assert(property, RUN_OPTIONS)).not.toThrow();
});

it('never reverses or queries its own advice at the next check', () => {
  const property = buildProperty((check, { hotPsi, coldPsi }, target) => {
    const changePsi = getChangePsi(check);
    const nextReadings = { hotPsi: hotPsi + changePsi, coldPsi: coldPsi + changePsi };
    return [check.action, 'keep'].includes(checkPressure(nextReadings, target).action);
  });

  expect(() => fc.assert(property, RUN_OPTIONS)).not.toThrow();
});
