import { TIRE_CATALOG } from '@/data/tires';

import { searchCompounds } from './search-compounds';

it.each([
  ['  KR451 ', 'rear', ['dunlop-kr451-rear']],
  ['kr-451', 'rear', ['dunlop-kr451-rear']],
  ['kr451', 'front', []],
  ['sportmax slick', 'front', ['dunlop-kr448-front']],
  ['powercup2', 'front', ['michelin-power-cup-2']],
  ['sc1 pirelli', 'rear', ['pirelli-superbike-sc1-rear', 'pirelli-supercorsa-sc1-rear']],
])('finds "%s" on the %s', (query, axle, expectedIds) => {
  expect(searchCompounds(TIRE_CATALOG.compounds, axle, query).map(({ id }) => id)).toEqual(
    expectedIds,
  );
});
