import { RACE_CLASS_CATALOG } from '@/data/race-classes';
import { buildCatalogBike } from '@test/build-catalog-bike';

import { compareBuilds } from './compare-builds';

it('groups the classes that a big-bore kit changes by their new status', () => {
  const classIds = new Set([
    'wmrra-middleweight-supersport',
    'wmrra-open-superbike',
    'wmrra-formula-ultra',
  ]);
  const classes = RACE_CLASS_CATALOG.classes.filter(({ id }) => classIds.has(id));
  const bike = buildCatalogBike('suzuki-sv650');

  const changes = compareBuilds(
    bike,
    { ...bike, mods: ['displacement_change'], displacementCc: 700 },
    classes,
  );

  expect(changes).toMatchObject({
    ineligible: [{ name: 'Middleweight Supersport' }],
    eligible: [{ name: 'Formula Ultra' }],
    unconfirmed: [],
  });
});
