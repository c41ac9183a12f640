import { parseDecimal } from './parse-decimal';

it.each([
  ['72', 72],
  [' 72 ', 72],
  ['22,5', 22.5],
  ['22.', 22],
  [',5', 0.5],
  ['−5', -5],
  ['72°', 72],
])('reads %j as %d', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

it('reads blank text as null', () => {
  expect(parseDecimal('  ')).toBeNull();
});

it.each(['warm', '1e2', '0x10', '2 2', '1,2,3', '-'])('reads %j as NaN', (text) => {
  expect(parseDecimal(text)).toBeNaN();
});
