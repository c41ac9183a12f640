import { CATALOG_BIKES } from '@/data/bikes';

import { findCatalogBike, formatModelYears, getCatalogBike } from './catalog-bike';

it.each([
  [2002, 599],
  [2003, 636],
  [2006, 636],
  [2007, 599],
  [2013, 636],
  [null, 636],
])('gives the ZX-6R of year %s a displacement of %i cc', (year, expectedCc) => {
  const bike = findCatalogBike(CATALOG_BIKES, { make: 'Kawasaki', model: 'Ninja ZX-6R', year });

  expect(bike?.displacementCc).toBe(expectedCc);
});

it('uses the nearest generation for an unlisted year', () => {
  const bike = findCatalogBike(CATALOG_BIKES, { make: ' yamaha', model: 'yzf r6', year: 2021 });

  expect(bike?.id).toBe('yamaha-yzf-r6');
});

it('does not match a longer model name', () => {
  const query = { make: 'Yamaha', model: 'YZF-R125', year: 2021 };

  expect(findCatalogBike(CATALOG_BIKES, query)).toBeUndefined();
});

it.each([
  ['kawasaki-zx-6r-2003', '2003–2006'],
  ['kawasaki-zx-6r-2013', '2013 on'],
  ['triumph-daytona-765', '2020'],
])('formats the model years of %s as "%s"', (catalogId, expected) => {
  expect(formatModelYears(getCatalogBike(CATALOG_BIKES, catalogId))).toBe(expected);
});
