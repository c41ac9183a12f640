import { TIRE_CATALOG } from '@/data/tires';
import { TEMPERATURE_UNITS } from '@/utils/units';
import { buildBike } from '@test/build-records';
import { buildConditions } from '@test/build-tires';

import { adviseFittedTires } from './advise-fitted-tires';

function adviseBike(bikeOverrides, conditionOverrides = {}) {
  return adviseFittedTires(
    buildBike(bikeOverrides),
    buildConditions(conditionOverrides),
    TIRE_CATALOG.compounds,
    TEMPERATURE_UNITS.celsius,
  );
}

it('rates tires of two lines under the worse verdict, whatever the type filter', () => {
  const advice = adviseBike(
    { fittedTireFrontId: 'bridgestone-s23', fittedTireRearId: 'dunlop-kr451-rear' },
    { trackC: 52, tireType: 'slick' },
  );

  expect(advice).toMatchObject({
    rating: { verdict: 'too_hot' },
    tires: [{ verdict: 'too_hot' }, { verdict: 'recommended', pressures: { hotPsi: 23 } }],
  });
});

it('lists a typed tire without a verdict', () => {
  expect(adviseBike({ fittedTireRearName: 'Alpha 14' })).toMatchObject({
    rating: null,
    tires: [{ axle: 'rear', label: 'Alpha 14', verdict: null }],
  });
});

it('lists a tire whose id this version does not know', () => {
  expect(adviseBike({ fittedTireFrontId: 'newer-tire' }).tires[0].label).toBe('Unlisted tire');
});
