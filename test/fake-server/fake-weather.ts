import type { ApiSchemas } from '@/services/api/api-types';

import { defineRoute, FakeHttpError, type FakeRoute } from './fake-route';

export class FakeWeather {
  /** The answer for every location. While it is null, the weather source is unavailable. */
  forecast: ApiSchemas['Forecast'] | null = null;

  readonly routes: FakeRoute[] = [
    defineRoute('get', '/weather', () => {
      if (!this.forecast) throw new FakeHttpError(503, 'weather_unavailable');
      return this.forecast;
    }),
  ];
}
