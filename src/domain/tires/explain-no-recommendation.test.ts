import { TIRE_CATALOG } from '@/data/tires';
import { TEMPERATURE_UNITS } from '@/utils/units';
import { buildCompound, buildConditions } from '@test/build-tires';

import { explainNoRecommendation } from './explain-no-recommendation';

function explainConditions(overrides, compounds = TIRE_CATALOG.compounds) {
  return explainNoRecommendation(buildConditions(overrides), compounds, TEMPERATURE_UNITS.celsius);
}

it('names the temperature at which a cold track enters a window', () => {
  expect(explainConditions({ trackC: -5 })).toEqual({
    cause: 'At -5°C the track is too cold for the tires that suit your setup.',
    remedies: ['Waiting for the track to warm to 5°C'],
  });
});

it('offers warmers where they are enough', () => {
  expect(explainConditions({ trackC: 64, pace: 'race', hasWarmers: false }).remedies).toEqual([
    'Waiting for the track to cool to 55°C',
    'Using tire warmers',
  ]);
});

it('offers a novice DOT tires instead of more pace', () => {
  expect(explainConditions({ pace: 'novice', tireType: 'slick' })).toEqual({
    cause: 'These tires don’t stay hot enough at novice pace.',
    remedies: ['Including DOT tires'],
  });
});

it('combines two changes when neither is enough', () => {
  expect(explainConditions({ pace: 'novice', tireType: 'slick', trackC: -5 }).remedies).toEqual([
    'Waiting for the track to warm to 5°C, and including DOT tires',
  ]);
});

it('offers a dry track in the wet', () => {
  expect(explainConditions({ isWet: true }).remedies).toEqual(['Waiting for the track to dry']);
});

it('names the further change when a dry track is not enough', () => {
  expect(explainConditions({ isWet: true, pace: 'novice', tireType: 'slick' }).remedies).toEqual([
    'Including DOT tires, once it’s dry',
  ]);
});

it('offers only warmers when every tire needs them', () => {
  const compounds = [buildCompound({ warmersRequired: true })];

  expect(explainConditions({ hasWarmers: false }, compounds).remedies).toEqual([
    'Using tire warmers',
  ]);
});
