import { convertCustomTrack } from '@/domain/tracks/track';
import { TEMPERATURE_UNITS } from '@/utils/units';
import { buildForecast, buildForecastContext } from '@test/build-forecast';
import { buildCustomTrack } from '@test/build-records';

import { getLocationKey } from './forecast';
import { getAdviceTime, getForecastWeather } from './track-weather';

const SATURDAY_NOON = { date: '2027-05-08', minuteOfDay: 720 };

describe('getForecastWeather', () => {
  it('uses the hour that contains the time', () => {
    const context = buildForecastContext({ getHour: (hour) => ({ ambientC: hour }) });

    expect(getForecastWeather(context, { date: '2027-05-09', minuteOfDay: 659 })).toMatchObject({
      ambientC: 10,
      trackC: 25,
    });
  });

  it('prefers the current weather in the hour of the fetch', () => {
    const context = buildForecastContext({
      fetchedAtMs: Date.parse('2027-05-08T12:40:00-07:00'),
      current: { ambientC: 27 },
      getHour: () => ({ ambientC: 24 }),
    });

    expect(getForecastWeather(context, SATURDAY_NOON).ambientC).toBe(27);
  });

  it('is wet when rain is due later in the hour of the fetch', () => {
    const context = buildForecastContext({
      fetchedAtMs: Date.parse('2027-05-08T12:00:00-07:00'),
      getHour: () => ({ rain: true }),
    });

    expect(getForecastWeather(context, SATURDAY_NOON).isWet).toBe(true);
  });

  it.each(['2027-05-07', '2027-05-15'])('returns null for %s, outside the forecast', (date) => {
    expect(getForecastWeather(buildForecastContext(), { date, minuteOfDay: 720 })).toBeNull();
  });

  it.each([
    [599, false],
    [600, true],
    [719, true],
    [720, false],
  ])(
    'decides whether the track is drying at minute %d, after rain until 10:00',
    (minuteOfDay, expected) => {
      const context = buildForecastContext({ getHour: (hour) => ({ rain: hour < 10 }) });

      expect(getForecastWeather(context, { date: '2027-05-09', minuteOfDay }).isDrying).toBe(
        expected,
      );
    },
  );

  it("rounds to a whole degree of the rider's unit", () => {
    const context = {
      forecast: buildForecast({ current: { ambientC: 24.3 } }),
      timeZone: 'America/Los_Angeles',
      temperatureUnit: TEMPERATURE_UNITS.fahrenheit,
    };

    expect(getForecastWeather(context, SATURDAY_NOON).ambientC).toBeCloseTo(24.444);
  });

  it.each([
    [53, 50],
    [-18, -10],
  ])('limits %d °C to %d °C', (ambientC, expected) => {
    const context = buildForecastContext({ current: { ambientC } });

    expect(getForecastWeather(context, SATURDAY_NOON)).toMatchObject({
      ambientC: expected,
      isClamped: true,
    });
  });
});

it.each([
  ['2027-05-08', 500],
  ['2027-05-09', 720],
])('advises for %s at minute %d', (date, expected) => {
  expect(getAdviceTime(date, { date: '2027-05-08', minuteOfDay: 500 }).minuteOfDay).toBe(expected);
});

it.each([
  [{ lat: 39.5404, lon: -122.331_46 }, '39.54,-122.33'],
  [{ lat: null, lon: null }, 'device'],
])('keys the forecast of a track at %j', (coordinates, expected) => {
  expect(getLocationKey(convertCustomTrack(buildCustomTrack(coordinates)))).toBe(expected);
});
