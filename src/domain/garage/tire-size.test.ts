import { parseTireSize } from './tire-size';

it.each([
  ['180/55-17', '180/55-17'],
  ['180/55 ZR17', '180/55-17'],
  ['180/55/17', '180/55-17'],
  [' 180 55 17 ', '180/55-17'],
  ['180,55,17', '180/55-17'],
  ['120/70zr17 M/C (58W)', '120/70-17'],
  ['200/655R17', '200/655-17'],
  ['90/90-21', '90/90-21'],
  ['120/75 R16,5', '120/75-16.5'],
])('reads "%s" as %s', (text, expected) => {
  expect(parseTireSize(text)).toBe(expected);
});

it.each(['', 'wide', '180/55', '1805517', '17/55/180', '180/55-71'])('refuses "%s"', (text) => {
  expect(parseTireSize(text)).toBeNull();
});
