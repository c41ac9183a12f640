import { RACE_CLASS_CATALOG } from '@/data/race-classes';
import { buildCatalogBike } from '@test/build-catalog-bike';

import { checkClasses, countResults, describeCounts } from './class-results';
import { filterByState } from './race-class';

const { classes } = RACE_CLASS_CATALOG;

it('lists the eligible class with the tightest limit first', () => {
  const results = checkClasses(
    buildCatalogBike('kawasaki-ninja-400'),
    filterByState(classes, 'WA'),
  );

  expect(results.find(({ status }) => status === 'eligible').raceClass.name).toBe(
    'Lightweight Supersport',
  );
});

it('counts as confirmed only the classes from a rulebook of the season', () => {
  const classIds = new Set([
    'wmrra-600-superbike',
    'wmrra-450-superbike',
    'afm-600-superbike',
    'afm-750-superbike',
    'cra-600-gt',
  ]);
  const selectedClasses = classes.filter(({ id }) => classIds.has(id));

  const results = checkClasses(buildCatalogBike('kawasaki-zx-6r-2013'), selectedClasses);

  expect(countResults(results)).toEqual({ confirmedCount: 1, likelyCount: 2, unconfirmedCount: 1 });
});

it.each([
  [5, 18, 2, { count: 5, noun: 'confirmed classes', detail: '18 more likely, 2 to ask about' }],
  [0, 1, 0, { count: 1, noun: 'likely class', detail: 'None confirmed' }],
  [0, 0, 0, { count: 0, noun: 'confirmed classes', detail: '' }],
])(
  'describes %i confirmed, %i likely and %i unconfirmed',
  (confirmedCount, likelyCount, unconfirmedCount, expected) => {
    expect(describeCounts({ confirmedCount, likelyCount, unconfirmedCount })).toEqual(expected);
  },
);
