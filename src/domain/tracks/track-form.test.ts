import { DISTANCE_UNITS } from '@/utils/units';

import {
  createTrackFormSchema,
  getNewTrackFields,
  getTrackFields,
  getTrackFormValues,
  parseCoordinates,
} from './track-form';

const NEW_FIELDS = getNewTrackFields('Barber', 'America/Chicago');

it.each([
  '39.54, -122.33',
  ' 39.54 -122.33 ',
  '39.54,-122.33',
  '(39.54, −122.33)',
  '39,54; -122,33',
  '39,54, -122,33',
  '39.54° N, 122.33° W',
  '39.54n 122.33w',
])('reads the coordinates "%s"', (text) => {
  expect(parseCoordinates(text)).toEqual({ lat: 39.54, lon: -122.33 });
});

it.each(['Willows', '39.54', '39,54', '-122.33, 39.54', '39.54, 181', '45.1 W, 39.5 N'])(
  'rejects the coordinates "%s"',
  (text) => {
    expect(parseCoordinates(text)).toBeNull();
  },
);

it.each([
  [{ name: '  ' }, 'Enter the track’s name.'],
  [{ lengthKm: 500 }, 'Enter a number from 0.063 to 62.137 mi.'],
  [{ turns: 2.5 }, 'Enter a whole number from 1 to 300.'],
  [{ coordinates: 'Leeds' }, 'Enter latitude, then longitude, such as 39.54, -122.33.'],
  [
    { timeZone: 'Mars/Olympus_Mons' },
    'Your phone doesn’t know this time zone. Choose a nearby city.',
  ],
])('explains the invalid value %j', (changes, expected) => {
  const result = createTrackFormSchema(DISTANCE_UNITS.mi).safeParse({
    ...getTrackFormValues(NEW_FIELDS),
    ...changes,
  });

  expect(result.error.issues[0].message).toBe(expected);
});

it.each([
  { lat: null, lon: null },
  { lat: 33.531_944, lon: -86.619_444 },
])('keeps the coordinates %j through an untouched form', (coordinates) => {
  expect(getTrackFields(getTrackFormValues({ ...NEW_FIELDS, ...coordinates }))).toMatchObject(
    coordinates,
  );
});
