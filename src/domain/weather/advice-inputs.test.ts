import { buildBike } from '@test/build-records';

import { DEFAULT_ADVICE_INPUTS, getRidingDate, getSelectedBike } from './advice-inputs';

const BIKES = ['SV650', 'YZF-R6', 'ZX-10R'].map((model, index) =>
  buildBike({ id: model, model, createdAt: `2026-0${index + 1}-01T00:00:00.000Z` }),
);

it.each([
  ['the newest bike before any choice', {}, 'ZX-10R'],
  ['the chosen bike', { bikeId: 'SV650', newestBikeCreatedAt: BIKES[2].createdAt }, 'SV650'],
  [
    'a bike added after the choice',
    { bikeId: 'SV650', newestBikeCreatedAt: BIKES[1].createdAt },
    'ZX-10R',
  ],
  ['the newest bike when the chosen one is gone', { bikeId: 'RS660' }, 'ZX-10R'],
])('selects %s', (_name, overrides, expected) => {
  expect(getSelectedBike({ ...DEFAULT_ADVICE_INPUTS, ...overrides }, BIKES).model).toBe(expected);
});

it.each([
  [null, '2027-05-08'],
  ['2027-05-07', '2027-05-08'],
  ['2027-05-10', '2027-05-10'],
])('turns the remembered date %s into %s', (date, expected) => {
  expect(getRidingDate({ ...DEFAULT_ADVICE_INPUTS, date }, '2027-05-08')).toBe(expected);
});
