import { FakeConnection } from '@test/fake-server/fake-connection';
import { FakeHttpError } from '@test/fake-server/fake-route';

import { createApiClient } from './api-client';

const QUERY = { lat: 39.54, lon: -122.33 };

function createClient() {
  const connection = new FakeConnection();
  const api = createApiClient(connection.services.server);
  return { connection, api, getWeather: () => api.request('get', '/weather', { query: QUERY }) };
}

afterEach(() => jest.useRealTimers());

it('sends the query and returns the body', async () => {
  const { connection, getWeather } = createClient();
  connection.server.weather.forecast = { ambientC: 21 };

  expect(await getWeather()).toEqual({ ambientC: 21 });
  expect(connection.server.requests[0].query).toEqual({ lat: 39.54, lon: -122.33 });
});

it('escapes a path parameter', async () => {
  const { connection, api } = createClient();

  const request = api.request('get', '/traces/{session_id}', { pathParams: { session_id: 'a/b' } });

  await expect(request).rejects.toThrow();
  expect(connection.server.requests[0].path).toBe('/traces/a%2Fb');
});

it.each([
  ['dropRequest', 'offline'],
  ['dropReply', 'offline'],
  [new FakeHttpError(401, 'unauthorized'), 'unauthorized'],
  [new FakeHttpError(401, undefined), 'server'],
  [new FakeHttpError(413, 'body_too_large'), 'refused'],
  [new FakeHttpError(503, 'database_unavailable'), 'server'],
])('classifies the fault %s as %s', async (fault, kind) => {
  const { connection, getWeather } = createClient();
  connection.failNextRequest(fault);

  await expect(getWeather()).rejects.toMatchObject({ kind });
});

it('fails as offline after 15 seconds without a reply', async () => {
  jest.useFakeTimers();
  const { connection, getWeather } = createClient();
  connection.failNextRequest('timeout');
  const onError = jest.fn();

  getWeather().catch(onError);
  await jest.advanceTimersByTimeAsync(14_999);
  expect(onError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);

  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ kind: 'offline' }));
});

it('reads Retry-After', async () => {
  const { connection, getWeather } = createClient();
  connection.failNextRequest(new FakeHttpError(429, 'rate_limited', 30));

  await expect(getWeather()).rejects.toMatchObject({ code: 'rate_limited', retryAfterMs: 30_000 });
});

it('treats a page that is not JSON as a server failure', async () => {
  const httpAdapter = jest.fn().mockResolvedValue({ status: 200, data: '<h1>Paddock Wi-Fi</h1>' });
  const api = createApiClient({ baseUrl: 'https://api.outlap.test', httpAdapter });

  await expect(api.request('get', '/health')).rejects.toMatchObject({ kind: 'server' });
});
