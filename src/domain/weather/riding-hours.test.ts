import { TEMPERATURE_UNITS } from '@/utils/units';
import { buildForecastContext } from '@test/build-forecast';

import { getDayOutlook } from './day-outlook';
import { describeHours, getRidingHours, isRidingTime } from './riding-hours';

it('estimates the track for each hour from 8 AM to 5 PM', () => {
  const hours = getRidingHours(buildForecastContext(), '2027-05-09');

  expect(hours.map(({ trackC }) => trackC)).toEqual([27, 27, 37, 37, 37, 37, 37, 37, 37, 27]);
});

it('has no riding hours after the forecast ends', () => {
  expect(getRidingHours(buildForecastContext(), '2027-05-15')).toBeNull();
});

it.each([
  [479, false],
  [480, true],
  [1079, true],
  [1080, false],
])('decides whether minute %d is riding time', (minuteOfDay, expected) => {
  expect(isRidingTime(minuteOfDay)).toBe(expected);
});

it.each([
  [[8, 9], 'before 10 AM'],
  [[13], 'from 1 PM to 2 PM'],
  [[8, 16, 17], 'before 9 AM and from 4 PM'],
  [[8, 9, 10, 11, 12, 13, 14, 15, 16, 17], 'all day'],
])('describes the hours %j', (hours, expected) => {
  expect(describeHours(hours)).toBe(expected);
});

it.each([
  [(hour) => ({ ambientC: hour + 5 }), { sky: 'clear', summary: '13–22°C · Clear' }],
  [(hour) => ({ ambientC: hour - 3 }), { sky: 'cold', summary: '5–14°C · Cold' }],
  [(hour) => ({ ambientC: hour + 15 }), { sky: 'hot', summary: '23–32°C · Hot' }],
  [
    (hour) => ({ ambientC: hour + 5, clear: hour < 11 }),
    { sky: 'overcast', summary: '13–22°C · Cloudy' },
  ],
  [
    (hour) => ({ ambientC: hour + 5, rain: hour < 10 }),
    { sky: 'wet', summary: '13–22°C · Wet before 10 AM' },
  ],
])('summarizes a day (%#)', (getHour, expected) => {
  const hours = getRidingHours(buildForecastContext({ getHour }), '2027-05-09');

  expect(getDayOutlook(hours, TEMPERATURE_UNITS.celsius)).toEqual(expected);
});
