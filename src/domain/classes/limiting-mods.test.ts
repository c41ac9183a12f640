import { RACE_CLASS_CATALOG } from '@/data/race-classes';
import { buildCatalogBike } from '@test/build-catalog-bike';

import { describeLimitingMod } from './limiting-mod-text';
import { findLimitingMods } from './limiting-mods';
import { filterByState } from './race-class';

function findInWashington(catalogId, overrides) {
  const classes = filterByState(RACE_CLASS_CATALOG.classes, 'WA');
  return findLimitingMods(buildCatalogBike(catalogId, overrides), classes);
}

const getNames = (classes) => classes.map(({ name }) => name);

it('omits a mod that closes no class', () => {
  expect(findInWashington('yamaha-yzf-r6', { mods: ['exhaust', 'ecu_flash'] })).toEqual([]);
});

it('counts only the classes that the stock bike would enter', () => {
  const [wheels] = findInWashington('yamaha-yzf-r6', { mods: ['wheels'] });

  expect(describeLimitingMod(wheels)).toEqual(['Open Supersport and 600 Supersport']);
});

it('judges the stock bike at its stock displacement', () => {
  const [bore] = findInWashington('suzuki-sv650', {
    mods: ['displacement_change'],
    displacementCc: 677,
  });

  expect(getNames(bore.classes)).toEqual([
    'Open Supersport',
    '600 Supersport',
    'Middleweight Supersport',
  ]);
});

it('omits a class that the bike would enter only at its changed displacement', () => {
  const limitingMods = findInWashington('suzuki-gsx-r750-2006', {
    mods: ['displacement_change', 'forced_induction'],
    displacementCc: 600,
  });

  expect(getNames(limitingMods.flatMap(({ classes }) => classes))).not.toContain('600 Superbike');
});

it('counts apart the classes that allow the mod but not the new displacement', () => {
  const [bore] = findInWashington('suzuki-sv650', {
    mods: ['displacement_change'],
    displacementCc: 720,
  });

  expect(describeLimitingMod(bore)).toEqual([
    'Open Supersport, 600 Supersport and 1 more',
    'The new size also rules out 4 classes.',
  ]);
});

it('lists the most costly mod first', () => {
  const limitingMods = findInWashington('yamaha-yzf-r6', { mods: ['wheels', 'forced_induction'] });

  expect(limitingMods.map(({ mod }) => mod)).toEqual(['forced_induction', 'wheels']);
});

it('says that removing one of two blocking mods is not enough', () => {
  const limitingMods = findInWashington('yamaha-yzf-r6', { mods: ['wheels', 'forced_induction'] });

  expect(limitingMods.map((limitingMod) => describeLimitingMod(limitingMod).at(-1))).toEqual([
    'Removing only this isn’t enough in 2 classes. Also in the way: aftermarket wheels.',
    'Removing only this isn’t enough. Also in the way: forced induction.',
  ]);
});
