import { buildCompound, buildConditions } from '@test/build-tires';

import { rankTireSets } from './rank-tire-sets';
import { selectComparedIds } from './select-comparison';

const COMPOUNDS = [
  ...[...'abcdef'].map((id, index) => buildCompound({ id, displayOrder: index })),
  buildCompound({ id: 'front-only', position: 'front' }),
];

it.each([
  ['the three best', [], null, ['a', 'b', 'c']],
  ['the fitted tire beside the best', [], 'f', ['a', 'f', 'b']],
  ['a fitted tire that is also the best once', [], 'a', ['a', 'b', 'c']],
  ['requested tires first', ['e'], null, ['e', 'a', 'b']],
  ['at most four, with the fitted tire', [...'abcde'], 'f', ['a', 'b', 'c', 'f']],
  ['four requested tires that include the fitted one', [...'abcde'], 'b', ['a', 'b', 'c', 'd']],
  ['no unknown id or other axle', ['unknown', 'front-only'], 'unknown', ['a', 'b', 'c']],
])('selects %s', (_, requestedIds, fittedId, expectedIds) => {
  const rankedSets = rankTireSets(buildConditions(), COMPOUNDS);

  expect(selectComparedIds('rear', { requestedIds, fittedId, rankedSets }, COMPOUNDS)).toEqual(
    expectedIds,
  );
});
