import { TIRE_CATALOG } from '@/data/tires';
import { buildBike, buildSession, buildTrackDay } from '@test/build-records';

import { getWearContext } from './wear-context';

/** This rear slick needs warmers and runs 25 to 28 psi hot. */
function getRearContext(sessionFields) {
  return getWearContext({
    session: buildSession({ tireRearId: 'pirelli-superbike-sc1-rear', ...sessionFields }),
    axle: 'rear',
    day: buildTrackDay(),
    bike: buildBike(),
    compounds: TIRE_CATALOG.compounds,
    verdict: 'recommended',
    pressureUnit: 'psi',
  });
}

it('combines the pressure check, the verdict and the warmers', () => {
  expect(getRearContext({ hotPsiRear: 29, hotPsiFront: 34 })).toEqual({
    pressureCheck: { result: 'let_out', hotPsi: 29, targetPsi: { min: 25, max: 28 } },
    verdict: 'recommended',
    hasWarmers: true,
    warmersRequired: true,
    pressureUnit: 'psi',
  });
});

it.each([
  ['no_hot_reading', { hotPsiRear: null }],
  ['keep', { hotPsiRear: 26 }],
  ['add', { hotPsiRear: 24 }],
  ['queried', { hotPsiRear: 40 }],
  ['low_start', { hotPsiRear: 27, coldPsiRear: 18 }],
  ['at_minimum', { hotPsiRear: 27, coldPsiRear: 22, tireRearId: 'michelin-power-slick-2' }],
  ['no_target', { hotPsiRear: 26, tireRearId: null, tireRearName: 'Take-off slick' }],
])('reports the pressure result %s', (expectedResult, sessionFields) => {
  expect(getRearContext(sessionFields).pressureCheck.result).toBe(expectedResult);
});
