import { TIRE_CATALOG } from '@/data/tires';
import { buildBasis, buildCompound } from '@test/build-tires';

import {
  countSources,
  getBasisLabel,
  getSourceKindLabel,
  listCitations,
  summarizeFigures,
} from './citations';
import { findCompound } from './tire-catalog';

function listFigureLabels(compoundId, displacementCc) {
  const compound = findCompound(TIRE_CATALOG.compounds, compoundId);
  const citations = listCitations(compound, { displacementCc }, TIRE_CATALOG.sources);
  return Object.fromEntries(citations.map(({ source, figureLabels }) => [source.id, figureLabels]));
}

it('says which figures each source supports, and none for background reading', () => {
  expect(listFigureLabels('pirelli-superbike-sc1-front', 599)).toEqual({
    'sendit-tables': ['Hot pressure', 'Cold pressure', 'Warmers'],
    'tuner-pressure-limits': ['Hot pressure', 'Cold pressure'],
    'ilgiornale-pirelli-2019': ['Durability'],
    'redlive-pirelli-2019': [],
  });
});

it.each([
  [599, ['Pressures for other sizes']],
  [399, ['Hot pressure', 'Cold pressure']],
])('cites a size variant’s source for a %d cc bike as %j', (displacementCc, expectedLabels) => {
  expect(listFigureLabels('dunlop-kr448-front', displacementCc)['tuner-pressure-limits']).toEqual(
    expectedLabels,
  );
});

it('counts a source that two compounds share once', () => {
  const compounds = [buildCompound({ sourceIds: ['a', 'b'] }), buildCompound({ sourceIds: ['b'] })];

  expect(countSources(compounds)).toBe(2);
});

it.each([
  [false, 'Tire maker'],
  [true, 'Second-hand'],
])('labels a maker’s source with isSecondarySource %s as %s', (isSecondarySource, label) => {
  expect(getSourceKindLabel({ kind: 'manufacturer', isSecondarySource })).toBe(label);
});

it.each([
  [{ kind: 'estimate' }, 'Estimate'],
  [{ estimatedFields: ['maxTrackC'] }, 'Partly estimated'],
  [{ isSecondarySource: true }, 'Second-hand'],
  [{ isSecondarySource: false, kind: 'derived' }, 'From reports'],
  [{ isSecondarySource: false }, 'Reported'],
])('labels the basis %j as %s', (overrides, expectedLabel) => {
  expect(getBasisLabel(buildBasis(overrides))).toBe(expectedLabel);
});

it('names both bases of a figure that differs between the axles', () => {
  const figures = [
    {
      label: 'Hot pressure',
      basis: { kind: 'published', estimatedFields: [], isSecondarySource: true },
    },
    { label: 'Hot pressure', basis: { kind: 'estimate' } },
  ];

  expect(summarizeFigures(figures)).toEqual([
    { label: 'Hot pressure', basisText: 'Second-hand, Estimate' },
  ]);
});
