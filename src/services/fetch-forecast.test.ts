import { PRESET_TRACKS } from '@/data/tracks';
import { buildForecast, buildWeatherResponse } from '@test/build-forecast';
import { buildServices } from '@test/build-services';
import { FakeConnection } from '@test/fake-server/fake-connection';
import { FakeHttpError } from '@test/fake-server/fake-route';

import { createApiClient } from './api/api-client';
import { fetchForecast } from './fetch-forecast';
import { createForecastStore, saveForecast } from './forecast-store';

const SONOMA = PRESET_TRACKS.find((track) => track.id === 'sonoma');

function setUpFetch(locationOverrides = {}) {
  const connection = new FakeConnection();
  connection.server.weather.forecast = buildWeatherResponse();
  const api = createApiClient(connection.services.server);
  const location = { ...buildServices().location, ...locationOverrides };
  return { connection, fetchAt: (track) => fetchForecast(api, location, track) };
}

afterEach(() => jest.useRealTimers());

it("fetches at a track's coordinates without asking for the location", async () => {
  const { fetchAt } = setUpFetch({ requestPermission: () => Promise.resolve(false) });

  expect(await fetchAt(SONOMA)).toMatchObject({ ambientC: 22, locationKey: '38.16,-122.46' });
});

it("rounds the phone's position before it is sent", async () => {
  const { connection, fetchAt } = setUpFetch();

  await fetchAt();

  expect(connection.server.requests[0].query).toEqual({ lat: 39.54, lon: -122.33 });
});

it('reports a refused location permission', async () => {
  const { fetchAt } = setUpFetch({ requestPermission: () => Promise.resolve(false) });

  expect(await fetchAt()).toBe('locationDenied');
});

it('reports disabled location services', async () => {
  const { fetchAt } = setUpFetch({ getPosition: () => Promise.reject(new Error('Disabled.')) });

  expect(await fetchAt()).toBe('locationUnavailable');
});

it('times out after 10 s without a position', async () => {
  jest.useFakeTimers();
  const { fetchAt } = setUpFetch({ getPosition: () => new Promise(jest.fn()) });

  const result = fetchAt();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await result).toBe('locationUnavailable');
});

it.each([
  ['dropRequest', 'offline'],
  [new FakeHttpError(429, 'rate_limited'), 'unavailable'],
  [new FakeHttpError(503, 'weather_unavailable'), 'unavailable'],
])('reports the fault %s as %s', async (fault, expected) => {
  const { connection, fetchAt } = setUpFetch();
  connection.failNextRequest(fault);

  expect(await fetchAt(SONOMA)).toBe(expected);
});

it('rejects a response with a null temperature', async () => {
  const { connection, fetchAt } = setUpFetch();
  connection.server.weather.forecast = buildWeatherResponse({
    getHour: () => ({ ambientC: null }),
  });

  expect(await fetchAt(SONOMA)).toBe('unavailable');
});

it('stores the latest forecast of each of the last four locations', async () => {
  const store = createForecastStore(buildServices());

  for (const locationKey of ['a', 'b', 'c', 'a', 'd', 'e']) {
    await saveForecast(store, buildForecast({ locationKey }));
  }

  expect(store.state.getState().forecasts.map(({ locationKey }) => locationKey)).toEqual([
    'e',
    'd',
    'a',
    'c',
  ]);
});
