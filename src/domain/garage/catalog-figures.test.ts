import { CATALOG_BIKES } from '@/data/bikes';

import { getCatalogBike } from './catalog-bike';
import { getCatalogFigures, getFigureChanges } from './catalog-figures';

const ZX6R_636 = getCatalogBike(CATALOG_BIKES, 'kawasaki-zx-6r-2013');
const ZX6R_599 = getCatalogBike(CATALOG_BIKES, 'kawasaki-zx-6r-2007');

it('replaces a figure that came from the previous generation', () => {
  const changes = getFigureChanges(getCatalogFigures(ZX6R_636), ZX6R_636, ZX6R_599);

  expect(changes.stockDisplacementCc).toBe(599);
});

it('keeps a figure that the rider corrected', () => {
  const values = { ...getCatalogFigures(ZX6R_636), rearTireSize: '190/55-17' };

  expect(getFigureChanges(values, ZX6R_636, ZX6R_599)).not.toHaveProperty('rearTireSize');
});

it('clears the catalog figures when the match is lost', () => {
  const changes = getFigureChanges(getCatalogFigures(ZX6R_636), ZX6R_636);

  expect(changes).toMatchObject({ stockDisplacementCc: null, cylinders: null, rearTireSize: '' });
});
