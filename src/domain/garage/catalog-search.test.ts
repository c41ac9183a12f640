import { CATALOG_BIKES } from '@/data/bikes';

import { createCatalogSearch } from './catalog-search';

const searchCatalog = createCatalogSearch(CATALOG_BIKES);

function searchIds(query) {
  return searchCatalog({ make: '', model: '', year: null, ...query }).map(({ id }) => id);
}

it.each([
  ['r6', 'yamaha-yzf-r6'],
  ['zx6r', 'kawasaki-zx-6r-2013'],
  ['gixxer 600', 'suzuki-gsx-r600'],
  ['gixer 750', 'suzuki-gsx-r750-2006'],
  [' CBR 600 RR ', 'honda-cbr600rr'],
  ['2019 Yamaha R6', 'yamaha-yzf-r6'],
  ['Krämer 890', 'kramer-gp2-890'],
  ['Street Triple 765 RS', 'triumph-street-triple-765'],
])('ranks the match of "%s" first', (model, expectedId) => {
  expect(searchIds({ model })[0]).toBe(expectedId);
});

it('omits names that only contain an exact match', () => {
  expect(searchIds({ model: 'r6' })).toEqual(['yamaha-yzf-r6']);
});

it('gives the generation of the year', () => {
  expect(searchIds({ model: 'zx6r', year: 2009 })[0]).toBe('kawasaki-zx-6r-2007');
});

it('prefers the model that was sold in the year when models share an alias', () => {
  expect(searchIds({ model: 'street triple', year: 2012 })[0]).toBe('triumph-street-triple-675');
});

it('prefers the typed make', () => {
  expect(searchIds({ make: 'Aprilia', model: '660' })[0]).toMatch(/^aprilia-/);
});

it('searches by make while the model is blank', () => {
  expect(searchIds({ make: 'buell' })).toEqual(['buell-xb12r']);
});

it.each(['', ' - ', 'klr650', 'r6'.repeat(500)])('has no match for query %#', (model) => {
  expect(searchIds({ model })).toEqual([]);
});
