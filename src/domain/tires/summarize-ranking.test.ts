import { TEMPERATURE_UNITS } from '@/utils/units';
import { buildCompound, buildConditions } from '@test/build-tires';

import { rankTireSets } from './rank-tire-sets';
import { describeConditions, summarizeRanking } from './summarize-ranking';

function summarizeCompounds(compoundOverrides, conditionOverrides = {}) {
  const conditions = buildConditions(conditionOverrides);
  const compounds = compoundOverrides.map((overrides, index) =>
    buildCompound({ displayOrder: index, ...overrides }),
  );
  return summarizeRanking(rankTireSets(conditions, compounds), conditions);
}

it('names the sets that only the editorial order puts behind the top one', () => {
  const summary = summarizeCompounds([{ id: 'A' }, { id: 'B' }, { id: 'C', maxTrackC: 34 }]);

  expect(summary.equalSetNames).toBe('B');
});

it('counts the equal sets past the fourth', () => {
  const summary = summarizeCompounds([...'ABCDEFG'].map((id) => ({ id })));

  expect(summary.equalSetNames).toBe('B, C, D, E and 2 more below');
});

it('starts a section at each change of suitability', () => {
  const { rows } = summarizeCompounds([
    { id: 'top' },
    { id: 'equal' },
    { id: 'lower-score', maxTrackC: 34 },
    { id: 'marginal', minPace: 'race' },
    { id: 'too-hot', maxTrackC: 25 },
    { id: 'too-cold', minTrackC: 45 },
  ]);

  expect(rows.map(({ heading }) => heading)).toEqual([
    'Just as suitable',
    'Also recommended',
    'With care',
    'Not for these conditions',
    null,
  ]);
});

it('never makes a set that lacks warmers the top card, whatever its bonus', () => {
  const summary = summarizeCompounds([{ warmersRequired: true, softness: 'soft' }], {
    hasWarmers: false,
    pace: 'race',
  });

  expect(summary).toMatchObject({
    topSet: null,
    equalSetNames: null,
    rows: [{ heading: 'With care' }],
  });
});

it.each([
  [{}, '95° track · warmers'],
  [{ hasWarmers: false }, '95° track · no warmers'],
  [{ isWet: true }, '95° track · wet'],
])('titles %j', (overrides, expectedTitle) => {
  expect(describeConditions(buildConditions(overrides), TEMPERATURE_UNITS.fahrenheit)).toBe(
    expectedTitle,
  );
});
