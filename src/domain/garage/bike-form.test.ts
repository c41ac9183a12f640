import { buildBike } from '@test/build-records';

import { bikeFormSchema, getBikeFormValues } from './bike-form';

function parseForm(overrides) {
  return bikeFormSchema.safeParse({ ...getBikeFormValues(buildBike()), ...overrides });
}

it('requires only the year, make and model', () => {
  const { error } = bikeFormSchema.safeParse(getBikeFormValues());

  expect(error.issues.map(({ message }) => message)).toEqual([
    'Enter a year like 2021.',
    'Enter the make.',
    'Enter the model.',
  ]);
});

it.each([
  [{ year: 21 }, 'Enter a year like 2021.'],
  [{ year: Number.NaN }, 'Enter a year like 2021.'],
  [{ make: '  ' }, 'Enter the make.'],
  [{ stockDisplacementCc: 6000 }, 'Enter a whole number from 49 to 2500 cc.'],
  [{ rearTireSize: '180' }, 'Enter a size like 180/55-17.'],
])('refuses %j', (overrides, expectedMessage) => {
  expect(parseForm(overrides).error.issues[0].message).toBe(expectedMessage);
});

it('stores a typed tire size in one form and a blank one as null', () => {
  const { data } = parseForm({ frontTireSize: ' ', rearTireSize: '180/60 ZR17' });

  expect(data).toMatchObject({ frontTireSize: null, rearTireSize: '180/60-17' });
});

it.each([
  [['displacement_change'], 650, 650],
  [['displacement_change'], null, null],
  [[], 650, 599],
])(
  'with mods %j and a new displacement of %s, stores %s',
  (mods, builtDisplacementCc, expectedCc) => {
    expect(parseForm({ mods, builtDisplacementCc }).data.displacementCc).toBe(expectedCc);
  },
);

it('loads the displacement as built of a modified engine', () => {
  const bike = buildBike({ mods: ['displacement_change'], displacementCc: 650 });

  expect(getBikeFormValues(bike)).toMatchObject({
    stockDisplacementCc: 599,
    builtDisplacementCc: 650,
  });
});
