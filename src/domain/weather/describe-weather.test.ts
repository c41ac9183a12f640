import { TEMPERATURE_UNITS } from '@/utils/units';
import { buildForecast } from '@test/build-forecast';

import {
  describeEstimate,
  describeForecastAge,
  describeReadingOrigin,
  getClampedNote,
} from './describe-weather';

const { fahrenheit } = TEMPERATURE_UNITS;

it.each([
  [-30_000, 'Forecast from just now'],
  [3_540_000, 'Forecast from 59 min ago'],
  [36_000_000, 'Forecast from 10 hr ago'],
  [180_000_000, 'Forecast from 2 days ago'],
])('describes an age of %d ms', (ageMs, expected) => {
  expect(describeForecastAge(buildForecast({ fetchedAtMs: 0 }), ageMs)).toBe(expected);
});

it("says when a forecast is for the phone's location", () => {
  expect(describeForecastAge(buildForecast({ locationKey: 'device', fetchedAtMs: 0 }), 0)).toBe(
    'Forecast for your location from just now',
  );
});

it.each([
  [720, 'Track is estimated: air + sun'],
  [480, 'Track is estimated: air + 9°'],
])('explains the estimate for a clear sky at minute %d', (minuteOfDay, expected) => {
  expect(describeEstimate({ isClear: true, minuteOfDay }, fahrenheit)).toBe(expected);
});

it.each([
  [{ trackId: 'sonoma', date: '2027-05-08' }, ''],
  [{ trackId: 'sonoma', date: '2027-05-07' }, ' from Fri, May 7'],
  [{ trackId: 'pueblo', date: '2027-05-08' }, ' from another track'],
])('gives the origin of a reading made for %j', (readingScope, expected) => {
  expect(describeReadingOrigin(readingScope, { trackId: 'sonoma', date: '2027-05-08' })).toBe(
    expected,
  );
});

it.each([
  [50, 'The forecast is hotter than 122°F, the limit of this advice.'],
  [-10, 'The forecast is colder than 14°F, the limit of this advice.'],
])('explains a forecast limited to %d °C', (ambientC, expected) => {
  expect(getClampedNote({ ambientC, isClamped: true }, fahrenheit)).toBe(expected);
});
