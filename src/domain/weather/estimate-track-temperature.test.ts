import { estimateTrackC, isColdMorning } from './estimate-track-temperature';

it.each([
  ['09:59', 599, 25],
  ['10:00', 600, 35],
  ['16:00', 960, 35],
  ['16:01', 961, 25],
])('estimates from 20 °C in clear sun at %s', (_time, minuteOfDay, expected) => {
  expect(estimateTrackC(20, true, minuteOfDay)).toBe(expected);
});

it('adds 5 °C at noon without sun', () => {
  expect(estimateTrackC(20, false, 720)).toBe(25);
});

it.each([
  [14, 719, true],
  [15, 480, false],
  [5, 720, false],
])('decides whether %d °C at minute %d is a cold morning', (ambientC, minuteOfDay, expected) => {
  expect(isColdMorning(ambientC, minuteOfDay)).toBe(expected);
});
