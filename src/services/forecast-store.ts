import { z } from 'zod';

import { type Forecast, forecastSchema } from '@/domain/weather/forecast';

import { createPersistedStore, type PersistedStore } from './persisted-store';
import type { Services } from './services';

/** A look at another track's weather must not evict the forecast for the coming track day. */
const MAX_FORECAST_COUNT = 4;

/** The last forecast of each location, most recently fetched first. */
export type ForecastStore = PersistedStore<{ forecasts: Forecast[] }>;

export function createForecastStore({ storage }: Pick<Services, 'storage'>): ForecastStore {
  return createPersistedStore({
    storage,
    key: 'forecasts',
    schema: z.object({ forecasts: z.array(forecastSchema) }),
    defaults: { forecasts: [] },
  });
}

export function saveForecast(store: ForecastStore, forecast: Forecast): Promise<void> {
  const otherForecasts = store.state
    .getState()
    .forecasts.filter(({ locationKey }) => locationKey !== forecast.locationKey);
  return store.update({ forecasts: [forecast, ...otherForecasts].slice(0, MAX_FORECAST_COUNT) });
}
