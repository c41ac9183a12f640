import { buildTrackDay } from '@test/build-records';

import {
  BLANK_WEATHER,
  changeAmbientC,
  getDayFields,
  getDayFormValues,
  mergeFetchedWeather,
} from './day-form';

const ESTIMATED = { ...BLANK_WEATHER, ambientC: 20, trackC: 35, estimateOffsetC: 15 };
const MEASURED = { ...ESTIMATED, trackC: 41, estimateOffsetC: null };

it('moves an estimated track temperature with the air', () => {
  expect(changeAmbientC(ESTIMATED, 22).trackC).toBe(37);
});

it.each([null, Number.NaN, 200])('blanks the estimate when the air is %s', (ambientC) => {
  expect(changeAmbientC(ESTIMATED, ambientC).trackC).toBeNull();
});

it('keeps a measured track temperature when the air changes', () => {
  expect(changeAmbientC(MEASURED, 22).trackC).toBe(41);
});

it('keeps a measurement, a wet track and a summary through a fetch', () => {
  const entered = { ...MEASURED, isWet: true, weatherSummary: 'Drizzle' };

  expect(
    mergeFetchedWeather(entered, { ...ESTIMATED, ambientC: 12, weatherSummary: 'Clear' }),
  ).toEqual({
    ambientC: 12,
    trackC: 41,
    estimateOffsetC: null,
    isWet: true,
    weatherSummary: 'Drizzle',
  });
});

it('stores the forecast when no weather was entered', () => {
  const values = { ...getDayFormValues(buildTrackDay()), weather: null };

  expect(getDayFields(values, ESTIMATED)).toMatchObject({
    ambientC: 20,
    trackC: 35,
    isTrackCEstimated: true,
  });
});
