import { describeLimit } from './limit-text';

it.each([
  [{ cylinders: [1, 2, 3, 4, 5, 6], ccMin: 0, ccMax: null }, 'Any engine', 'Any size'],
  [
    { cylinders: [1, 2], ccMin: 451, ccMax: 600, strokes: 4 },
    'Four-stroke singles and twins',
    '451–600 cc',
  ],
  [{ cylinders: [4, 5, 6], ccMin: 0, ccMax: 640 }, 'Engines with 4+ cylinders', 'Up to 640 cc'],
  [
    { cylinders: [6], ccMin: 750, ccMax: null, cooling: 'air', maxYear: 1984 },
    'Air-cooled sixes, 1984 or older',
    'From 750 cc',
  ],
])('describes %j', (limit, engine, range) => {
  expect(describeLimit(limit)).toEqual({ engine, range });
});
